import { expect, test } from 'vitest';
import { startVenue } from './support/venue';

test('a Silver member earns 440 + 10 on $40.00, as two ledger rows', async () => {
  const venue = await startVenue();
  const member = await venue.member({ tier: 'silver' });
  const { body } = await member.claim(await venue.ringUp({ totalCents: 4000 }));

  expect(body).toMatchObject({
    status: 'credited',
    breakdown: { basePoints: 440, visitPoints: 10, totalPoints: 450, multiplier: 1.1 },
  });
  expect((await member.me()).balance).toBe(450);
  expect((await member.get('/ledger?limit=2')).body.items).toMatchObject([
    { type: 'visit', points: 10, refId: body.id },
    { type: 'receipt', points: 440, refId: body.id },
  ]);
});
