import type { Catalog } from '../catalog';
import type { Http, Platform } from '../platform';
import { registerLists } from './lists';
import { registerUsualProducts } from './usual-products';

export { forgetJobLists } from './lists';

export function registerJobLists(http: Http, deps: Platform & { catalog: Catalog }) {
  registerLists(http, deps);
  registerUsualProducts(http, deps);
}
