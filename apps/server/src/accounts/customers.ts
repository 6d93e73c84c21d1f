import type { User } from '@ferreteria/contract';
import { type Db, flag, isoTime, newId, type Tables } from '../platform';

export type Customer = Tables['customers'];

export function findCustomer(db: Db, column: 'id' | 'email' | 'phone', value: string) {
  return db.selectFrom('customers').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Whatever adds to an account holds this lock, so nothing is added to one that is being deleted. */
export function lockCustomer(tx: Db, id: string) {
  return tx.selectFrom('customers').selectAll().where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function createCustomer(db: Db, fields: Partial<Customer>, now: number): Promise<Customer> {
  const {
    email = null,
    phone = null,
    name = '',
    passwordHash = null,
    language = 'es',
    emailConfirmed = flag(false),
  } = fields;
  const customer = {
    id: newId(),
    email,
    emailConfirmed,
    phone,
    name,
    passwordHash,
    language,
    notifications: flag(true),
    createdAt: now,
  };
  await db.insertInto('customers').values(customer).execute();
  return customer;
}

export async function changeCustomer(db: Db, id: string, change: Partial<Customer>) {
  if (Object.values(change).some((value) => value !== undefined))
    await db.updateTable('customers').set(change).where('id', '=', id).execute();
}

export function userOf(customer: Customer): User {
  return {
    ...customer,
    emailConfirmed: customer.emailConfirmed === 1,
    notifications: customer.notifications === 1,
    hasPassword: customer.passwordHash !== null,
    createdAt: isoTime(customer.createdAt),
  };
}
