import { keepCard, promiseToKeepCard } from '../cards';
import { notifyState } from '../notifications';
import { addEvent, changeOrder, lockOrder, type OrderRecord, readLines } from '../orders';
import {
  type Charge,
  changePayment,
  type Payment,
  type PaymentGateway,
  type PaymentSource,
  readPayment,
} from '../payments';
import { type Platform, type Tx, transact } from '../platform';
import { refund } from '../refunds';
import { planReservation, reserveStock } from '../stock';
import { readBranches, readSettings } from '../store';
import { cancelOrder, moveOrder } from '../transitions';

export type PaymentDeps = Platform & { gateway: PaymentGateway | null };

const settled = { open: 0, source: null, challengeUrl: null } as const;

/** Takes the goods again for a voucher that was paid in time and confirmed late. */
async function revive(tx: Tx, order: OrderRecord, now: number): Promise<boolean> {
  const customer = await tx
    .selectFrom('customers')
    .select('id')
    .where('id', '=', order.customerId)
    .executeTakeFirst();
  const open = (await readBranches(tx)).map(({ id }) => id);
  const branchIds = order.fulfilment === 'pickup' ? open.filter((id) => id === order.branchId) : open;
  const { plan } = await planReservation(
    tx,
    await readLines(tx, order.id),
    branchIds,
    (await readSettings(tx)).safetyQty,
  );
  if (!plan || !customer) return false;
  await reserveStock(tx, plan.picks, { orderId: order.id, now });
  await moveOrder(tx, order, 'paid', { actor: 'system', now }, { branchId: plan.leadBranchId });
  return true;
}

async function recordMoney(tx: Tx, order: OrderRecord, payment: Payment, charge: Charge, now: number) {
  const rightAmount = charge.amountCents === payment.amountCents;
  await changePayment(tx, payment, {
    ...settled,
    status: 'paid',
    reference: charge.reference,
    paidCents: charge.amountCents,
    paidAt: now,
    declineReason: null,
    card: charge.card ? JSON.stringify(charge.card) : payment.card,
    attention: rightAmount ? null : 'wrong_amount',
  });
  // With the wrong amount a waiting order stays as it is, for a manager to cancel and refund.
  if (order.state === 'awaiting_payment')
    return rightAmount ? moveOrder(tx, order, 'paid', { actor: 'system', now }) : undefined;
  if (
    rightAmount &&
    payment.method === 'cash_voucher' &&
    order.cancelReason === 'expired' &&
    (await revive(tx, order, now))
  )
    return;
  if (order.cancelReason === 'declined') {
    // It will show on the customer's statement, so the order must show too, with its refund.
    await changeOrder(tx, order, { cancelReason: 'expired' });
    await notifyState(tx, order.id, 'cancelled', now);
  }
  await refund(tx, order, { now });
}

async function apply(tx: Tx, order: OrderRecord, payment: Payment, charge: Charge, now: number) {
  const { reference } = charge;
  if (payment.status === 'paid') {
    const attention = charge.disputed
      ? 'disputed'
      : charge.amountCents !== payment.paidCents && 'wrong_amount';
    if (attention) await changePayment(tx, payment, { attention });
    return;
  }
  if (charge.status === 'approved') return recordMoney(tx, order, payment, charge, now);
  if (payment.status === 'declined' || payment.status === 'void' || payment.status === charge.status) return;

  if (charge.status === 'declined' || charge.status === 'void') {
    const lapsed = payment.status === 'awaiting_cash';
    const declineReason = charge.status === 'declined' ? charge.reason : 'timed_out';
    const declined = !lapsed && order.state === 'awaiting_payment';
    await changePayment(tx, payment, {
      ...settled,
      reference: reference || null,
      ...(declined ? { status: 'declined', declineReason } : { status: 'void' }),
    });
    if (order.state === 'awaiting_payment')
      await cancelOrder(tx, order, lapsed ? 'expired' : 'declined', { actor: 'system', now });
  } else if (charge.status === 'needs_action') {
    await changePayment(tx, payment, {
      status: 'needs_action',
      reference,
      challengeUrl: charge.challengeUrl,
    });
    await addEvent(tx, order, { kind: 'challenge', now });
  } else if (charge.status === 'awaiting_cash') {
    const { ref: voucherRef, expiresAt: voucherExpiresAt, url: voucherUrl } = charge.voucher;
    await changePayment(tx, payment, {
      status: 'awaiting_cash',
      reference,
      source: null,
      voucherRef,
      voucherExpiresAt,
      voucherUrl,
    });
    await addEvent(tx, order, { kind: 'voucher', now });
    if (order.state === 'awaiting_payment') await notifyState(tx, order.id, order.state, now);
  }
}

/** Records the gateway's word on a payment, whoever brings it. Recording it twice changes nothing. */
export async function recordVerdict(
  deps: PaymentDeps,
  orderId: string,
  charge: Charge,
): Promise<OrderRecord> {
  const { order, cardToKeep } = await transact(deps.db, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const payment = await readPayment(tx, orderId);
    const source: PaymentSource | null = JSON.parse(payment.source ?? 'null');
    const now = deps.clock.now();
    await apply(tx, order, payment, charge, now);
    const cardToKeep =
      charge.status === 'approved' && source?.method === 'card' && source.keep && source.token;
    if (cardToKeep) await promiseToKeepCard(tx, order.customerId, cardToKeep, now);
    return { order, cardToKeep };
  });
  if (cardToKeep) await deps.waitBriefly(keepCard(deps, order.customerId, cardToKeep), 1500);
  return order;
}
