import { dayMs } from '@ferreteria/domain';
import { forgetTokensOf } from '../credentials';
import type { Db, Http } from '../platform';
import { registerProfile } from './profile-routes';
import { type AccountDeps, resetJob, sendResetLink } from './proofs';
import { addresses, registerSavedForms, taxProfiles } from './saved-forms';
import { endIdleSessions, endSessionsOf } from './sessions';
import { registerSignIn } from './sign-in-routes';

export { type Customer, createCustomer, findCustomer, lockCustomer } from './customers';
export { requireCode, requirePassword, sendCode } from './proofs';
export { addresses, taxProfiles } from './saved-forms';
export { customerGuard, dropPushTokens } from './sessions';

export async function forgetCustomer(tx: Db, customerId: string) {
  await endSessionsOf(tx, customerId);
  await forgetTokensOf(tx, customerId);
  await addresses.removeAll(tx, customerId);
  await taxProfiles.removeAll(tx, customerId);
  await tx.deleteFrom('customers').where('id', '=', customerId).execute();
}

export async function registerAccounts(http: Http, deps: AccountDeps) {
  registerSignIn(http, deps);
  registerProfile(http, deps);
  registerSavedForms(http, deps);
  deps.jobs.handle(resetJob, ({ customerId }) => sendResetLink(deps, customerId));
  await deps.jobs.every('end-idle-sessions', dayMs, () => endIdleSessions(deps));
}
