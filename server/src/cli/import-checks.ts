import { Command } from 'commander';

export const importChecksCommand = new Command('import-checks');
