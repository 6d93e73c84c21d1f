import type { StaffMember } from '@ferreteria/contract/admin';
import { forgiveTries, hashPassword, newToken } from '../credentials';
import { type Db, flag, newId, type Platform, refuseDuplicate, type Tables } from '../platform';
import { endSessionsOf } from './sessions';

export const throttleName = (email: string) => `staff ${email}`;

export function memberOf({ passwordHash: _hash, ...row }: Tables['staff']): StaffMember {
  return { ...row, active: row.active === 1 };
}

type Fields = Omit<StaffMember, 'id' | 'version'>;

/** Only a clerk is tied to a branch. */
export function columnsOf({ email, name, role, branchId, active }: Fields) {
  return { email, name, role, branchId: role === 'clerk' ? branchId : null, active: flag(active) };
}

export async function addStaff(db: Db, fields: Fields, passwordHash: string): Promise<StaffMember> {
  const row = { ...columnsOf(fields), id: newId(), passwordHash, version: 1 };
  await db.insertInto('staff').values(row).execute().catch(refuseDuplicate('email_taken', 'email'));
  return memberOf(row);
}

export function readOwners(db: Db) {
  return db
    .selectFrom('staff')
    .select(['id', 'email', 'name', 'active'])
    .where('role', '=', 'owner')
    .orderBy('id')
    .execute();
}

/** Gives a locked-out owner a new password, which is returned. */
export async function resetOwner(platform: Platform, owner: { id: string; email: string }): Promise<string> {
  const password = newToken().slice(0, 16);
  await platform.db
    .updateTable('staff')
    .set({ passwordHash: await hashPassword(password), active: 1 })
    .where('id', '=', owner.id)
    .execute();
  await endSessionsOf(platform.db, owner.id);
  await forgiveTries(platform, throttleName(owner.email));
  return password;
}
