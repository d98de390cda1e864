import { Command } from 'commander';

export const addManagerCommand = new Command('add-manager');
