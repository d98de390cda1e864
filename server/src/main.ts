import { program } from 'commander';
import { version } from '../../package.json';
import { addManagerCommand } from './cli/add-manager';
import { demoCommand } from './cli/demo';
import { importChecksCommand } from './cli/import-checks';
import { serveCommand } from './cli/serve';
import { Refusal, SetupError } from './errors';

program.name('restaurant-loyalty').description('Loyalty for one venue').version(version);
for (const command of [demoCommand, serveCommand, addManagerCommand, importChecksCommand]) {
  program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupError || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
