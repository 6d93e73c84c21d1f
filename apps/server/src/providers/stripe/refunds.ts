import type Stripe from 'stripe';
import { unlessRefused } from './client';
import type { PaymentGateway } from './seam';

type RefundRequest = Parameters<PaymentGateway['refund']>[0];

async function findRefund(stripe: Stripe, { id, reference }: RefundRequest) {
  for await (const made of stripe.refunds.list({ payment_intent: reference, limit: 100 }))
    if (made.metadata?.refundId === id) return made;
  return null;
}

/** Looks before it asks, because Stripe forgets an idempotency key after a day and a retry can come later. */
export async function refund(stripe: Stripe, request: RefundRequest): ReturnType<PaymentGateway['refund']> {
  const { id, reference, amountCents } = request;
  const made =
    (await findRefund(stripe, request)) ??
    (await unlessRefused(
      stripe,
      stripe.refunds.create(
        { payment_intent: reference, amount: amountCents, metadata: { refundId: id } },
        { idempotencyKey: `refund-${id}` },
      ),
    ));
  if (!made || made.status === 'failed' || made.status === 'canceled') return 'refused';
  return made.status === 'succeeded' ? 'refunded' : 'pending';
}
