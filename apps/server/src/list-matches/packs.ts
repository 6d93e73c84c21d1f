import { maxLineQty } from '@ferreteria/domain';
import { conversionsOf, plainText, thingAt, tokensOf, units } from '../search';
import type { Amount, Ask } from './quantities';

type Sold = { name: string; unit: string };

const fixedPacks: Record<string, number> = { docena: 12, ciento: 100, millar: 1000 };
const container = /\b(?:caja|bolsa|paquete|paq|blister|pack)\b/;
const statedCount =
  /\b(?:caja|bolsa|paquete|paq|blister|pack)\.? (?:con |de |c\/ ?)?(\d[\d,]*)(?= ?(?:pz|pieza|[,)]|$))|\bc\/ ?(\d+)(?= ?(?:pz|pieza|[,)]|$))/;
/** From here on, a count of small goods that are sold by weight or by the box means pieces. */
const manyPieces = 10;

/** "m" for what is cut to length, "kg" for what is weighed out. */
const looseUnit = ({ name, unit }: Sold) =>
  units.get(plainText(unit)) === 'pc' || !units.has(plainText(unit))
    ? units.get(/(?<=^|\bpor )(?:metro|kilo|litro)\b/.exec(plainText(name))?.[0] ?? '')
    : units.get(plainText(unit));

function piecesIn(product: Sold): number | undefined {
  const [name, unit] = [plainText(product.name), plainText(product.unit)];
  if (/\bpor pieza\b/.test(name)) return undefined;
  const tokens = tokensOf(name);
  const counts = tokens
    .slice(0, thingAt(tokens))
    .flatMap((token) => (typeof token === 'object' && ['', 'pc'].includes(token.unit) ? token.value : []));
  const stated =
    statedCount.exec(unit) ??
    statedCount.exec(name) ??
    (container.test(unit) ? /(\d[\d,]*) ?(?:pz|pieza)/.exec(name) : null);
  return (
    counts[0] ?? fixedPacks[unit] ?? (Number((stated?.[1] ?? stated?.[2])?.replaceAll(',', '')) || undefined)
  );
}

/** The largest length, weight or volume in the name. Millimetres and centimetres measure the thing, not its amount. */
function measureIn({ name }: Sold, unit: string): number | undefined {
  const values = tokensOf(plainText(name))
    .flatMap((token) =>
      typeof token === 'object' && token.unit !== 'mm' && token.unit !== 'cm' ? conversionsOf(token) : [],
    )
    .flatMap((size) => (size.unit === unit && size.value > 0 ? size.value : []));
  return values.length > 0 ? Math.max(...values) : undefined;
}

function isInBulk(product: Sold): boolean {
  return (
    looseUnit(product) === 'kg' ||
    container.test(plainText(product.unit)) ||
    /^(?:caja|bolsa) (?:con|de) [\d.]+ ?k?g\b/.test(plainText(product.name))
  );
}

function sellingUnits(product: Sold, { value, unit }: Amount, isPlural: boolean) {
  if (unit === 'pack') return { needed: value };
  if (unit === 'roll')
    return { needed: looseUnit(product) === 'm' ? value * (measureIn(product, 'm') ?? 1) : value };
  const packSize =
    unit === 'piece' ? piecesIn(product) : looseUnit(product) === unit ? 1 : measureIn(product, unit);
  if (packSize) return { needed: value / packSize, packSize };
  const isUnknown = unit === 'piece' ? isPlural && value >= manyPieces && isInBulk(product) : value !== 1;
  return { needed: isUnknown ? 1 : value, isGuess: isUnknown };
}

/** How many of a product's selling unit cover what was asked. When that cannot be known it is one, and a guess. */
export function quantityOf(product: Sold, { query, amount }: Ask) {
  const { needed, packSize = 1, isGuess = false } = sellingUnits(product, amount, /^[a-z]+s\b/.test(query));
  const qty = Math.max(1, Math.ceil(needed - 1e-9));
  return {
    qty: Math.min(qty, maxLineQty),
    packSize: packSize === 1 ? null : packSize,
    isGuess: isGuess || qty > maxLineQty,
    /** Buys over a quarter more than was asked for. */
    wastes: isGuess || qty > needed * 1.25,
  };
}
