import { adminApi } from '@ferreteria/contract/admin';
import { may } from '@ferreteria/domain';
import { audit } from '../audit';
import { settleCancelled } from '../checkout';
import { addEvent, lockOrder, type OrderRecord, orderNumber } from '../orders';
import { changePayment, readPayment } from '../payments';
import { type Http, Refusal, type StaffCaller, type Tx, transact } from '../platform';
import { sendRefundsOf } from '../refunds';
import { gatherStock } from '../stock';
import { cancelOrder, type Step } from '../transitions';
import { type PaymentDeps, rereadPayment } from '../verdicts';
import { advance, refundUnits, returnUnits } from './steps';
import { listOrders, presentForStaff, readVisibleOrder } from './views';

export { advance } from './steps';

type Call = { params: { id: string }; staff: StaffCaller };

export function registerFulfilment({ route }: Http, deps: PaymentDeps) {
  const { db, clock } = deps;
  const present = async ({ params, staff }: Call) =>
    presentForStaff(deps, await readVisibleOrder(db, staff, params.id));

  /** Runs and audits one step on a locked order. Only its lead branch, or a manager, works it. */
  async function work(
    call: Call,
    action: string,
    facts: object,
    change: (tx: Tx, order: OrderRecord, step: Step) => Promise<unknown>,
  ) {
    const { params, staff } = call;
    await readVisibleOrder(db, staff, params.id);
    const { state } = await transact(db, async (tx) => {
      const order = await lockOrder(tx, params.id);
      if (staff.branchId && staff.branchId !== order.branchId) throw new Refusal('forbidden');
      const before = { state: order.state };
      const now = clock.now();
      await change(tx, order, {
        actor: may(staff.role, 'orders.correct') ? 'manager' : 'clerk',
        staffId: staff.id,
        now,
      });
      // A reason may name the customer, so it stays in the timeline, which is erased with their account.
      await audit(tx, {
        by: staff,
        action,
        subject: orderNumber(order),
        before,
        after: { state: order.state, ...facts, reason: undefined },
        now,
      });
      return order;
    });
    if (may(staff.role, 'orders.correct'))
      await (state === 'cancelled' ? settleCancelled : sendRefundsOf)(deps, params.id);
    return present(call);
  }

  route(adminApi.listAdminOrders, ({ staff, query }) => listOrders(deps, staff, query));
  route(adminApi.getAdminOrder, present);

  route(adminApi.advanceOrder, (call) =>
    work(call, 'order.advance', call.body.override ? { override: true } : {}, (tx, order, step) =>
      advance(tx, order, call.body, step),
    ),
  );
  route(adminApi.gatherOrder, (call) =>
    work(call, 'order.gather', {}, (tx, order, step) => {
      if (order.state !== 'paid' && order.state !== 'preparing') throw new Refusal('wrong_state');
      return gatherStock(tx, order.branchId, { orderId: order.id, staffId: step.staffId, now: step.now });
    }),
  );
  route(adminApi.correctTracking, (call) =>
    work(call, 'order.tracking', {}, (tx, order, { now }) => {
      if (order.state !== 'shipped') throw new Refusal('wrong_state');
      return addEvent(tx, order, { kind: 'tracking', note: call.body.trackingNumber, now }, call.body);
    }),
  );
  route(adminApi.confirmPayment, async (call) => {
    const { id } = await readVisibleOrder(db, call.staff, call.params.id);
    const reread = rereadPayment(deps, await readPayment(db, id)).then(() => true);
    if (!(await deps.waitBriefly(reread, 8000))) throw new Refusal('unavailable');
    return work(call, 'order.confirm_payment', {}, async () => {});
  });
  route(adminApi.clearAttention, (call) =>
    work(call, 'order.reviewed', {}, async (tx, order) => {
      // The flag is all that points to an order whose money is in and whose goods are held.
      if (order.state === 'awaiting_payment') throw new Refusal('wrong_state');
      await changePayment(tx, await readPayment(tx, order.id), { attention: null });
    }),
  );
  route(adminApi.cancelAdminOrder, (call) =>
    work(call, 'order.cancel', call.body, (tx, order, step) =>
      cancelOrder(tx, order, 'store', { ...step, note: call.body.reason, restock: call.body.restock }),
    ),
  );
  route(adminApi.refundLine, (call) =>
    work(call, 'order.refund', call.body, (tx, order, step) => refundUnits(tx, order, call.body, step)),
  );
  route(adminApi.returnLine, (call) =>
    work(call, 'order.return', call.body, (tx, order, step) => returnUnits(tx, order, call.body, step)),
  );
}
