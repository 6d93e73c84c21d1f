import type { CardFacts } from '@ferreteria/contract';
import { fold, splitIva } from '@ferreteria/domain';
import type { Db } from '../platform';

/** The SAT's c_ClaveUnidad for the usual selling units. Any other is a piece unless the product has its own key. */
const unitKeys: [RegExp, string][] = [
  [/^(kg|kilo|kilogramo)s?$/, 'KGM'],
  [/^(m|mt|metro)s?$/, 'MTR'],
  [/^(m2|m²|metro cuadrado)$/, 'MTK'],
  [/^(m3|m³|metro cubico)$/, 'MTQ'],
  [/^(l|lt|litro)s?$/, 'LTR'],
  [/^caja/, 'XBX'],
  [/^(paquete|paq\b)/, 'XPK'],
  [/^rollo/, 'XRO'],
  [/^(saco|bulto)/, 'XSA'],
  [/^(juego|jgo|set)\b/, 'SET'],
];
const unitKeyOf = (unit: string) => unitKeys.find(([pattern]) => pattern.test(fold(unit)))?.[1] ?? 'H87';

const shipping = { sku: 'ENVIO', name: 'Envío', satKey: '78102200', satUnit: 'E48', qty: 1 };

/** The lines of an invoice for `netCents`: the units that were not refunded, and shipping for the rest. */
export async function readConcepts(db: Db, orderId: string, netCents: number, ivaPercent: number) {
  const lines = await db
    .selectFrom('order_lines as line')
    .leftJoin('products', 'products.id', 'line.productId')
    .select([
      'line.sku',
      'line.name',
      'line.unit',
      'qty',
      'refundedQty',
      'unitPriceCents',
      'satKey',
      'satUnit',
    ])
    .where('orderId', '=', orderId)
    .whereRef('refundedQty', '<', 'qty')
    .orderBy('position')
    .execute();
  const goods = lines.map(({ sku, name, satKey, ...line }) => {
    const qty = line.qty - line.refundedQty;
    return {
      sku,
      name,
      satKey,
      satUnit: line.satUnit ?? unitKeyOf(line.unit),
      qty,
      totalCents: qty * line.unitPriceCents,
    };
  });
  const shippingCents = goods.reduce((left, { totalCents }) => left - totalCents, netCents);
  const concepts = shippingCents > 0 ? [...goods, { ...shipping, totalCents: shippingCents }] : goods;

  // Each base is a step of the running total's, so the lines add up to the base that the customer was shown.
  let runningCents = 0;
  return (netCents > 0 ? concepts : []).map((concept) => {
    const before = splitIva(runningCents, ivaPercent).baseCents;
    runningCents += concept.totalCents;
    const baseCents = splitIva(runningCents, ivaPercent).baseCents - before;
    return {
      ...concept,
      baseCents,
      ivaCents: concept.totalCents - baseCents,
      unitValue: (baseCents / 100 / concept.qty).toFixed(6),
    };
  });
}

/** The SAT's c_FormaPago: cash, debit card or credit card. `card` is the payment's column. */
export function paymentFormOf(card: string | null): string {
  if (!card) return '01';
  const { funding }: CardFacts = JSON.parse(card);
  return funding === 'debit' || funding === 'prepaid' ? '28' : '04';
}
