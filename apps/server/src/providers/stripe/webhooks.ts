import type Stripe from 'stripe';
import { Refusal } from '../../platform';
import { idOf } from './client';

function verified(stripe: Stripe, secret: string, body: Buffer, signature: string): Stripe.Event {
  try {
    return stripe.webhooks.constructEvent(body, signature, secret);
  } catch (error) {
    if (!(error instanceof stripe.errors.StripeSignatureVerificationError)) throw error;
    throw new Refusal('invalid_request', { message: 'the Stripe-Signature header does not match the body' });
  }
}

async function intentOf(stripe: Stripe, { data: { object: subject } }: Stripe.Event) {
  if (!('object' in subject)) return null;
  if (subject.object === 'payment_intent') return subject;
  const reference =
    (subject.object === 'dispute' || subject.object === 'refund') && idOf(subject.payment_intent);
  return reference ? stripe.paymentIntents.retrieve(reference) : null;
}

/** Events come late, twice and out of order, so one only names the charge to read again. */
export async function readWebhook(stripe: Stripe, secret: string, body: Buffer, signature: string) {
  const event = verified(stripe, secret, body, signature);
  const intent = await intentOf(stripe, event);
  const refundId = event.type === 'refund.failed' ? event.data.object.metadata?.refundId : undefined;
  const attemptId = intent?.metadata.attemptId;
  return intent && attemptId ? { attemptId, reference: intent.id, refundId } : null;
}
