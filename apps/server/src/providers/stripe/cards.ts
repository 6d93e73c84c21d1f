import { type CardFacts, cardFacts } from '@ferreteria/contract';
import type Stripe from 'stripe';
import { idOf, unlessRefused } from './client';
import type { GatewayCard } from './seam';

const stripeCard = cardFacts.extend({ funding: cardFacts.shape.funding.catch('unknown') });

export const factsOf = (card: unknown): CardFacts | null => stripeCard.safeParse(card).data ?? null;

export const readMethod = (stripe: Stripe, token: string) =>
  unlessRefused(stripe, stripe.paymentMethods.retrieve(token));

export function cardOf(method: Stripe.PaymentMethod | null): GatewayCard | null {
  const facts = factsOf(method?.card);
  if (!method?.card || !facts) return null;
  const { fingerprint, exp_month: expMonth, exp_year: expYear } = method.card;
  return { ...facts, token: method.id, fingerprint: fingerprint ?? method.id, expMonth, expYear };
}

/**
 * Stripe reuses a card only while a Customer holds it. Each card gets a nameless one of its own, so Stripe is told
 * nothing about our customers and there is no link between the two to store.
 */
export async function holderOf(stripe: Stripe, method: Stripe.PaymentMethod): Promise<string> {
  const held = idOf(method.customer);
  return held ?? (await stripe.customers.create({}, { idempotencyKey: `holder-${method.id}` })).id;
}

export async function keepCard(stripe: Stripe, token: string): Promise<GatewayCard | null> {
  const method = await readMethod(stripe, token);
  const card = cardOf(method);
  if (!method || !card || method.customer) return card;
  const customer = await holderOf(stripe, method);
  return cardOf(await unlessRefused(stripe, stripe.paymentMethods.attach(token, { customer })));
}

export async function forgetCard(stripe: Stripe, token: string): Promise<void> {
  const method = await readMethod(stripe, token);
  if (method?.customer) await stripe.paymentMethods.detach(token);
}
