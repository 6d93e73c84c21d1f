import { adminApi, maxStockQty } from '@ferreteria/contract/admin';
import { audit } from '../audit';
import {
  found,
  type Http,
  isoTime,
  type Platform,
  Refusal,
  readPage,
  type StaffCaller,
  type Tx,
  transact,
} from '../platform';
import { lockStock, moveStock, recordCounts } from '../stock';
import { readBranches } from '../store';

export function registerInventory({ route }: Http, { db, clock }: Platform) {
  /** Runs an audited change to one product at one branch; `change` is told what is on hand and returns what will be. */
  function changeShelf(
    {
      params: { id: productId, branchId },
      body,
      staff,
    }: { params: { id: string; branchId: string }; body: { reason: string }; staff: StaffCaller },
    action: string,
    change: (
      tx: Tx,
      onHand: number,
      place: { productId: string; branchId: string },
      cause: { now: number; staffId: string; note: string },
    ) => Promise<number>,
  ) {
    if (staff.branchId && staff.branchId !== branchId) throw new Refusal('forbidden');
    return transact(db, async (tx) => {
      const product = found(
        await tx
          .selectFrom('products')
          .select(['sku', 'name'])
          .where('id', '=', productId)
          .forUpdate()
          .executeTakeFirst(),
      );
      const branch = found((await readBranches(tx)).find(({ id }) => id === branchId));
      const onHand = (await lockStock(tx, [productId])).find((row) => row.branchId === branchId)?.onHand ?? 0;
      const now = clock.now();
      const after = await change(
        tx,
        onHand,
        { productId, branchId },
        { now, staffId: staff.id, note: body.reason },
      );
      await audit(tx, {
        by: staff,
        action,
        subject: `${product.sku} ${product.name} · ${branch.name}`,
        before: { onHand },
        after: { onHand: after, reason: body.reason },
        now,
      });
    });
  }

  route(adminApi.countStock, (call) =>
    changeShelf(call, 'stock.count', async (tx, onHand, place, cause) => {
      const { qty, seenOnHand = onHand } = call.body;
      if (seenOnHand !== onHand) throw new Refusal('stale_edit');
      await recordCounts(tx, [{ ...place, qty }], cause);
      return qty;
    }),
  );

  route(adminApi.adjustStock, (call) =>
    changeShelf(call, 'stock.adjust', async (tx, onHand, place, cause) => {
      const after = onHand + call.body.qty;
      if (after < 0 || after > maxStockQty)
        throw new Refusal('invalid_request', { fields: { qty: after < 0 ? 'too_small' : 'too_big' } });
      await moveStock(tx, [{ ...place, kind: 'adjust', onHandDelta: call.body.qty }], cause);
      return after;
    }),
  );

  route(adminApi.getProductStock, async ({ params }) => {
    const rows = await db.selectFrom('stock').selectAll().where('productId', '=', params.id).execute();
    return {
      items: (await readBranches(db)).map(({ id: branchId }) => {
        const {
          onHand = 0,
          reserved = 0,
          countedAt = null,
        } = rows.find((row) => row.branchId === branchId) ?? {};
        return { branchId, onHand, reserved, countedAt: isoTime(countedAt) };
      }),
    };
  });

  route(adminApi.listMovements, async ({ params, query }) => {
    const movements = db
      .selectFrom('stock_movements as movement')
      .leftJoin('staff', 'staff.id', 'movement.staffId')
      .selectAll('movement')
      .select('staff.name as staffName')
      .where('productId', '=', params.id)
      .orderBy('movement.id', 'desc');
    const { rows, total } = await readPage(db, movements, query.page);
    return { total, items: rows.map((row) => ({ ...row, at: isoTime(row.at) })) };
  });

  route(adminApi.listLastCounts, async () => {
    const rows = await db
      .selectFrom('branches')
      .select((eb) => [
        'id',
        eb
          .selectFrom('stock')
          .select('countedAt')
          .whereRef('stock.branchId', '=', 'branches.id')
          .orderBy('countedAt', 'desc')
          .limit(1)
          .as('countedAt'),
      ])
      .where('active', '=', 1)
      .execute();
    return { items: rows.map(({ id, countedAt }) => ({ branchId: id, countedAt: isoTime(countedAt) })) };
  });
}
