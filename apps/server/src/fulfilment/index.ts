import type { Http, Platform } from '../platform';

export function registerFulfilment(_http: Http, _deps: Platform) {}
