import { type Guards, type Http, type Platform, Refusal } from '../platform';

export function registerStaff(_http: Http, _deps: Platform) {}

export function staffGuard(_platform: Platform): Guards['staff'] {
  return () => Promise.reject(new Refusal('unauthorized'));
}
