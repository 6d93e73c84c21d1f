import type { CardFacts, DeclineReason } from '@ferreteria/contract';

export type GatewayCard = CardFacts & {
  token: string;
  fingerprint: string;
  expMonth: number;
  expYear: number;
};

export type ChargeRequest = { attemptId: string; amountCents: number; description: string } & (
  | { method: 'card'; token: string; installments: number; keepCard: boolean; returnUrl: string }
  | { method: 'cash_voucher'; payer: { name: string; email: string } | null }
);

/** `reference` is null when the gateway's reply never came. */
export type Attempt = { attemptId: string; reference: string | null; createdAt: number };

export type Verdict = { reference: string | null } & (
  | { status: 'approved'; amountCents: number; card: CardFacts | null; disputed: boolean }
  | { status: 'declined'; reason: DeclineReason }
  | { status: 'needs_action'; challengeUrl: string }
  | { status: 'awaiting_cash'; voucherRef: string; expiresAt: number; voucherUrl: string | null }
  | { status: 'void' }
  | { status: 'unknown' }
);

export type GatewayCharge = { attemptId: string; paidCents: number; refundedCents: number };

/** A call that cannot reach the gateway throws, and every call is safe to repeat. */
export type PaymentGateway = {
  info:
    | { kind: 'local'; minChargeCents: number }
    | { kind: 'stripe'; minChargeCents: number; publishableKey: string };
  needsPayer: boolean;
  /** When cash paid just before a voucher expired will have been reported. */
  cashConfirmedBy(expiresAt: number): number;
  /** Null for a token that is unknown, or not a Visa or Mastercard. */
  readCard(token: string): Promise<GatewayCard | null>;
  /** Makes a token last. Null when the bank refuses the card. */
  keepCard(token: string): Promise<GatewayCard | null>;
  forgetCard(token: string): Promise<void>;
  charge(request: ChargeRequest): Promise<Verdict>;
  /** Never charges. */
  lookUp(attempt: Attempt): Promise<Verdict>;
  /** Stops what can still be stopped, and says how the attempt stands. */
  cancel(attempt: Attempt): Promise<Verdict>;
  refund(refund: {
    id: string;
    reference: string;
    amountCents: number;
  }): Promise<'refunded' | 'pending' | 'refused'>;
  /** The charge that a webhook concerns, to be looked up. Throws a `Refusal` when the signature is wrong. */
  readWebhook(body: Buffer, signature: string): Promise<{ attemptId: string; reference: string } | null>;
  /** Every charge that took money, for `check`. */
  listCharges(): AsyncIterable<GatewayCharge>;
};
