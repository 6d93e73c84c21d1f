import type { Command } from 'commander';
import { audit } from '../audit';
import { SetupError } from '../platform';
import { readOwners, resetOwner } from '../staff';
import { demoOption, withExistingStore } from './existing-store';

export function addResetOwnerCommand(program: Command) {
  program
    .command('reset-owner [email]')
    .description('give a locked-out owner a new password')
    .addOption(demoOption())
    .action((email: string | undefined, options: { demo?: boolean }) =>
      withExistingStore(options, async (platform) => {
        const owners = await readOwners(platform.db);
        const [owner, another] = owners.filter(
          (candidate) => !email || candidate.email === email.toLowerCase(),
        );
        if (owners.length === 0)
          throw new SetupError(
            'The store has no owner yet. `ferreteria serve` prints a link that creates one.',
          );
        if (!owner || another)
          throw new SetupError(
            `Name one of the owners: ${owners.map((candidate) => candidate.email).join(', ')}`,
          );
        const password = await resetOwner(platform, owner);
        await audit(platform.db, {
          by: { id: '', name: 'ferreteria reset-owner' },
          action: 'staff.password',
          subject: owner.email,
          now: platform.clock.now(),
        });
        console.log(`The password of ${owner.email} is now ${password}`);
      }),
    );
}
