import type { Http, Platform } from '../platform';

export function registerListMatches(_http: Http, _deps: Platform) {}
