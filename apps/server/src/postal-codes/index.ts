import type { Http, Platform } from '../platform';

export function registerPostalCodes(_http: Http, _deps: Platform) {}
