import type { Http, Platform } from '../platform';

export function registerVocabulary(_http: Http, _deps: Platform) {}
