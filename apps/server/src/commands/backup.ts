import type { Command } from 'commander';
import { backUp } from '../backup';
import { demoOption, withExistingStore } from './existing-store';

export function addBackupCommand(program: Command) {
  program
    .command('backup')
    .description('write the whole store to one file, also while it sells')
    .argument('<file>', 'the file to write; an earlier backup of that name is replaced')
    .addOption(demoOption())
    .action((file: string, options: { demo?: boolean }) =>
      withExistingStore(options, async (platform) => {
        const rows = await backUp(platform, file);
        console.log(
          `Backed up the ${platform.demo ? 'demo' : 'real'} store to ${file}: ${rows.toLocaleString('en')} rows.`,
        );
      }),
    );
}
