import { dayMs, hourMs, minuteMs } from '@ferreteria/domain';
import { z } from 'zod';
import { lockOrder } from '../orders';
import { type Charge, type Payment, readPayment } from '../payments';
import { type Db, enqueue, Refusal, transact } from '../platform';
import { cancelOrder } from '../transitions';
import { type PaymentDeps, recordVerdict } from './record';

export const watchJob = { kind: 'watch-payment', payload: z.object({ orderId: z.string() }) };

export const cardDeadlineMs = 30 * minuteMs;
const firstLookMs = 10_000;
/** How long after its expiry a voucher is still asked about. */
const lateCashMs = 12 * dayMs;

/** Added with the order, so that a payment is followed up whatever happens to the request. */
export function watchPayment(tx: Db, orderId: string, now: number) {
  return enqueue(tx, watchJob, { orderId }, { now, runAt: now + firstLookMs, key: orderId });
}

export function requireGateway({ gateway }: PaymentDeps) {
  if (!gateway) throw new Refusal('payments_not_offered');
  return gateway;
}

/** Looks the charge up and records what is found. It never makes one. */
export async function rereadPayment(deps: PaymentDeps, payment: Payment) {
  const charge = await requireGateway(deps).findCharge(payment);
  if (charge) await recordVerdict(deps, payment.orderId, charge);
}

/** Stands in for the verdict that the gateway will never give. */
function voidCharge({ id, amountCents }: Payment, reference: string | null = null): Charge {
  return { status: 'void', attemptId: id, reference: reference ?? '', amountCents, refundedCents: 0 };
}

/** Stops a payment at the gateway, as far as it can be, and records how it ended. */
export async function abandonPayment(deps: PaymentDeps, payment: Payment) {
  const charge = await requireGateway(deps).cancelCharge(payment);
  // Before the deadline, a request that the gateway has not seen may still be on its way there.
  if (charge || deps.clock.now() >= payment.createdAt + cardDeadlineMs)
    await recordVerdict(deps, payment.orderId, charge ?? voidCharge(payment));
}

/** Follows a payment until the gateway can bring no more news, and returns when to look again. */
export async function followPayment(
  deps: PaymentDeps,
  orderId: string,
): Promise<{ againAt: number } | undefined> {
  const { db, clock } = deps;
  let payment = await readPayment(db, orderId);
  if (!payment.open) return undefined;
  await rereadPayment(deps, payment);
  payment = await readPayment(db, orderId);
  if (!payment.open) return undefined;

  const now = clock.now();
  if (payment.voucherExpiresAt === null) {
    const deadline = payment.createdAt + cardDeadlineMs;
    if (now < deadline)
      return { againAt: Math.min(deadline, now + Math.min(now - payment.createdAt, minuteMs)) };
    await abandonPayment(deps, payment);
    return { againAt: now + minuteMs };
  }

  const unpaidAt = requireGateway(deps).voucherConfirmedBy(payment.voucherExpiresAt);
  if (now < unpaidAt) return { againAt: Math.min(unpaidAt, now + hourMs) };
  await transact(db, async (tx) => {
    const order = await lockOrder(tx, orderId);
    const unpaid = order.state === 'awaiting_payment' && (await readPayment(tx, orderId)).status !== 'paid';
    if (unpaid) await cancelOrder(tx, order, 'expired', { actor: 'system', now });
  });
  if (now < payment.voucherExpiresAt + lateCashMs) return { againAt: now + 6 * hourMs };
  await recordVerdict(deps, orderId, voidCharge(payment, payment.reference));
  return undefined;
}
