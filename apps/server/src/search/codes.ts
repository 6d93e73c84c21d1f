import type { Searchable } from './product-terms';

/** Scanners and spreadsheets add or drop a barcode's leading zeros. */
export const withoutBarcodePadding = (code: string) => code.replace(/^0+(?=\d{7,}$)/, '');

const keyOf = (code: string) => withoutBarcodePadding(code.toLowerCase().replace(/[^\p{L}\d]/gu, ''));

const maxPartialMatches = 200;

/** SKUs, supplier codes and barcodes, with or without their punctuation. */
export function createCodes<P extends Searchable>(productAt: (slot: number) => P | undefined) {
  const slotsByKey = new Map<string, number | number[]>();
  function productsOf(key: string) {
    const held = slotsByKey.get(key) ?? [];
    return (typeof held === 'number' ? [held] : held)
      .map(productAt)
      .filter((product) => product !== undefined);
  }

  return {
    add({ sku, code, barcode }: P, slot: number) {
      for (const key of new Set([keyOf(sku), keyOf(code ?? ''), keyOf(barcode ?? '')])) {
        const held = slotsByKey.get(key);
        if (typeof held === 'object') held.push(slot);
        else if (key) slotsByKey.set(key, held === undefined ? slot : [held, slot]);
      }
    },
    /** A SKU as typed comes first, then a supplier's code as typed. */
    exactly(query: string): P[] {
      const typed = query.trim().toLowerCase();
      const rank = ({ sku, code }: P) => [code?.toLowerCase(), sku.toLowerCase()].lastIndexOf(typed);
      return productsOf(keyOf(query)).sort((a, b) => rank(b) - rank(a));
    },
    /** For a code that is half typed. */
    startingWith(query: string): P[] {
      const start = keyOf(query);
      if (start.length < 4 || !/^[a-z]+[-\d]\S*$/i.test(query.trim())) return [];
      const found = new Set<P>();
      for (const key of slotsByKey.keys()) {
        if (key.startsWith(start)) for (const product of productsOf(key)) found.add(product);
        if (found.size >= maxPartialMatches) break;
      }
      return [...found];
    },
  };
}
