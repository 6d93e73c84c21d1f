import type { TaxData } from '@ferreteria/contract';
import { addDays, instantOf, localTime } from '@ferreteria/domain';
import type { Db } from '../platform';

/** An invoice is due by the end of the month in which it was asked for. */
function endOfMonth(now: number, timeZone: string): number {
  const nextMonth = addDays(`${localTime(now, timeZone).date.slice(0, 8)}01`, 31).slice(0, 8);
  return instantOf(`${nextMonth}01`, '00:00', timeZone) - 1;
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
