import type { Statements } from './ddl';

export const rewards: Statements = ({ key, clustered }) => [
  `create table "rewardSteps" (
    "id" ${key} primary key,
    "title" text not null,
    "cost" integer not null check ("cost" > 0),
    "active" smallint not null
  ) ${clustered}`,
  `insert into "rewardSteps" values
    ('step-1', 'Bucket of golf balls', 500, 1),
    ('step-2', '$10 off the bill', 1000, 1),
    ('step-3', 'Glass of wine or beer', 1250, 1),
    ('step-4', 'Appetizer', 1750, 1),
    ('step-5', '$20 off the bill', 2000, 1),
    ('step-6', 'Entrée', 2500, 1),
    ('step-7', '$30 off the bill', 3000, 1),
    ('step-8', 'Bottle from the list', 3500, 1)`,

  `create table "redemptions" (
    "id" ${key} primary key,
    "memberId" ${key} not null references "members",
    "idempotencyKey" ${key},
    "stepId" ${key} references "rewardSteps",
    "treat" ${key},
    "period" ${key},
    "title" text not null,
    "cost" integer not null,
    "code" ${key} not null unique,
    "status" text not null,
    "createdAt" bigint not null,
    "expiresAt" bigint not null,
    "closedAt" bigint,
    "usedBy" ${key} references "members"
  ) ${clustered}`,
  `create unique index "one_code_per_request" on "redemptions" ("memberId", "idempotencyKey")
    where "idempotencyKey" is not null`,
  `create unique index "one_treat_per_period" on "redemptions" ("memberId", "treat", "period")
    where "period" is not null`,
  `create index "open_codes_by_member" on "redemptions" ("memberId", "expiresAt")
    where "status" = 'issued'`,
  `create index "open_codes_by_expiry" on "redemptions" ("expiresAt") where "status" = 'issued'`,
];
