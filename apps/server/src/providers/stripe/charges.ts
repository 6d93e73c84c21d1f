import type { DeclineReason } from '@ferreteria/contract';
import type Stripe from 'stripe';
import type { Charge, ChargeRequest } from '../../payments';
import { cardOf, holderOf, readMethod } from './cards';
import { unlessRefused } from './client';
import { readCharge } from './records';

/** Calendar days, ending at 23:59 in Mexico City: never under 72 hours. */
const voucherDays = 3;

function declined({ attemptId, amountCents }: ChargeRequest, reason: DeclineReason, reference = ''): Charge {
  return { status: 'declined', reason, attemptId, reference, amountCents, refundedCents: 0 };
}

/** Null when Stripe refuses. Confirming is a request of its own, so such a refusal has charged nothing. */
function createIntent(
  stripe: Stripe,
  { attemptId, orderId, amountCents }: ChargeRequest,
  particulars: Partial<Stripe.PaymentIntentCreateParams>,
) {
  const intent = { amount: amountCents, currency: 'mxn', metadata: { attemptId, orderId }, ...particulars };
  return unlessRefused(
    stripe,
    stripe.paymentIntents.create(intent, { idempotencyKey: `create-${attemptId}` }),
  );
}

/** A repeated request gets its first answer again, however old, so the verdict comes from a fresh read. */
async function confirm(
  stripe: Stripe,
  request: ChargeRequest,
  reference: string,
  particulars: Stripe.PaymentIntentConfirmParams,
) {
  const idempotencyKey = `confirm-${request.attemptId}`;
  const confirmed = await unlessRefused(
    stripe,
    stripe.paymentIntents.confirm(reference, particulars, { idempotencyKey }),
  );
  const charge = await readCharge(stripe, reference);
  return !confirmed && charge.status === 'pending'
    ? declined(request, 'processing_error', reference)
    : charge;
}

async function chargeCard(
  stripe: Stripe,
  request: ChargeRequest,
  { token, keep }: { token: string; keep: boolean },
  returnUrl: string,
) {
  const { installments, customerId } = request;
  const method = await readMethod(stripe, token);
  if (!method || !cardOf(method)) return declined(request, 'declined');
  const customer = keep || method.customer ? await holderOf(stripe, method, customerId) : undefined;
  if (customer === null) return declined(request, 'declined');

  const intent = await createIntent(stripe, request, {
    allowed_payment_method_types: ['card'],
    payment_method: token,
    customer,
    ...(keep && { setup_future_usage: 'on_session' }),
    ...(installments > 1 && { payment_method_options: { card: { installments: { enabled: true } } } }),
  });
  if (!intent) return declined(request, 'processing_error');
  if (installments === 1) return confirm(stripe, request, intent.id, { return_url: returnUrl });

  // The plans of a card are known only once an intent holds it.
  const plans = intent.payment_method_options?.card?.installments?.available_plans;
  if (!plans?.some(({ type, count }) => type === 'fixed_count' && count === installments)) {
    await unlessRefused(stripe, stripe.paymentIntents.cancel(intent.id));
    return declined(request, 'installments_unavailable', intent.id);
  }
  const plan = { type: 'fixed_count', interval: 'month', count: installments } as const;
  return confirm(stripe, request, intent.id, {
    return_url: returnUrl,
    payment_method_options: { card: { installments: { plan } } },
  });
}

/** `returnUrl` is where the bank's challenge sends the customer afterwards. */
export async function charge(stripe: Stripe, request: ChargeRequest, returnUrl: string): Promise<Charge> {
  const { source } = request;
  if (source.method === 'card') return chargeCard(stripe, request, source, returnUrl);
  const intent = await createIntent(stripe, request, {
    allowed_payment_method_types: ['oxxo'],
    payment_method_data: { type: 'oxxo', billing_details: { ...source.payer } },
    payment_method_options: { oxxo: { expires_after_days: voucherDays } },
  });
  return intent ? confirm(stripe, request, intent.id, {}) : declined(request, 'processing_error');
}
