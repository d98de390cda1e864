import { Command } from 'commander';
import { openContext } from '../context';
import { readSettings } from '../settings';
import { runServer } from './run-server';

export const serveCommand = new Command('serve')
  .description('Run a real venue, with its settings from environment variables')
  .action(async () => {
    const address = await runServer(await openContext(readSettings(process.env)));
    console.log(`Serving at ${address}, with the app at ${address}/app/`);
  });
