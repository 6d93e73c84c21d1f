import Big from 'big.js';

export type PricedLine = { qty: number; unitPriceCents: number };

export function subtotalOf(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum.plus(Big(line.unitPriceCents).times(line.qty)), Big(0)).toNumber();
}

/** `129950` is `1299.50`. */
export function decimalPesos(cents: number): string {
  return Big(cents).div(100).toFixed(2);
}

/** `129950` is `$1,299.50`, which is how pesos are written in both languages. */
export function formatPesos(cents: number): string {
  return `${cents < 0 ? '-' : ''}$${decimalPesos(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',')}`;
}

/** Cents for pesos as typed in a form (`$1,299.5`, `1299,50`); null for anything that could mean two amounts. */
export function parsePesos(typed: string): number | null {
  const text = typed.replace(/[$\s]|mxn/gi, '').replace(/^(\d+),(\d{1,2})$/, '$1.$2');
  if (!/^((\d{1,10}|[1-9]\d{0,2}(,\d{3}){1,3})(\.\d{0,2})?|\.\d{1,2})$/.test(text)) return null;
  return Big(text.replace(/,/g, '')).times(100).toNumber();
}

/** Prices include IVA. The tax is what the rounded base leaves, so the two always add up to the amount. */
export function splitIva(cents: number, ivaPercent: number): { baseCents: number; ivaCents: number } {
  const baseCents = Big(cents).times(100).div(Big(ivaPercent).plus(100)).round().toNumber();
  return { baseCents, ivaCents: cents - baseCents };
}
