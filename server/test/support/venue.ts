import { onTestFinished } from 'vitest';
import type { Environment } from '../../src/settings';
import { openVenue } from './open-venue';

/** A venue of this test's own, closed when the test ends. */
export async function startVenue(overrides?: Environment) {
  const venue = await openVenue(overrides);
  onTestFinished(venue.close);
  return venue;
}

/** `count` things at once. */
export const atOnce = <Result>(count: number, make: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
