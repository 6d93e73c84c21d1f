import { api, type Invoice, urlOf } from '@ferreteria/contract';
import { minuteMs } from '@ferreteria/domain';
import { jwtVerify, SignJWT } from 'jose';
import { taxProfiles } from '../accounts';
import { addEvent, lockOrder, type OrderRecord, orderNumber, readOwnOrder } from '../orders';
import { found, type Http, type Platform, Refusal, readFile, transact } from '../platform';
import { readSettings } from '../store';
import { invoiceFileId, netCents, readInvoice, requestInvoice, taxDataOf } from './records';

const audience = 'invoice-file';
const linkLifeMs = 5 * minuteMs;

type FileClaims = { fileId: string; filename: string };

export function registerCustomerRoutes({ route }: Http, platform: Platform) {
  const { db, clock, secret } = platform;

  async function signedLink(order: OrderRecord, kind: 'xml' | 'pdf') {
    const claims: FileClaims = {
      fileId: invoiceFileId(order.id, kind),
      filename: `factura-${orderNumber(order)}.${kind}`,
    };
    const token = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(audience)
      .setExpirationTime(new Date(clock.now() + linkLifeMs))
      .sign(secret);
    return urlOf(api.downloadInvoiceFile, { query: { token } });
  }

  async function present(order: OrderRecord): Promise<Invoice> {
    const invoice = found(await readInvoice(db, order.id));
    const link = (kind: 'xml' | 'pdf') => (invoice.status === 'issued' ? signedLink(order, kind) : null);
    return { ...invoice, taxData: taxDataOf(invoice), pdfUrl: await link('pdf'), xmlUrl: await link('xml') };
  }

  route(api.getInvoice, async ({ customer, params }) =>
    present(await readOwnOrder(db, customer.id, params.id)),
  );

  route(api.requestInvoice, async ({ customer, params, body }) => {
    const own = await readOwnOrder(db, customer.id, params.id);
    await transact(db, async (tx) => {
      const order = await lockOrder(tx, own.id);
      const taxData = await taxProfiles.read(tx, customer.id, body.taxProfileId);
      const invoice = await readInvoice(tx, order.id);
      // A repeat of a request whose answer was lost.
      if (invoice?.status === 'requested' && invoice.taxData === JSON.stringify(taxData)) return;
      const { invoiceAfterPurchase, timeZone } = await readSettings(tx);
      const billable = await tx
        .selectFrom('orders')
        .select('id')
        .where('id', '=', order.id)
        .where(netCents, '>', 0)
        .executeTakeFirst();
      if (!billable || !(invoice ? invoice.status === 'failed' : invoiceAfterPurchase))
        throw new Refusal('invoice_not_allowed');
      const now = clock.now();
      await requestInvoice(tx, { orderId: order.id, taxData, now, timeZone });
      await addEvent(tx, order, { kind: 'invoice_requested', now }, { taxProfileId: body.taxProfileId });
    });
    return present(own);
  });

  route(api.downloadInvoiceFile, async ({ query }) => {
    const verified = await jwtVerify<FileClaims>(query.token, secret, {
      audience,
      algorithms: ['HS256'],
      currentDate: new Date(clock.now()),
    }).catch(() => undefined);
    if (!verified) throw new Refusal('forbidden', { message: 'the link has expired or is not valid' });
    const { fileId, filename } = verified.payload;
    return { ...found(await readFile(db, fileId)), filename };
  });
}
