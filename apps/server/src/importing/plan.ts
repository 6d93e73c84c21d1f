import {
  branchColumnKey,
  type ImportCause,
  type ImportColumns,
  type ImportProblem,
  type ImportSummary,
} from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { fieldsOf, skuKey } from '../catalog';
import { batchesOf, type Db } from '../platform';
import { ownFields, type Patch, patchMaker, productsBySku, sourceOf } from './changes';
import type { Count, Entry } from './entries';
import { looksUnfitForParcel } from './parcel-hints';

export type Planned = { sku: string; id?: string; patch?: Patch; counts: Count[]; offSale: boolean };

const sampleSize = 100;
/** A price that rises by this factor or more, or falls as far, is shown apart. */
const jump = 1.3;

const sample = <T>(items: T[]) => ({ total: items.length, items: items.slice(0, sampleSize) });

/** Rows with one SKU are one product, as in a file with a row per branch. Returns the column where they disagree, if any. */
function mergeInto(first: Entry, next: Entry): string | undefined {
  for (const field of [...ownFields, 'category', 'department'] as const) {
    const [had, value] = [first.stated[field], next.stated[field]];
    if (had === undefined) Object.assign(first.stated, { [field]: value });
    else if (value !== undefined && value !== had)
      return field === 'category' || field === 'department' ? field : sourceOf[field];
  }
  for (const count of next.counts) {
    const had = first.counts.find(({ branchId }) => branchId === count.branchId);
    if (!had) first.counts.push(count);
    else if (had.qty !== count.qty) return branchColumnKey(count.branchId);
  }
  return undefined;
}

/** The catalog's products whose SKUs start with zeros, by the SKU that a spreadsheet would make of it. */
async function zeroPadded(db: Db) {
  const rows = await db
    .selectFrom('products')
    .select(['skuKey', 'name'])
    .where('skuKey', '>=', '0')
    .where('skuKey', '<', '1')
    .execute();
  return new Map(rows.map((row) => [row.skuKey.replace(/^0+/, ''), row]));
}

async function tallyCounts(db: Db, planned: Planned[], now: number): Promise<ImportSummary['counts']> {
  const tally = { changed: 0, unchanged: 0, superseded: 0, short: 0 };
  for (const batch of batchesOf(planned.filter(({ counts }) => counts.length > 0))) {
    const ids = batch.flatMap(({ id }) => id ?? []);
    const rows =
      ids.length > 0 ? await db.selectFrom('stock').selectAll().where('productId', 'in', ids).execute() : [];
    const shelves = new Map(rows.map((row) => [`${row.productId} ${row.branchId}`, row]));
    for (const { id, counts } of batch) {
      for (const { branchId, qty, countedAt = now } of counts) {
        const shelf = shelves.get(`${id} ${branchId}`);
        if ((shelf?.countedAt ?? 0) > countedAt) tally.superseded++;
        else {
          tally[qty === (shelf?.onHand ?? 0) ? 'unchanged' : 'changed']++;
          if (qty < (shelf?.reserved ?? 0)) tally.short++;
        }
      }
    }
  }
  return tally;
}

type Input = {
  entries: Entry[];
  problems: ImportProblem[];
  columns: ImportColumns;
  allowParcels?: boolean;
  now: number;
};

/** Compares a file with the catalog. It writes nothing and holds no lock. */
export async function planImport(db: Db, { entries, problems, columns, allowParcels, now }: Input) {
  const readable =
    entries.length + new Set(problems.filter(({ skipped }) => skipped).map(({ line }) => line)).size;
  const bySku = new Map<string, { entry: Entry; lines: number[]; conflict?: string }>();
  for (const entry of entries) {
    const group = bySku.get(skuKey(entry.sku));
    if (group) {
      group.lines.push(entry.line);
      group.conflict ??= mergeInto(group.entry, entry);
    } else bySku.set(skuKey(entry.sku), { entry, lines: [entry.line] });
  }

  const [makePatch, padded] = [await patchMaker(db), await zeroPadded(db)];
  const planned: Planned[] = [];
  const added: ImportSummary['added']['items'] = [];
  const changed: typeof added = [];

  for (const groups of batchesOf([...bySku.values()])) {
    const products = await productsBySku(
      db,
      groups.map(({ entry }) => entry.sku),
    );
    for (const {
      entry: { sku, stated, counts },
      lines,
      conflict,
    } of groups) {
      const skip = (cause: ImportCause, key: string) => {
        for (const line of lines)
          problems.push({
            line,
            sku,
            column: columns[key] || columns.qty || '',
            value: '',
            cause,
            skipped: true,
          });
      };
      const before = products.get(skuKey(sku));
      const twin = before ? undefined : padded.get(skuKey(sku));
      const { name = before?.name, priceCents = before?.priceCents } = stated;
      if (conflict) skip('conflict', conflict);
      else if (twin && !bySku.has(twin.skuKey) && fold(name ?? twin.name) === fold(twin.name))
        skip('lost_zeros', 'sku');
      else if (name === undefined || priceCents === undefined) {
        if (columns.name && columns.price) skip('missing', name === undefined ? 'name' : 'price');
        else skip('unknown_sku', 'sku');
      } else {
        const patch = makePatch(stated, before && fieldsOf(before));
        const differs = !before || patch.fields.length > 0;
        if (differs)
          (before ? changed : added).push({
            sku,
            name,
            priceCents,
            oldPriceCents: before?.priceCents ?? null,
            fields: patch.fields,
          });
        const offSale = stated.active === false;
        planned.push({ sku, id: before?.id, patch: differs ? patch : undefined, counts, offSale });
      }
    }
  }

  const unfit = planned.flatMap(({ sku, id, patch }) => {
    const { name = '', noParcel } = patch?.values ?? {};
    if (id || !patch || noParcel !== undefined || !looksUnfitForParcel(name)) return [];
    if (!allowParcels) patch.values.noParcel = true;
    return { sku, name };
  });
  const factor = ({ priceCents, oldPriceCents }: (typeof changed)[number]) =>
    oldPriceCents ? Math.max(priceCents / oldPriceCents, oldPriceCents / priceCents) : 1;
  problems.sort((a, b) => Number(b.skipped) - Number(a.skipped) || a.line - b.line);

  const summary: Omit<ImportSummary, 'stockLeftOut'> = {
    rows: readable,
    badRows: new Set(problems.filter(({ skipped }) => skipped).map(({ line }) => line)).size,
    added: sample(added),
    changed: sample(changed),
    unchanged: planned.length - added.length - changed.length,
    priceJumps: sample(
      changed.filter((change) => factor(change) >= jump).sort((a, b) => factor(b) - factor(a)),
    ),
    unfitForParcel: sample(unfit),
    counts: await tallyCounts(db, planned, now),
    problems: sample(problems),
  };
  return { planned, problems, summary };
}
