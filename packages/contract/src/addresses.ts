import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, listOf, optionalText, phone, postalCode, text } from './fields';

export const addressForm = z.object({
  label: text(40),
  recipient: text(120),
  street: text(120),
  extNumber: text(20),
  intNumber: optionalText(20),
  neighborhood: text(120),
  postalCode,
  town: text(80),
  state: text(80),
  phone,
  references: optionalText(300),
});

export const addressData = z.object({
  label: z.string(),
  recipient: z.string(),
  street: z.string(),
  extNumber: z.string(),
  intNumber: z.string().nullable(),
  neighborhood: z.string(),
  postalCode: z.string(),
  town: z.string(),
  state: z.string(),
  phone: z.string(),
  references: z.string().nullable(),
});
export type AddressData = z.infer<typeof addressData>;

export const address = addressData.extend({ id });
export type Address = z.infer<typeof address>;

export const addressesApi = {
  listAddresses: endpoint({
    method: 'GET',
    path: '/api/addresses',
    summary: 'Saved addresses',
    access: 'customer',
    response: listOf(address),
  }),
  createAddress: endpoint({
    method: 'POST',
    path: '/api/addresses',
    summary: 'Save an address',
    access: 'customer',
    body: addressForm,
    response: address,
    statuses: [201],
  }),
  updateAddress: endpoint({
    method: 'PUT',
    path: '/api/addresses/:id',
    summary: 'Change an address',
    access: 'customer',
    params: byId,
    body: addressForm,
    response: address,
  }),
  deleteAddress: endpoint({
    method: 'DELETE',
    path: '/api/addresses/:id',
    summary: 'Delete an address',
    access: 'customer',
    params: byId,
  }),
};
