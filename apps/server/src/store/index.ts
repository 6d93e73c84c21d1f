import type { Http, Platform } from '../platform';

export function registerStore(_http: Http, _deps: Platform) {}
