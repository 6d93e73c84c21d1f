import type { Http, Platform } from '../platform';

export function registerImporting(_http: Http, _deps: Platform) {}
