import { api, type Order, type Output, order, ordersPerPage } from '@ferreteria/contract';
import { finalStates } from '@ferreteria/domain';
import { z } from 'zod';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';
import { privateValue } from '@/state/private-value';
import type { AppDispatch, AppState } from '@/state/store';

const orders = privateCache.injectEndpoints({
  endpoints: (build) => ({
    orders: build.infiniteQuery<Output<typeof api.listOrders>, void, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        refetchCachedPages: false,
        getNextPageParam: ({ total }, _pages, page) => (page * ordersPerPage < total ? page + 1 : undefined),
      },
      queryFn: ({ pageParam: page }) => settled(request(api.listOrders, { query: { page } })),
      providesTags: ['Order'],
    }),
    order: build.query<Order, string>({
      queryFn: (id) => settled(request(api.getOrder, { params: { id } })),
    }),
  }),
});

export const { useOrdersInfiniteQuery, useOrderQuery } = orders;

/** Orders whose voucher or pickup code must open at a till with no signal, whatever the cache evicts. */
export const keptOrders = privateValue('keptOrders', z.array(order));
const maxKept = 20;

export const lastSeq = ({ events }: Order) => Math.max(0, ...events.map(({ seq }) => seq));
export const awaitsCash = (order: Order) => order.state === 'awaiting_payment' && order.voucherRef !== null;
export const awaitsPickup = (order: Order) =>
  order.pickupCode !== null && order.state !== 'awaiting_payment' && !finalStates.includes(order.state);

export const keepForTill = (heard: Order[]) => (dispatch: AppDispatch, getState: () => AppState) => {
  if (!getState().session.user) return;
  const kept = keptOrders.select(getState()) ?? [];
  const newestLast = [...kept, ...heard].sort((a, b) => lastSeq(a) - lastSeq(b));
  const next = [...new Map(newestLast.map((each) => [each.id, each])).values()]
    .filter((each) => awaitsCash(each) || awaitsPickup(each))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .slice(0, maxKept);
  // The store reports a failed save.
  if (JSON.stringify(next) !== JSON.stringify(kept)) dispatch(keptOrders.save(next)).catch(() => {});
};

/** Takes in an order from any answer, unless a later version of it is already known. */
export const orderHeard = (value: Order) => (dispatch: AppDispatch, getState: () => AppState) => {
  const known = orders.endpoints.order.select(value.id)(getState()).data;
  if (!getState().session.user || (known && lastSeq(known) > lastSeq(value))) return;
  dispatch(orders.util.upsertQueryEntries([{ endpointName: 'order', arg: value.id, value }]));
  dispatch(
    orders.util.updateQueryData('orders', undefined, ({ pages }) => {
      for (const page of pages) page.items = page.items.map((item) => (item.id === value.id ? value : item));
    }),
  );
  dispatch(keepForTill([value]));
};

/** The latest copy of an order in the list or kept for the till. */
export const copyOf = (id: string) => (state: AppState) => {
  const listed =
    orders.endpoints.orders
      .select(undefined)(state)
      .data?.pages.flatMap(({ items }) => items) ?? [];
  return latest([...listed, ...(keptOrders.select(state) ?? [])].filter((each) => each.id === id));
};

export const latest = (copies: (Order | undefined)[]) =>
  copies.filter((copy) => copy !== undefined).sort((a, b) => lastSeq(b) - lastSeq(a))[0];
