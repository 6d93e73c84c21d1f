import { cleanRfc, isGenericRfc, regimesFor, rfcKind, usesFor } from '@ferreteria/domain';
import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id, listOf, postalCode, text } from './fields';

export const rfc = z
  .string()
  .max(30)
  .overwrite(cleanRfc)
  .refine((value) => rfcKind(value) !== null, 'rfc_invalid')
  .refine((value) => !isGenericRfc(value), 'rfc_generic');

export const taxProfileForm = z
  .object({
    rfc,
    legalName: text(300).regex(/^[^|]*$/, 'legal_name_invalid'),
    taxRegime: text(3),
    postalCode,
    cfdiUse: text(4).toUpperCase(),
  })
  .refine(
    (profile) => {
      const kind = rfcKind(profile.rfc);
      return kind === null || regimesFor(kind).some(({ code }) => code === profile.taxRegime);
    },
    { path: ['taxRegime'], error: 'regime_unfit' },
  )
  .refine((profile) => usesFor(profile.taxRegime).some(({ code }) => code === profile.cfdiUse), {
    path: ['cfdiUse'],
    error: 'use_unfit',
  });

export const taxData = z.object({
  rfc: z.string(),
  legalName: z.string(),
  taxRegime: z.string(),
  postalCode: z.string(),
  cfdiUse: z.string(),
});
export type TaxData = z.infer<typeof taxData>;

export const taxProfile = taxData.extend({ id });
export type TaxProfile = z.infer<typeof taxProfile>;

export const taxProfilesApi = {
  listTaxProfiles: endpoint({
    method: 'GET',
    path: '/api/tax-profiles',
    summary: 'Saved tax profiles',
    access: 'customer',
    response: listOf(taxProfile),
  }),
  createTaxProfile: endpoint({
    method: 'POST',
    path: '/api/tax-profiles',
    summary: 'Save a tax profile',
    access: 'customer',
    body: taxProfileForm,
    response: taxProfile,
    statuses: [201],
  }),
  updateTaxProfile: endpoint({
    method: 'PUT',
    path: '/api/tax-profiles/:id',
    summary: 'Change a tax profile',
    access: 'customer',
    params: byId,
    body: taxProfileForm,
    response: taxProfile,
  }),
  deleteTaxProfile: endpoint({
    method: 'DELETE',
    path: '/api/tax-profiles/:id',
    summary: 'Delete a tax profile',
    access: 'customer',
    params: byId,
  }),
};
