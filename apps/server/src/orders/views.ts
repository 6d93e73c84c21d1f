import type { Order } from '@ferreteria/contract';
import type { ExpressionBuilder } from 'kysely';
import { type Db, found, isoTime, type Tables } from '../platform';
import { type OrderRecord, orderNumber } from './records';

/** An order whose card was declined never happened, as far as lists go. */
export const wasNotDeclined = (eb: ExpressionBuilder<Tables, 'orders'>) =>
  eb.or([eb('orders.cancelReason', 'is', null), eb('orders.cancelReason', '!=', 'declined')]);

/** Each order's payment, with its invoice and the sums of its refunds. */
function readMoney(db: Db, orderIds: readonly string[]) {
  return db
    .selectFrom('payments')
    .leftJoin('invoices', 'invoices.orderId', 'payments.orderId')
    .selectAll('payments')
    .select((eb) => {
      // What a dispute settled is not money that the store sent or owes.
      const refunded = eb
        .selectFrom('refunds')
        .select((refund) => refund.fn.sum<number | null>('refunds.amountCents').as('cents'))
        .whereRef('refunds.orderId', '=', 'payments.orderId')
        .where('refunds.state', '!=', 'charged_back');
      return [
        'invoices.status as invoiceStatus',
        'invoices.reason as invoiceReason',
        'invoices.taxData',
        refunded.as('refundedCents'),
        refunded.where('refunds.settledAt', 'is', null).as('refundPendingCents'),
      ];
    })
    .where('payments.orderId', 'in', orderIds)
    .execute();
}

/** Orders as their customer sees them, in three queries however many there are. */
export async function presentOrders(db: Db, orders: readonly OrderRecord[]): Promise<Order[]> {
  const ids = orders.map(({ id }) => id);
  if (ids.length === 0) return [];
  const [lines, events, payments] = await Promise.all([
    db.selectFrom('order_lines').selectAll().where('orderId', 'in', ids).orderBy('position').execute(),
    db.selectFrom('order_events').selectAll().where('orderId', 'in', ids).orderBy('seq').execute(),
    readMoney(db, ids),
  ]);
  return orders.map((order) => {
    const own = ({ orderId }: { orderId: string }) => orderId === order.id;
    const payment = found(payments.find(own));
    const { invoiceStatus: status, invoiceReason: reason, taxData } = payment;
    const awaitsPickup = ['paid', 'preparing', 'ready_for_pickup'].includes(order.state);
    return {
      ...order,
      number: orderNumber(order),
      lines: lines.filter(own),
      addressSnapshot: order.address && JSON.parse(order.address),
      branchId: order.fulfilment === 'pickup' ? order.branchId : null,
      pickupCode: awaitsPickup ? order.pickupCode : null,
      trackingUrl:
        order.trackingNumber &&
        (order.trackingUrl?.replace('{n}', encodeURIComponent(order.trackingNumber)) ?? null),
      refundedCents: payment.refundedCents ?? 0,
      refundPendingCents: payment.refundPendingCents ?? 0,
      payment: payment.method,
      paymentStatus: payment.status,
      declineReason: payment.declineReason,
      challengeUrl: payment.challengeUrl,
      card: payment.card && JSON.parse(payment.card),
      installments: payment.installments,
      voucherRef: payment.voucherRef,
      voucherExpiresAt: isoTime(payment.voucherExpiresAt),
      voucherUrl: payment.voucherUrl,
      invoice: status && taxData ? { status, reason, taxData: JSON.parse(taxData) } : null,
      // An event newer than the order's row would be skipped by a client that shows the older state.
      events: events
        .filter((event) => own(event) && event.seq <= order.lastEvent)
        .map((event) => ({ ...event, at: isoTime(event.at) })),
      createdAt: isoTime(order.createdAt),
      updatedAt: isoTime(order.updatedAt),
    };
  });
}

export async function presentOrder(db: Db, order: OrderRecord): Promise<Order> {
  return found((await presentOrders(db, [order]))[0]);
}

export async function readOwnOrder(db: Db, customerId: string, id: string) {
  return found(
    await db
      .selectFrom('orders')
      .selectAll()
      .where('id', '=', id)
      .where('customerId', '=', customerId)
      .executeTakeFirst(),
  );
}

export function findOrderByKey(db: Db, customerId: string, key: string) {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('customerId', '=', customerId)
    .where('idempotencyKey', '=', key)
    .executeTakeFirst();
}
