import type { OrderState } from '@ferreteria/domain';
import { sql } from 'kysely';
import type { Tx } from '../platform';

const holdingStates: OrderState[] = ['awaiting_payment', 'paid', 'preparing', 'ready_for_pickup'];

type Shelf = {
  productId: string;
  branchId: string;
  onHand: number;
  reserved: number;
  ledgerOnHand: number;
  ledgerReserved: number;
  held: number;
};

/** A union rather than a join, so that a row missing from any of the three tables shows too. */
const unbalancedShelves = sql<Shelf>`
  select * from (
    select productId, branchId, sum(a) as onHand, sum(b) as reserved,
      sum(c) as ledgerOnHand, sum(d) as ledgerReserved, sum(e) as held
    from (
      select productId, branchId, onHand as a, reserved as b, 0 as c, 0 as d, 0 as e from stock
      union all select productId, branchId, 0, 0, onHandDelta, reservedDelta, 0 from stock_movements
      union all select productId, branchId, 0, 0, 0, 0, qty from reservations
    ) as entries
    group by productId, branchId
  ) as shelves
  where onHand < 0 or onHand <> ledgerOnHand or reserved <> ledgerReserved or reserved <> held`;

const misheldLines = sql<{ orderId: string; lineId: string; due: number; held: number }>`
  select orderId, lineId, sum(a) as due, sum(b) as held
  from (
    select orderId, order_lines.id as lineId, qty - refundedQty as a, 0 as b
    from order_lines join orders on orders.id = order_lines.orderId
    where state in (${sql.join(holdingStates)})
    union all select orderId, lineId, 0, qty from reservations
  ) as entries
  group by orderId, lineId
  having sum(a) <> sum(b)`;

export async function stockProblems(tx: Tx): Promise<string[]> {
  const shelves = await unbalancedShelves.execute(tx);
  const lines = await misheldLines.execute(tx);
  return [
    ...shelves.rows.map(
      ({ productId, branchId, onHand, reserved, ledgerOnHand, ledgerReserved, held }) =>
        `Product ${productId} at branch ${branchId} has ${onHand} on hand and ${reserved} reserved; ` +
        `its ledger says ${ledgerOnHand} and ${ledgerReserved}, and orders hold ${held}.`,
    ),
    ...lines.rows.map(
      ({ orderId, lineId, due, held }) =>
        `Order ${orderId} should hold ${due} of line ${lineId} and holds ${held}.`,
    ),
  ];
}
