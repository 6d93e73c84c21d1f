import type { Http, Platform } from '../platform';

export function registerInventory(_http: Http, _deps: Platform) {}
