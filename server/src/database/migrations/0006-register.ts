import type { Statements } from './ddl';

export const register: Statements = ({ key, clustered }) => [
  `create table "checkImports" (
    "id" ${key} primary key,
    "fileName" text not null,
    "managerId" ${key} references "members",
    "status" text not null,
    "startedAt" bigint not null,
    "touchedAt" bigint not null,
    "saved" integer not null,
    "total" integer not null,
    "report" text
  )`,

  `create table "exportedRefunds" (
    "externalId" ${key} not null,
    "minute" bigint not null,
    "cents" integer not null,
    primary key ("externalId", "minute")
  ) ${clustered}`,
];
