import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, cents, id, instant, page, pageOf, text } from '../fields';
import { taxData } from '../tax-profiles';

/** Details of `cfdi_refused`: `{ reason: CfdiFault, found?: string }`. */
export const adminInvoicesErrors = { cfdi_refused: 422 } as const;

export const cfdiFaults = [
  'not_xml',
  'not_cfdi_4',
  'not_income',
  'not_pesos',
  'not_stamped',
  'wrong_issuer',
  'wrong_rfc',
  'wrong_total',
  'uuid_used',
  'not_pdf',
] as const;
export type CfdiFault = (typeof cfdiFaults)[number];

export const invoiceViews = ['requested', 'failed', 'issued', 'credit_due'] as const;

const invoiceRow = z.object({
  orderId: id,
  number: z.string(),
  status: z.enum(['requested', 'issued', 'failed']),
  reason: z.string().nullable(),
  uuid: z.string().nullable(),
  taxData,
  totalCents: cents,
  creditDueCents: cents,
  dueAt: instant,
});

const taxed = { baseCents: cents, ivaCents: cents, totalCents: cents };

export const invoiceSheet = invoiceRow.extend({
  ...taxed,
  /** The SAT's c_FormaPago. */
  paymentForm: z.string(),
  lines: z.array(
    z.object({
      sku: z.string(),
      name: z.string(),
      satKey: z.string().nullable(),
      satUnit: z.string(),
      qty: z.int(),
      unitValue: z.string(),
      ...taxed,
    }),
  ),
});

const access = 'invoices.issue';

export const adminInvoicesApi = {
  listInvoices: endpoint({
    method: 'GET',
    path: '/api/admin/invoices',
    summary: 'Invoices of paid orders by due date',
    access,
    query: z.object({ view: z.enum(invoiceViews).default('requested'), page }),
    response: pageOf(invoiceRow),
  }),
  getInvoiceSheet: endpoint({
    method: 'GET',
    path: '/api/admin/invoices/:id',
    summary: "Everything that the invoicing program needs, by the order's id",
    access,
    params: byId,
    response: invoiceSheet,
  }),
  issueInvoice: endpoint({
    method: 'POST',
    path: '/api/admin/invoices/:id/files',
    summary: 'Attach the stamped XML and its PDF, both in base64',
    access,
    params: byId,
    maxBytes: 8 * 1024 * 1024,
    body: z.object({ xml: z.string().min(1, 'required'), pdf: z.string().min(1, 'required') }),
  }),
  failInvoice: endpoint({
    method: 'POST',
    path: '/api/admin/invoices/:id/fail',
    summary: 'Tell the customer why it could not be stamped',
    access,
    params: byId,
    body: z.object({ reason: text(300) }),
  }),
  recordCreditNote: endpoint({
    method: 'POST',
    path: '/api/admin/invoices/:id/credit-note',
    summary: 'Record that the credit note due was issued',
    access,
    params: byId,
    body: z.object({ amountCents: cents }),
  }),
};
