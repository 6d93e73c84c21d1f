import type { Http, Platform } from '../platform';

export function registerNotifications(_http: Http, _deps: Platform) {}
