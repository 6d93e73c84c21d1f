import type { IncomingHttpHeaders } from 'node:http';
import type { CardFacts, DeclineReason, StoreInfo } from '@ferreteria/contract';

type Card = CardFacts & { expMonth: number; expYear: number };

/** What a payment is made with. `saved` tokens come from `saveCard`. */
export type PaymentSource =
  | { method: 'card'; token: string; saved: boolean; keep: boolean }
  | { method: 'cash_voucher'; payer: { name: string; email: string } | null };

export type ChargeRequest = {
  /** The idempotency key: asking again with it never charges again. */
  attemptId: string;
  orderId: string;
  customerId: string;
  amountCents: number;
  installments: number;
  source: PaymentSource;
};

export type Charge = {
  attemptId: string;
  reference: string;
  amountCents: number;
  card?: CardFacts;
  refundedCents: number;
  disputed?: boolean;
} & (
  | { status: 'approved' }
  | { status: 'declined'; reason: DeclineReason }
  | { status: 'needs_action'; challengeUrl: string }
  | { status: 'awaiting_cash'; voucher: { ref: string; expiresAt: number; url: string | null } }
  /** The gateway has yet to decide. */
  | { status: 'pending' }
  /** Cancelled or expired, with no money taken. */
  | { status: 'void' }
);

/** A charge to read again, and the refund of it that the news concerns, if one does. */
export type Notice = { attemptId: string; reference: string; refundId?: string };

type Attempt = { id: string; reference: string | null; createdAt: number };

/** A method that throws has an unknown outcome, and is safe to call again. */
export type PaymentGateway = {
  forClients: NonNullable<StoreInfo['gateway']>;
  /** Whether a voucher needs the payer's full name and e-mail. */
  needsPayer: boolean;
  /** When a voucher that expires at that time and is still unconfirmed can be taken as unpaid. */
  voucherConfirmedBy(expiresAt: number): number;
  /** Null for a token that the gateway does not know. `plans` is null when only charging will tell. */
  readCard(token: string): Promise<(Card & { plans: readonly number[] | null }) | null>;
  /** Returns the token to charge from now on, or null when the card cannot be kept. */
  saveCard(
    token: string,
    customerId: string,
  ): Promise<(Card & { token: string; fingerprint: string }) | null>;
  removeCard(token: string): Promise<void>;
  charge(request: ChargeRequest): Promise<Charge>;
  findCharge(attempt: Attempt): Promise<Charge | null>;
  /** Stops the attempt if it still can be, and returns how it stands. */
  cancelCharge(attempt: Attempt): Promise<Charge | null>;
  /** Idempotent by `refundId`. `impossible`, which a refund that was made can turn into, leaves it to staff. */
  refund(request: {
    refundId: string;
    reference: string;
    amountCents: number;
  }): Promise<'refunded' | 'impossible'>;
  /** The attempt that a signed notice is about, if any. Throws a `Refusal` for a bad signature. */
  readNotice(body: Buffer, headers: IncomingHttpHeaders): Promise<Notice | null>;
  /** The gateway's own records, for `ferreteria check`. */
  allCharges(): AsyncIterable<Charge>;
};
