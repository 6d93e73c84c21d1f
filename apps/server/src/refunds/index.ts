import type { Http, Platform } from '../platform';

export function registerRefunds(_http: Http, _deps: Platform) {}
