// What spans RSVPs, bay bookings and parties.
import type { StaffDay, StaffStatus } from '@loyalty/domain/api/booking';
import type { Day } from '@loyalty/domain/calendar';
import { openingAt } from '@loyalty/domain/hours';
import type { Context } from '../context';
import type { Sql } from '../database/types';
import { notFound } from '../errors';
import { withdrawBookings } from './booking';
import { bookingsOn, moveBooking } from './booking-staff';
import { withdrawRsvps } from './event';
import { loadSchedule } from './hours';
import { withdrawParties } from './party';
import { moveParty, partiesFor } from './party-staff';

export async function getStaffDay(
  ctx: Context,
  { staffId, date: asked }: { staffId: string; date?: Day },
): Promise<StaffDay> {
  const { db, clock, time } = ctx;
  const now = clock.now();
  const schedule = await loadSchedule(db.read, time.day(now));
  // A shift keeps its day past midnight.
  const today = openingAt(schedule, time.local(now))?.date ?? time.businessDay(now);
  const date = asked ?? today;
  return {
    date,
    today,
    bookings: await bookingsOn(ctx, date),
    ...(await partiesFor(ctx, { date, today, staffId, schedule })),
  };
}

export function setOutingStatus(
  ctx: Context,
  move: { id: string; status: StaffStatus; staffId: string },
) {
  return ctx.db.write(async (tx) => {
    const moved = (await moveBooking(ctx, tx, move)) ?? (await moveParty(ctx, tx, move));
    if (!moved) throw notFound('booking');
    return moved;
  });
}

/** For an account's deletion: frees what is still ahead, and erases the notes on its parties. */
export async function withdrawOutings(ctx: Context, tx: Sql, memberId: string): Promise<void> {
  await withdrawRsvps(ctx, tx, memberId);
  await withdrawBookings(ctx, tx, memberId);
  await withdrawParties(tx, memberId);
}
