import { z } from 'zod';
import { endpoint } from './endpoint';
import { cents, id, postalCode, text } from './fields';

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');

export const openingHours = z
  .array(
    z
      .object({ day: z.int().min(0).max(6), open: timeOfDay, close: timeOfDay })
      .refine(({ open, close }) => open < close, { path: ['close'], error: 'closes_before_opening' }),
  )
  .max(21);

export const branch = z.object({
  id,
  name: z.string(),
  town: z.string(),
  street: z.string(),
  lat: z.number(),
  lng: z.number(),
  phone: z.string(),
  hours: openingHours,
});
export type Branch = z.infer<typeof branch>;

export const town = z.object({
  name: text(80),
  state: text(80),
  postalRanges: z
    .array(
      z
        .object({ from: postalCode, to: postalCode })
        .refine(({ from, to }) => from <= to, { path: ['to'], error: 'range_reversed' }),
    )
    .min(1, 'required')
    .max(100),
});
export type Town = z.infer<typeof town>;

export const storeInfo = z.object({
  name: z.string(),
  colour: z.string(),
  logoUrl: z.string().nullable(),
  timeZone: z.string(),
  towns: z.array(town),
  deliveryFeeCents: cents,
  freeDeliveryFromCents: cents.nullable(),
  /** Hours that a branch needs to have a pickup order ready. */
  pickupReadyHours: z.number(),
  installmentMinCents: cents,
  cashLimitCents: cents,
  ivaPercent: z.number(),
  invoiceAfterPurchase: z.boolean(),
  mapTileUrl: z.string(),
  /** Null while the store takes no payments. */
  gateway: z
    .discriminatedUnion('kind', [
      z.object({ kind: z.literal('local'), minChargeCents: cents }),
      z.object({ kind: z.literal('stripe'), minChargeCents: cents, publishableKey: z.string() }),
    ])
    .nullable(),
  /** Whether the store can send each kind of message; what needs a missing one is not offered. */
  sends: z.object({ sms: z.boolean(), email: z.boolean(), push: z.boolean() }),
  demo: z.boolean(),
});
export type StoreInfo = z.infer<typeof storeInfo>;

export const storeApi = {
  getStore: endpoint({
    method: 'GET',
    path: '/api/store',
    summary: "The store's name, look, limits and payment methods",
    access: 'guest',
    response: storeInfo,
  }),
  listBranches: endpoint({
    method: 'GET',
    path: '/api/branches',
    summary: 'Branches by town, then name',
    access: 'guest',
    response: z.array(branch),
  }),
  getPrivacyNotice: endpoint({
    method: 'GET',
    path: '/api/privacy-notice',
    summary: 'The privacy notice, as plain text in each language',
    access: 'guest',
    response: z.object({ es: z.string(), en: z.string() }),
  }),
};
