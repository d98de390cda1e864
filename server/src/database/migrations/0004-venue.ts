import type { Statements } from './ddl';

export const venue: Statements = () => [];
