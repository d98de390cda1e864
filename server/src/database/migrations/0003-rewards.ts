import type { Statements } from './ddl';

export const rewards: Statements = () => [];
