import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, id, instant, listOf, page, pageOf, text } from '../fields';

export const maxStockQty = 10_000_000;

const movementKind = z.enum([
  'count',
  'adjust',
  'reserve',
  'release',
  'hand_over',
  'return',
  'missing',
  'transfer',
]);
export type MovementKind = z.infer<typeof movementKind>;

const ofShelf = byId.extend({ branchId: id });

export const inventoryApi = {
  getProductStock: endpoint({
    method: 'GET',
    path: '/api/admin/products/:id/stock',
    summary: "A product's stock at each branch",
    access: 'catalog.read',
    params: byId,
    response: listOf(
      z.object({ branchId: id, onHand: z.int(), reserved: z.int(), countedAt: instant.nullable() }),
    ),
  }),
  listMovements: endpoint({
    method: 'GET',
    path: '/api/admin/products/:id/movements',
    summary: "A product's movements, newest first",
    access: 'catalog.read',
    params: byId,
    query: z.object({ page }),
    response: pageOf(
      z.object({
        id: z.int(),
        at: instant,
        branchId: id,
        kind: movementKind,
        onHandDelta: z.int(),
        reservedDelta: z.int(),
        orderId: id.nullable(),
        staffName: z.string().nullable(),
        note: z.string().nullable(),
      }),
    ),
  }),
  countStock: endpoint({
    method: 'POST',
    path: '/api/admin/products/:id/stock/:branchId/count',
    summary: 'Record what is on the shelf, goods set aside included',
    access: 'stock.write',
    params: ofShelf,
    body: z.object({
      qty: z.int().min(0).max(maxStockQty),
      reason: text(300),
      /** What the form showed; a different figure now is a `stale_edit`. */ seenOnHand: z.int().optional(),
    }),
  }),
  adjustStock: endpoint({
    method: 'POST',
    path: '/api/admin/products/:id/stock/:branchId/adjust',
    summary: 'Add or take away units',
    access: 'stock.write',
    params: ofShelf,
    body: z.object({ qty: z.int().min(-maxStockQty).max(maxStockQty), reason: text(300) }),
  }),
  listLastCounts: endpoint({
    method: 'GET',
    path: '/api/admin/last-counts',
    summary: 'When each branch was last counted',
    access: 'catalog.read',
    response: listOf(z.object({ branchId: id, countedAt: instant.nullable() })),
  }),
};
