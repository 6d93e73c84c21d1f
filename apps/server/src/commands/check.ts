import type { Command } from 'commander';
import { checkIntegrity } from '../integrity';
import { chooseProviders } from '../services';
import { demoOption, withExistingStore } from './existing-store';

const shownProblems = 100;

export function addCheckCommand(program: Command) {
  program
    .command('check')
    .description(
      "compare stock with its ledger and money with the gateway's records; exits 0 when all adds up",
    )
    .addOption(demoOption())
    .action((options: { demo?: boolean }) =>
      withExistingStore(options, async (platform) => {
        const { gateway } = await chooseProviders(platform);
        const problems = await checkIntegrity({ db: platform.db, gateway });
        if (problems.length === 0) return console.log('Stock and money add up.');
        console.error(
          [...problems.slice(0, shownProblems), `Problems found: ${problems.length}.`].join('\n'),
        );
        process.exitCode = 1;
      }),
    );
}
