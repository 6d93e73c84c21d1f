import { fold } from '@ferreteria/domain';
import { defaultIllustration, illustrationFor } from '../illustrations';
import { batchesOf, type Db, flag, newId, recordChange, type Tables } from '../platform';

export type CategoryRow = Tables['categories'];

/** The categories by id. A subcategory carries its parent's restrictions and, lacking its own, its illustration. */
export async function readCategories(db: Db, ids?: readonly string[]) {
  const query = db
    .selectFrom('categories as own')
    .leftJoin('categories as parent', 'parent.id', 'own.parentId')
    .selectAll('own')
    .select([
      'parent.name as parentName',
      'parent.installments as parentInstallments',
      'parent.noParcel as parentNoParcel',
      'parent.illustration as parentIllustration',
    ]);
  const rows = await (ids ? query.where('own.id', 'in', ids) : query).execute();
  return new Map(
    rows.map((row) => [
      row.id,
      {
        ...row,
        drawing:
          row.illustration ?? illustrationFor(row.name) ?? row.parentIllustration ?? defaultIllustration,
        allowsInstallments: row.installments === 1 && row.parentInstallments !== 0,
        forbidsParcel: row.noParcel === 1 || row.parentNoParcel === 1,
      },
    ]),
  );
}

export type Categories = Awaited<ReturnType<typeof readCategories>>;
export type Category = NonNullable<ReturnType<Categories['get']>>;

const spanish = new Intl.Collator('es');
export const inMenuOrder = (a: Pick<CategoryRow, 'sort' | 'name'>, b: typeof a) =>
  a.sort - b.sort || spanish.compare(a.name, b.name);

type WantedCategory = {
  name: string;
  parent?: string;
  illustration?: string;
  noParcel?: boolean;
  sort?: number;
};

/** Creates the categories that are missing, parents first, and returns a way to find each one's id by name. */
export async function ensureCategories(tx: Db, wanted: readonly WantedCategory[]) {
  const known = new Map(
    (await tx.selectFrom('categories').select(['id', 'nameKey', 'parentId']).execute()).map((row) => [
      row.nameKey,
      row,
    ]),
  );
  const added: CategoryRow[] = [];
  function ensure({
    name,
    parent,
    illustration,
    noParcel = false,
    sort = 100,
  }: WantedCategory): Pick<CategoryRow, 'id' | 'parentId'> {
    const existing = known.get(fold(name));
    if (existing) return existing;
    const above = parent && fold(parent) !== fold(name) ? ensure({ name: parent }) : undefined;
    const row = {
      id: newId(),
      name,
      nameKey: fold(name),
      parentId: above ? (above.parentId ?? above.id) : null,
      illustration: illustration ?? null,
      sort,
      installments: flag(true),
      noParcel: flag(noParcel),
      version: 1,
    };
    known.set(row.nameKey, row);
    added.push(row);
    return row;
  }
  const ids = new Map(wanted.map((category) => [category.name, ensure(category).id]));
  for (const batch of batchesOf(added)) await tx.insertInto('categories').values(batch).execute();
  if (added.length > 0) await recordChange(tx, 'catalog', null);
  return (name: string) => ids.get(name) ?? '';
}
