import type { ProductFields } from '@ferreteria/contract/admin';
import { illustrationFor } from '../illustrations';
import { illustrationUrl, pictureUrl } from '../pictures';
import { batchesOf, type Db, flag, found, fromExcluded, newId, recordChange, type Tables } from '../platform';
import { type Category, readCategories } from './categories';

export type ProductRow = Tables['products'];

/** SKUs that differ only in letter case are one product. */
export const skuKey = (sku: string) => sku.normalize('NFC').toUpperCase();

export const pictureIds = (row: Pick<ProductRow, 'pictures'>) => row.pictures.split(' ').filter(Boolean);

export function fieldsOf(row: ProductRow): ProductFields {
  const { id: _id, skuKey: _key, pictures: _pictures, version: _version, updatedAt: _at, ...fields } = row;
  const unflag = (value: number | null) => (value === null ? null : value === 1);
  return {
    ...fields,
    installments: unflag(row.installments),
    noParcel: unflag(row.noParcel),
    active: row.active === 1,
  };
}

/** The row that saves `fields`, as a new product or as the next version of `before`. */
export function productRow(
  fields: ProductFields,
  now: number,
  before?: Pick<ProductRow, 'id' | 'pictures' | 'version'>,
): ProductRow {
  return {
    id: before?.id ?? newId(),
    sku: fields.sku,
    skuKey: skuKey(fields.sku),
    name: fields.name,
    brand: fields.brand,
    description: fields.description,
    categoryId: fields.categoryId,
    unit: fields.unit,
    priceCents: fields.priceCents,
    code: fields.code,
    barcode: fields.barcode,
    weightGrams: fields.weightGrams,
    volumeCm3: fields.volumeCm3,
    satKey: fields.satKey,
    satUnit: fields.satUnit,
    installments: fields.installments === null ? null : flag(fields.installments),
    noParcel: fields.noParcel === null ? null : flag(fields.noParcel),
    active: flag(fields.active),
    pictures: before?.pictures ?? '',
    version: (before?.version ?? 0) + 1,
    updatedAt: now,
  };
}

/** Past this many products, processes reload the catalog instead of patching it. */
const patchLimit = 200;

/** Writes whole rows, replacing those with the same id. The caller makes sure that no other product has the SKU. */
export async function saveProducts(tx: Db, rows: readonly ProductRow[]) {
  for (const batch of batchesOf(rows)) {
    await tx
      .insertInto('products')
      .values(batch)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fromExcluded(batch[0] ?? {})))
      .execute();
  }
  await recordChange(tx, 'catalog', rows.length > patchLimit ? null : rows.map(({ id }) => id));
}

export function imageUrlOf(row: Pick<ProductRow, 'name' | 'pictures'>, category: Category) {
  const [picture] = pictureIds(row);
  return picture
    ? pictureUrl(picture, 'thumb')
    : illustrationUrl(illustrationFor(row.name) ?? category.drawing);
}

/** What a product takes from its category unless it has its own. */
export const inheritedFlags = (row: Pick<ProductRow, 'installments' | 'noParcel'>, category: Category) => ({
  installmentEligible: row.installments === null ? category.allowsInstallments : row.installments === 1,
  noParcel: row.noParcel === null ? category.forbidsParcel : row.noParcel === 1,
});

export function sumByProduct(wanted: readonly { productId: string; qty: number }[]) {
  const quantities = new Map<string, number>();
  for (const { productId, qty } of wanted) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

export type CartLine = Awaited<ReturnType<typeof readCart>>[number];

/** A cart at the database's prices, with repeated products summed and those off sale left out. */
export async function readCart(db: Db, wanted: readonly { productId: string; qty: number }[]) {
  const quantities = sumByProduct(wanted);
  const rows = await db
    .selectFrom('products')
    .selectAll()
    .where('id', 'in', [...quantities.keys()])
    .where('active', '=', 1)
    .execute();
  if (rows.length === 0) return [];
  const categories = await readCategories(
    db,
    rows.map((row) => row.categoryId),
  );
  const byId = new Map(rows.map((row) => [row.id, row]));
  return [...quantities].flatMap(([productId, qty]) => {
    const row = byId.get(productId);
    if (!row) return [];
    const { sku, name, unit, weightGrams, volumeCm3 } = row;
    const category = found(categories.get(row.categoryId));
    return {
      productId,
      qty,
      unitPriceCents: row.priceCents,
      sku,
      name,
      unit,
      weightGrams,
      volumeCm3,
      imageUrl: imageUrlOf(row, category),
      ...inheritedFlags(row, category),
    };
  });
}
