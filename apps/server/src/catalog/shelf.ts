import { setImmediate as breathe } from 'node:timers/promises';
import { batchesOf, type Db, found } from '../platform';
import { createSearchIndex, withoutBarcodePadding } from '../search';
import { readBranches, readSettings } from '../store';
import { inMenuOrder, readCategories } from './categories';
import { Listed, type ListedRow, listedColumns, orderings, textPool } from './listed';
import { stockReader } from './shelf-stock';

const codeKey = (code: string) => withoutBarcodePadding(code.toUpperCase());

const loadBatch = 500;
const indexBatch = 100;

export type Shelf = Awaited<ReturnType<typeof loadShelf>>;

/** The whole catalog with its stock, read in slices so that requests go on being answered. */
export async function loadShelf(db: Db) {
  const [{ safetyQty }, branches, synonyms] = await Promise.all([
    readSettings(db),
    readBranches(db),
    db.selectFrom('synonyms').select(['phrase', 'means']).execute(),
  ]);
  const branchIds = branches.map(({ id }) => id);
  const products = new Map<string, Listed>();
  const shared = textPool();
  let categories = await readCategories(db);

  const stockOf = stockReader(db, branchIds, safetyQty);
  const selectProducts = () => db.selectFrom('products').select(listedColumns);

  async function restock(batch: readonly Listed[]) {
    const stock = await stockOf(batch.map(({ id }) => id));
    for (const product of batch) {
      product.stock = stock(product.id);
      product.availableQty = product.stock.reduce((sum, qty) => sum + qty, 0);
    }
  }

  async function put(rows: readonly ListedRow[]) {
    if (rows.some((row) => !categories.has(row.categoryId))) categories = await readCategories(db);
    const fresh = rows.map((row) => new Listed(row, found(categories.get(row.categoryId)), shared));
    await restock(fresh);
    for (const product of fresh) products.set(product.id, product);
    return fresh;
  }

  const batchAfter = (id: string) =>
    selectProducts().where('id', '>', id).orderBy('id').limit(loadBatch).execute();
  for (let rows = await batchAfter(''); rows.length > 0; await breathe())
    [, rows] = await Promise.all([put(rows), batchAfter(rows.at(-1)?.id ?? '')]);

  let index: ReturnType<typeof createSearchIndex<Listed>> | undefined;
  let filled: ReturnType<typeof fillIndex> | undefined;
  async function fillIndex() {
    index = createSearchIndex<Listed>(synonyms);
    let count = 0;
    for (const product of products.values()) {
      if (product.active) index.put(product);
      if (++count % indexBatch === 0) await breathe();
    }
    return index;
  }

  /** Built on first use after a change. */
  let arranged: ReturnType<typeof arrange> | undefined;
  function arrange() {
    const byCategory = new Map<string, Listed[]>([
      ['', []],
      ...[...categories.keys()].map((id): [string, Listed[]] => [id, []]),
    ]);
    for (const product of products.values()) {
      if (!product.active) continue;
      byCategory.get('')?.push(product);
      byCategory.get(product.categoryId)?.push(product);
      const parentId = categories.get(product.categoryId)?.parentId;
      if (parentId) byCategory.get(parentId)?.push(product);
    }
    const menu = [...categories.values()].filter(({ id }) => byCategory.get(id)?.length).sort(inMenuOrder);
    return { byCategory, menu, sorted: new Map<string, Listed[]>() };
  }
  let codes: Map<string, Listed> | undefined;

  /** What is on sale in a category and its subcategories, or everywhere. */
  function onSale(categoryId = '', sort?: keyof typeof orderings): readonly Listed[] {
    arranged ??= arrange();
    const members = arranged.byCategory.get(categoryId);
    if (!members || !sort) return members ?? [];
    const sorted = arranged.sorted.get(sort + categoryId) ?? members.toSorted(orderings[sort]);
    arranged.sorted.set(sort + categoryId, sorted);
    return sorted;
  }

  return {
    branchIds,
    products,
    /** Fills when first asked for. Only a search waits for it, so browsing and checkout start sooner. */
    index() {
      filled ??= fillIndex();
      return filled;
    },
    async readStock(ids: readonly string[]) {
      const held = ids.flatMap((id) => products.get(id) ?? []);
      for (const batch of batchesOf(held, loadBatch)) {
        await restock(batch);
        if (held.length > loadBatch) await breathe();
      }
    },
    onSale,
    categories: () => categories,
    /** Whether a product, on sale or not, is in that category or one of its subcategories. */
    isIn: ({ categoryId }: Listed, wanted: string) =>
      categoryId === wanted || categories.get(categoryId)?.parentId === wanted,
    /** The categories that have something on sale. */
    menu() {
      arranged ??= arrange();
      return arranged.menu;
    },
    withCode(code: string) {
      codes ??= new Map(
        (['sku', 'barcode'] as const).flatMap((field) =>
          onSale().map((product): [string, Listed] => [codeKey(product[field] ?? ''), product]),
        ),
      );
      return codes.get(codeKey(code));
    },
    async readProducts(ids: readonly string[]) {
      for (const batch of batchesOf(ids, loadBatch)) {
        for (const product of await put(await selectProducts().where('id', 'in', batch).execute())) {
          if (product.active) index?.put(product);
          else index?.remove(product.id);
        }
        arranged = undefined;
        codes = undefined;
      }
    },
  };
}
