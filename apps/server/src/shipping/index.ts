import type { Http, Platform } from '../platform';

export function registerShipping(_http: Http, _deps: Platform) {}

export function rateTableQuotes(_platform: Platform) {
  return {};
}
