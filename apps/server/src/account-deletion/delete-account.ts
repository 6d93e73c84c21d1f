import { finalStates } from '@ferreteria/domain';
import { forgetCustomer, lockCustomer } from '../accounts';
import { forgetCards } from '../cards';
import { dropSecret } from '../credentials';
import { forgetInvoices } from '../invoices';
import { forgetJobLists } from '../job-lists';
import { anonymiseOrders, markToForget } from '../orders';
import { forgetRefundReasons } from '../payments';
import { batchesOf, type Platform, type Tx, transact } from '../platform';
import type { Senders } from '../senders';

/** An order is closed once it has ended, no refund is owed and its payment can bring no more news. */
export async function forgetClosedOrders(tx: Tx) {
  const closed = await tx
    .selectFrom('orders')
    .select('id')
    .where('toForget', '=', 1)
    .where('state', 'in', finalStates)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('refunds')
            .select('id')
            .whereRef('orderId', '=', 'orders.id')
            .where('settledAt', 'is', null),
        ),
      ),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('payments').select('id').whereRef('orderId', '=', 'orders.id').where('open', '=', 1),
        ),
      ),
    )
    .execute();
  for (const ids of batchesOf(closed.map(({ id }) => id))) {
    await anonymiseOrders(tx, ids);
    await forgetInvoices(tx, ids);
    await forgetRefundReasons(tx, ids);
  }
}

export async function deleteAccount(deps: Platform & Senders, customerId: string) {
  const customer = await transact(deps.db, async (tx) => {
    const locked = await lockCustomer(tx, customerId);
    await forgetCards(tx, customerId, deps.clock.now());
    await forgetJobLists(tx, customerId);
    await forgetCustomer(tx, customerId);
    await markToForget(tx, customerId);
    await forgetClosedOrders(tx);
    return locked;
  });
  const recipients = [customer?.email, customer?.phone].flatMap((recipient) => recipient ?? []);
  for (const recipient of recipients) await dropSecret(deps, recipient);
  if (recipients.length > 0) await deps.mailer?.forget?.(recipients);
}
