import { hourMs } from '@ferreteria/domain';
import type { Db, Http, Platform } from '../platform';

export { hashPassword } from './passwords';
export { digest, dropSecret, keepSecret, newCode, newToken, redeemCode, redeemToken } from './secrets';
export { countSend, forgiveTries, hashChangedPassword, throttledTry, tryPassword } from './throttles';

export async function forgetTokensOf(db: Db, ownerId: string) {
  await db.deleteFrom('one_time_secrets').where('ownerId', '=', ownerId).execute();
}

export function registerCredentials(_http: Http, { db, clock, jobs }: Platform) {
  return jobs.every('forget-credentials', hourMs, async () => {
    await db.deleteFrom('one_time_secrets').where('expiresAt', '<', clock.now()).execute();
    await db.deleteFrom('throttles').where('resetsAt', '<', clock.now()).execute();
  });
}
