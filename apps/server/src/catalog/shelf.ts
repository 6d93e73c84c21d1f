import { setImmediate as breathe } from 'node:timers/promises';
import { fold } from '@ferreteria/domain';
import { sql } from 'kysely';
import { batchesOf, type Db } from '../platform';
import { buildSearchIndex } from '../search';
import { availableQty } from '../stock';
import { readBranches, readSettings } from '../store';
import { type Categories, readCategories } from './categories';
import { inherited, type ProductRow } from './products';

/** A product as memory holds it. `stock` follows the order of the shelf's branches. */
export type Listed = ReturnType<typeof listed>;

/** Thousands of products have the same brand, unit or picture, and can hold one copy of its text. */
function textPool() {
  const texts = new Map<string, string>();
  return (text: string) => {
    if (!texts.has(text)) texts.set(text, text);
    return texts.get(text) ?? text;
  };
}

function listed(
  row: ProductRow,
  categories: Categories,
  branchCount: number,
  shared: (text: string) => string,
) {
  const { categoryName, imageUrl, installmentEligible, noParcel } = inherited(row, categories);
  return {
    id: row.id,
    sku: row.sku,
    name: row.name,
    brand: shared(row.brand),
    unit: shared(row.unit),
    priceCents: row.priceCents,
    categoryId: shared(row.categoryId),
    description: row.description,
    code: row.code,
    barcode: row.barcode,
    weightGrams: row.weightGrams,
    pictures: row.pictures,
    updatedAt: row.updatedAt,
    categoryName,
    departmentName: categories.get(row.categoryId)?.parentName ?? '',
    imageUrl: shared(imageUrl),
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

const loadBatch = 500;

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

  // A row for each product and a column for each branch: making a tenth of the rows takes a third of the time.
  const columns = branchIds.map((_, place) => `at${place}` as const);
  const unreserved = columns.map((column, place) =>
    sql<number | null>`max(case when branchId = ${branchIds[place]} then onHand - reserved end)`.as(column),
  );

  async function readStock(ids: readonly string[]) {
    for (const batch of batchesOf(ids, loadBatch)) {
      const rows = await db
        .selectFrom('stock')
        .select('productId')
        .select(unreserved)
        .where('productId', 'in', batch)
        .groupBy('productId')
        .execute();
      for (const row of rows) {
        const product = products.get(row.productId);
        if (!product) continue;
        for (const [place, column] of columns.entries())
          product.stock[place] = availableQty({ onHand: row[column] ?? 0, reserved: 0 }, safetyQty);
        product.availableQty = product.stock.reduce((sum, qty) => sum + qty, 0);
      }
    }
  }

  async function put(rows: readonly ProductRow[]) {
    if (rows.some((row) => !categories.has(row.categoryId))) categories = await readCategories(db);
    const fresh = rows.map((row) => {
      const product = listed(row, categories, branchIds.length, shared);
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
