import {
  api,
  type Input,
  type Output,
  type Product,
  type ProductPage,
  productsPerPage,
} from '@ferreteria/contract';
import { publicCache, settled } from '@/api/caches';
import { request } from '@/api/request';

export type ProductQuery = Omit<Input<typeof api.listProducts>['query'], 'page'>;
export type ProductScope = Pick<ProductQuery, 'q' | 'category'>;

export const { useProductsInfiniteQuery, useProductQuery, useBrandsQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    products: build.infiniteQuery<ProductPage, ProductQuery, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        refetchCachedPages: false,
        getNextPageParam: ({ total }, _pages, page) =>
          page * productsPerPage < total ? page + 1 : undefined,
      },
      queryFn: ({ queryArg, pageParam }) =>
        settled(request(api.listProducts, { query: { ...queryArg, page: pageParam } })),
    }),
    product: build.query<Product, string>({
      queryFn: (id) => settled(request(api.getProduct, { params: { id } })),
    }),
    brands: build.query<Output<typeof api.listBrands>, ProductScope>({
      queryFn: (query) => settled(request(api.listBrands, { query })),
    }),
  }),
});
