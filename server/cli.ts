import { fileURLToPath } from 'node:url';

import { Command } from 'commander';

import { serve } from './commands/serve';
import { OperatorError, readSettings } from './settings';

const SITE_DIR = fileURLToPath(new URL('./web', import.meta.url));

const program = new Command('stockroom').description('The Stockroom server.').addHelpText(
  'after',
  `
Settings, from the environment:
  PORT        the port to listen on (8080)
  HOST        the address to listen on (127.0.0.1)
  DATA_DIR    where the data is kept (./data)
  PUBLIC_URL  the address that users reach the server at`,
);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web site')
  .action(() => serve(readSettings(process.env), SITE_DIR));

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? `stockroom: ${error.message}` : error);
  process.exitCode = 1;
});
