import { api, type Order } from '@ferreteria/contract';
import { expect, onTestFinished } from 'vitest';
import { checkIntegrity } from '../integrity';
import { newId } from '../platform';
import type { peopleOf } from './people';
import type { RunningStore } from './server';
import { branch } from './shelves';

type Item = { id: string; priceCents: number; qty?: number };

export const statesOf = (order: Order) =>
  order.events.filter(({ kind }) => kind === 'state').map(({ state }) => state);

export function shoppingOf(store: RunningStore & ReturnType<typeof peopleOf>) {
  async function cardToken(number = '4242424242424242'): Promise<string> {
    const tokens = { method: 'POST', path: '/gateway/tokens' };
    return (await store.guest.call(tokens, { body: { number, expMonth: 12, expYear: 2099, cvc: '123' } }))
      .token;
  }

  /** What the app would send: pickup at Centro by an approving card, unless told otherwise. */
  async function orderRequest(
    items: Item | Item[],
    { pickup = 'Centro', card = undefined, shippingCents = 0, key = newId(), ...rest } = {},
  ) {
    const lines = [items]
      .flat()
      .map(({ id, priceCents, qty = 1 }) => ({ productId: id, qty, unitPriceCents: priceCents }));
    const totalCents = lines.reduce((sum, line) => sum + line.qty * line.unitPriceCents, shippingCents);
    const needsToken = rest.payment !== 'cash_voucher' && !rest.savedCardId;
    const body = {
      lines,
      totalCents,
      fulfilment: 'pickup',
      branchId: branch(pickup),
      payment: 'card',
      cardToken: needsToken ? await cardToken(card) : undefined,
      ...rest,
    };
    return { headers: { 'idempotency-key': key }, body };
  }

  const check = () => checkIntegrity(store.services);

  return {
    check,
    /** Fails the test if, when it ends, stock or money does not add up. */
    checkAtEnd: () => onTestFinished(async () => expect(await check()).toEqual([])),
    /** What the local gateway's own records say. */
    async gatewayTotals() {
      const totals = { charges: 0, chargedCents: 0, refundedCents: 0 };
      for await (const { status, amountCents, refundedCents } of store.services.gateway.allCharges()) {
        if (status !== 'approved') continue;
        totals.charges++;
        totals.chargedCents += amountCents;
        totals.refundedCents += refundedCents;
      }
      return totals;
    },
    /** Wraps a method of the gateway until the returned function is called. */
    intercept(
      method: string,
      wrapper: (original: () => Promise<unknown>, request: unknown) => Promise<unknown>,
    ) {
      const { gateway } = store.services;
      const original = gateway[method];
      gateway[method] = (request) => wrapper(() => original(request), request);
      return () => Object.assign(gateway, { [method]: original });
    },
    /** Lets time pass, and the jobs that fall due run. */
    async wait(ms: number) {
      store.clock.advance(ms);
      await store.runJobs();
    },
    cardToken,
    orderRequest,
    async shopper(fields = {}) {
      const customer = await store.customer(fields);
      return {
        ...customer,
        buy: async (items: Item | Item[], options = {}) =>
          customer.call(api.placeOrder, await orderRequest(items, options)),
        tryToBuy: async (items: Item | Item[], options = {}) =>
          customer.send(api.placeOrder, await orderRequest(items, options)),
        order: ({ id }: { id: string }) => customer.call(api.getOrder, { params: { id } }),
        cancel: ({ id }: { id: string }) => customer.call(api.cancelOrder, { params: { id } }),
      };
    },
  };
}
