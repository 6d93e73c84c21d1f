import { dayMs } from '@ferreteria/domain';
import type Stripe from 'stripe';
import { cardOf, forgetCard, keepCard, readMethod } from './cards';
import { cancel, charge, listCharges, lookUp } from './charges';
import { connectStripe, type StripeSettings } from './client';
import { refund } from './refunds';
import type { PaymentGateway } from './seam';
import { readWebhook } from './webhooks';

/** OXXO reports a payment on the next weekday. After a holiday it comes later still, as late money. */
function nextWeekday(instant: number): number {
  const next = instant + dayMs;
  const weekday = new Date(next).toLocaleDateString('en', {
    weekday: 'short',
    timeZone: 'America/Mexico_City',
  });
  return weekday === 'Sat' || weekday === 'Sun' ? nextWeekday(next) : next;
}

export function stripeGateway(settings: StripeSettings): PaymentGateway {
  let client: Promise<Stripe> | undefined;
  const stripe = () => {
    client ??= connectStripe(settings);
    return client;
  };
  return {
    info: { kind: 'stripe', minChargeCents: 1000, publishableKey: settings.publishableKey },
    needsPayer: true,
    cashConfirmedBy: nextWeekday,
    readCard: async (token) => cardOf(await readMethod(await stripe(), token)),
    keepCard: async (token) => keepCard(await stripe(), token),
    forgetCard: async (token) => forgetCard(await stripe(), token),
    charge: async (request) => charge(await stripe(), request),
    lookUp: async (attempt) => lookUp(await stripe(), attempt),
    cancel: async (attempt) => cancel(await stripe(), attempt),
    refund: async (request) => refund(await stripe(), request),
    readWebhook: async (body, signature) =>
      readWebhook(await stripe(), settings.webhookSecret, body, signature),
    async *listCharges() {
      yield* listCharges(await stripe());
    },
  };
}
