import { addDays, dayOf } from '@loyalty/domain/calendar';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Answer, VenueClient } from './client';

const picture = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
export const JPEG = await picture.jpeg().toBuffer();

async function made(answering: Promise<Answer>) {
  const { status, body } = await answering;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

/** A member who owns one of everything, and the people who look after them. */
export async function furnish(venue: VenueClient) {
  const manager = await venue.member({ role: 'manager' });
  const staff = await venue.member({ role: 'staff' });
  const other = await venue.member();
  const owner = await venue.member({
    tier: 'elite',
    balance: 9000,
    referralCode: other.referralCode,
  });
  const date = addDays(dayOf((await venue.stranger.get('/venue')).body.nowLocal), 2);

  const claim = await made(owner.claim(await venue.ringUp()));
  await made(owner.put(`/claims/${claim.id}/photo`, JPEG, { 'content-type': 'image/jpeg' }));
  const mismatch = await made(owner.claim(await venue.ringUp(), { enteredTotalCents: 77 }));
  const redemption = await made(owner.post('/redemptions', { stepId: 'step-1' }));
  const slot = (await made(owner.get(`/bays?date=${date}`))).slots.find(({ taken }) => !taken);
  const booking = await made(owner.post('/bookings', { bay: slot.bay, startsAt: slot.startsAt }));
  const party = await made(
    owner.post('/parties', { date, startTime: '18:00', guests: 12, notes: 'Cake' }),
  );
  const event = await made(
    manager.post('/manage/events', {
      title: 'Quartet',
      type: 'music',
      startsAtLocal: `${date}T19:00`,
      endsAtLocal: `${date}T21:00`,
      generalOpenAtLocal: `${date}T12:00`,
      capacity: 20,
      description: 'On the terrace',
    }),
  );
  await made(owner.post(`/events/${event.id}/rsvp`));
  return { manager, staff, other, owner, date, claim, mismatch, redemption, booking, party, event };
}

export type Furnished = Awaited<ReturnType<typeof furnish>>;
