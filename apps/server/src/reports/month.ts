import type { Language } from '@ferreteria/contract';
import { monthSpan, splitIva } from '@ferreteria/domain';
import { paymentFormOf, taxDataOf } from '../invoices';
import { orderNumber } from '../orders';
import { type Db, readSnapshot } from '../platform';
import { readSettings } from '../store';
import { wording } from './wording';

/** A string is always written as text, whatever it starts with. */
export type Entry = string | number | null | { cents: number } | { at: number };
export type Workbook = { timeZone: string; sheets: { name: string; headings: string[]; rows: Entry[][] }[] };

function readMovements(db: Db, { from, until }: { from: number; until: number }) {
  return readSnapshot(db, async (tx) => {
    const sales = tx
      .selectFrom('payments')
      .innerJoin('orders', 'orders.id', 'payments.orderId')
      .innerJoin('branches', 'branches.id', 'orders.branchId')
      .leftJoin('invoices', 'invoices.orderId', 'orders.id')
      .select([
        'serial',
        'ivaPercent',
        'branches.name as branch',
        'method',
        'card',
        'invoices.status as invoice',
        'taxData',
        'uuid',
      ]);
    return {
      payments: await sales
        .select(['paidAt as at', 'paidCents as cents', 'reference', 'shippingCents'])
        .$narrowType<{ at: number }>()
        .where('paidAt', '>=', from)
        .where('paidAt', '<', until)
        .orderBy('paidAt')
        .execute(),
      refunds: await sales
        .innerJoin('refunds', 'refunds.orderId', 'orders.id')
        .select([
          'refunds.createdAt as at',
          'refunds.amountCents as cents',
          'refunds.state',
          'refunds.reason',
        ])
        .where('refunds.createdAt', '>=', from)
        .where('refunds.createdAt', '<', until)
        .orderBy('refunds.createdAt')
        .execute(),
    };
  });
}

/** Payments count in the month they arrived and refunds in the month they were granted. The summary is the sum of the rows. */
export async function readMonth(db: Db, month: string, language: Language): Promise<Workbook> {
  const { timeZone } = await readSettings(db);
  const words = wording[language];
  const movements = await readMovements(db, monthSpan(month, timeZone));
  const taxed = <Row extends { cents: number; ivaPercent: number }>(row: Row, sign: number) => ({
    ...row,
    cents: sign * row.cents,
    ...splitIva(sign * row.cents, row.ivaPercent),
  });
  const payments = movements.payments.map((row) => taxed(row, 1));
  const refunds = movements.refunds.map((row) => taxed(row, -1));
  type Movement = (typeof payments | typeof refunds)[number];

  const amounts = (rows: Movement[]) =>
    (['baseCents', 'ivaCents', 'cents'] as const).map((column) => ({
      cents: rows.reduce((sum, row) => sum + row[column], 0),
    }));
  const summed = (label: string, rows: Movement[]) => [label, rows.length, ...amounts(rows)];
  function sale(row: Movement): Entry[] {
    const { rfc = null, legalName = null } = row.taxData ? taxDataOf({ taxData: row.taxData }) : {};
    const payment = [words.methods[row.method], paymentFormOf(row.card)];
    return [
      { at: row.at },
      orderNumber(row),
      row.branch,
      ...payment,
      words.invoices[row.invoice ?? 'none'],
      rfc,
      legalName,
      row.uuid,
    ];
  }

  const sheets = [
    {
      name: words.summary,
      headings: [...words.summaryHeadings, ...words.amounts],
      rows: [
        summed(
          words.invoiced,
          payments.filter(({ invoice }) => invoice === 'issued'),
        ),
        summed(
          words.notInvoiced,
          payments.filter(({ invoice }) => invoice !== 'issued'),
        ),
        summed(words.refunds, refunds),
        summed(words.net, [...payments, ...refunds]),
      ],
    },
    {
      name: words.payments,
      headings: [...words.saleHeadings, ...words.paymentHeadings, ...words.amounts],
      rows: payments.map((row) => [
        ...sale(row),
        row.reference,
        { cents: row.shippingCents },
        ...amounts([row]),
      ]),
    },
    {
      name: words.refunds,
      headings: [...words.saleHeadings, ...words.refundHeadings, ...words.amounts],
      rows: refunds.map((row) => [
        ...sale(row),
        words.refundStates[row.state],
        row.reason,
        ...amounts([row]),
      ]),
    },
  ];
  return { timeZone, sheets };
}
