import type { ProductItem, StockedProduct } from '@ferreteria/contract';
import type { Platform } from '../platform';
import type { SearchOptions } from '../search';
import { followShelf } from './following';
import type { Listed } from './listed';

export type Catalog = Awaited<ReturnType<typeof openCatalog>>;

const inStock = (product: Listed) => product.availableQty > 0;

/** The catalog in memory, following the database. Checkout reads the database instead. */
export async function openCatalog(platform: Platform) {
  const shelf = await followShelf(platform);
  const missListeners: ((query: string) => void)[] = [];

  const item = (product: Listed, branchId?: string): ProductItem => ({
    id: product.id,
    sku: product.sku,
    name: product.name,
    brand: product.brand,
    unit: product.unit,
    priceCents: product.priceCents,
    categoryId: product.categoryId,
    imageUrl: product.imageUrl,
    installmentEligible: product.installmentEligible,
    availableQty: product.availableQty,
    branchQty: branchId ? (product.stock[shelf().branchIds.indexOf(branchId)] ?? 0) : undefined,
  });

  const stocked = (product: Listed): StockedProduct =>
    Object.assign(item(product), {
      stock: shelf().branchIds.map((branchId, place) => ({ branchId, qty: product.stock[place] ?? 0 })),
    });

  return {
    shelf,
    item,
    stocked,
    /** Undefined once the product is off sale. */
    stockedById(id: string) {
      const product = shelf().products.get(id);
      return product?.active ? stocked(product) : undefined;
    },
    async searcher() {
      const index = await shelf().index();
      return (query: string, options: Omit<SearchOptions<Listed>, 'inStock'>) =>
        index.search(query, { inStock, ...options });
    },
    onMiss: (listener: (query: string) => void) => void missListeners.push(listener),
    reportMiss(query: string) {
      for (const listener of missListeners) listener(query);
    },
  };
}
