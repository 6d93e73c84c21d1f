import { adminApi } from '@ferreteria/contract/admin';
import { openStore } from '.';

/** A store with a product, a shopper and a manager, whose books must add up when the test ends. */
export async function openTrade(product = {}) {
  const store = await openStore();
  store.checkAtEnd();
  const [hammer, customer, manager] = await Promise.all([
    store.stock(product),
    store.shopper(),
    store.staff('manager'),
  ]);
  /** Takes an order through those states, and returns it as staff see it. */
  async function advance({ id }: { id: string }, ...states: string[]) {
    for (const to of states)
      await manager.call(adminApi.advanceOrder, {
        params: { id },
        body: { to, override: true, trackingNumber: 'GUIA1' },
      });
    return manager.call(adminApi.getAdminOrder, { params: { id } });
  }
  /** Lets time pass, and signs the shopper in again. */
  async function later(ms: number) {
    await store.wait(ms);
    await customer.signInAgain();
  }
  return { store, hammer, customer, manager, advance, later };
}

export const unreachable = () => Promise.reject(new Error('The gateway is down'));
export const replyLost = (original: () => Promise<unknown>) => original().then(unreachable);

/** How many answers had each status. */
export function tally(answers: readonly { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
