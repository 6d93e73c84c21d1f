import { api, type Branch } from '@ferreteria/contract';
import { publicCache, settled } from './caches';
import { request } from './request';

export const { useBranchesQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    branches: build.query<Branch[], void>({ queryFn: () => settled(request(api.listBranches, {})) }),
  }),
});
