import type { AdminBranch } from '@ferreteria/contract/admin';
import { type Db, flag, recordChange } from '../platform';

export async function readAllBranches(db: Db): Promise<AdminBranch[]> {
  const rows = await db.selectFrom('branches').selectAll().execute();
  return rows
    .map((row) => ({ ...row, hours: JSON.parse(row.hours), active: row.active === 1 }))
    .sort((a, b) => a.town.localeCompare(b.town, 'es') || a.name.localeCompare(b.name, 'es'));
}

export async function readBranches(db: Db): Promise<AdminBranch[]> {
  return (await readAllBranches(db)).filter((branch) => branch.active);
}

export async function saveBranch(tx: Db, branch: AdminBranch) {
  const row = { ...branch, hours: JSON.stringify(branch.hours), active: flag(branch.active) };
  await tx
    .insertInto('branches')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await recordChange(tx, 'store', null);
}
