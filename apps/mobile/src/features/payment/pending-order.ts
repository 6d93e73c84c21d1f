import {
  api,
  type DeclineReason,
  type Order,
  type OrderRequest,
  orderRequest,
  paymentDecline,
} from '@ferreteria/contract';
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
  ({ key, body }: PendingOrder, outcome: Outcome) =>
  (dispatch: AppDispatch, getState: () => AppState) => {
    if (!isSettled(outcome) || pendingOrder.select(getState())?.key !== key) return outcome;
    if (outcome.kind === 'placed') {
      dispatch(orderHeard(outcome.order));
      dispatch(privateCache.util.invalidateTags(['Order', 'Card']));
      dispatch(linesBought(body.lines));
    }
    // Were this write lost, the next start would hear the same answer again.
    dispatch(pendingOrder.save(null)).catch(() => {});
    return outcome;
  };

/** Sends the same key and body, so that the server places and charges it at most once. */
export const sendOrder = (sent: PendingOrder) => async (dispatch: AppDispatch) => {
  const call = request(api.placeOrder, { headers: { 'idempotency-key': sent.key }, body: sent.body });
  return dispatch(record(sent, await call.then(outcomeOf, outcomeOfFailure)));
};

export const placeOrder = (body: OrderRequest) => async (dispatch: AppDispatch) => {
  const key = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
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
