import { api, type Output, type TaxData, type TaxProfile } from '@ferreteria/contract';
import { cfdiUses } from '@ferreteria/domain';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';

export const { useTaxProfilesQuery, useSaveTaxProfileMutation, useDeleteTaxProfileMutation } =
  privateCache.injectEndpoints({
    endpoints: (build) => ({
      taxProfiles: build.query<Output<typeof api.listTaxProfiles>, void>({
        queryFn: () => settled(request(api.listTaxProfiles, {})),
        providesTags: ['TaxProfile'],
      }),
      saveTaxProfile: build.mutation<TaxProfile, { id?: string; body: TaxData }>({
        queryFn: ({ id, body }) =>
          settled(
            id
              ? request(api.updateTaxProfile, { params: { id }, body })
              : request(api.createTaxProfile, { body }),
          ),
        invalidatesTags: ['TaxProfile'],
      }),
      deleteTaxProfile: build.mutation<string, string>({
        queryFn: (id) => settled(request(api.deleteTaxProfile, { params: { id } }).then(() => id)),
        invalidatesTags: ['TaxProfile'],
      }),
    }),
  });

export function describeTaxData({ legalName, rfc, cfdiUse }: TaxData) {
  return {
    title: legalName,
    detail: `${rfc} · ${cfdiUses.find(({ code }) => code === cfdiUse)?.name ?? cfdiUse}`,
  };
}
