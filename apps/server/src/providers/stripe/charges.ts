import { minuteMs } from '@ferreteria/domain';
import type Stripe from 'stripe';
import { cardOf, holderOf, readMethod } from './cards';
import { idOf, isRefusal, unlessRefused } from './client';
import type { Attempt, ChargeRequest, GatewayCharge, Verdict } from './seam';
import { chargeOf, verdictOf } from './verdicts';

type CardRequest = Extract<ChargeRequest, { method: 'card' }>;
type VoucherRequest = Extract<ChargeRequest, { method: 'cash_voucher' }>;

/** Calendar days, ending at 23:59 in Mexico City: never under 72 hours. */
const voucherDays = 3;
const expand = ['latest_charge'];

const readIntent = (stripe: Stripe, reference: string) =>
  stripe.paymentIntents.retrieve(reference, { expand });

function createIntent(
  stripe: Stripe,
  { attemptId, amountCents, description }: ChargeRequest,
  particulars: Partial<Stripe.PaymentIntentCreateParams>,
) {
  return stripe.paymentIntents.create(
    { amount: amountCents, currency: 'mxn', description, metadata: { attemptId }, ...particulars },
    { idempotencyKey: `create-${attemptId}` },
  );
}

/** A repeated request gets its first answer again, however old, so the verdict comes from a fresh read. */
async function confirm(
  stripe: Stripe,
  { attemptId }: ChargeRequest,
  reference: string,
  particulars: Stripe.PaymentIntentConfirmParams,
): Promise<Verdict> {
  const confirmed = await unlessRefused(
    stripe,
    stripe.paymentIntents.confirm(reference, particulars, { idempotencyKey: `confirm-${attemptId}` }),
  );
  const intent = await readIntent(stripe, reference);
  const neverTried = !confirmed && intent.status === 'requires_confirmation';
  return neverTried ? { status: 'declined', reference, reason: 'processing_error' } : verdictOf(intent);
}

async function chargeCard(stripe: Stripe, request: CardRequest): Promise<Verdict> {
  const { token, installments, keepCard, returnUrl } = request;
  const method = await readMethod(stripe, token);
  if (!method || !cardOf(method)) return { status: 'declined', reference: null, reason: 'declined' };

  const intent = await createIntent(stripe, request, {
    allowed_payment_method_types: ['card'],
    payment_method: token,
    customer: keepCard ? await holderOf(stripe, method) : idOf(method.customer),
    ...(keepCard && { setup_future_usage: 'on_session' }),
    ...(installments > 1 && { payment_method_options: { card: { installments: { enabled: true } } } }),
  });
  if (installments === 1) return confirm(stripe, request, intent.id, { return_url: returnUrl });

  // The plans of a card are known only once an intent holds it.
  const plans = intent.payment_method_options?.card?.installments?.available_plans;
  if (!plans?.some(({ type, count }) => type === 'fixed_count' && count === installments)) {
    await unlessRefused(stripe, stripe.paymentIntents.cancel(intent.id));
    return { status: 'declined', reference: intent.id, reason: 'installments_unavailable' };
  }
  const plan = { type: 'fixed_count', interval: 'month', count: installments } as const;
  return confirm(stripe, request, intent.id, {
    return_url: returnUrl,
    payment_method_options: { card: { installments: { plan } } },
  });
}

async function issueVoucher(stripe: Stripe, request: VoucherRequest): Promise<Verdict> {
  const intent = await createIntent(stripe, request, {
    allowed_payment_method_types: ['oxxo'],
    payment_method_data: { type: 'oxxo', billing_details: { ...request.payer } },
    payment_method_options: { oxxo: { expires_after_days: voucherDays } },
  });
  return confirm(stripe, request, intent.id, {});
}

/** Creating and confirming are separate requests, so a refusal of the first is known to have charged nothing. */
export async function charge(stripe: Stripe, request: ChargeRequest): Promise<Verdict> {
  try {
    return await (request.method === 'card' ? chargeCard(stripe, request) : issueVoucher(stripe, request));
  } catch (error) {
    if (!isRefusal(stripe, error) || error.statusCode === 404) throw error;
    return { status: 'declined', reference: null, reason: 'processing_error' };
  }
}

/** Stripe's search lags behind its writes, and "not found" would release paid goods. Its lists do not lag. */
async function findIntent(stripe: Stripe, { attemptId, reference, createdAt }: Attempt) {
  if (reference) return readIntent(stripe, reference);
  const secondsAt = (minutes: number) => Math.floor((createdAt + minutes * minuteMs) / 1000);
  const created = { gte: secondsAt(-10), lte: secondsAt(60) };
  for await (const intent of stripe.paymentIntents.list({ created, limit: 100 }))
    if (intent.metadata.attemptId === attemptId) return readIntent(stripe, intent.id);
  return null;
}

export async function lookUp(stripe: Stripe, attempt: Attempt): Promise<Verdict> {
  const intent = await findIntent(stripe, attempt);
  return intent ? verdictOf(intent) : { status: 'unknown', reference: null };
}

/** Stripe refuses to cancel a paid intent or a live voucher; the read that follows tells which it was. */
export async function cancel(stripe: Stripe, attempt: Attempt): Promise<Verdict> {
  const intent = await findIntent(stripe, attempt);
  if (!intent) return { status: 'void', reference: null };
  await unlessRefused(stripe, stripe.paymentIntents.cancel(intent.id));
  return verdictOf(await readIntent(stripe, intent.id));
}

export async function* listCharges(stripe: Stripe): AsyncIterable<GatewayCharge> {
  for await (const intent of stripe.paymentIntents.list({ limit: 100, expand: ['data.latest_charge'] })) {
    // The same Stripe account may take payments that are not this shop's.
    const { attemptId } = intent.metadata;
    if (!attemptId || intent.status !== 'succeeded') continue;
    const refundedCents = chargeOf(intent)?.amount_refunded ?? 0;
    yield { attemptId, paidCents: intent.amount_received, refundedCents };
  }
}
