import { api, type Input, type ShippingOptions } from '@ferreteria/contract';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';

export const { useShippingQuotesQuery } = privateCache.injectEndpoints({
  endpoints: (build) => ({
    shippingQuotes: build.query<ShippingOptions, Input<typeof api.quoteShipping>['body']>({
      queryFn: (body) => settled(request(api.quoteShipping, { body })),
      providesTags: ['Quote'],
      keepUnusedDataFor: 0,
    }),
  }),
});
