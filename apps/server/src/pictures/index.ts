import type { Http, Platform } from '../platform';

export function registerPictures(_http: Http, _deps: Platform) {}
