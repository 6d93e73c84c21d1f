import type { DeclineReason } from '@ferreteria/contract';
import type Stripe from 'stripe';
import type { Charge } from '../../payments';
import { factsOf } from './cards';

/** Any other code, lost and stolen cards among them, reads as a plain decline: the reason would help a thief. */
const declineReasons = new Map<string | undefined, DeclineReason>([
  ['insufficient_funds', 'insufficient_funds'],
  ['expired_card', 'expired_card'],
  ['incorrect_cvc', 'incorrect_cvc'],
  ['invalid_cvc', 'incorrect_cvc'],
  ['processing_error', 'processing_error'],
  ['authentication_required', 'authentication_failed'],
  ['payment_intent_authentication_failure', 'authentication_failed'],
]);

/** Reads an intent whose `latest_charge` is expanded. */
export function chargeOf(intent: Stripe.PaymentIntent): Charge {
  const { status, next_action: action, last_payment_error: failure } = intent;
  const latest = typeof intent.latest_charge === 'object' ? intent.latest_charge : null;
  const facts = {
    attemptId: intent.metadata.attemptId ?? '',
    reference: intent.id,
    amountCents: status === 'succeeded' ? intent.amount_received : intent.amount,
    card: factsOf(latest?.payment_method_details?.card),
    refundedCents: latest?.amount_refunded ?? 0,
    disputed: latest?.disputed,
  };
  if (status === 'succeeded') return { ...facts, status: 'approved' };
  if (status === 'canceled') return { ...facts, status: 'void' };
  if (status === 'requires_payment_method') {
    if (intent.payment_method_types.includes('oxxo')) return { ...facts, status: 'void' };
    const reason = declineReasons.get(failure?.decline_code) ?? declineReasons.get(failure?.code);
    return { ...facts, status: 'declined', reason: reason ?? 'declined' };
  }
  const challengeUrl = action?.redirect_to_url?.url;
  if (challengeUrl) return { ...facts, status: 'needs_action', challengeUrl };
  const oxxo = action?.oxxo_display_details;
  // Not confirmed yet, or a voucher that has expired while OXXO may still report its payment.
  if (!oxxo?.number || !oxxo.expires_after) return { ...facts, status: 'pending' };
  const voucher = { ref: oxxo.number, expiresAt: oxxo.expires_after * 1000, url: oxxo.hosted_voucher_url };
  return { ...facts, status: 'awaiting_cash', voucher };
}
