import type { DeclineReason } from '@ferreteria/contract';
import type Stripe from 'stripe';
import { factsOf } from './cards';
import type { Verdict } from './seam';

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

export const chargeOf = ({ latest_charge: charge }: Stripe.PaymentIntent) =>
  typeof charge === 'object' ? charge : null;

function nextStep({ id: reference, next_action: action }: Stripe.PaymentIntent): Verdict {
  const challengeUrl = action?.redirect_to_url?.url;
  if (challengeUrl) return { status: 'needs_action', reference, challengeUrl };
  const voucher = action?.oxxo_display_details;
  if (!voucher?.number || !voucher.expires_after) return { status: 'unknown', reference };
  return {
    status: 'awaiting_cash',
    reference,
    voucherRef: voucher.number,
    expiresAt: voucher.expires_after * 1000,
    voucherUrl: voucher.hosted_voucher_url,
  };
}

/** Reads an intent whose `latest_charge` is expanded. */
export function verdictOf(intent: Stripe.PaymentIntent): Verdict {
  const { id: reference, last_payment_error: failure } = intent;
  switch (intent.status) {
    case 'succeeded': {
      const charge = chargeOf(intent);
      return {
        status: 'approved',
        reference,
        amountCents: intent.amount_received,
        card: factsOf(charge?.payment_method_details?.card),
        disputed: charge?.disputed ?? false,
      };
    }
    case 'requires_action':
      return nextStep(intent);
    case 'requires_payment_method': {
      if (intent.payment_method_types.includes('oxxo')) return { status: 'void', reference };
      const reason = declineReasons.get(failure?.decline_code) ?? declineReasons.get(failure?.code);
      return { status: 'declined', reference, reason: reason ?? 'declined' };
    }
    case 'canceled':
      return { status: 'void', reference };
    default:
      // Not confirmed yet, or a voucher that has expired while OXXO may still report its payment.
      return { status: 'unknown', reference };
  }
}
