import { type AdminProduct, adminApi, type ProductFields, rowsPerPage } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { audit } from '../audit';
import { deletePicture, encodePicture, pictureUrl, savePicture } from '../pictures';
import {
  type Db,
  found,
  type Http,
  type Platform,
  Refusal,
  recordChange,
  refuseDuplicate,
  requireVersion,
  type StaffCaller,
  transact,
} from '../platform';
import { readCategories } from './categories';
import { orderings } from './listed';
import type { Catalog } from './memory';
import { fieldsOf, imageUrlOf, type ProductRow, pictureIds, productRow, skuKey } from './products';

const maxPictures = 12;

async function present(db: Db, row: ProductRow): Promise<AdminProduct> {
  return {
    ...fieldsOf(row),
    id: row.id,
    version: row.version,
    imageUrl: imageUrlOf(row, found((await readCategories(db, [row.categoryId])).get(row.categoryId))),
    pictures: pictureIds(row).map((id) => ({ id, url: pictureUrl(id, 'thumb') })),
  };
}

const byId = (db: Db, id: string) => db.selectFrom('products').selectAll().where('id', '=', id);

export function registerProductAdmin(
  { route }: Http,
  { db, clock, catalog }: Platform & { catalog: Catalog },
) {
  async function save(tx: Db, by: StaffCaller, fields: ProductFields, before?: ProductRow) {
    const category = await tx
      .selectFrom('categories')
      .select('id')
      .where('id', '=', fields.categoryId)
      .forUpdate()
      .executeTakeFirst();
    if (!category) throw new Refusal('invalid_request', { fields: { categoryId: 'required' } });
    const row = productRow(fields, clock.now(), before);
    const write = before
      ? tx.updateTable('products').set(row).where('id', '=', row.id)
      : tx.insertInto('products').values(row);
    await write.execute().catch(refuseDuplicate('sku_taken', 'sku'));
    await recordChange(tx, 'catalog', [row.id]);
    await audit(tx, {
      by,
      action: before ? 'product.update' : 'product.create',
      subject: `${row.sku} ${row.name}`,
      before: before && fieldsOf(before),
      after: fieldsOf(row),
      now: clock.now(),
    });
    return present(tx, row);
  }

  /** Pictures are no part of the form, so changing them leaves an open form valid. */
  async function setPictures(tx: Db, by: StaffCaller, row: ProductRow, ids: string[]) {
    const pictures = ids.join(' ');
    await tx
      .updateTable('products')
      .set({ pictures, updatedAt: clock.now() })
      .where('id', '=', row.id)
      .execute();
    await recordChange(tx, 'catalog', [row.id]);
    await audit(tx, {
      by,
      action: 'product.pictures',
      subject: `${row.sku} ${row.name}`,
      before: { pictures: pictureIds(row).length },
      after: { pictures: ids.length },
      now: clock.now(),
    });
    return present(tx, { ...row, pictures });
  }

  route(adminApi.listAllProducts, ({ query: { q = '', category, sale, page } }) => {
    const shelf = catalog.shelf();
    const words = fold(q).split(' ').filter(Boolean);
    const hasWords = ({ foldedText }: { foldedText: string }) =>
      words.every((word) => foldedText.includes(word));
    const offSale = [];
    for (const product of sale === 'on' ? [] : shelf.products.values())
      if (!product.active && (!category || shelf.isIn(product, category)) && hasWords(product))
        offSale.push(product);
    const onSale = sale === 'off' ? [] : shelf.onSale(category, 'name');
    const matches = (q ? onSale.filter(hasWords) : onSale).concat(offSale.sort(orderings.name));
    return { total: matches.length, items: matches.slice((page - 1) * rowsPerPage, page * rowsPerPage) };
  });

  route(adminApi.getAdminProduct, async ({ params }) =>
    present(db, found(await byId(db, params.id).executeTakeFirst())),
  );
  route(adminApi.createProduct, ({ body, staff }) => transact(db, (tx) => save(tx, staff, body)));
  route(adminApi.updateProduct, ({ params, body, staff }) =>
    transact(db, async (tx) =>
      save(
        tx,
        staff,
        body,
        requireVersion(found(await byId(tx, params.id).forUpdate().executeTakeFirst()), body),
      ),
    ),
  );

  route(adminApi.addPicture, async ({ query, bytes, staff }) => {
    const picture = await encodePicture(bytes);
    return transact(db, async (tx) => {
      const withSku = (sku: string) =>
        tx
          .selectFrom('products')
          .selectAll()
          .where('skuKey', '=', skuKey(sku))
          .forUpdate()
          .executeTakeFirst();
      const row = found(
        (await withSku(query.sku)) ?? (await withSku(query.sku.replace(/([-_]\d{1,2}| ?\(\d{1,2}\))$/, ''))),
      );
      if (pictureIds(row).length >= maxPictures)
        throw new Refusal('limit_reached', { message: `a product has at most ${maxPictures} pictures` });
      await savePicture(tx, picture, clock.now());
      return setPictures(tx, staff, row, [...pictureIds(row), picture.id]);
    });
  });

  route(adminApi.deletePicture, ({ params, staff }) =>
    transact(db, async (tx) => {
      const row = found(await byId(tx, params.id).forUpdate().executeTakeFirst());
      await deletePicture(tx, found(pictureIds(row).find((id) => id === params.pictureId)));
      return setPictures(
        tx,
        staff,
        row,
        pictureIds(row).filter((id) => id !== params.pictureId),
      );
    }),
  );
}
