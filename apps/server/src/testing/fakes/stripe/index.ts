import Stripe from 'stripe';
import { type Clock, newId } from '../../../platform';
import { fakeCards } from './cards';
import { type FakeIntent, fail, fakeIntents, shownIntent, succeed } from './intents';
import { listOf, type Routes, StripeSaysNo, serveStripe } from './wire';

type FakeRefund = Pick<Stripe.Refund, 'id' | 'amount' | 'payment_intent' | 'status' | 'metadata'>;

const keys = { secretKey: 'sk_test_fake', publishableKey: 'pk_test_fake', webhookSecret: 'whsec_fake' };

function refundRoutes(refunds: FakeRefund[], intentOf: (id?: string) => FakeIntent): Routes {
  return {
    'GET /v1/refunds': {
      takes: ['payment_intent', 'limit', 'starting_after'],
      answer: (form) =>
        listOf(
          refunds.filter((refund) => refund.payment_intent === form.payment_intent),
          form,
        ),
    },
    'POST /v1/refunds': {
      takes: ['payment_intent', 'amount', 'metadata'],
      answer(form) {
        const intent = intentOf(form.payment_intent);
        const amount = Number(form.amount);
        if (intent.status !== 'succeeded' || !intent.method) throw new StripeSaysNo('charge_not_refundable');
        if (intent.disputed) throw new StripeSaysNo('charge_disputed');
        if (amount > intent.amount - intent.refundedCents) throw new StripeSaysNo('amount_too_large');
        intent.refundedCents += amount;
        const metadata = { refundId: form['metadata[refundId]'] ?? '' };
        const refund = {
          id: `re_${newId()}`,
          amount,
          payment_intent: intent.id,
          status: 'succeeded',
          metadata,
        };
        refunds.push(refund);
        return refund;
      },
    },
  };
}

function webhook(type: Stripe.Event.Type, object: object) {
  const payload = JSON.stringify({ id: `evt_${newId()}`, object: 'event', type, data: { object } });
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret: keys.webhookSecret });
  return {
    bytes: Buffer.from(payload),
    headers: { 'stripe-signature': signature, 'content-type': 'application/json' },
  };
}

/**
 * Stripe as its SDK's types and its documentation describe it, on loopback. What happens outside the API (at the
 * bank, at the till) is a method here, which returns the signed webhook for the test to deliver, or to lose.
 */
export async function startFakeStripe(clock: Clock = Date) {
  const cards = fakeCards();
  const { routes, intentOf, all } = fakeIntents(clock, cards.usable);
  const refunds: FakeRefund[] = [];
  const wire = await serveStripe(keys.secretKey, {
    ...cards.routes,
    ...routes,
    ...refundRoutes(refunds, intentOf),
  });

  const outside = (type: Stripe.Event.Type, change: (intent: FakeIntent) => void) => (reference: string) => {
    const intent = intentOf(reference);
    if (intent.status !== 'requires_action' && intent.status !== 'processing')
      throw new Error(`${type} cannot follow ${intent.status}`);
    change(intent);
    return webhook(type, shownIntent(intent));
  };

  return {
    ...wire,
    settings: { ...keys, apiUrl: wire.url },
    env: {
      STRIPE_SECRET_KEY: keys.secretKey,
      STRIPE_PUBLISHABLE_KEY: keys.publishableKey,
      STRIPE_WEBHOOK_SECRET: keys.webhookSecret,
      STRIPE_API_URL: wire.url,
    },
    tokenize: cards.tokenize,
    intents: all,
    /** The customer passes the bank's challenge, or OXXO reports the cash. */
    complete: outside('payment_intent.succeeded', succeed),
    failChallenge: outside('payment_intent.payment_failed', (intent) =>
      fail(intent, { code: 'payment_intent_authentication_failure' }),
    ),
    expireVoucher: outside('payment_intent.processing', (intent) => {
      intent.status = 'processing';
    }),
    giveUpOnVoucher: outside('payment_intent.payment_failed', (intent) =>
      fail(intent, { code: 'payment_intent_payment_attempt_expired' }),
    ),
    /** The bank sends the payment's latest refund back. */
    failRefund(reference: string) {
      const refund = refunds.findLast(({ payment_intent }) => payment_intent === reference);
      if (refund?.status !== 'succeeded') throw new Error('There is no refund to fail');
      refund.status = 'failed';
      intentOf(reference).refundedCents -= refund.amount;
      return webhook('refund.failed', { object: 'refund', ...refund });
    },
    dispute(reference: string) {
      intentOf(reference).disputed = true;
      return webhook('charge.dispute.created', {
        object: 'dispute',
        id: `du_${newId()}`,
        payment_intent: reference,
      });
    },
  };
}
