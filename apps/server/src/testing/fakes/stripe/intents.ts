import { dayMs, hourMs } from '@ferreteria/domain';
import type Stripe from 'stripe';
import { type Clock, newId } from '../../../platform';
import type { FakeMethod } from './cards';
import { existing, type Form, listOf, type Routes, StripeSaysNo } from './wire';

export type FakeIntent = Pick<Stripe.PaymentIntent, 'id' | 'amount' | 'created' | 'status'> & {
  form: Form;
  /** Null for OXXO. */
  method: FakeMethod | null;
  months: number;
  refundedCents: number;
  disputed: boolean;
  nextAction: Stripe.PaymentIntent.NextAction | null;
  failure: { code?: string; decline_code?: string } | null;
};

const installments = 'payment_method_options[card][installments]';
const billing = 'payment_method_data[billing_details]';
const mexicoCityOffsetMs = -6 * hourMs;

const plansOf = ({ method, form, amount }: FakeIntent) =>
  method?.behaviour.plans && form[`${installments}[enabled]`] === 'true'
    ? [3, 6, 9, 12, 18, 24].filter((count) => amount >= count * 10_000)
    : [];

export function shownIntent(intent: FakeIntent, asked: Form = {}) {
  const { id, amount, created, status, form, method } = intent;
  const paid = status === 'succeeded';
  const charge = {
    id: `ch_${id}`,
    amount_refunded: intent.refundedCents,
    disputed: intent.disputed,
    payment_method_details: method ? { card: method.card } : { oxxo: {} },
  };
  const plans = plansOf(intent).map((count) => ({ type: 'fixed_count', interval: 'month', count }));
  const expanded = asked['expand[0]']?.endsWith('latest_charge');
  return {
    object: 'payment_intent',
    ...{ id, amount, created, status },
    amount_received: paid ? amount : 0,
    metadata: { attemptId: form['metadata[attemptId]'] },
    payment_method_types: [method ? 'card' : 'oxxo'],
    payment_method_options: { card: { installments: { available_plans: plans } } },
    next_action: status === 'requires_action' ? intent.nextAction : null,
    last_payment_error: intent.failure,
    latest_charge: paid ? (expanded ? charge : charge.id) : null,
  };
}

export function succeed(intent: FakeIntent) {
  intent.status = 'succeeded';
  const { method, form } = intent;
  if (!method) return;
  if (form.setup_future_usage) method.customer = form.customer ?? null;
  method.spent = !method.customer;
}

export function fail(intent: FakeIntent, failure: FakeIntent['failure']) {
  intent.status = 'requires_payment_method';
  intent.failure = failure;
}

function checkVoucher(form: Form, amount: number) {
  if (amount > 1_000_000) throw new StripeSaysNo('amount_too_large');
  if (!form[`${billing}[email]`]?.includes('@')) throw new StripeSaysNo('parameter_missing');
  if (!/\S{2} +\S{2}/.test(form[`${billing}[name]`] ?? '')) throw new StripeSaysNo('invalid_owner_name');
}

function issueVoucher(intent: FakeIntent, now: number) {
  const days = Number(intent.form['payment_method_options[oxxo][expires_after_days]'] ?? 5);
  const midnight = (Math.floor((now + mexicoCityOffsetMs) / dayMs) + days + 1) * dayMs - mexicoCityOffsetMs;
  intent.status = 'requires_action';
  intent.nextAction = {
    type: 'oxxo_display_details',
    oxxo_display_details: {
      number: String(now).padStart(32, '12'),
      expires_after: midnight / 1000 - 1,
      hosted_voucher_url: `http://127.0.0.1/oxxo/${intent.id}`,
    },
  };
}

function chargeCard(intent: FakeIntent, { behaviour }: FakeMethod, form: Form) {
  const months = form[`${installments}[plan][count]`];
  if (months && !plansOf(intent).includes(Number(months)))
    throw new StripeSaysNo('payment_intent_invalid_parameter');
  intent.months = Number(months ?? 1);
  if (behaviour.code) {
    fail(intent, { code: behaviour.code, decline_code: behaviour.declineCode });
    throw new StripeSaysNo(behaviour.code, 402, 'card_error');
  }
  if (!behaviour.challenge) return succeed(intent);
  intent.status = 'requires_action';
  intent.nextAction = form.return_url
    ? {
        type: 'redirect_to_url',
        redirect_to_url: { url: `http://127.0.0.1/challenge/${intent.id}`, return_url: form.return_url },
      }
    : { type: 'use_stripe_sdk' };
}

export function fakeIntents(clock: Clock, usable: (token: string) => FakeMethod) {
  const intents = new Map<string, FakeIntent>();
  const intentOf = (id = '') => existing(intents.get(id));

  function create(form: Form) {
    const amount = Number(form.amount);
    if (form.currency !== 'mxn' || !Number.isInteger(amount))
      throw new StripeSaysNo('parameter_invalid_integer');
    if (amount < 1000) throw new StripeSaysNo('amount_too_small');
    const isCard = form['allowed_payment_method_types[0]'] === 'card';
    const method = isCard ? usable(form.payment_method ?? '') : null;
    if (!method) checkVoucher(form, amount);
    if (method?.customer && method.customer !== form.customer) throw new StripeSaysNo('parameter_missing');
    const intent: FakeIntent = {
      ...{ id: `pi_${newId()}`, amount, form, method, created: Math.floor(clock.now() / 1000) },
      status: 'requires_confirmation',
      ...{ months: 1, refundedCents: 0, disputed: false, nextAction: null, failure: null },
    };
    intents.set(intent.id, intent);
    return shownIntent(intent, form);
  }

  const routes: Routes = {
    'POST /v1/payment_intents': {
      takes: [
        ...['amount', 'currency', 'description', 'metadata', 'customer', 'setup_future_usage'],
        ...[
          'allowed_payment_method_types',
          'payment_method',
          'payment_method_data',
          'payment_method_options',
        ],
      ],
      answer: create,
    },
    'POST /v1/payment_intents/:id/confirm': {
      takes: ['return_url', 'payment_method_options'],
      answer(form, id) {
        const intent = intentOf(id);
        if (intent.status !== 'requires_confirmation')
          throw new StripeSaysNo('payment_intent_unexpected_state');
        if (intent.method) chargeCard(intent, usable(intent.method.id), form);
        else issueVoucher(intent, clock.now());
        return shownIntent(intent, form);
      },
    },
    'POST /v1/payment_intents/:id/cancel': {
      takes: [],
      answer(form, id) {
        const intent = intentOf(id);
        const liveVoucher = !intent.method && intent.status === 'requires_action';
        if (liveVoucher || !intent.status.startsWith('requires_'))
          throw new StripeSaysNo('payment_intent_unexpected_state');
        intent.status = 'canceled';
        return shownIntent(intent, form);
      },
    },
    'GET /v1/payment_intents/:id': { takes: [], answer: (form, id) => shownIntent(intentOf(id), form) },
    'GET /v1/payment_intents': {
      takes: ['created', 'limit', 'starting_after'],
      answer(form) {
        const from = Number(form['created[gte]'] ?? 0);
        const to = Number(form['created[lte]'] ?? Infinity);
        const within = [...intents.values()].filter(({ created }) => created >= from && created <= to);
        return listOf(
          within.map((intent) => shownIntent(intent, form)),
          form,
        );
      },
    },
  };
  return { routes, intentOf, all: () => [...intents.values()] };
}
