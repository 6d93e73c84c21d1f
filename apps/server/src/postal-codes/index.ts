import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { servedTown, stateOfPostalCode } from '@ferreteria/domain';
import { batchesOf, type Db, fromExcluded, type Http, type Platform } from '../platform';
import { readSettings } from '../store';

export async function savePostalCodes(
  tx: Db,
  codes: { code: string; town: string; state: string; neighborhoods: string[] }[],
) {
  for (const batch of batchesOf(
    codes.map((row) => ({ ...row, neighborhoods: JSON.stringify(row.neighborhoods) })),
  )) {
    await tx
      .insertInto('postal_codes')
      .values(batch)
      .onConflict((conflict) => conflict.column('code').doUpdateSet(fromExcluded(batch[0] ?? {})))
      .execute();
  }
}

export function registerPostalCodes({ route }: Http, { db }: Platform) {
  route(api.getPostalCode, async ({ params: { code } }) => {
    const [known, { towns }] = await Promise.all([
      db.selectFrom('postal_codes').selectAll().where('code', '=', code).executeTakeFirst(),
      readSettings(db),
    ]);
    const served = servedTown(towns, code);
    return {
      town: served?.name ?? known?.town ?? null,
      // The postal service's names for states are the long ones, which nobody writes in an address.
      state: served?.state ?? stateOfPostalCode(code) ?? null,
      neighborhoods: known ? JSON.parse(known.neighborhoods) : [],
    };
  });

  route(adminApi.countPostalCodes, () =>
    db
      .selectFrom('postal_codes')
      .select((eb) => eb.fn.countAll<number>().as('codes'))
      .executeTakeFirstOrThrow(),
  );
}
