import { api } from '@ferreteria/contract';
import type { ProductFields, Settings } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { ensureCategories, productRow, saveProducts } from '../catalog';
import { newId, transact } from '../platform';
import { recordCounts } from '../stock';
import { changeSettings } from '../store';
import type { RunningStore } from './server';

/** The id of one of the demo's branches. */
export const branch = (name: string) => fold(name).replaceAll(' ', '-');

type Stocked = Partial<ProductFields> & { category?: string; at?: string; qty?: number };

export function shelvesOf({ db, clock, services, guest }: RunningStore) {
  async function count(product: { id: string }, at: string, qty: number) {
    await transact(db, (tx) =>
      recordCounts(tx, [{ productId: product.id, branchId: branch(at), qty }], { now: clock.now() }),
    );
    await services.changes.catchUp();
  }

  return {
    branch,
    count,
    /** Puts a new product on sale. */
    async stock({ category = 'Herramientas', at = 'Centro', qty = 10, ...fields }: Stocked = {}) {
      const product = await transact(db, async (tx) => {
        const categoryId = (await ensureCategories(tx, [{ name: category }]))(category);
        const row = productRow(
          {
            sku: newId(),
            name: 'Martillo de uña',
            brand: 'Forjal',
            description: '',
            categoryId,
            unit: 'Pieza',
            priceCents: 18_900,
            code: null,
            barcode: null,
            weightGrams: 700,
            volumeCm3: null,
            satKey: null,
            satUnit: null,
            installments: null,
            noParcel: null,
            active: true,
            ...fields,
          },
          clock.now(),
        );
        await saveProducts(tx, [row]);
        return row;
      });
      await count(product, at, qty);
      return product;
    },
    async available(product: { id: string }, at: string) {
      await services.changes.catchUp();
      const { stock } = await guest.call(api.getProduct, { params: { id: product.id } });
      return stock.find(({ branchId }) => branchId === branch(at))?.qty;
    },
    async settings(change: Partial<Settings>) {
      await transact(db, (tx) => changeSettings(tx, change));
      await services.changes.catchUp();
    },
  };
}
