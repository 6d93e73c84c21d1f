import { normalizeIP } from '@fastify/rate-limit';
import { hourMs, minuteMs } from '@ferreteria/domain';
import { type Platform, Refusal, transact } from '../platform';
import { hashPassword, passwordMatches } from './passwords';
import { digest } from './secrets';

// Limits by address are generous, because a carrier puts many phones behind one.
// An IPv6 subscriber can use any address of a /64, which `normalizeIP` counts as one.
const limits = {
  accountTries: { max: 10, perMs: 15 * minuteMs },
  addressTries: { max: 300, perMs: 15 * minuteMs },
  recipientSends: { max: 5, perMs: hourMs },
  addressSends: { max: 100, perMs: hourMs },
};

type Counted = [limit: keyof typeof limits, who: string][];

/** Counts in the database, so that the limit holds across processes and parallel requests. */
function spend(platform: Platform, counted: Counted) {
  const now = platform.clock.now();
  return transact(platform.db, async (tx) => {
    for (const [limit, who] of counted) {
      const subject = digest(platform, `${limit} ${who}`);
      await tx
        .insertInto('throttles')
        .values({ subject, count: 0, resetsAt: 0 })
        .onConflict((conflict) => conflict.column('subject').doNothing())
        .execute();
      const row = await tx
        .selectFrom('throttles')
        .selectAll()
        .where('subject', '=', subject)
        .executeTakeFirstOrThrow();
      const next =
        row.resetsAt > now ? { count: row.count + 1 } : { count: 1, resetsAt: now + limits[limit].perMs };
      if (next.count > limits[limit].max) throw new Refusal('too_many_tries');
      await tx.updateTable('throttles').set(next).where('subject', '=', subject).execute();
    }
  });
}

export function countSend(platform: Platform, recipient: string, address: string) {
  const exempt = platform.config.RATE_LIMIT_ALLOW.includes(address.replace('::ffff:', ''));
  return spend(
    platform,
    exempt
      ? []
      : [
          ['recipientSends', recipient],
          ['addressSends', normalizeIP(address)],
        ],
  );
}

export async function forgiveTries(platform: Platform, account: string) {
  await platform.db
    .deleteFrom('throttles')
    .where('subject', '=', digest(platform, `accountTries ${account}`))
    .execute();
}

/** Counts a try of a password or code before making it, and takes the count back if it was right. */
export async function throttledTry(
  platform: Platform,
  account: string,
  address: string,
  attempt: () => Promise<boolean>,
) {
  const network = normalizeIP(address);
  await spend(platform, [
    ['accountTries', account],
    ['addressTries', network],
  ]);
  if (!(await attempt())) return false;
  await forgiveTries(platform, account);
  await platform.db
    .updateTable('throttles')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('subject', '=', digest(platform, `addressTries ${network}`))
    .execute();
  return true;
}

export function tryPassword(
  platform: Platform,
  account: string,
  address: string,
  passwordHash: string | null | undefined,
  password: string,
) {
  return throttledTry(platform, account, address, () => passwordMatches(passwordHash, password));
}

/** The new password's hash, for someone who knows the current one. */
export async function hashChangedPassword(
  platform: Platform,
  account: string,
  address: string,
  currentHash: string | null,
  { currentPassword, password }: { currentPassword: string; password: string },
) {
  if (!(await tryPassword(platform, account, address, currentHash, currentPassword)))
    throw new Refusal('wrong_password', { fields: { currentPassword: 'wrong_password' } });
  return hashPassword(password);
}
