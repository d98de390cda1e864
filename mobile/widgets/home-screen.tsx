import type { BalanceSummary } from './summary';

// A browser has no widget. The phones' versions are the .ios and .android twins.

export function registerWidget(): void {}

export async function showOnHomeScreen(_summary: BalanceSummary): Promise<void> {}
