import { api, type JobList } from '@ferreteria/contract';
import { maxCartLines, maxLineQty } from '@ferreteria/domain';
import { lockCustomer } from '../accounts';
import { type Catalog, sumByProduct } from '../catalog';
import {
  type Db,
  found,
  type Http,
  isoTime,
  newId,
  type Platform,
  Refusal,
  type Tables,
  transact,
} from '../platform';

type Row = Tables['job_lists'];
type Line = { productId: string; qty: number };

const maxLists = 200;

const ownedBy = (db: Db, customerId: string) =>
  db.selectFrom('job_lists').selectAll().where('customerId', '=', customerId);
const linesOf = (row: Row): Line[] => JSON.parse(row.lines);

export async function forgetJobLists(tx: Db, customerId: string) {
  await tx.deleteFrom('job_lists').where('customerId', '=', customerId).execute();
}

export function registerLists({ route }: Http, { db, clock, catalog }: Platform & { catalog: Catalog }) {
  const nameOf = (productId: string) => catalog.shelf().products.get(productId)?.name;

  function stored(wanted: readonly Line[]): string {
    const lines = [...sumByProduct(wanted)].map(([productId, qty]) => ({ productId, qty }));
    if (lines.length > maxCartLines || lines.some(({ qty }) => qty > maxLineQty)) {
      throw new Refusal('limit_reached', {
        message: `a list holds ${maxCartLines} products, and ${maxLineQty} of each`,
      });
    }
    for (const { productId } of lines) found(nameOf(productId));
    return JSON.stringify(lines);
  }

  const present = (row: Row): JobList => ({
    ...row,
    lines: linesOf(row).map((line) => ({
      ...line,
      name: nameOf(line.productId) ?? '',
      product: catalog.stockedById(line.productId) ?? null,
    })),
    updatedAt: isoTime(row.updatedAt),
  });

  function change(customerId: string, id: string, changeOf: (row: Row) => Pick<Row, 'name' | 'lines'>) {
    return transact(db, async (tx) => {
      const row = found(await ownedBy(tx, customerId).where('id', '=', id).forUpdate().executeTakeFirst());
      const changed = { ...changeOf(row), updatedAt: clock.now() };
      await tx.updateTable('job_lists').set(changed).where('id', '=', id).execute();
      return present({ ...row, ...changed });
    });
  }

  route(api.listJobLists, async ({ customer }) => {
    const rows = await ownedBy(db, customer.id).orderBy('updatedAt', 'desc').orderBy('id', 'desc').execute();
    return {
      items: rows.map((row) => ({
        ...row,
        lineCount: linesOf(row).length,
        updatedAt: isoTime(row.updatedAt),
      })),
    };
  });

  route(api.getJobList, async ({ customer, params }) =>
    present(found(await ownedBy(db, customer.id).where('id', '=', params.id).executeTakeFirst())),
  );

  route(api.createJobList, ({ customer, body }) =>
    transact(db, async (tx) => {
      found(await lockCustomer(tx, customer.id));
      const existing = await ownedBy(tx, customer.id).clearSelect().select('id').execute();
      if (existing.length >= maxLists)
        throw new Refusal('limit_reached', { message: `at most ${maxLists} lists can be kept` });
      const row = {
        id: newId(),
        customerId: customer.id,
        name: body.name,
        lines: stored(body.lines),
        updatedAt: clock.now(),
      };
      await tx.insertInto('job_lists').values(row).execute();
      return present(row);
    }),
  );

  route(api.updateJobList, ({ customer, params, body }) =>
    change(customer.id, params.id, (row) => ({
      name: body.name ?? row.name,
      lines: body.lines ? stored(body.lines) : row.lines,
    })),
  );

  route(api.addToJobList, ({ customer, params, body }) =>
    change(customer.id, params.id, (row) => ({
      name: row.name,
      lines: stored([...linesOf(row), ...body.lines]),
    })),
  );

  route(api.deleteJobList, async ({ customer, params }) => {
    const { numDeletedRows } = await db
      .deleteFrom('job_lists')
      .where('id', '=', params.id)
      .where('customerId', '=', customer.id)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw new Refusal('not_found');
  });
}
