import type Stripe from 'stripe';
import { newId } from '../../../platform';
import { existing, type Routes, StripeSaysNo } from './wire';

type Behaviour = {
  funding?: string;
  plans?: boolean;
  challenge?: boolean;
  code?: string;
  declineCode?: string;
};

/** Stripe's published test numbers. Only the Mexican credit card offers installments. */
const testCards: Record<string, Behaviour> = {
  '4242424242424242': {},
  '4000004840000008': { plans: true },
  '5555555555554444': {},
  '378282246310005': {},
  '4000056655665556': { funding: 'debit' },
  '4000000000003220': { challenge: true },
  '4000000000000002': { code: 'card_declined', declineCode: 'generic_decline' },
  '4000000000009995': { code: 'card_declined', declineCode: 'insufficient_funds' },
  '4000000000009979': { code: 'card_declined', declineCode: 'stolen_card' },
  '4000000000000069': { code: 'expired_card' },
  '4000000000000127': { code: 'incorrect_cvc' },
};
const brands: Record<string, string> = { 3: 'amex', 4: 'visa', 5: 'mastercard' };

type Card = Pick<
  Stripe.PaymentMethod.Card,
  'brand' | 'last4' | 'funding' | 'fingerprint' | 'exp_month' | 'exp_year'
>;
export type FakeMethod = {
  id: string;
  card: Card;
  customer: string | null;
  behaviour: Behaviour;
  /** Used or detached with no Customer holding it: Stripe takes it no more. */
  spent: boolean;
};

export function fakeCards() {
  const methods = new Map<string, FakeMethod>();
  const customers = new Map<string, object>();
  const shown = ({ id, card, customer }: FakeMethod) => ({
    id,
    object: 'payment_method',
    type: 'card',
    card,
    customer,
  });

  function usable(id: string) {
    const method = existing(methods.get(id));
    if (method.spent) throw new StripeSaysNo('payment_method_unexpected_state');
    return method;
  }

  const routes: Routes = {
    'POST /v1/customers': {
      takes: ['metadata'],
      answer(form) {
        const customer = {
          id: `cus_${newId()}`,
          object: 'customer',
          metadata: { customerId: form['metadata[customerId]'] },
        };
        customers.set(customer.id, customer);
        return customer;
      },
    },
    'GET /v1/customers/:id': { takes: [], answer: (_form, id) => existing(customers.get(id)) },
    'GET /v1/payment_methods/:id': { takes: [], answer: (_form, id) => shown(existing(methods.get(id))) },
    'POST /v1/payment_methods/:id/attach': {
      takes: ['customer'],
      answer(form, id) {
        const method = usable(id);
        if (method.behaviour.code) throw new StripeSaysNo(method.behaviour.code, 402, 'card_error');
        method.customer = existing(form.customer);
        return shown(method);
      },
    },
    'POST /v1/payment_methods/:id/detach': {
      takes: [],
      answer(_form, id) {
        const method = usable(id);
        if (!method.customer) throw new StripeSaysNo('payment_method_unexpected_state');
        return shown(Object.assign(method, { customer: null, spent: true }));
      },
    },
  };

  /** What Stripe's card field hands the app. */
  function tokenize(number: string): string {
    const behaviour = existing(testCards[number]);
    const id = `pm_${newId()}`;
    const card = {
      brand: existing(brands[number.charAt(0)]),
      last4: number.slice(-4),
      funding: behaviour.funding ?? 'credit',
      fingerprint: `print${Object.keys(testCards).indexOf(number)}`,
      exp_month: 12,
      exp_year: 2040,
    };
    methods.set(id, { id, card, customer: null, behaviour, spent: false });
    return id;
  }

  return { routes, usable, tokenize };
}
