import { type CardFacts, cardFacts } from '@ferreteria/contract';
import type Stripe from 'stripe';
import { idOf, unlessRefused } from './client';

const stripeCard = cardFacts.extend({ funding: cardFacts.shape.funding.catch('unknown') });

/** Undefined for a card that is neither a Visa nor a Mastercard. */
export const factsOf = (card: unknown): CardFacts | undefined => stripeCard.safeParse(card).data;

export const readMethod = (stripe: Stripe, token: string) =>
  unlessRefused(stripe, stripe.paymentMethods.retrieve(token));

export function cardOf(method: Stripe.PaymentMethod | null) {
  const facts = factsOf(method?.card);
  if (!method?.card || !facts) return null;
  const { exp_month: expMonth, exp_year: expYear } = method.card;
  // Stripe's fingerprint is of the number alone, which a renewed card keeps.
  const fingerprint = [method.card.fingerprint ?? method.id, expMonth, expYear].join(' ');
  return { ...facts, token: method.id, fingerprint, expMonth, expYear };
}

/**
 * Stripe reuses a card only while a Customer holds it. Each card gets a nameless one of its own, so Stripe learns
 * only our customer's id and there is no link between the two to store. Null when the card is somebody else's.
 */
export async function holderOf(stripe: Stripe, method: Stripe.PaymentMethod, customerId: string) {
  const held = idOf(method.customer);
  const holder = await (held
    ? stripe.customers.retrieve(held)
    : stripe.customers.create(
        { metadata: { customerId } },
        { idempotencyKey: `holder-${method.id}-${customerId}` },
      ));
  return !holder.deleted && holder.metadata.customerId === customerId ? holder.id : null;
}

export async function saveCard(stripe: Stripe, token: string, customerId: string) {
  const method = await readMethod(stripe, token);
  const customer = method && cardOf(method) && (await holderOf(stripe, method, customerId));
  if (!customer) return null;
  return cardOf(
    method.customer ? method : await unlessRefused(stripe, stripe.paymentMethods.attach(token, { customer })),
  );
}

export async function removeCard(stripe: Stripe, token: string): Promise<void> {
  const method = await readMethod(stripe, token);
  if (method?.customer) await stripe.paymentMethods.detach(token);
}
