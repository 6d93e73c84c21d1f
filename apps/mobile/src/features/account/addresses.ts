import { type Address, type AddressData, api, type Output } from '@ferreteria/contract';
import { privateCache, publicCache, settled } from '@/api/caches';
import { request } from '@/api/request';

export const { useAddressesQuery, useSaveAddressMutation, useDeleteAddressMutation } =
  privateCache.injectEndpoints({
    endpoints: (build) => ({
      addresses: build.query<Output<typeof api.listAddresses>, void>({
        queryFn: () => settled(request(api.listAddresses, {})),
        providesTags: ['Address'],
      }),
      saveAddress: build.mutation<Address, { id?: string; body: AddressData }>({
        queryFn: ({ id, body }) =>
          settled(
            id ? request(api.updateAddress, { params: { id }, body }) : request(api.createAddress, { body }),
          ),
        invalidatesTags: ['Address'],
      }),
      deleteAddress: build.mutation<string, string>({
        queryFn: (id) => settled(request(api.deleteAddress, { params: { id } }).then(() => id)),
        invalidatesTags: ['Address'],
      }),
    }),
  });

export const { useLazyPostalCodeQuery } = publicCache.injectEndpoints({
  endpoints: (build) => ({
    postalCode: build.query<Output<typeof api.getPostalCode>, string>({
      queryFn: (code) => settled(request(api.getPostalCode, { params: { code } })),
      keepUnusedDataFor: 0,
    }),
  }),
});

export function addressText({
  street,
  extNumber,
  intNumber,
  neighborhood,
  postalCode,
  town,
  state,
}: AddressData) {
  const door = intNumber ? `${extNumber} int. ${intNumber}` : extNumber;
  return `${street} ${door}, ${neighborhood}, ${postalCode} ${town}, ${state}`;
}
