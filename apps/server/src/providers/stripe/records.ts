import { minuteMs } from '@ferreteria/domain';
import type Stripe from 'stripe';
import type { Charge, PaymentGateway } from '../../payments';
import { unlessRefused } from './client';
import { chargeOf } from './verdicts';

type Attempt = Parameters<PaymentGateway['findCharge']>[0];

export const readCharge = async (stripe: Stripe, reference: string) =>
  chargeOf(await stripe.paymentIntents.retrieve(reference, { expand: ['latest_charge'] }));

export async function* allCharges(stripe: Stripe, created?: Stripe.RangeQueryParam): AsyncIterable<Charge> {
  for await (const intent of stripe.paymentIntents.list({
    created,
    limit: 100,
    expand: ['data.latest_charge'],
  })) {
    // The same Stripe account may take payments that are not this shop's.
    if (intent.metadata.attemptId) yield chargeOf(intent);
  }
}

/** Stripe's search lags behind its writes, and "not found" would release paid goods. Its lists do not lag. */
export async function findCharge(stripe: Stripe, { id, reference, createdAt }: Attempt) {
  if (reference) return readCharge(stripe, reference);
  const secondsAt = (minutes: number) => Math.floor((createdAt + minutes * minuteMs) / 1000);
  for await (const charge of allCharges(stripe, { gte: secondsAt(-10), lte: secondsAt(60) }))
    if (charge.attemptId === id) return charge;
  return null;
}

/** Stripe refuses to cancel a paid intent or a live voucher; the read that follows tells how it stands. */
export async function cancelCharge(stripe: Stripe, attempt: Attempt) {
  const reference = attempt.reference || (await findCharge(stripe, attempt))?.reference;
  if (!reference) return null;
  await unlessRefused(stripe, stripe.paymentIntents.cancel(reference));
  return readCharge(stripe, reference);
}
