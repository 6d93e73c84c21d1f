import { type AddressData, api, type TaxData } from '@ferreteria/contract';
import { type Db, found, type Http, newId, type Platform, Refusal, transact } from '../platform';
import { lockCustomer } from './customers';

const maxSaved = 100;

/** Addresses and tax profiles: forms that a customer keeps, and nobody else can read. */
function savedForms<Data extends object>(table: 'addresses' | 'tax_profiles') {
  const ownedBy = (db: Db, customerId: string) =>
    db.selectFrom(table).select(['id', 'data']).where('customerId', '=', customerId);
  const dataOf = (row: { data: string }): Data => JSON.parse(row.data);
  const read = async (db: Db, customerId: string, id: string) =>
    dataOf(found(await ownedBy(db, customerId).where('id', '=', id).executeTakeFirst()));
  return {
    read,
    async list(db: Db, customerId: string) {
      const rows = await ownedBy(db, customerId).orderBy('createdAt').orderBy('id').execute();
      return { items: rows.map((row) => ({ ...dataOf(row), id: row.id })) };
    },
    create: ({ db, clock }: Platform, customerId: string, data: Data) =>
      transact(db, async (tx) => {
        found(await lockCustomer(tx, customerId));
        if ((await ownedBy(tx, customerId).execute()).length >= maxSaved)
          throw new Refusal('limit_reached', { message: `at most ${maxSaved} can be saved` });
        const id = newId();
        await tx
          .insertInto(table)
          .values({ id, customerId, data: JSON.stringify(data), createdAt: clock.now() })
          .execute();
        return { ...data, id };
      }),
    async update(db: Db, customerId: string, id: string, data: Data) {
      await read(db, customerId, id);
      await db
        .updateTable(table)
        .set({ data: JSON.stringify(data) })
        .where('id', '=', id)
        .execute();
      return { ...data, id };
    },
    async remove(db: Db, customerId: string, id: string) {
      await read(db, customerId, id);
      await db.deleteFrom(table).where('id', '=', id).execute();
    },
    removeAll: (db: Db, customerId: string) =>
      db.deleteFrom(table).where('customerId', '=', customerId).execute(),
  };
}

export const addresses = savedForms<AddressData>('addresses');
export const taxProfiles = savedForms<TaxData>('tax_profiles');

export function registerSavedForms({ route }: Http, platform: Platform) {
  const { db } = platform;
  route(api.listAddresses, ({ customer }) => addresses.list(db, customer.id));
  route(api.createAddress, ({ customer, body }) => addresses.create(platform, customer.id, body));
  route(api.updateAddress, ({ customer, params, body }) =>
    addresses.update(db, customer.id, params.id, body),
  );
  route(api.deleteAddress, ({ customer, params }) => addresses.remove(db, customer.id, params.id));
  route(api.listTaxProfiles, ({ customer }) => taxProfiles.list(db, customer.id));
  route(api.createTaxProfile, ({ customer, body }) => taxProfiles.create(platform, customer.id, body));
  route(api.updateTaxProfile, ({ customer, params, body }) =>
    taxProfiles.update(db, customer.id, params.id, body),
  );
  route(api.deleteTaxProfile, ({ customer, params }) => taxProfiles.remove(db, customer.id, params.id));
}
