import { maxCartLines } from '@ferreteria/domain';
import { z } from 'zod';
import { stockedProduct } from './catalog';
import { endpoint } from './endpoint';
import { byId, id, instant, language, listOf, optionalText, text } from './fields';
import { cartLines } from './shipping';

export const jobList = z.object({
  id,
  name: z.string(),
  /** `product` is null once it is off sale. */
  lines: z.array(
    z.object({ productId: id, name: z.string(), qty: z.int(), product: stockedProduct.nullable() }),
  ),
  updatedAt: instant,
});
export type JobList = z.infer<typeof jobList>;

export const jobListName = text(80);
const someLines = z.array(cartLines.element).max(maxCartLines);

export const jobListsApi = {
  listJobLists: endpoint({
    method: 'GET',
    path: '/api/job-lists',
    summary: "The customer's job lists, last changed first",
    access: 'customer',
    response: listOf(jobList.omit({ lines: true }).extend({ lineCount: z.int() })),
  }),
  getJobList: endpoint({
    method: 'GET',
    path: '/api/job-lists/:id',
    summary: "A job list with today's prices and stock",
    access: 'customer',
    params: byId,
    response: jobList,
  }),
  createJobList: endpoint({
    method: 'POST',
    path: '/api/job-lists',
    summary: 'Start a job list',
    access: 'customer',
    body: z.object({ name: jobListName, lines: someLines.default([]) }),
    response: jobList,
    statuses: [201],
  }),
  updateJobList: endpoint({
    method: 'PATCH',
    path: '/api/job-lists/:id',
    summary: 'Rename a job list or replace its lines',
    access: 'customer',
    params: byId,
    body: z.object({ name: jobListName.optional(), lines: someLines.optional() }),
    response: jobList,
  }),
  addToJobList: endpoint({
    method: 'POST',
    path: '/api/job-lists/:id/lines',
    summary: 'Add products to a job list',
    access: 'customer',
    params: byId,
    body: z.object({ lines: cartLines }),
    response: jobList,
  }),
  deleteJobList: endpoint({
    method: 'DELETE',
    path: '/api/job-lists/:id',
    summary: 'Delete a job list',
    access: 'customer',
    params: byId,
  }),
  listUsualProducts: endpoint({
    method: 'GET',
    path: '/api/me/usual-products',
    summary: 'What the customer buys most often',
    access: 'customer',
    response: listOf(stockedProduct.extend({ lastQty: z.int() })),
  }),
  createQuote: endpoint({
    method: 'POST',
    path: '/api/quotes',
    summary: "A dated PDF quote at today's prices",
    access: 'guest',
    rate: 'costly',
    body: z.object({ title: optionalText(80), lines: cartLines, language: language.default('es') }),
    download: true,
  }),
};
