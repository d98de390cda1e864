import { LAST_NAME } from '../last-name';
import type { Statements } from './ddl';

export const members: Statements = ({ key, clustered, oftenUpdated, appendOnly }) => [
  `create table "state" ("name" ${key} primary key, "value" text not null) ${clustered}`,

  `create table "tierRules" (
    "tier" ${key} primary key,
    "minSpend90dCents" integer not null,
    "multiplierHundredths" integer not null,
    "rsvpLeadHours" integer not null,
    "bottleDiscountPercent" integer not null,
    "hasBirthdayEntree" smallint not null,
    "hasFreeGlass" smallint not null,
    "extraPerks" text not null
  ) ${clustered}`,
  `insert into "tierRules" values
    ('standard', 0, 100, 0, 0, 0, 0, '[]'),
    ('silver', 25000, 110, 24, 10, 0, 0, '[]'),
    ('gold', 75000, 125, 48, 15, 1, 0, '[]'),
    ('elite', 150000, 150, 72, 20, 1, 1, '[]')`,

  `create table "members" (
    "id" ${key} primary key,
    "name" text not null,
    "searchName" ${key} not null,
    "email" ${key} unique,
    "passwordHash" text,
    "birthMonth" smallint,
    "birthDay" smallint,
    "role" text not null,
    "referralCode" ${key} not null unique,
    "referredBy" ${key} references "members",
    "balance" bigint not null default 0 check ("balance" >= 0),
    "spend90dCents" bigint not null default 0,
    "tier" text not null default 'standard',
    "createdAt" bigint not null,
    "deletedAt" bigint
  ) ${oftenUpdated}`,
  `create index "members_by_name" on "members" ("searchName")`,
  `create index "members_by_last_name" on "members" ((${LAST_NAME}))`,
  `create index "members_deleted" on "members" ("deletedAt") where "deletedAt" is not null`,
  `create index "members_on_staff" on "members" ("role") where "role" <> 'member'`,

  `create table "sessions" (
    "id" ${key} primary key,
    "memberId" ${key} not null references "members",
    "expiresAt" bigint not null
  ) ${clustered}`,
  `create index "sessions_by_member" on "sessions" ("memberId")`,
  `create index "sessions_by_expiry" on "sessions" ("expiresAt")`,

  `create table "attempts" (
    "key" ${key} primary key,
    "count" integer not null,
    "resetAt" bigint not null
  ) ${clustered}`,

  `create table "ledger" (
    "id" ${key} primary key,
    "memberId" ${key} not null references "members",
    "type" text not null,
    "points" integer not null,
    "refId" ${key},
    "description" text not null,
    "createdAt" bigint not null
  ) ${clustered}`,
  `create index "ledger_by_member" on "ledger" ("memberId", "id")`,
  ...appendOnly('ledger'),

  `create table "referrals" (
    "id" ${key} primary key,
    "referrerId" ${key} not null references "members",
    "refereeId" ${key} not null unique references "members",
    "year" integer not null,
    "credited" smallint not null default 0,
    "settledAt" bigint
  ) ${clustered}`,
  `create index "referrals_by_referrer" on "referrals" ("referrerId", "year", "credited")`,

  `create table "managerActions" (
    "id" ${key} primary key,
    "actorId" ${key} not null references "members",
    "memberId" ${key} not null references "members",
    "action" text not null,
    "refId" ${key},
    "points" integer,
    "note" text,
    "idempotencyKey" ${key},
    "createdAt" bigint not null
  ) ${clustered}`,
  `create index "managerActions_by_member" on "managerActions" ("memberId", "id")`,
  `create unique index "one_action_per_request" on "managerActions" ("actorId", "idempotencyKey")
    where "idempotencyKey" is not null`,
];
