import { z } from 'zod';
import { endpoint } from './endpoint';
import { postalCode } from './fields';

export const postalCodesApi = {
  getPostalCode: endpoint({
    method: 'GET',
    path: '/api/postal-codes/:code',
    summary: 'What is known of a postal code, to fill in an address',
    access: 'guest',
    params: z.object({ code: postalCode }),
    response: z.object({
      town: z.string().nullable(),
      state: z.string().nullable(),
      neighborhoods: z.array(z.string()),
    }),
  }),
};
