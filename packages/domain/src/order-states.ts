export const orderStates = [
  'awaiting_payment',
  'paid',
  'preparing',
  'ready_for_pickup',
  'out_for_delivery',
  'shipped',
  'delivered',
  'picked_up',
  'cancelled',
] as const;
export type OrderState = (typeof orderStates)[number];

export const fulfilments = ['local', 'parcel', 'pickup'] as const;
export type Fulfilment = (typeof fulfilments)[number];

/** `system` is the gateway's verdicts and the jobs. */
export type Actor = 'customer' | 'clerk' | 'manager' | 'system';

type Transition = { from: OrderState; to: OrderState; by: readonly Actor[]; only?: Fulfilment };

const staff = ['clerk', 'manager'] as const;

const transitions: readonly Transition[] = [
  { from: 'awaiting_payment', to: 'paid', by: ['system'] },
  { from: 'paid', to: 'preparing', by: staff },
  { from: 'preparing', to: 'ready_for_pickup', by: staff, only: 'pickup' },
  { from: 'preparing', to: 'out_for_delivery', by: staff, only: 'local' },
  { from: 'preparing', to: 'shipped', by: staff, only: 'parcel' },
  { from: 'ready_for_pickup', to: 'picked_up', by: staff, only: 'pickup' },
  { from: 'out_for_delivery', to: 'delivered', by: staff, only: 'local' },
  { from: 'shipped', to: 'delivered', by: staff, only: 'parcel' },
  { from: 'awaiting_payment', to: 'cancelled', by: ['customer', 'manager', 'system'] },
  { from: 'paid', to: 'cancelled', by: ['customer', 'manager'] },
  { from: 'preparing', to: 'cancelled', by: ['manager'] },
  { from: 'ready_for_pickup', to: 'cancelled', by: ['manager'], only: 'pickup' },
  { from: 'out_for_delivery', to: 'cancelled', by: ['manager'], only: 'local' },
  { from: 'shipped', to: 'cancelled', by: ['manager'], only: 'parcel' },
  // Cash confirmed after its voucher expired revives the order while the goods are still there.
  { from: 'cancelled', to: 'paid', by: ['system'] },
];

type Progress = { state: OrderState; fulfilment: Fulfilment };

function movesFrom({ state, fulfilment }: Progress): Transition[] {
  return transitions.filter(({ from, only = fulfilment }) => from === state && only === fulfilment);
}

export function canMove(order: Progress, to: OrderState, actor: Actor): boolean {
  return movesFrom(order).some((move) => move.to === to && move.by.includes(actor));
}

/** The step forward that the counter takes next, if any. */
export function nextStep(order: Progress): OrderState | undefined {
  return movesFrom(order).find((move) => move.by.includes('clerk'))?.to;
}

/** The states from `paid` to the customer's hands, in order. */
export function journeyOf(fulfilment: Fulfilment, state: OrderState = 'paid'): OrderState[] {
  const next = nextStep({ state, fulfilment });
  return next ? [state, ...journeyOf(fulfilment, next)] : [state];
}

/** Entering one of these takes the goods off the shelves' count. */
export const handOverStates: readonly OrderState[] = ['picked_up', 'out_for_delivery', 'shipped'];

export const finalStates: readonly OrderState[] = ['delivered', 'picked_up', 'cancelled'];
