import { join } from 'node:path';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'loyalty.sqlite');
