export type RewardTables = object;
