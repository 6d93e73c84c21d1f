import type { Http, Platform } from '../platform';

export function registerCards(_http: Http, _deps: Platform) {}
