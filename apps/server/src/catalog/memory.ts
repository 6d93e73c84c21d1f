import type { ProductItem, StockedProduct } from '@ferreteria/contract';
import type { Platform } from '../platform';
import { type Listed, loadShelf } from './shelf';

export type Catalog = Awaited<ReturnType<typeof openCatalog>>;

const retryMs = 1000;
/** A small catalog reloads in a moment, and then whoever changed it sees the change at once. */
const awaitedReloadSize = 1000;

/** The catalog in memory, following the database. Checkout reads the database instead. */
export async function openCatalog({ db, changes, log }: Platform) {
  let shelf = await loadShelf(db);
  const missListeners: ((query: string) => void)[] = [];
  /** While a new shelf loads the old one serves, and what changes meanwhile is read again afterwards. */
  let reload: { again: boolean; products: Set<string>; stock: Set<string>; done: Promise<void> } | undefined;

  async function reloadShelf() {
    try {
      do {
        const fresh = await loadShelf(db);
        while (reload && reload.products.size + reload.stock.size > 0) {
          const [products, stock] = [[...reload.products], [...reload.stock]];
          reload.products.clear();
          reload.stock.clear();
          if (products.length > 0) await fresh.readProducts(products);
          await fresh.readStock(stock);
        }
        shelf = fresh;
      } while (takeAgain());
    } catch (err) {
      log.warn({ err }, 'the catalog could not be reloaded');
      setTimeout(reloadAll, retryMs).unref();
    }
    reload = undefined;
  }

  function takeAgain() {
    const again = reload?.again;
    if (reload) reload.again = false;
    return again;
  }

  async function reloadAll() {
    if (reload) reload.again = true;
    else reload = { again: false, products: new Set(), stock: new Set(), done: reloadShelf() };
    if (shelf.products.size <= awaitedReloadSize) await reload.done;
  }

  const follow = (part: 'products' | 'stock') => (ids: string[] | null) => {
    if (!ids) return reloadAll();
    for (const id of ids) reload?.[part].add(id);
    return part === 'stock' ? shelf.readStock(ids) : shelf.readProducts(ids);
  };
  changes.listen('catalog', follow('products'));
  changes.listen('stock', follow('stock'));
  changes.listen('store', reloadAll);

  function item(product: Listed, branchId?: string): ProductItem {
    const {
      id,
      sku,
      name,
      brand,
      unit,
      priceCents,
      categoryId,
      imageUrl,
      installmentEligible,
      availableQty,
    } = product;
    const branchQty = branchId ? (product.stock[shelf.branchIds.indexOf(branchId)] ?? 0) : undefined;
    return {
      id,
      sku,
      name,
      brand,
      unit,
      priceCents,
      categoryId,
      imageUrl,
      installmentEligible,
      availableQty,
      branchQty,
    };
  }

  const stocked = (product: Listed): StockedProduct =>
    Object.assign(item(product), {
      stock: shelf.branchIds.map((branchId, place) => ({ branchId, qty: product.stock[place] ?? 0 })),
    });

  return {
    shelf: () => shelf,
    item,
    stocked,
    /** Undefined once the product is off sale. */
    stockedById(id: string) {
      const product = shelf.products.get(id);
      return product?.active ? stocked(product) : undefined;
    },
    search: (query: string, options: { limit: number; filter?(product: Listed): boolean }) =>
      shelf.index.search(query, { inStock: (product) => product.availableQty > 0, ...options }),
    onMiss: (listener: (query: string) => void) => void missListeners.push(listener),
    reportMiss(query: string) {
      for (const listener of missListeners) listener(query);
    },
  };
}
