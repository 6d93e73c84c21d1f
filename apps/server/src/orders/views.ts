import type { Order } from '@ferreteria/contract';
import type { ExpressionBuilder } from 'kysely';
import { type Db, found, isoTime, type Tables } from '../platform';
import { type OrderRecord, orderNumber } from './records';

/** An order whose card was declined never happened, as far as lists go. */
export const wasNotDeclined = (eb: ExpressionBuilder<Tables, 'orders'>) =>
  eb.or([eb('orders.cancelReason', 'is', null), eb('orders.cancelReason', '!=', 'declined')]);

const sum = (refunds: readonly { amountCents: number }[]) =>
  refunds.reduce((total, { amountCents }) => total + amountCents, 0);

/** Orders as their customer sees them, in five queries however many there are. */
export async function presentOrders(db: Db, orders: readonly OrderRecord[]): Promise<Order[]> {
  const ids = orders.map(({ id }) => id);
  if (ids.length === 0) return [];
  const [lines, events, payments, refunds, invoices] = await Promise.all([
    db.selectFrom('order_lines').selectAll().where('orderId', 'in', ids).orderBy('position').execute(),
    db.selectFrom('order_events').selectAll().where('orderId', 'in', ids).orderBy('seq').execute(),
    db.selectFrom('payments').selectAll().where('orderId', 'in', ids).execute(),
    // What a dispute settled is not money that the store sent or owes.
    db
      .selectFrom('refunds')
      .selectAll()
      .where('orderId', 'in', ids)
      .where('state', '!=', 'charged_back')
      .execute(),
    db.selectFrom('invoices').selectAll().where('orderId', 'in', ids).execute(),
  ]);
  return orders.map((order) => {
    const own = ({ orderId }: { orderId: string }) => orderId === order.id;
    const payment = found(payments.find(own));
    const invoice = invoices.find(own);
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
      refundedCents: sum(refunds.filter(own)),
      refundPendingCents: sum(refunds.filter((refund) => own(refund) && refund.settledAt === null)),
      payment: payment.method,
      paymentStatus: payment.status,
      declineReason: payment.declineReason,
      challengeUrl: payment.challengeUrl,
      card: payment.card && JSON.parse(payment.card),
      installments: payment.installments,
      voucherRef: payment.voucherRef,
      voucherExpiresAt: isoTime(payment.voucherExpiresAt),
      voucherUrl: payment.voucherUrl,
      invoice: invoice ? { ...invoice, taxData: JSON.parse(invoice.taxData) } : null,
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
