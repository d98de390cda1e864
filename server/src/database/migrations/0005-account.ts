import type { Statements } from './ddl';

export const account: Statements = () => [];
