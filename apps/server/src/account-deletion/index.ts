import { api } from '@ferreteria/contract';
import { minuteMs } from '@ferreteria/domain';
import { type Http, type Platform, transact } from '../platform';
import type { Senders } from '../senders';
import { deleteAccount, forgetClosedOrders } from './delete-account';
import { registerDeletionPage } from './page';

export async function registerAccountDeletion(http: Http, deps: Platform & Senders) {
  http.route(api.deleteMe, ({ customer }) => deleteAccount(deps, customer.id));
  await registerDeletionPage(http, deps);
  await deps.jobs.every('forget-closed-orders', minuteMs, () => transact(deps.db, forgetClosedOrders));
}
