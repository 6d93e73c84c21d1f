import {
  api,
  type DeclineReason,
  type Order,
  type OrderRequest,
  orderRequest,
  paymentDecline,
} from '@ferreteria/contract';
import { minuteMs } from '@ferreteria/domain';
import { getRandomBytes } from 'expo-crypto';
import { z } from 'zod';
import { privateCache } from '@/api/caches';
import { codeOf, type Problem, problemOf } from '@/api/problem';
import { request } from '@/api/request';
import { orderHeard } from '@/features/orders/orders';
import { linesBought } from '@/state/cart';
import { privateValue } from '@/state/private-value';
import type { AppDispatch, AppState } from '@/state/store';

const pending = z.object({ key: z.string(), body: orderRequest });
export type PendingOrder = z.infer<typeof pending>;

/** On the device from before an order is sent until the server has given a definite answer. */
export const pendingOrder = privateValue('pendingOrder', pending);

/** The key of an order that the server did not have when the customer went back, but that may still arrive. */
const spareKey = privateValue('spareOrderKey', z.object({ key: z.string(), until: z.number() }));
/** Longer than a request can wait inside the server. */
const spareKeyLifeMs = 10 * minuteMs;

export type Settled =
  | { kind: 'placed'; order: Order }
  | { kind: 'declined'; reason: DeclineReason | 'cancelled' }
  | { kind: 'refused'; problem: Extract<Problem, { kind: 'refused' }> };
export type Unsettled =
  { kind: 'waiting'; order: Order } | { kind: 'unknown'; problem: Problem } | { kind: 'notReceived' };
export type Outcome = Settled | Unsettled;

export const isSettled = (outcome: Outcome): outcome is Settled =>
  ['placed', 'declined', 'refused'].includes(outcome.kind);

/** The server gives these before it looks at the key, so they say nothing of an earlier try. */
const undecidedStatuses = [401, 403, 426, 429];

function outcomeOf(order: Order): Outcome {
  if (order.state === 'cancelled') return { kind: 'declined', reason: order.declineReason ?? 'cancelled' };
  if (order.paymentStatus === 'paid' || order.paymentStatus === 'awaiting_cash')
    return { kind: 'placed', order };
  return { kind: 'waiting', order };
}

function outcomeOfFailure(error: unknown): Outcome {
  const problem = problemOf(error);
  if (problem.kind !== 'refused' || undecidedStatuses.includes(problem.status))
    return { kind: 'unknown', problem };
  if (problem.code !== 'payment_declined') return { kind: 'refused', problem };
  return { kind: 'declined', reason: paymentDecline.safeParse(problem.details).data?.reason ?? 'declined' };
}

/** Acts on an answer once, however many times it is heard. */
const record =
  ({ key }: PendingOrder, outcome: Outcome) =>
  (dispatch: AppDispatch, getState: () => AppState) => {
    if (!isSettled(outcome) || pendingOrder.select(getState())?.key !== key) return outcome;
    if (outcome.kind === 'placed') {
      dispatch(orderHeard(outcome.order));
      dispatch(privateCache.util.invalidateTags(['Order', 'Card']));
      dispatch(linesBought(outcome.order.lines));
    }
    // Were these writes lost, the next start would hear the same answer again.
    if (outcome.kind !== 'refused') dispatch(spareKey.save(null)).catch(() => {});
    dispatch(pendingOrder.save(null)).catch(() => {});
    return outcome;
  };

/** Sends the same key and body, so that the server places and charges it at most once. */
export const sendOrder = (sent: PendingOrder) => async (dispatch: AppDispatch) => {
  const call = request(api.placeOrder, { headers: { 'idempotency-key': sent.key }, body: sent.body });
  const outcome = await call.then(outcomeOf, outcomeOfFailure);
  const overtaken = outcome.kind === 'refused' && outcome.problem.code === 'key_reused';
  return overtaken ? dispatch(lookUpOrder(sent)) : dispatch(record(sent, outcome));
};

/** Returns to Checkout. The next order takes this one's key, so that at most one of the two is charged. */
export const setOrderAside = (sent: PendingOrder) => async (dispatch: AppDispatch) => {
  await dispatch(spareKey.save({ key: sent.key, until: Date.now() + spareKeyLifeMs }));
  await dispatch(pendingOrder.save(null));
};

const newKey = () => Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const placeOrder = (body: OrderRequest) => async (dispatch: AppDispatch, getState: () => AppState) => {
  const spare = spareKey.select(getState());
  const key = spare && Date.now() < spare.until ? spare.key : newKey();
  const sent = pending.parse({ key, body });
  try {
    await dispatch(pendingOrder.save(sent));
  } catch (error) {
    // An order that a restart would forget is not sent.
    await dispatch(pendingOrder.save(null));
    throw error;
  }
  return dispatch(sendOrder(sent));
};

/** Asks what became of it, and never sends it. */
export const lookUpOrder = (sent: PendingOrder) => async (dispatch: AppDispatch) => {
  const outcome = await request(api.getOrderByKey, { params: { key: sent.key } }).then(
    outcomeOf,
    (error: unknown): Outcome =>
      codeOf(error) === 'not_found'
        ? { kind: 'notReceived' }
        : { kind: 'unknown', problem: problemOf(error) },
  );
  return dispatch(record(sent, outcome));
};
