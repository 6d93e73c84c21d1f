import { z } from 'zod';
import { endpoint } from '../endpoint';
import { cents, id, language, queryInt } from '../fields';
import { paymentMethod } from '../orders';

const sales = { orders: z.int(), salesCents: cents };
const product = { productId: id, sku: z.string(), name: z.string() };

export const reportsApi = {
  getOverview: endpoint({
    method: 'GET',
    path: '/api/admin/overview',
    summary: "The last days' payments, before refunds, by the store's calendar",
    access: 'money.read',
    query: z.object({ days: queryInt(1, 92).default(30) }),
    response: z.object({
      ...sales,
      refundedCents: cents,
      byDay: z.array(z.object({ date: z.string(), ...sales })),
      byBranch: z.array(z.object({ branchId: id, ...sales })),
      byMethod: z.array(z.object({ method: paymentMethod, ...sales })),
      topProducts: z.array(z.object({ ...product, qty: z.int(), salesCents: cents })),
      lowStock: z.array(z.object({ ...product, soldQty: z.int(), availableQty: z.int() })),
    }),
  }),
  downloadMonth: endpoint({
    method: 'GET',
    path: '/api/admin/months/:month',
    summary: "The accountant's month (YYYY-MM) as a workbook",
    access: 'money.read',
    rate: 'costly',
    params: z.object({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/) }),
    query: z.object({ language: language.default('es') }),
    download: true,
  }),
};
