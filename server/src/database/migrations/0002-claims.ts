import type { Statements } from './ddl';

export const claims: Statements = ({ key, bytes, clustered, contendedUnique }) => [
  `create table "checks" (
    "id" ${key} primary key,
    "number" ${key} not null,
    "status" text not null,
    "businessDay" ${key} not null,
    "openedDay" ${key} not null,
    "closedDay" ${key},
    "spendDay" ${key} not null,
    "openedAt" bigint not null,
    "closedAt" bigint,
    "updatedAt" bigint not null,
    "totalCents" integer not null,
    "subtotalCents" integer,
    "tipCents" integer,
    "refundedCents" integer not null,
    "source" text not null,
    "receivedAt" bigint not null,
    "exposedAt" bigint
  ) ${clustered}`,
  `create index "checks_by_number" on "checks" ("number", "businessDay")`,

  `create table "checkSources" (
    "externalId" ${key} not null,
    "source" ${key} not null,
    "checkId" ${key} not null references "checks",
    primary key ("externalId", "source"),
    unique ("checkId", "source")
  ) ${clustered}`,

  `create table "claims" (
    "id" ${key} primary key,
    "memberId" ${key} not null references "members",
    "idempotencyKey" ${key},
    "checkNumber" ${key} not null,
    "enteredTotalCents" integer not null,
    "visitDate" ${key},
    "status" text not null,
    "reasonCode" text,
    "review" text,
    "checkId" ${key} references "checks",
    "posTotalCents" integer,
    "posDate" ${key},
    "isSlip" smallint not null,
    "attempts" integer not null,
    "corrections" integer not null,
    "createdAt" bigint not null,
    "createdDay" ${key} not null,
    "submittedAt" bigint not null,
    "nextRetryAt" bigint,
    "waitsUntil" bigint,
    "dismissedAt" bigint,
    "hasPhoto" smallint not null,
    "earnedOnCents" integer,
    "multiplierHundredths" integer,
    "tierBefore" text,
    "tierAfter" text,
    "points" integer,
    "spendCents" integer not null,
    "spendDay" ${key},
    "doubtfulCents" integer not null,
    "reversedAt" bigint
  ) ${clustered}`,
  contendedUnique('one_credit_per_check', 'claims', 'checkId', `"status" = 'credited'`),
  // It also answers the daily cap and a repeated request, so a claim writes one index page fewer.
  `create index "claims_by_member" on "claims" ("memberId", "id", "createdDay", "idempotencyKey")`,
  `create index "claims_as_spend" on "claims" ("memberId", "spendDay", "spendCents", "doubtfulCents")
    where "spendDay" is not null`,
  `create index "claims_unsettled" on "claims" ("memberId", "id", "status", "review", "submittedAt")
    where "status" <> 'credited' and "dismissedAt" is null`,
  `create index "claims_waiting" on "claims" ("checkNumber", "waitsUntil")
    where "waitsUntil" is not null`,
  `create index "claims_to_retry" on "claims" ("nextRetryAt") where "nextRetryAt" is not null`,
  `create index "claims_to_review" on "claims" ("checkId", "review") where "review" is not null`,
  `create index "claims_review_list" on "claims" ("id") where "review" is not null`,
  `create index "claims_unpaid_by_check" on "claims" ("checkId", "id") where "status" <> 'credited'`,
  `create index "claims_unpaid_by_day" on "claims" ("createdDay", "status")
    where "status" <> 'credited'`,

  `create table "misses" (
    "id" ${key} primary key,
    "memberId" ${key} not null references "members",
    "checkId" ${key} not null references "checks",
    "createdAt" bigint not null
  ) ${clustered}`,
  `create index "misses_by_member" on "misses" ("memberId", "createdAt")`,

  `create table "photos" (
    "claimId" ${key} primary key references "claims",
    "memberId" ${key} not null references "members",
    "createdAt" bigint not null,
    "jpeg" ${bytes} not null
  )`,
  `create index "photos_by_member" on "photos" ("memberId")`,
  `create index "photos_by_age" on "photos" ("createdAt")`,
];
