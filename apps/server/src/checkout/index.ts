import { createHash } from 'node:crypto';
import { api, cardFacts } from '@ferreteria/contract';
import { findCustomer } from '../accounts';
import { readSavedCard } from '../cards';
import { findOrderByKey, lockOrder, presentOrder, readOwnOrder } from '../orders';
import { type Payment, type PaymentSource, readPayment } from '../payments';
import { found, type Http, Refusal, transact } from '../platform';
import { sendRefundsOf } from '../refunds';
import { cancelOrder } from '../transitions';
import { abandonPayment, cardDeadlineMs, recordVerdict, requireGateway } from '../verdicts';
import { type CheckoutDeps, type OrderBody, placeOrder } from './place-order';

export type { CheckoutDeps } from './place-order';

/** For all of a checkout's calls to the gateway together, which keeps its answer inside 8 s. */
const gatewayWaitMs = 6000;

async function paymentSource(deps: CheckoutDeps, customerId: string, body: OrderBody) {
  const gateway = requireGateway(deps);
  if (body.payment === 'cash_voucher') {
    const { name, email } = found(await findCustomer(deps.db, 'id', customerId));
    const payer = body.payer ?? (email ? { name, email } : null);
    if (gateway.needsPayer && !/\S{2}.*\s.*\S{2}/.test(payer?.name ?? ''))
      throw new Refusal('payer_required');
    return {
      card: null,
      source: { method: 'cash_voucher', payer: gateway.needsPayer ? payer : null } satisfies PaymentSource,
    };
  }
  const saved = body.savedCardId ? await readSavedCard(deps.db, customerId, body.savedCardId) : undefined;
  const token = saved?.token ?? body.cardToken ?? '';
  const read = await deps.waitBriefly(gateway.readCard(token), gatewayWaitMs);
  if (read === undefined) throw new Refusal('unavailable');
  if (read === null) throw new Refusal('card_invalid');
  if (
    body.installments > 1 &&
    (read.funding !== 'credit' || read.plans?.includes(body.installments) === false)
  )
    throw new Refusal('installments_unavailable');
  return {
    card: cardFacts.parse(read),
    source: {
      method: 'card',
      token,
      saved: Boolean(saved),
      keep: body.saveCard && !saved,
    } satisfies PaymentSource,
  };
}

/** Calls the gateway outside any transaction. The attempt's id makes a second call the same charge. */
async function charge(
  deps: CheckoutDeps,
  customerId: string,
  { id: attemptId, orderId, amountCents, installments, source }: Payment,
) {
  const verdict = await requireGateway(deps).charge({
    attemptId,
    orderId,
    customerId,
    amountCents,
    installments,
    source: JSON.parse(source ?? 'null'),
  });
  return recordVerdict(deps, orderId, verdict);
}

export async function checkOut(deps: CheckoutDeps, customerId: string, key: string, body: OrderBody) {
  const { db, clock } = deps;
  const answerBy = performance.now() + gatewayWaitMs;
  const hash = createHash('sha256').update(JSON.stringify(body)).digest('base64url');
  let record = await findOrderByKey(db, customerId, key);
  let payment: Payment | undefined;
  if (!record) {
    try {
      const paidWith = await paymentSource(deps, customerId, body);
      payment = await transact(db, (tx) =>
        placeOrder(deps, tx, { customerId, key, hash, body, ...paidWith }),
      );
    } catch (error) {
      // A request with the same key may have overtaken this one, and taken the key or the last units.
      record = await findOrderByKey(db, customerId, key);
      if (!record) throw error;
    }
  }
  if (record && record.requestHash !== hash) throw new Refusal('key_reused');
  payment ??= await readPayment(db, found(record).id);

  // Near the deadline the job may be giving the attempt up, so no charge is started then.
  const unanswered =
    payment.status === 'pending' &&
    record?.state !== 'cancelled' &&
    clock.now() < payment.createdAt + cardDeadlineMs / 2;
  const charged = unanswered
    ? await deps.waitBriefly(charge(deps, customerId, payment), Math.max(answerBy - performance.now(), 500))
    : undefined;
  return {
    placed: !record,
    order: await presentOrder(db, charged ?? (await readOwnOrder(db, customerId, payment.orderId))),
  };
}

/** After a cancellation has committed: stops an unfinished payment and sends the refund. Jobs repeat both if need be. */
export async function settleCancelled(deps: Omit<CheckoutDeps, 'carriers'>, orderId: string) {
  const payment = await readPayment(deps.db, orderId);
  if (payment.open) await deps.waitBriefly(abandonPayment(deps, payment), 2000);
  await sendRefundsOf(deps, orderId);
}

export function registerCheckout({ route }: Http, deps: CheckoutDeps) {
  const { db, clock } = deps;

  route(api.placeOrder, async ({ customer, headers, body, reply }) => {
    const { placed, order } = await checkOut(deps, customer.id, headers['idempotency-key'], body);
    if (order.paymentStatus === 'declined')
      throw new Refusal('payment_declined', { details: { reason: order.declineReason } });
    const pending = order.state === 'awaiting_payment' && order.paymentStatus !== 'awaiting_cash';
    reply.code(pending ? 202 : placed ? 201 : 200);
    return order;
  });

  route(api.cancelOrder, async ({ customer, params }) => {
    const { id } = await readOwnOrder(db, customer.id, params.id);
    await transact(db, async (tx) => {
      const order = await lockOrder(tx, id);
      if (order.state !== 'cancelled')
        await cancelOrder(tx, order, 'customer', { actor: 'customer', now: clock.now() });
    });
    await settleCancelled(deps, id);
    return presentOrder(db, await readOwnOrder(db, customer.id, id));
  });
}
