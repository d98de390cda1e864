import type { Statements } from './ddl';

export const account: Statements = ({ key, clustered }) => [
  `create table "resetCodes" (
    "memberId" ${key} primary key references "members",
    "codeHash" text not null,
    "expiresAt" bigint not null
  ) ${clustered}`,

  `create table "appleIdentities" (
    "subject" ${key} primary key,
    "memberId" ${key} not null unique references "members",
    "refreshToken" text not null
  ) ${clustered}`,

  `create table "appleRevocations" ("refreshToken" ${key} primary key) ${clustered}`,
];
