import { audit } from '../audit';
import { ensureCategories, fieldsOf, productRow, saveProducts, skuKey } from '../catalog';
import { batchesOf, type Db, type Tx, transact } from '../platform';
import { recordCounts } from '../stock';
import { newProduct, productsBySku } from './changes';
import { rememberColumns } from './columns';
import type { Planned } from './plan';
import type { Staged } from './stage';

export type Author = { id: string; name: string };
type Options = {
  by: Author;
  staffId?: string;
  now(): number;
  startedAt: number;
  onProgress(done: number): void;
};

const rowsPerStep = 5000;

async function writeProducts(tx: Tx, planned: Planned[], now: number, advance: (rows: number) => void) {
  const ids = new Map<string, string>();
  const changes = planned.flatMap(({ sku, patch }) => (patch ? { sku, ...patch } : []));
  if (changes.length === 0) return ids;
  // The product form locks its category first, so with all of them held nobody else can take a new SKU.
  await tx.selectFrom('categories').select('id').orderBy('id').forUpdate().execute();
  const categoryId = await ensureCategories(tx, [
    ...new Set(changes.flatMap(({ category }) => category ?? [])),
  ]);
  for (const step of batchesOf(changes, rowsPerStep)) {
    const current = await productsBySku(
      tx,
      step.map(({ sku }) => sku),
      true,
    );
    const rows = step.map(({ sku, values, category }) => {
      const before = current.get(skuKey(sku));
      const base = before ? fieldsOf(before) : { ...newProduct, sku };
      const row = productRow(
        { ...base, ...values, categoryId: category ? categoryId(category.name) : base.categoryId },
        now,
        before,
      );
      ids.set(sku, row.id);
      return row;
    });
    await saveProducts(tx, rows);
    advance(step.length);
  }
  return ids;
}

function countsByTime(planned: Planned[], ids: Map<string, string>, otherwise: number) {
  const groups = new Map<number, { productId: string; branchId: string; qty: number }[]>();
  for (const { sku, id = ids.get(sku) ?? '', counts } of planned) {
    for (const { branchId, qty, countedAt = otherwise } of counts) {
      const group = groups.get(countedAt) ?? [];
      groups.set(countedAt, group);
      group.push({ productId: id, branchId, qty });
    }
  }
  // In the order in which checkout locks stock.
  for (const group of groups.values()) group.sort((a, b) => (a.productId < b.productId ? -1 : 1));
  return groups;
}

/** Writes a staged file in one transaction: all its good rows or none. A file with an open question has none. */
export async function applyImport(db: Db, { preview, planned, table, chosen }: Staged, options: Options) {
  const { summary } = preview;
  if (!summary || planned.length === 0) return;
  const total = planned.reduce((sum, { patch, counts }) => sum + Number(Boolean(patch)) + counts.length, 0);

  await transact(db, async (tx) => {
    let done = 0;
    const advance = (rows: number) => {
      done += rows;
      options.onProgress(done / total);
    };
    // One import at a time, across processes.
    await tx.selectFrom('installation').select('id').forUpdate().execute();
    const ids = await writeProducts(tx, planned, options.now(), advance);
    // An undated count is no newer than its upload, so what was handed over while it waited stays gone.
    for (const [countedAt, counts] of countsByTime(planned, ids, options.startedAt)) {
      for (const step of batchesOf(counts, rowsPerStep)) {
        await recordCounts(tx, step, { now: options.now(), countedAt, staffId: options.staffId });
        advance(step.length);
      }
    }
    await rememberColumns(tx, table, chosen);
    await audit(tx, {
      by: options.by,
      action: 'import.apply',
      subject: Object.values(preview.columns).filter(Boolean).join(', '),
      after: {
        added: summary.added.total,
        changed: summary.changed.total,
        counts: summary.counts.changed,
        badRows: summary.badRows,
      },
      now: options.now(),
    });
  });
}
