import { maxCartLines } from '@ferreteria/domain';
import { z } from 'zod';
import { endpoint } from './endpoint';
import { cents, id, lineQty, postalCode } from './fields';

export const cartLines = z
  .array(z.object({ productId: id, qty: lineQty }))
  .min(1)
  .max(maxCartLines);

export const shippingQuote = z.object({
  carrier: z.string(),
  service: z.string(),
  priceCents: cents,
  etaDays: z.int(),
});
export type ShippingQuote = z.infer<typeof shippingQuote>;

export const shippingOptions = z.object({
  /** Null outside the served towns. */
  local: z.object({ priceCents: cents, etaDays: z.int() }).nullable(),
  /** One for each carrier, cheapest first. */
  quotes: z.array(shippingQuote),
  /** The lines that rule out a parcel. */
  unshippable: z.array(
    z.object({ productId: id, reason: z.enum(['no_parcel', 'unknown_weight', 'too_heavy']) }),
  ),
});
export type ShippingOptions = z.infer<typeof shippingOptions>;

export const shippingApi = {
  quoteShipping: endpoint({
    method: 'POST',
    path: '/api/shipping-quotes',
    summary: 'Local delivery and parcel quotes for a cart',
    access: 'guest',
    rate: 'read',
    body: z.object({ postalCode, lines: cartLines }),
    response: shippingOptions,
  }),
};
