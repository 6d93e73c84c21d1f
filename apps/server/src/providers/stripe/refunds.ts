import type Stripe from 'stripe';
import type { PaymentGateway } from '../../payments';
import { unlessRefused } from './client';

type RefundRequest = Parameters<PaymentGateway['refund']>[0];

async function findRefund(stripe: Stripe, { refundId, reference }: RefundRequest) {
  for await (const made of stripe.refunds.list({ payment_intent: reference, limit: 100 }))
    if (made.metadata?.refundId === refundId) return made;
  return null;
}

/** Looks before it asks, because Stripe forgets an idempotency key after a day and a retry can come later. */
export async function refund(stripe: Stripe, request: RefundRequest): ReturnType<PaymentGateway['refund']> {
  const { refundId, reference, amountCents } = request;
  const made =
    (await findRefund(stripe, request)) ??
    (await unlessRefused(
      stripe,
      stripe.refunds.create(
        { payment_intent: reference, amount: amountCents, metadata: { refundId } },
        { idempotencyKey: `refund-${refundId}` },
      ),
    ));
  if (!made || made.status === 'failed' || made.status === 'canceled') return 'impossible';
  // It waits for the account's balance and may yet fail, so the job must come back.
  if (made.status !== 'succeeded') throw new Error('Stripe has yet to pay the refund');
  return 'refunded';
}
