import { type Guards, type Http, type Platform, Refusal } from '../platform';

export function registerAccounts(_http: Http, _deps: Platform) {}

export function customerGuard(_platform: Platform): Guards['customer'] {
  return () => Promise.reject(new Refusal('unauthorized'));
}
