#!/usr/bin/env node
import { Command, CommanderError } from 'commander';
import { addBackupCommand } from './commands/backup';
import { addCheckCommand } from './commands/check';
import { addImportCommand } from './commands/import';
import { addResetOwnerCommand } from './commands/reset-owner';
import { addRestoreCommand } from './commands/restore';
import { addServeCommand } from './commands/serve';
import { SetupError, version } from './platform';

const program = new Command('ferreteria')
  .description("A hardware store's ordering system")
  .version(version)
  .exitOverride()
  .showHelpAfterError('(add --help for usage)')
  .addHelpText(
    'after',
    `
Settings are environment variables: PORT, HOST, DATA_DIR, DATABASE_URL and those in docs/configuration.md.
Exit codes: 0 done, 1 refused or failed, 2 wrong usage.`,
  );

for (const add of [
  addServeCommand,
  addImportCommand,
  addCheckCommand,
  addBackupCommand,
  addRestoreCommand,
  addResetOwnerCommand,
])
  add(program);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) process.exitCode = error.exitCode === 0 ? 0 : 2;
  else {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
