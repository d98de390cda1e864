export function NotificationEffects() {
  return null;
}
