// Only the native half is replaced, so notifee's own validation of every call still runs.
import { NativeModules, Platform } from 'react-native';
import { notifications as centre } from '../notifications';

const channels = new Set<string>();

const settings = async () => {
  const authorizationStatus = centre.isAllowed ? 1 : 0;
  return { authorizationStatus, android: {}, ios: { authorizationStatus } };
};

/** A real phone drops these silently. */
function checked<Notification>(notification: Notification & { android?: { channelId: string } }) {
  if (!centre.isAllowed) throw new Error('Notifications are not allowed');
  if (Platform.OS === 'android' && !channels.has(notification.android!.channelId)) {
    throw new Error('No such channel');
  }
  return notification;
}

const cancelIds = async (ids: string[]) => ids.forEach((id) => centre.scheduled.delete(id));

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getInitialNotification: async () => null,
  getNotificationSettings: settings,
  requestPermission() {
    centre.timesAsked += 1;
    centre.isAllowed = centre.wouldAllow;
    return settings();
  },
  createChannel: async ({ id }: { id: string }) => channels.add(id),
  displayNotification: async (shown: any) => centre.showing.push(checked(shown)),
  createTriggerNotification: async (shown: any, trigger: any) =>
    centre.scheduled.set(shown.id, { ...checked(shown), trigger }),
  getTriggerNotificationIds: async () => [...centre.scheduled.keys()],
  cancelAllNotificationsWithIds: cancelIds,
  cancelTriggerNotificationsWithIds: cancelIds,
  async cancelAllNotifications() {
    centre.scheduled.clear();
    centre.showing = [];
  },
};
