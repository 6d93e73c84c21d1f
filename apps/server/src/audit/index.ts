import { adminApi, countLimit, rowsPerPage } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { type Db, type Http, holdsWords, isoTime, type Platform, readPage } from '../platform';

type Entry = {
  by: { id: string; name: string };
  action: string;
  /** What staff know the thing by: a SKU, an order's number. Never a customer's data. */
  subject: string;
  before?: object;
  after?: object;
  now: number;
};

/** Records a change by staff, in the transaction that makes it. Fields that stayed the same are left out. */
export async function audit(db: Db, { by, action, subject, before = {}, after = {}, now }: Entry) {
  const changedIn = (side: object, other: object) =>
    JSON.stringify(
      Object.fromEntries(
        Object.entries(side).filter(
          ([field, value]) =>
            field !== 'version' && JSON.stringify(value) !== JSON.stringify(Reflect.get(other, field)),
        ),
      ),
    );
  await db
    .insertInto('audit')
    .values({
      staffId: by.id,
      staffName: by.name,
      action,
      subject: subject.slice(0, 400),
      before: changedIn(before, after),
      after: changedIn(after, before),
      searchText: fold(`${by.name} ${action} ${subject}`).slice(0, 1500),
      at: now,
    })
    .execute();
}

async function readEntries(db: Db, { q, page }: { q?: string; page: number }) {
  const newestFirst = db.selectFrom('audit').orderBy('id', 'desc');
  if (!q) return readPage(db, newestFirst.selectAll(), page);
  // A search may read the whole log, so one pass gives both the page and the count.
  const matches = await newestFirst
    .select('id')
    .where(holdsWords(db, 'searchText', q))
    .limit(countLimit(page))
    .execute();
  const ids = matches.slice((page - 1) * rowsPerPage, page * rowsPerPage).map(({ id }) => id);
  const rows = ids.length > 0 ? await newestFirst.selectAll().where('id', 'in', ids).execute() : [];
  return { rows, total: matches.length };
}

export function registerAudit({ route }: Http, { db }: Platform) {
  route(adminApi.listAudit, async ({ query }) => {
    const { rows, total } = await readEntries(db, query);
    return {
      total,
      items: rows.map((row) => ({
        ...row,
        at: isoTime(row.at),
        before: JSON.parse(row.before),
        after: JSON.parse(row.after),
      })),
    };
  });
}
