import { api, type ShippingOptions } from '@ferreteria/contract';
import type { Settings } from '@ferreteria/contract/admin';
import { servedTown, subtotalOf } from '@ferreteria/domain';
import { type CartLine, readCart } from '../catalog';
import type { Http, Platform } from '../platform';
import { readSettings } from '../store';
import type { CarrierQuotes } from './rate-table';

export { type CarrierQuotes, rateTableQuotes } from './rate-table';

/** Carriers bill a kilo for every 5,000 cm³. */
const cm3PerGram = 5;
const billableGrams = (line: CartLine) =>
  Math.max(line.weightGrams ?? 0, Math.ceil((line.volumeCm3 ?? 0) / cm3PerGram));

export function localDelivery(
  settings: Settings,
  postalCode: string,
  lines: readonly CartLine[],
): ShippingOptions['local'] {
  if (!servedTown(settings.towns, postalCode)) return null;
  const free = settings.freeDeliveryFromCents !== null && subtotalOf(lines) >= settings.freeDeliveryFromCents;
  const kilos = lines.reduce((sum, line) => sum + (line.weightGrams ?? 0) * line.qty, 0) / 1000;
  const extraTonnes = Math.max(0, Math.ceil((kilos - settings.heavyAboveKg) / 1000));
  return {
    priceCents: (free ? 0 : settings.deliveryFeeCents) + extraTonnes * settings.heavyPerTonneCents,
    etaDays: settings.deliveryDays,
  };
}

export async function parcelQuotes(
  carriers: CarrierQuotes,
  settings: Settings,
  postalCode: string,
  lines: readonly CartLine[],
) {
  const limitGrams =
    Math.max(0, ...settings.carriers.map(({ maxKg }) => maxKg * 1000)) || Number.POSITIVE_INFINITY;
  const unshippable = lines.flatMap((line): ShippingOptions['unshippable'] => {
    const { productId, noParcel, weightGrams } = line;
    if (noParcel) return [{ productId, reason: 'no_parcel' }];
    if (weightGrams === null) return [{ productId, reason: 'unknown_weight' }];
    return billableGrams(line) > limitGrams ? [{ productId, reason: 'too_heavy' }] : [];
  });
  const load = lines.map((line) => ({ grams: billableGrams(line), qty: line.qty }));
  const offered = unshippable.length > 0 ? [] : await carriers.quote(postalCode, load, settings.carriers);
  const quotes = offered
    .toSorted((a, b) => a.priceCents - b.priceCents)
    .filter((quote, place, sorted) => sorted.findIndex(({ carrier }) => carrier === quote.carrier) === place);
  return { quotes, unshippable };
}

export function registerShipping({ route }: Http, { db, carriers }: Platform & { carriers: CarrierQuotes }) {
  route(api.quoteShipping, async ({ body }) => {
    const [settings, lines] = await Promise.all([readSettings(db), readCart(db, body.lines)]);
    return {
      local: localDelivery(settings, body.postalCode, lines),
      ...(await parcelQuotes(carriers, settings, body.postalCode, lines)),
    };
  });
}
