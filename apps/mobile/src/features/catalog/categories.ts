import { api, type Category } from '@ferreteria/contract';
import { publicCache, settled } from '@/api/caches';
import { request } from '@/api/request';

export const { useCategoriesQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    categories: build.query<Category[], void>({ queryFn: () => settled(request(api.listCategories, {})) }),
  }),
});

/** The categories directly under one, or at the top, that have something to sell; in the store's order. */
export function childrenOf(categories: readonly Category[], parentId: string | null): Category[] {
  return categories
    .filter((category) => category.parentId === parentId && category.productCount > 0)
    .sort((a, b) => a.sort - b.sort);
}
