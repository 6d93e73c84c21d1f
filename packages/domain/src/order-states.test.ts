import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  type Actor,
  canMove,
  finalStates,
  fulfilments,
  handOverStates,
  journeyOf,
  type OrderState,
  orderStates,
} from './order-states';

const actors: Actor[] = ['customer', 'clerk', 'manager', 'system'];

const everyMove = fulfilments
  .flatMap((fulfilment) => orderStates.map((state) => ({ fulfilment, state })))
  .flatMap((order) =>
    orderStates.flatMap((to) =>
      actors.filter((actor) => canMove(order, to, actor)).map((actor) => ({ ...order, to, actor })),
    ),
  );

const movesBy = (who: Actor) => [
  ...new Set(everyMove.filter(({ actor }) => actor === who).map(({ state, to }) => `${state} > ${to}`)),
];

test('each fulfilment has its own way to the customer', () => {
  expect(journeyOf('pickup')).toEqual(['paid', 'preparing', 'ready_for_pickup', 'picked_up']);
  expect(journeyOf('local')).toEqual(['paid', 'preparing', 'out_for_delivery', 'delivered']);
  expect(journeyOf('parcel')).toEqual(['paid', 'preparing', 'shipped', 'delivered']);
});

test('a customer can only cancel, and only before preparing', () => {
  expect(movesBy('customer')).toEqual(['awaiting_payment > cancelled', 'paid > cancelled']);
});

test('only the gateway makes an order paid, and a clerk never cancels', () => {
  expect(new Set(everyMove.filter(({ to }) => to === 'paid').map(({ actor }) => actor))).toEqual(
    new Set(['system']),
  );
  expect(movesBy('clerk').filter((move) => move.endsWith('cancelled'))).toEqual([]);
});

test('nothing follows a final state but the revival of a cancelled order', () => {
  const moves = everyMove.filter(({ state }) => finalStates.includes(state));
  expect(new Set(moves.map(({ state, to }) => `${state} > ${to}`))).toEqual(new Set(['cancelled > paid']));
});

test('whoever acts, goods leave at most once for each payment', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...fulfilments),
      fc.array(fc.nat(), { minLength: 8, maxLength: 20 }),
      (fulfilment, choices) => {
        let state: OrderState = 'awaiting_payment';
        let mayLeave = false;
        for (const choice of choices) {
          const moves = everyMove.filter((move) => move.fulfilment === fulfilment && move.state === state);
          const move = moves[choice % moves.length];
          if (!move) return;
          state = move.to;
          if (handOverStates.includes(state)) expect(mayLeave).toBe(true);
          mayLeave =
            state === 'paid' || (mayLeave && state !== 'cancelled' && !handOverStates.includes(state));
        }
      },
    ),
  );
});
