import type { Http, Platform } from '../platform';
import { registerBrowsing } from './browsing';
import { registerCategoryAdmin } from './category-admin';
import type { Catalog } from './memory';
import { registerProductAdmin } from './product-admin';

export { ensureCategories } from './categories';
export { type Catalog, openCatalog } from './memory';
export {
  type CartLine,
  fieldsOf,
  type ProductRow,
  productRow,
  readCart,
  saveProducts,
  skuKey,
  sumByProduct,
} from './products';

export function registerCatalog(http: Http, deps: Platform & { catalog: Catalog }) {
  registerBrowsing(http, deps.catalog);
  registerProductAdmin(http, deps);
  registerCategoryAdmin(http, deps);
}
