import type { Http, Platform } from '../platform';

export function registerQuotes(_http: Http, _deps: Platform) {}
