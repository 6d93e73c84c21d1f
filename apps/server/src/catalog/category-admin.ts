import type { Parsed } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { audit } from '../audit';
import { illustrationUrl } from '../pictures';
import {
  type Db,
  flag,
  found,
  type Http,
  newId,
  type Platform,
  Refusal,
  recordChange,
  refuseDuplicate,
  requireVersion,
  type StaffCaller,
  transact,
} from '../platform';
import { type CategoryRow, inMenuOrder, readCategories } from './categories';
import type { Catalog } from './memory';

const lock = (tx: Db, id: string) =>
  tx.selectFrom('categories').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
const firstChild = (tx: Db, id: string) =>
  tx.selectFrom('categories').select('id').where('parentId', '=', id).limit(1).executeTakeFirst();

export function registerCategoryAdmin(
  { route }: Http,
  { db, clock, catalog }: Platform & { catalog: Catalog },
) {
  async function save(
    tx: Db,
    by: StaffCaller,
    form: Parsed<typeof adminApi.createCategory>['body'],
    before?: CategoryRow,
  ) {
    const id = before?.id ?? newId();
    // The tree has two levels.
    if (
      form.parentId &&
      (form.parentId === id ||
        (await lock(tx, form.parentId))?.parentId !== null ||
        (await firstChild(tx, id)))
    ) {
      throw new Refusal('invalid_request', { fields: { parentId: 'parent_unfit' } });
    }
    const after = {
      ...form,
      id,
      nameKey: fold(form.name),
      illustration: before?.illustration ?? null,
      installments: flag(form.installments),
      noParcel: flag(form.noParcel),
      version: (before?.version ?? 0) + 1,
    };
    const write = before
      ? tx.updateTable('categories').set(after).where('id', '=', id)
      : tx.insertInto('categories').values(after);
    await write.execute().catch(refuseDuplicate('category_taken', 'name'));
    await recordChange(tx, 'catalog', null);
    await audit(tx, {
      by,
      action: before ? 'category.update' : 'category.create',
      subject: form.name,
      before,
      after,
      now: clock.now(),
    });
    return { id };
  }

  route(adminApi.listAllCategories, async () => ({
    items: [...(await readCategories(db)).values()]
      .map((row) => ({
        ...row,
        installments: row.installments === 1,
        noParcel: row.noParcel === 1,
        iconUrl: illustrationUrl(row.drawing),
        productCount: catalog.shelf().onSale(row.id).length,
      }))
      .sort(inMenuOrder),
  }));
  route(adminApi.createCategory, ({ body, staff }) => transact(db, (tx) => save(tx, staff, body)));
  route(adminApi.updateCategory, async ({ params, body, staff }) => {
    await transact(db, async (tx) =>
      save(tx, staff, body, requireVersion(found(await lock(tx, params.id)), body)),
    );
  });
  route(adminApi.deleteCategory, ({ params: { id }, staff }) =>
    transact(db, async (tx) => {
      const before = found(await lock(tx, id));
      const product = await tx
        .selectFrom('products')
        .select('id')
        .where('categoryId', '=', id)
        .limit(1)
        .executeTakeFirst();
      if (product || (await firstChild(tx, id))) throw new Refusal('category_in_use');
      await tx.deleteFrom('categories').where('id', '=', id).execute();
      await recordChange(tx, 'catalog', null);
      await audit(tx, {
        by: staff,
        action: 'category.delete',
        subject: before.name,
        before,
        now: clock.now(),
      });
    }),
  );
}
