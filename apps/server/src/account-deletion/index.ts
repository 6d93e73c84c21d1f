import type { Http, Platform } from '../platform';

export function registerAccountDeletion(_http: Http, _deps: Platform) {}
