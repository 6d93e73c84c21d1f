import type { Db } from './database/connect';

export type StoredFile = { contentType: string; bytes: Buffer };

export async function saveFile(db: Db, file: StoredFile & { id: string; createdAt: number }) {
  await db
    .insertInto('files')
    .values(file)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export function readFile(db: Db, id: string): Promise<StoredFile | undefined> {
  return db.selectFrom('files').select(['contentType', 'bytes']).where('id', '=', id).executeTakeFirst();
}

export async function deleteFiles(db: Db, ids: readonly string[]) {
  if (ids.length > 0) await db.deleteFrom('files').where('id', 'in', ids).execute();
}
