import type { Statements } from './ddl';

export const checkPayments: Statements = () => [
  `alter table "checkSources" add column "payments" text`,
  `create index "checks_by_opening" on "checks" ("openedAt", "id")`,
];
