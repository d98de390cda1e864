import type { Statements } from './ddl';

export const venue: Statements = ({ key, clustered }) => [
  `create table "venueHours" (
    "weekday" smallint primary key,
    "open" text,
    "close" text
  ) ${clustered}`,
  `insert into "venueHours" values
    ${[0, 1, 2, 3, 4, 5, 6].map((weekday) => `(${weekday}, '11:00', '23:00')`).join(', ')}`,

  `create table "closedDates" ("date" ${key} primary key) ${clustered}`,

  `create table "events" (
    "id" ${key} primary key,
    "title" text not null,
    "type" text not null,
    "startsAt" bigint not null,
    "endsAt" bigint not null,
    "capacity" integer,
    "rsvpCount" integer not null default 0 check ("rsvpCount" between 0 and "capacity"),
    "generalOpenAt" bigint not null,
    "description" text not null
  ) ${clustered}`,
  `create index "events_by_end" on "events" ("endsAt")`,

  `create table "rsvps" (
    "id" ${key} primary key,
    "eventId" ${key} not null references "events",
    "memberId" ${key} not null references "members",
    "status" text not null,
    "createdAt" bigint not null,
    unique ("eventId", "memberId")
  ) ${clustered}`,

  `create table "bookings" (
    "id" ${key} primary key,
    "bay" smallint not null,
    "memberId" ${key} not null references "members",
    "date" ${key} not null,
    "startsAt" bigint not null,
    "durationMin" integer not null,
    "priceCents" integer not null,
    "status" text not null,
    "cancelledByVenue" smallint not null default 0,
    "createdAt" bigint not null
  ) ${clustered}`,
  `create unique index "bookings_one_per_slot" on "bookings" ("startsAt", "bay")
    where "status" <> 'cancelled'`,
  `create index "bookings_by_member" on "bookings" ("memberId", "startsAt")`,
  `create index "bookings_by_date" on "bookings" ("date")`,

  `create table "parties" (
    "id" ${key} primary key,
    "memberId" ${key} not null references "members",
    "date" ${key} not null,
    "startTime" ${key} not null,
    "guests" integer not null,
    "notes" text not null,
    "status" text not null,
    "decidedBy" ${key} references "members",
    "createdAt" bigint not null
  ) ${clustered}`,
  `create index "parties_by_member" on "parties" ("memberId", "id")`,
  `create index "parties_by_date" on "parties" ("date")`,
  `create index "parties_by_status" on "parties" ("status", "date")`,
];
