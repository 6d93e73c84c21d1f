import type { CardFacts, DeclineReason, Order, OrderEvent } from '@ferreteria/contract';
import type { MovementKind } from '@ferreteria/contract/admin';
import type { Fulfilment, OrderState } from '@ferreteria/domain';
import type { Generated } from 'kysely';
import type { Flag } from '../queries';

export type OrdersTables = {
  stock: { productId: string; branchId: string; onHand: number; reserved: number; countedAt: number | null };
  stock_movements: {
    id: Generated<number>;
    productId: string;
    branchId: string;
    kind: MovementKind;
    onHandDelta: number;
    reservedDelta: number;
    orderId: string | null;
    staffId: string | null;
    note: string | null;
    at: number;
  };
  /** A row lasts until its goods are released or handed over. */
  reservations: { orderId: string; lineId: string; productId: string; branchId: string; qty: number };
  orders: {
    serial: Generated<number>;
    id: string;
    customerId: string;
    idempotencyKey: string;
    requestHash: string;
    state: OrderState;
    cancelReason: Order['cancelReason'];
    fulfilment: Fulfilment;
    /** The pickup branch, or the branch that gathers and sends the goods. */
    branchId: string;
    address: string | null;
    contactName: string;
    contactPhone: string | null;
    searchText: string;
    pickupCode: string | null;
    carrier: string | null;
    etaDays: number | null;
    trackingNumber: string | null;
    trackingUrl: string | null;
    subtotalCents: number;
    shippingCents: number;
    /** The rate when it was placed, which a later change of the setting leaves alone. */
    ivaPercent: number;
    totalCents: number;
    taxProfileId: string | null;
    lastEvent: number;
    /** Its customer was deleted, and its personal data goes when it closes. */
    toForget: Flag;
    createdAt: number;
    stateAt: number;
    updatedAt: number;
  };
  order_lines: {
    id: string;
    orderId: string;
    position: number;
    productId: string;
    sku: string;
    name: string;
    unit: string;
    imageUrl: string;
    qty: number;
    unitPriceCents: number;
    refundedQty: number;
  };
  order_events: {
    orderId: string;
    seq: number;
    kind: OrderEvent['kind'];
    state: OrderState;
    note: string | null;
    amountCents: number | null;
    at: number;
  };
  payments: {
    id: string;
    orderId: string;
    method: Order['payment'];
    status: Order['paymentStatus'];
    amountCents: number;
    paidCents: number;
    installments: number;
    /** What the charge is made with, kept until the gateway has answered. */
    source: string | null;
    reference: string | null;
    card: string | null;
    declineReason: DeclineReason | null;
    challengeUrl: string | null;
    voucherRef: string | null;
    voucherExpiresAt: number | null;
    voucherUrl: string | null;
    attention: 'wrong_amount' | 'disputed' | null;
    /** Whether the gateway may still bring news. */
    open: Flag;
    createdAt: number;
    paidAt: number | null;
  };
  refunds: {
    id: string;
    orderId: string;
    amountCents: number;
    state: 'pending' | 'owed' | 'refunded' | 'paid_by_hand' | 'charged_back';
    reason: string | null;
    createdAt: number;
    settledAt: number | null;
  };
  cards: CardFacts & {
    id: string;
    customerId: string;
    token: string;
    fingerprint: string;
    expMonth: number;
    expYear: number;
    createdAt: number;
  };
  gateway_tokens: CardFacts & { token: string; outcome: string; expMonth: number; expYear: number };
  gateway_charges: {
    id: string;
    attemptId: string;
    status: 'approved' | 'declined' | 'needs_action' | 'awaiting_cash' | 'void';
    amountCents: number;
    card: string | null;
    declineReason: DeclineReason | null;
    voucherRef: string | null;
    voucherExpiresAt: number | null;
  };
  gateway_refunds: { id: string; chargeId: string; amountCents: number };
};
