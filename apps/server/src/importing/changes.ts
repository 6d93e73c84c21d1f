import type { ImportField, ProductFields } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { type ProductRow, skuKey } from '../catalog';
import { batchesOf, type Db } from '../platform';
import type { Stated } from './entries';
import { singleSpaced } from './reading/cells';
import { categoryPath, plainText } from './shop-exports';

export type WantedCategory = { name: string; parent?: string };

/** Only what differs from the catalog, so that it can be laid over an edit made meanwhile. */
export type Patch = {
  values: Partial<Omit<ProductFields, 'sku' | 'categoryId'>>;
  category?: WantedCategory;
  fields: ImportField[];
};

/** The import field that fills each of a product's own. */
export const sourceOf = {
  name: 'name',
  priceCents: 'price',
  brand: 'brand',
  unit: 'unit',
  barcode: 'barcode',
  code: 'code',
  description: 'description',
  weightGrams: 'weight',
  volumeCm3: 'volume',
  satKey: 'satKey',
  satUnit: 'satUnit',
  installments: 'installments',
  noParcel: 'noParcel',
  active: 'active',
} as const satisfies Record<keyof Patch['values'], ImportField>;

export const ownFields = Object.keys(sourceOf).filter((key): key is keyof typeof sourceOf => key in sourceOf);

export const newProduct: ProductFields = {
  sku: '',
  name: '',
  priceCents: 0,
  categoryId: '',
  brand: '',
  description: '',
  unit: 'Pieza',
  code: null,
  barcode: null,
  weightGrams: null,
  volumeCm3: null,
  satKey: null,
  satUnit: null,
  installments: null,
  noParcel: null,
  active: true,
};

export async function productsBySku(db: Db, skus: string[], lock = false): Promise<Map<string, ProductRow>> {
  const products = new Map<string, ProductRow>();
  for (const keys of batchesOf(skus.map(skuKey))) {
    const query = db.selectFrom('products').selectAll().where('skuKey', 'in', keys);
    for (const row of await (lock ? query.forUpdate() : query).execute()) products.set(row.skuKey, row);
  }
  return products;
}

/** Spacing that a spreadsheet cannot show is no change. */
const same = (old: unknown, value: unknown) =>
  old === value ||
  (typeof old === 'string' &&
    typeof value === 'string' &&
    singleSpaced(old.normalize('NFC')) === singleSpaced(value));

/** Returns a way to tell what a row changes in a product, or gives a new one. */
export async function patchMaker(db: Db) {
  const categories = await db.selectFrom('categories').select(['id', 'nameKey']).execute();
  const idOf = new Map(categories.map(({ id, nameKey }) => [nameKey, id]));
  const resolved = new Map<string, { wanted: WantedCategory; id?: string }>();

  function resolve(text: string, department?: string) {
    const key = `${department}\n${text}`;
    const known = resolved.get(key);
    if (known) return known;
    const { name, parent = department } = idOf.has(fold(text))
      ? { name: text, parent: undefined }
      : categoryPath(text);
    const wanted = { name: name.slice(0, 120), parent: parent?.slice(0, 120) };
    const category = { wanted, id: idOf.get(fold(wanted.name)) };
    resolved.set(key, category);
    return category;
  }

  return (stated: Stated, before: ProductFields | undefined): Patch => {
    const patch: Patch = { values: {}, fields: [] };
    for (const field of ownFields) {
      const written = stated[field];
      if (written === undefined || same(before?.[field], written)) continue;
      const value = field === 'description' ? plainText(String(written)).slice(0, 5000) : written;
      if (same(before?.[field], value)) continue;
      Object.assign(patch.values, { [field]: value });
      if (before) patch.fields.push(sourceOf[field]);
    }
    const text = stated.category ?? stated.department ?? (before ? undefined : 'General');
    const category = text === undefined ? undefined : resolve(text, stated.department);
    if (category && (!before || category.id !== before.categoryId)) {
      patch.category = category.wanted;
      if (before) patch.fields.push('category');
    }
    return patch;
  };
}
