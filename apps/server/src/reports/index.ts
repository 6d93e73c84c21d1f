import type { Http, Platform } from '../platform';

export function registerReports(_http: Http, _deps: Platform) {}
