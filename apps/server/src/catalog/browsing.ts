import { api, type Category, type Parsed, type Product, productsPerPage } from '@ferreteria/contract';
import { illustrationUrl, pictureUrl } from '../pictures';
import { found, type Http, isoTime } from '../platform';
import { type Listed, orderings } from './listed';
import type { Catalog } from './memory';
import { pictureIds } from './products';
import type { Shelf } from './shelf';

type Query = Parsed<typeof api.listProducts>['query'];

export function categoryOf(shelf: Shelf, id: string): Category[] {
  const row = shelf.categories().get(id);
  if (!row) return [];
  return [
    {
      id,
      name: row.name,
      parentId: row.parentId,
      sort: row.sort,
      iconUrl: illustrationUrl(row.drawing),
      productCount: shelf.onSale(id).length,
    },
  ];
}

function filterOf(
  shelf: Shelf,
  { q, category, brand, minPriceCents, maxPriceCents, branch, inStock }: Partial<Query>,
) {
  const tests: ((product: Listed) => boolean)[] = [];
  if (q && category) tests.push((product) => shelf.isIn(product, category));
  if (brand) tests.push((product) => product.brand === brand);
  if (minPriceCents) tests.push(({ priceCents }) => priceCents >= minPriceCents);
  if (maxPriceCents) tests.push(({ priceCents }) => priceCents <= maxPriceCents);
  const place = shelf.branchIds.indexOf(branch ?? '');
  if (inStock) tests.push((product) => (branch ? (product.stock[place] ?? 0) : product.availableQty) > 0);
  return tests.length > 0 ? (product: Listed) => tests.every((test) => test(product)) : undefined;
}

export function registerBrowsing({ app, route }: Http, catalog: Catalog) {
  app.addHook('onListen', async () => {
    await catalog.shelf().index();
  });

  /** The first `limit` matches at least, in order; `withRest`, all the others after them. */
  async function find(query: Partial<Query>, limit: number, withRest = false) {
    const shelf = catalog.shelf();
    const filter = filterOf(shelf, query);
    if (!query.q) {
      const all = shelf.onSale(query.category, query.sort || 'name');
      const products = filter ? all.filter(filter) : all;
      return { products, total: products.length, approximate: false, categoryIds: [] };
    }
    const search = await catalog.searcher();
    const result = search(query.q, { filter, limit, withRest: withRest || Boolean(query.sort) });
    if (!filter && query.page === 1 && (result.total === 0 || result.approximate))
      catalog.reportMiss(query.q);
    return query.sort ? { ...result, products: result.products.toSorted(orderings[query.sort]) } : result;
  }

  function detail(product: Listed | undefined): Product {
    const listed = found(product?.active ? product : undefined);
    const { description, categoryName, code, barcode, weightGrams, noParcel, active } = listed;
    const imageUrls = listed.pictures
      ? pictureIds(listed).map((id) => pictureUrl(id, 'full'))
      : [listed.imageUrl];
    return Object.assign(catalog.stocked(listed), {
      description,
      imageUrls,
      categoryName,
      code,
      barcode,
      weightGrams,
      noParcel,
      active,
      updatedAt: isoTime(listed.updatedAt),
    });
  }

  route(api.listCategories, () => {
    const shelf = catalog.shelf();
    return shelf.menu().flatMap(({ id }) => categoryOf(shelf, id));
  });

  route(api.listProducts, async ({ query }) => {
    const end = query.page * productsPerPage;
    const { products, total, approximate, categoryIds } = await find(query, end);
    return {
      categories: categoryIds.flatMap((id) => categoryOf(catalog.shelf(), id)),
      items: products.slice(end - productsPerPage, end).map((product) => catalog.item(product, query.branch)),
      total,
      approximate,
    };
  });

  route(api.listBrands, async ({ query }) => {
    const counts = new Map<string, number>();
    for (const { brand } of (await find(query, 1, true)).products)
      if (brand) counts.set(brand, (counts.get(brand) ?? 0) + 1);
    return {
      items: [...counts]
        .map(([name, count]) => ({ name, count }))
        .sort((a, b) => b.count - a.count)
        .slice(0, 100),
    };
  });

  route(api.getProduct, ({ params }) => detail(catalog.shelf().products.get(params.id)));
  route(api.getProductByBarcode, ({ params }) => detail(catalog.shelf().withCode(params.code)));
  route(api.lookUpProducts, ({ body }) => ({
    items: [...new Set(body.productIds)].flatMap((id) => catalog.stockedById(id) ?? []),
  }));
}
