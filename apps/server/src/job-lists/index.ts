import type { Http, Platform } from '../platform';

export function registerJobLists(_http: Http, _deps: Platform) {}
