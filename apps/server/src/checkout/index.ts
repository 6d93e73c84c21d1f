import type { Http, Platform } from '../platform';

export function registerCheckout(_http: Http, _deps: Platform) {}
