import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { demoSignIns } from '../apps/server/src/demo/people';
import type { Caller, Wire } from './wire';

export type Goods = { productId: string; sku: string; unitPriceCents: number };
export type Shop = Awaited<ReturnType<typeof openShop>>;
export type Customer = Shop['customers'][number];

export const scarceQty = 3;
const stapleCount = 30;
const customerCount = 40;

function signInOwner(wire: Wire): Caller {
  const owner = demoSignIns.find(({ who }) => /owner/i.test(who));
  if (!owner) throw new Error('The demo has no owner');
  return wire.caller(async () => {
    const answer = await wire.caller().send(adminApi.login, { body: owner });
    if ('code' in answer) throw new Error(`The owner could not sign in: ${answer.code}`);
    return { cookie: answer.cookie ?? '' };
  });
}

async function registerCustomer(wire: Wire, index: number, postalCode: string) {
  const guest = wire.caller();
  const account = {
    email: `cliente${index}@example.com`,
    password: 'a long day of trade',
    name: `Cliente ${index}`,
  };
  let session = await guest.call(api.register, { body: account });
  const customer = wire.caller(async () => {
    session = await guest.call(api.refresh, { body: { refreshToken: session.refreshToken } });
    return { authorization: `Bearer ${session.accessToken}` };
  });
  await customer.call(api.savePushToken, { body: { token: `ExponentPushToken[stress-${index}]` } });
  const address = await customer.call(api.createAddress, {
    body: {
      label: 'Obra',
      recipient: account.name,
      street: 'Calle de prueba',
      extNumber: '1',
      neighborhood: 'Centro',
      postalCode,
      town: 'Torreón',
      state: 'Coahuila',
      phone: '8710000000',
    },
  });
  return { ...customer, addressId: address.id };
}

/** Fills the shelves through the back office: staples that imports keep restocking, and scarce goods that nothing does. */
export async function openShop(wire: Wire, scarceCount: number) {
  const guest = wire.caller();
  const owner = signInOwner(wire);
  const { towns } = await guest.call(api.getStore, {});
  const branches = (await guest.call(api.listBranches, {})).slice(0, 3);
  const category = await owner.call(adminApi.createCategory, {
    body: { name: 'Prueba', parentId: null, sort: 0, installments: true, noParcel: false },
  });

  async function shelve(sku: string, priceCents: number, qty: number, at: typeof branches): Promise<Goods> {
    const unset = { volumeCm3: null, installments: null, noParcel: null };
    const { id } = await owner.call(adminApi.createProduct, {
      body: {
        ...unset,
        sku,
        name: `Artículo ${sku}`,
        brand: '',
        description: '',
        categoryId: category.id,
        unit: 'pieza',
        priceCents,
        weightGrams: 500,
        active: true,
      },
    });
    for (const branch of at)
      await owner.call(adminApi.adjustStock, {
        params: { id, branchId: branch.id },
        body: { qty, reason: 'Apertura' },
      });
    return { productId: id, sku, unitPriceCents: priceCents };
  }

  const times = <T>(length: number, make: (index: number) => Promise<T>) =>
    Promise.all(Array.from({ length }, (_, index) => make(index)));
  const postalCode = towns[0]?.postalRanges[0]?.from ?? '';
  return {
    owner,
    guest,
    branches,
    postalCode,
    staples: await times(stapleCount, (index) => shelve(`S${index}`, 1035 + index * 1111, 150, branches)),
    scarce: await times(scarceCount, (index) => shelve(`E${index}`, 18_900, scarceQty, branches.slice(0, 1))),
    customers: await times(customerCount, (index) => registerCustomer(wire, index, postalCode)),
  };
}
