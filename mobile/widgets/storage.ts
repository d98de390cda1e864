import AsyncStorage from '@react-native-async-storage/async-storage';
import { SIGNED_OUT, type BalanceSummary } from './summary';

// Apart from the store, so the widget's background task can read it without starting the app.
const KEY = 'balance-summary';

export const saveSummary = (summary: BalanceSummary) =>
  AsyncStorage.setItem(KEY, JSON.stringify(summary));

export async function readSummary(): Promise<BalanceSummary> {
  const saved = await AsyncStorage.getItem(KEY);
  return saved ? (JSON.parse(saved) as BalanceSummary) : SIGNED_OUT;
}
