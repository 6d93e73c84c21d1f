import { localGateway } from '../demo';
import type { Charge, ChargeRequest, PaymentGateway } from '../payments';
import { newId } from '../platform';
import { stripeGateway } from '../providers/stripe';
import { openStore } from '.';
import { startFakeStripe } from './fakes/stripe';

/** Requests for one gateway. Each is also the attempt to look up, as after a lost reply. */
function requestsFor(
  gateway: PaymentGateway,
  tokenize: (number?: string) => Promise<string> | string,
  now: number,
) {
  function request(source: ChargeRequest['source'], more = {}) {
    const id = newId();
    return {
      id,
      attemptId: id,
      orderId: newId(),
      customerId: 'cliente',
      amountCents: 360_000,
      installments: 1,
      source,
      reference: null,
      createdAt: now,
      ...more,
    };
  }
  return {
    gateway,
    tokenize,
    request,
    byCard: async (number = '4242424242424242', { keep = false, ...more } = {}) =>
      request({ method: 'card', token: await tokenize(number), saved: false, keep }, more),
    inCash: (name = 'Cliente Prueba') =>
      request({ method: 'cash_voucher', payer: { name, email: 'cliente@example.com' } }),
    async records() {
      const charges: Charge[] = [];
      for await (const charge of gateway.allCharges()) charges.push(charge);
      return charges;
    },
  };
}

export async function openLocalGateway() {
  const store = await openStore();
  const conclude = (status: 'approved' | 'declined') => (reference: string) =>
    store.db
      .updateTable('gateway_charges')
      .set({ status, declineReason: 'authentication_failed' })
      .where('id', '=', reference)
      .execute();
  return {
    ...requestsFor(localGateway(store.services), store.cardToken, Date.now()),
    planCard: '4242424242424242',
    complete: conclude('approved'),
    failChallenge: conclude('declined'),
  };
}

export async function openStripe(now = Date.now()) {
  const fake = await startFakeStripe({ now: () => now });
  const gateway = stripeGateway(fake.settings, { publicUrl: 'http://127.0.0.1' });
  return {
    ...requestsFor(gateway, (number = '4242424242424242') => fake.tokenize(number), now),
    planCard: '4000004840000008',
    complete: fake.complete,
    failChallenge: fake.failChallenge,
    fake,
  };
}
