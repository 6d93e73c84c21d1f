import type { Command } from 'commander';
import { restore } from '../backup';
import { readConfig } from '../platform';

export function addRestoreCommand(program: Command) {
  program
    .command('restore')
    .description('load a backup into an empty SQLite or MySQL database')
    .argument('<file>', 'a file written by `ferreteria backup`')
    .action(async (file: string) => {
      const { mode, takenAt, rows, leftOut } = await restore(readConfig(process.env), file);
      console.log(`Restored the ${mode} store as it was at ${takenAt}: ${rows.toLocaleString('en')} rows.`);
      if (leftOut.length > 0)
        console.log(`Left out tables that this program does not use: ${leftOut.join(', ')}.`);
      console.log(`Start it with: ferreteria serve${mode === 'demo' ? ' --demo' : ''}`);
    });
}
