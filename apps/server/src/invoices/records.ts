import type { TaxData } from '@ferreteria/contract';
import { localTime, monthSpan } from '@ferreteria/domain';
import { type ExpressionBuilder, sql } from 'kysely';
import type { Db, Tables } from '../platform';

/** An invoice is due by the end of the month in which it was asked for. */
function endOfMonth(now: number, timeZone: string): number {
  return monthSpan(localTime(now, timeZone).date.slice(0, 7), timeZone).until - 1;
}

/** Also starts over a failed invoice with corrected data. */
export async function requestInvoice(
  tx: Db,
  { orderId, taxData, now, timeZone }: { orderId: string; taxData: TaxData; now: number; timeZone: string },
) {
  const request = { status: 'requested' as const, reason: null, taxData: JSON.stringify(taxData) };
  await tx
    .insertInto('invoices')
    .values({ ...request, orderId, requestedAt: now, dueAt: endOfMonth(now, timeZone) })
    .onConflict((conflict) => conflict.column('orderId').doUpdateSet(request))
    .execute();
}

/** Tax law makes the store keep issued invoices; the tax data of the others goes. */
export async function forgetInvoices(tx: Db, orderIds: readonly string[]) {
  await tx.deleteFrom('invoices').where('orderId', 'in', orderIds).where('status', '!=', 'issued').execute();
}

export const invoiceFileId = (orderId: string, kind: 'xml' | 'pdf') => `invoice-${orderId}-${kind}`;

export const taxDataOf = (row: { taxData: string }): TaxData => JSON.parse(row.taxData);

export function readInvoice(db: Db, orderId: string) {
  return db.selectFrom('invoices').selectAll().where('orderId', '=', orderId).executeTakeFirst();
}

/** What is left of a sale to invoice: its total less its refunds, and nothing while it is unpaid or once it is cancelled. */
export function netCents(eb: ExpressionBuilder<Tables, 'orders'>) {
  const refunded = eb
    .selectFrom('refunds')
    .select(sql<number>`coalesce(sum(${sql.ref('amountCents')}), 0)`.as('cents'))
    .whereRef('refunds.orderId', '=', 'orders.id');
  return sql<number>`case when ${eb('orders.state', 'in', ['awaiting_payment', 'cancelled'])} then 0 else ${eb.ref('orders.totalCents')} - ${refunded} end`;
}
