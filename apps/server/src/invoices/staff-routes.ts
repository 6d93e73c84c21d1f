import { adminApi } from '@ferreteria/contract/admin';
import { splitIva } from '@ferreteria/domain';
import { audit } from '../audit';
import { addEvent, lockOrder, type OrderRecord, orderNumber } from '../orders';
import {
  type Db,
  found,
  type Http,
  isDuplicate,
  isoTime,
  type Platform,
  Refusal,
  readPage,
  type StaffCaller,
  saveFile,
  type Tables,
  transact,
} from '../platform';
import { readSettings } from '../store';
import { readCfdi, refuseCfdi, requireMatch } from './cfdi';
import { paymentFormOf, readConcepts } from './concepts';
import { invoiceFileId, netCents, taxDataOf } from './records';

const withOrders = (db: Db) =>
  db
    .selectFrom('invoices')
    .innerJoin('orders', 'orders.id', 'invoices.orderId')
    .selectAll('invoices')
    .select((eb) => ['serial', 'ivaPercent', netCents(eb).as('netCents')]);

const readRow = async (db: Db, orderId: string) =>
  found(await withOrders(db).where('orderId', '=', orderId).executeTakeFirst());
type Row = Awaited<ReturnType<typeof readRow>>;

const creditDueCents = (row: Row) => Math.max(0, (row.billedCents ?? 0) - row.netCents);

const present = (row: Row) => ({
  ...row,
  number: orderNumber(row),
  taxData: taxDataOf(row),
  totalCents: row.netCents,
  creditDueCents: creditDueCents(row),
  dueAt: isoTime(row.dueAt),
});

function requireOpen(row: Row) {
  if (row.status === 'issued' || row.netCents <= 0) throw new Refusal('wrong_state');
}

export function registerStaffRoutes({ route }: Http, { db, clock }: Platform) {
  /** Under the order's lock, which refunds take too, so the amount cannot move while it is checked. */
  function changeInvoice(
    { params: { id }, staff }: { params: { id: string }; staff: StaffCaller },
    action: string,
    decide: (tx: Db, row: Row, order: OrderRecord, now: number) => Promise<Partial<Tables['invoices']>>,
  ) {
    return transact(db, async (tx) => {
      const order = await lockOrder(tx, id);
      const row = await readRow(tx, id);
      const now = clock.now();
      const change = await decide(tx, row, order, now);
      await tx.updateTable('invoices').set(change).where('orderId', '=', id).execute();
      // The reason stays out of the log, since it may quote the customer's tax data.
      const audited = ({ status, uuid, billedCents }: Row) => ({ status, uuid, billedCents });
      await audit(tx, {
        by: staff,
        action,
        subject: orderNumber(order),
        before: audited(row),
        after: audited({ ...row, ...change }),
        now,
      });
    });
  }

  route(adminApi.listInvoices, async ({ query: { view, page } }) => {
    const invoices = withOrders(db).where('status', '=', view === 'credit_due' ? 'issued' : view);
    const views = {
      requested: invoices.where(netCents, '>', 0),
      failed: invoices.where(netCents, '>', 0),
      issued: invoices,
      credit_due: invoices
        .where('orderId', 'in', db.selectFrom('refunds').select('orderId'))
        .whereRef(netCents, '<', 'billedCents'),
    };
    const direction = view === 'issued' ? 'desc' : 'asc';
    const { rows, total } = await readPage(
      db,
      views[view].orderBy('dueAt', direction).orderBy('orderId', direction),
      page,
    );
    return { total, items: rows.map(present) };
  });

  route(adminApi.getInvoiceSheet, async ({ params: { id } }) => {
    const row = await readRow(db, id);
    const { card } = await db
      .selectFrom('payments')
      .select('card')
      .where('orderId', '=', id)
      .executeTakeFirstOrThrow();
    return {
      ...present(row),
      ...splitIva(row.netCents, row.ivaPercent),
      paymentForm: paymentFormOf(card),
      lines: await readConcepts(db, id, row.netCents, row.ivaPercent),
    };
  });

  route(adminApi.issueInvoice, async (call) => {
    const [xml, pdf] = [Buffer.from(call.body.xml, 'base64'), Buffer.from(call.body.pdf, 'base64')];
    const cfdi = await readCfdi(xml);
    if (!pdf.subarray(0, 1024).includes('%PDF-')) refuseCfdi('not_pdf');
    await changeInvoice(call, 'invoice.issue', async (tx, row, order, now) => {
      requireOpen(row);
      requireMatch(cfdi, {
        issuerRfc: (await readSettings(tx)).rfc,
        receiverRfc: taxDataOf(row).rfc,
        totalCents: row.netCents,
      });
      await saveFile(tx, {
        id: invoiceFileId(order.id, 'xml'),
        contentType: 'application/xml',
        bytes: xml,
        createdAt: now,
      });
      await saveFile(tx, {
        id: invoiceFileId(order.id, 'pdf'),
        contentType: 'application/pdf',
        bytes: pdf,
        createdAt: now,
      });
      await addEvent(tx, order, { kind: 'invoice_issued', now });
      return { status: 'issued', reason: null, uuid: cfdi.uuid, billedCents: row.netCents, issuedAt: now };
    }).catch((error: unknown) =>
      isDuplicate(error) ? refuseCfdi('uuid_used', cfdi.uuid) : Promise.reject(error),
    );
  });

  route(adminApi.failInvoice, (call) =>
    changeInvoice(call, 'invoice.fail', async (tx, row, order, now) => {
      requireOpen(row);
      await addEvent(tx, order, { kind: 'invoice_failed', note: call.body.reason, now });
      return { status: 'failed', reason: call.body.reason };
    }),
  );

  route(adminApi.recordCreditNote, (call) =>
    changeInvoice(call, 'invoice.credit_note', async (_tx, row) => {
      if (call.body.amountCents === 0 || call.body.amountCents !== creditDueCents(row))
        throw new Refusal('stale_edit');
      return { billedCents: row.netCents };
    }),
  );
}
