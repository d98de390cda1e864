import type { BookingStatus } from '@loyalty/domain/bays';
import type { Day } from '@loyalty/domain/calendar';
import type { EventType } from '@loyalty/domain/events';
import type { PartyStatus } from '@loyalty/domain/parties';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from './flag';

export interface VenueTables {
  /** Wall-clock times, both null on a day when the venue is closed. */
  venueHours: { weekday: number; open: string | null; close: string | null };

  closedDates: { date: Day };

  events: {
    id: string;
    title: string;
    type: EventType;
    startsAt: number;
    endsAt: number;
    capacity: number | null;
    rsvpCount: Generated<number>;
    generalOpenAt: number;
    description: string;
  };

  rsvps: {
    id: string;
    eventId: string;
    memberId: string;
    status: 'going' | 'cancelled';
    createdAt: number;
  };

  bookings: {
    id: string;
    bay: number;
    memberId: string;
    /** The opening day, which for a slot after midnight is the day before. */
    date: Day;
    startsAt: number;
    durationMin: number;
    priceCents: number;
    status: BookingStatus;
    cancelledByVenue: Generated<Flag>;
    createdAt: number;
  };

  parties: {
    id: string;
    memberId: string;
    date: Day;
    startTime: string;
    guests: number;
    notes: string;
    status: PartyStatus;
    /** The staff member who last changed the status. */
    decidedBy: string | null;
    createdAt: number;
  };
}

export type EventRow = Selectable<VenueTables['events']>;
export type BookingRow = Selectable<VenueTables['bookings']>;
export type PartyRow = VenueTables['parties'];
