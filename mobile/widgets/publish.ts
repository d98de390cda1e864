import { showOnHomeScreen } from './home-screen';
import { saveSummary } from './storage';
import type { BalanceSummary } from './summary';

/** The only writer of what the widget shows and the voice shortcut says. */
export async function publishBalance(summary: BalanceSummary): Promise<void> {
  // Saved first, so that a redraw which Android starts meanwhile cannot bring the old one back.
  await saveSummary(summary);
  await showOnHomeScreen(summary);
}
