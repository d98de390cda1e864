import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import axios from 'axios';
import { device } from './device';

configure({ asyncUtilTimeout: 20_000 });
axios.defaults.proxy = false;

beforeEach(async () => {
  // Real answers arrive when they will, outside any act(), so tests wait for what they expect.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  device.isOnline = true;
  device.keychain.clear();
  await AsyncStorage.clear();
});

// The cache's clean-up timers run for minutes, and would keep Jest alive after a file has ended.
const timers = new Set<ReturnType<typeof setTimeout>>();
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = Object.assign((...args: Parameters<typeof setTimeout>) => {
  const timer = startTimer(...args);
  timers.add(timer);
  return timer;
}, startTimer);
afterAll(() => {
  timers.forEach(clearTimeout);
  globalThis.requestAnimationFrame = () => 0;
});
