import type { Http, Platform } from '../platform';

export function registerCatalog(_http: Http, _deps: Platform) {}

export async function openCatalog(_platform: Platform) {
  return {};
}
export type Catalog = Awaited<ReturnType<typeof openCatalog>>;
