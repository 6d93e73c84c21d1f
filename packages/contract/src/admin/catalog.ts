import { z } from 'zod';
import { endpoint } from '../endpoint';
import { byId, cents, id, listOf, optionalText, pageOf, text } from '../fields';
import { searchedPage, version } from './paging';

export const adminCatalogErrors = {
  sku_taken: 409,
  category_taken: 409,
  category_in_use: 409,
  picture_invalid: 422,
} as const;

export const maxPictureBytes = 20 * 1024 * 1024;

const patterned = (max: number, pattern: RegExp, code: string) =>
  optionalText(max).refine((value) => value === null || pattern.test(value), code);

export const productForm = z.object({
  sku: text(64),
  name: text(300),
  brand: z.string().trim().max(80),
  description: z.string().trim().max(5000),
  categoryId: id,
  unit: text(40),
  priceCents: cents.min(1).max(1e9),
  code: optionalText(64),
  barcode: optionalText(64),
  weightGrams: z.int().min(1).max(1e8).nullable(),
  volumeCm3: z.int().min(1).max(1e9).nullable(),
  satKey: patterned(8, /^\d{8}$/, 'sat_key_invalid'),
  satUnit: patterned(3, /^[A-Z\d]{2,3}$/, 'sat_unit_invalid'),
  /** Null takes the category's. */
  installments: z.boolean().nullable(),
  noParcel: z.boolean().nullable(),
  active: z.boolean(),
});
export type ProductFields = z.output<typeof productForm>;

const maybeText = z.string().nullable();

export const adminProduct = productForm.extend({
  id,
  version,
  code: maybeText,
  barcode: maybeText,
  satKey: maybeText,
  satUnit: maybeText,
  imageUrl: z.string(),
  pictures: z.array(z.object({ id, url: z.string() })),
});
export type AdminProduct = z.infer<typeof adminProduct>;

export const productRow = z.object({
  id,
  sku: z.string(),
  name: z.string(),
  brand: z.string(),
  categoryName: z.string(),
  priceCents: cents,
  imageUrl: z.string(),
  active: z.boolean(),
  availableQty: z.int(),
});

export const categoryForm = z.object({
  name: text(120),
  parentId: id.nullable(),
  sort: z.int().min(0).max(1e6),
  installments: z.boolean(),
  noParcel: z.boolean(),
});
export const adminCategory = categoryForm.extend({ id, version, iconUrl: z.string(), productCount: z.int() });
export type AdminCategory = z.infer<typeof adminCategory>;

const write = { access: 'catalog.write' } as const;

export const adminCatalogApi = {
  listAllProducts: endpoint({
    method: 'GET',
    path: '/api/admin/products',
    summary: 'Products, those off sale included',
    access: 'catalog.read',
    query: searchedPage.extend({ category: id.optional(), sale: z.enum(['on', 'off']).optional() }),
    response: pageOf(productRow),
  }),
  getAdminProduct: endpoint({
    method: 'GET',
    path: '/api/admin/products/:id',
    summary: 'A product',
    access: 'catalog.read',
    params: byId,
    response: adminProduct,
  }),
  createProduct: endpoint({
    ...write,
    method: 'POST',
    path: '/api/admin/products',
    summary: 'Add a product',
    body: productForm,
    response: adminProduct,
    statuses: [201],
  }),
  updateProduct: endpoint({
    ...write,
    method: 'PUT',
    path: '/api/admin/products/:id',
    summary: 'Change a product',
    params: byId,
    body: productForm.extend({ version }),
    response: adminProduct,
  }),
  addPicture: endpoint({
    ...write,
    method: 'POST',
    path: '/api/admin/pictures',
    summary: 'Add a picture to the product with that SKU; `SKU-2` and `SKU (2)` name it too',
    query: z.object({ sku: text(100) }),
    upload: true,
    maxBytes: maxPictureBytes,
    response: adminProduct,
  }),
  deletePicture: endpoint({
    ...write,
    method: 'DELETE',
    path: '/api/admin/products/:id/pictures/:pictureId',
    summary: "Remove a product's picture",
    params: byId.extend({ pictureId: id }),
    response: adminProduct,
  }),
  listAllCategories: endpoint({
    method: 'GET',
    path: '/api/admin/categories',
    summary: 'Categories, empty ones included',
    access: 'catalog.read',
    response: listOf(adminCategory),
  }),
  createCategory: endpoint({
    ...write,
    method: 'POST',
    path: '/api/admin/categories',
    summary: 'Add a category',
    body: categoryForm,
    response: byId,
    statuses: [201],
  }),
  updateCategory: endpoint({
    ...write,
    method: 'PUT',
    path: '/api/admin/categories/:id',
    summary: 'Change or move a category',
    params: byId,
    body: categoryForm.extend({ version }),
  }),
  deleteCategory: endpoint({
    ...write,
    method: 'DELETE',
    path: '/api/admin/categories/:id',
    summary: 'Delete an empty category',
    params: byId,
  }),
};
