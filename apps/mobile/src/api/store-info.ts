import { api, type StoreInfo } from '@ferreteria/contract';
import { publicCache, quietly, settled } from './caches';
import { request } from './request';

export const { useStoreInfoQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    storeInfo: build.query<StoreInfo, void>({ queryFn: () => settled(request(api.getStore, {})) }),
  }),
});

/** The store's settings for parts that only read them: the app's root keeps them fresh. */
export function useStoreInfo(): StoreInfo | undefined {
  return useStoreInfoQuery(undefined, { ...quietly, selectFromResult: ({ data }) => ({ data }) }).data;
}
