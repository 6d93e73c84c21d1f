import { setImmediate as breathe } from 'node:timers/promises';
import { fold } from '@ferreteria/domain';
import { batchesOf, type Db } from '../platform';
import { buildSearchIndex } from '../search';
import { availableQty } from '../stock';
import { readBranches, readSettings } from '../store';
import { type Categories, readCategories } from './categories';
import { inherited, type ProductRow } from './products';

/** A product as memory holds it. `stock` follows the order of the shelf's branches. */
export type Listed = ReturnType<typeof listed>;

function listed(row: ProductRow, categories: Categories, branchCount: number) {
  const { categoryName, imageUrl, installmentEligible, noParcel } = inherited(row, categories);
  return {
    id: row.id,
    sku: row.sku,
    name: row.name,
    brand: row.brand,
    unit: row.unit,
    priceCents: row.priceCents,
    categoryId: row.categoryId,
    description: row.description,
    code: row.code,
    barcode: row.barcode,
    weightGrams: row.weightGrams,
    pictures: row.pictures,
    updatedAt: row.updatedAt,
    categoryName,
    imageUrl,
    installmentEligible,
    noParcel,
    active: row.active === 1,
    /** What staff's search looks in. The name comes first, so it also sorts by name. */
    foldedText: [fold(row.name), fold(`${row.sku} ${row.brand} ${row.code ?? ''} ${row.barcode ?? ''}`)].join(
      '\n',
    ),
    stock: new Array<number>(branchCount).fill(0),
    availableQty: 0,
  };
}

const byName = (a: Listed, b: Listed) => (a.foldedText < b.foldedText ? -1 : 1);

export const orderings = {
  name: byName,
  price: (a: Listed, b: Listed) => a.priceCents - b.priceCents || byName(a, b),
  '-price': (a: Listed, b: Listed) => b.priceCents - a.priceCents || byName(a, b),
};

/** A scanner may report the same GTIN with or without leading zeros. */
const codeKey = (code: string) => code.toUpperCase().replace(/^0+(?=\d{7,}$)/, '');

const loadBatch = 2000;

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
  let categories = await readCategories(db);

  async function readStock(ids: readonly string[]) {
    for (const batch of batchesOf(ids, loadBatch)) {
      const rows = await db
        .selectFrom('stock')
        .select(['productId', 'branchId', 'onHand', 'reserved'])
        .where('productId', 'in', batch)
        .execute();
      for (const row of rows) {
        const product = products.get(row.productId);
        const place = branchIds.indexOf(row.branchId);
        if (!product || place < 0) continue;
        const qty = availableQty(row, safetyQty);
        product.availableQty += qty - (product.stock[place] ?? 0);
        product.stock[place] = qty;
      }
    }
  }

  async function put(rows: readonly ProductRow[]) {
    if (rows.some((row) => !categories.has(row.categoryId))) categories = await readCategories(db);
    const fresh = rows.map((row) => {
      const product = listed(row, categories, branchIds.length);
      const { stock, availableQty } = products.get(row.id) ?? product;
      products.set(row.id, Object.assign(product, { stock, availableQty }));
      return product;
    });
    await readStock(rows.map(({ id }) => id));
    return fresh;
  }

  for (let after: string | undefined = ''; after !== undefined; await breathe()) {
    const rows: ProductRow[] = await db
      .selectFrom('products')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(loadBatch)
      .execute();
    await put(rows);
    after = rows.at(-1)?.id;
  }
  const index = await buildSearchIndex(
    [...products.values()].filter(({ active }) => active),
    { synonyms },
  );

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
    return { byCategory, sorted: new Map<string, Listed[]>() };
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
    index,
    readStock,
    onSale,
    categories: () => categories,
    withCode(code: string) {
      codes ??= new Map(
        (['sku', 'barcode'] as const).flatMap((field) =>
          onSale().map((product): [string, Listed] => [codeKey(product[field] ?? ''), product]),
        ),
      );
      return codes.get(codeKey(code));
    },
    async readProducts(ids: readonly string[]) {
      for (const product of await put(
        await db.selectFrom('products').selectAll().where('id', 'in', ids).execute(),
      )) {
        if (product.active) index.put(product);
        else index.remove(product.id);
      }
      arranged = undefined;
      codes = undefined;
    },
  };
}
