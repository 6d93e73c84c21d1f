import { maxCartLines } from '@ferreteria/domain';
import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, cents, id, instant, listOf, page, queryFlag, queryInt } from './fields';

export const productsPerPage = 20;

export const category = z.object({
  id,
  name: z.string(),
  parentId: id.nullable(),
  iconUrl: z.string(),
  sort: z.int(),
  /** Products on sale, those of its subcategories included. */
  productCount: z.int(),
});
export type Category = z.infer<typeof category>;

export const productItem = z.object({
  id,
  sku: z.string(),
  name: z.string(),
  brand: z.string(),
  unit: z.string(),
  priceCents: cents,
  categoryId: id,
  /** A thumbnail of the first photo, or an illustration. */
  imageUrl: z.string(),
  installmentEligible: z.boolean(),
  /** What can be bought, over all branches. */
  availableQty: z.int(),
  /** What can be bought at the branch that the request named. */
  branchQty: z.int().optional(),
});
export type ProductItem = z.infer<typeof productItem>;

const stock = z.array(z.object({ branchId: id, qty: z.int() }));

export const stockedProduct = productItem.extend({ stock });
export type StockedProduct = z.infer<typeof stockedProduct>;

export const product = stockedProduct.extend({
  description: z.string(),
  /** Never empty: a product without photos has its illustration. */
  imageUrls: z.array(z.string()),
  categoryName: z.string(),
  code: z.string().nullable(),
  barcode: z.string().nullable(),
  weightGrams: z.int().nullable(),
  noParcel: z.boolean(),
  active: z.boolean(),
  updatedAt: instant,
});
export type Product = z.infer<typeof product>;

export const productQuery = z.object({
  q: z.string().trim().max(200).optional(),
  category: z.string().max(64).optional(),
  /** Best match first for a search, and by name otherwise, unless given. */
  sort: z.enum(['price', '-price', 'name', '']).optional(),
  page,
  brand: z.string().max(80).optional(),
  minPriceCents: queryInt(0, 1e13).optional(),
  maxPriceCents: queryInt(0, 1e13).optional(),
  /** Adds `branchQty` to each item. */
  branch: z.string().max(64).optional(),
  /** Keeps what can be bought: at `branch` if given, else anywhere. */
  inStock: queryFlag.optional(),
});

export const productPage = z.object({
  categories: z.array(category),
  items: z.array(productItem),
  total: z.int(),
  /** No product has every word, so these are the closest. */
  approximate: z.boolean(),
});
export type ProductPage = z.infer<typeof productPage>;

export const catalogApi = {
  listCategories: endpoint({
    method: 'GET',
    path: '/api/categories',
    summary: 'The category tree, flat',
    access: 'guest',
    response: z.array(category),
  }),
  listProducts: endpoint({
    method: 'GET',
    path: '/api/products',
    summary: 'Search or browse products, 20 a page',
    access: 'guest',
    query: productQuery,
    response: productPage,
  }),
  listBrands: endpoint({
    method: 'GET',
    path: '/api/brands',
    summary: 'The brands in a search or a category, commonest first',
    access: 'guest',
    query: productQuery.pick({ q: true, category: true }),
    response: listOf(z.object({ name: z.string(), count: z.int() })),
  }),
  getProduct: endpoint({
    method: 'GET',
    path: '/api/products/:id',
    summary: 'A product with what can be bought at each branch',
    access: 'guest',
    params: byId,
    response: product,
  }),
  getProductByBarcode: endpoint({
    method: 'GET',
    path: '/api/barcodes/:code',
    summary: 'The product with this barcode or SKU',
    access: 'guest',
    params: z.object({ code: z.string().trim().min(1).max(64) }),
    response: product,
  }),
  getPicture: endpoint({
    method: 'GET',
    path: '/api/pictures/:id/:size',
    summary: 'An uploaded picture',
    access: 'guest',
    params: byId.extend({ size: z.enum(['thumb', 'full']) }),
    download: true,
  }),
  getIllustration: endpoint({
    method: 'GET',
    path: '/api/illustrations/:file',
    summary: 'A built-in illustration',
    access: 'guest',
    params: z.object({ file: z.string().max(64) }),
    download: true,
  }),
  lookUpProducts: endpoint({
    method: 'POST',
    path: '/api/product-lookups',
    summary: "Today's price and stock of a cart's products; those off sale are left out",
    access: 'guest',
    rate: 'read',
    body: z.object({ productIds: z.array(id).max(maxCartLines) }),
    response: listOf(stockedProduct),
  }),
};
