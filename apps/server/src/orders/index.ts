import type { Http, Platform } from '../platform';

export function registerOrders(_http: Http, _deps: Platform) {}
