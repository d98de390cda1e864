export type VenueTables = object;
