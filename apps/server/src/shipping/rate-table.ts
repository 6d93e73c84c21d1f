import type { ShippingQuote } from '@ferreteria/contract';
import type { Settings } from '@ferreteria/contract/admin';

/** `grams` is the billable weight of one unit. */
export type Load = readonly { grams: number; qty: number }[];

export type CarrierQuotes = {
  /** `trackingUrl` holds `{n}` for the number. */
  quote(
    postalCode: string,
    load: Load,
    rates: Settings['carriers'],
  ): Promise<(ShippingQuote & { trackingUrl: string })[]>;
};

/** The weights of the parcels, packed heaviest unit first; none when one unit is over the limit. */
export function packParcels(load: Load, limitGrams: number): number[] {
  if (load.some(({ grams }) => grams > limitGrams)) return [];
  const parcels: number[] = [];
  for (const { grams, qty } of load.toSorted((a, b) => b.grams - a.grams)) {
    for (let left = qty, place = 0; left > 0; place++) {
      const packed = parcels[place] ?? 0;
      const fits = Math.min(left, Math.floor((limitGrams - packed) / grams));
      parcels[place] = packed + fits * grams;
      left -= fits;
    }
  }
  return parcels;
}

export function rateTableQuotes(): CarrierQuotes {
  return {
    async quote(postalCode, load, rates) {
      return rates.flatMap(({ name, service, trackingUrl, maxKg, zones }) => {
        const zone = zones.find(({ from, to }) => postalCode >= from && postalCode <= to);
        const parcels = packParcels(load, maxKg * 1000);
        if (!zone || parcels.length === 0) return [];
        const priceCents = parcels.reduce(
          (sum, grams) => sum + zone.firstKgCents + (Math.ceil(grams / 1000) - 1) * zone.extraKgCents,
          0,
        );
        return { carrier: name, service, priceCents, etaDays: zone.etaDays, trackingUrl };
      });
    },
  };
}
