import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, id } from './fields';
import { taxData } from './tax-profiles';

export const invoiceErrors = { invoice_not_allowed: 409 } as const;

export const invoiceSummary = z.object({
  status: z.enum(['requested', 'issued', 'failed']),
  /** Why it failed, in staff's words. */
  reason: z.string().nullable(),
  taxData,
});

export const invoice = invoiceSummary.extend({
  orderId: id,
  /** Signed links that last a few minutes: ask when the customer taps. */
  pdfUrl: z.string().nullable(),
  xmlUrl: z.string().nullable(),
});
export type Invoice = z.infer<typeof invoice>;

export const invoicesApi = {
  getInvoice: endpoint({
    method: 'GET',
    path: '/api/orders/:id/invoice',
    summary: "An order's invoice with its download links",
    access: 'customer',
    params: byId,
    response: invoice,
  }),
  requestInvoice: endpoint({
    method: 'PUT',
    path: '/api/orders/:id/invoice',
    summary: "Correct a failed invoice's tax data or, where the store allows it, ask for one after purchase",
    access: 'customer',
    params: byId,
    body: z.object({ taxProfileId: id }),
    response: invoice,
  }),
  downloadInvoiceFile: endpoint({
    method: 'GET',
    path: '/api/invoice-files',
    summary: 'The file behind a signed link',
    access: 'guest',
    query: z.object({ token: z.string().max(1000) }),
    download: true,
  }),
};
