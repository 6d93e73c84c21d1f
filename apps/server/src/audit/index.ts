import type { Http, Platform } from '../platform';

export function registerAudit(_http: Http, _deps: Platform) {}
