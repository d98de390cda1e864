import { describe, expect, test } from 'vitest';
import { LINE_FILES, loadSamples, scoreSamples } from '../../bench/receipt-samples';
import { sharedData } from '../../server/test/support/shared-data';
import { moved, turned, valuesOf } from './support/printed-receipt';

const folder = sharedData('receipts');

describe.skipIf(!folder).each(LINE_FILES)('real receipts in %s', (lineFile) => {
  test('are read right as often as promised', () => {
    for (const { name, right, scored, target } of scoreSamples(loadSamples(folder!, lineFile))) {
      expect.soft(right / scored, name).toBeGreaterThanOrEqual(target);
    }
  });

  test('read the same when reordered, enlarged and tilted', () => {
    for (const { lines, label } of loadSamples(folder!, lineFile)) {
      const enlarged = moved([...lines].reverse(), ({ x, y }) => ({ x: x * 3.7, y: y * 3.7 }));
      expect(valuesOf(turned(enlarged, 23)), label.id).toEqual(valuesOf(lines));
    }
  });
});
