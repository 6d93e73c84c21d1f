import { dayMs } from '@ferreteria/domain';
import type { PaymentGateway } from '../../payments';
import { onFirstUse } from '../on-first-use';
import { cardOf, readMethod, removeCard, saveCard } from './cards';
import { charge } from './charges';
import { connectStripe, type StripeSettings } from './client';
import { allCharges, cancelCharge, findCharge } from './records';
import { refund } from './refunds';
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

export function stripeGateway(settings: StripeSettings, shop: { publicUrl: string }): PaymentGateway {
  const stripe = onFirstUse(() => connectStripe(settings));
  return {
    forClients: { kind: 'stripe', minChargeCents: 1000, publishableKey: settings.publishableKey },
    needsPayer: true,
    voucherConfirmedBy: nextWeekday,
    async readCard(token) {
      const card = cardOf(await readMethod(await stripe(), token));
      return card && { ...card, plans: null };
    },
    saveCard: async (token, customerId) => saveCard(await stripe(), token, customerId),
    removeCard: async (token) => removeCard(await stripe(), token),
    charge: async (request) => charge(await stripe(), request, `${shop.publicUrl}/orders/${request.orderId}`),
    findCharge: async (attempt) => findCharge(await stripe(), attempt),
    cancelCharge: async (attempt) => cancelCharge(await stripe(), attempt),
    refund: async (request) => refund(await stripe(), request),
    readNotice: async (body, headers) =>
      readWebhook(await stripe(), settings.webhookSecret, body, String(headers['stripe-signature'])),
    async *allCharges() {
      yield* allCharges(await stripe());
    },
  };
}
