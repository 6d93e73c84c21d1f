import { createHmac, randomBytes, randomInt } from 'node:crypto';
import { type Platform, transact } from '../platform';

export const newToken = () => randomBytes(32).toString('base64url');
export const newCode = () => String(randomInt(1_000_000)).padStart(6, '0');

export function digest({ secret }: Pick<Platform, 'secret'>, value: string): string {
  return createHmac('sha256', secret).update(value).digest('base64url');
}

const triesPerCode = 5;

/** Keeps a hash of a single-use secret for `subject`, in place of any earlier one. */
export async function keepSecret(
  platform: Platform,
  subject: string,
  secret: string,
  lifeMs: number,
  ownerId: string | null = null,
) {
  const row = {
    subject: digest(platform, subject),
    secret: digest(platform, secret),
    ownerId,
    tries: 0,
    expiresAt: platform.clock.now() + lifeMs,
  };
  await platform.db
    .insertInto('one_time_secrets')
    .values(row)
    .onConflict((conflict) => conflict.column('subject').doUpdateSet(row))
    .execute();
}

/** Whether `code` is the one sent for `subject`. The right one works once, and five wrong ones end it. */
export function redeemCode(platform: Platform, subject: string, code: string): Promise<boolean> {
  return transact(platform.db, async (tx) => {
    const key = digest(platform, subject);
    const row = await tx
      .selectFrom('one_time_secrets')
      .selectAll()
      .where('subject', '=', key)
      .forUpdate()
      .executeTakeFirst();
    if (!row) return false;
    const right = row.secret === digest(platform, code) && row.expiresAt > platform.clock.now();
    if (right || row.tries + 1 >= triesPerCode)
      await tx.deleteFrom('one_time_secrets').where('subject', '=', key).execute();
    else
      await tx
        .updateTable('one_time_secrets')
        .set({ tries: row.tries + 1 })
        .where('subject', '=', key)
        .execute();
    return right;
  });
}

/** Uses up a long token and returns whom it was made for. */
export async function redeemToken(platform: Platform, token: string): Promise<string | undefined> {
  const secret = digest(platform, token);
  const row = await platform.db
    .selectFrom('one_time_secrets')
    .selectAll()
    .where('secret', '=', secret)
    .where('ownerId', 'is not', null)
    .executeTakeFirst();
  if (!row?.ownerId || row.expiresAt <= platform.clock.now()) return undefined;
  const { numDeletedRows } = await platform.db
    .deleteFrom('one_time_secrets')
    .where('subject', '=', row.subject)
    .where('secret', '=', secret)
    .executeTakeFirst();
  return numDeletedRows > 0 ? row.ownerId : undefined;
}

export async function dropSecret(platform: Platform, subject: string) {
  await platform.db.deleteFrom('one_time_secrets').where('subject', '=', digest(platform, subject)).execute();
}
