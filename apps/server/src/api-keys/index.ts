import { type Guards, type Http, type Platform, Refusal } from '../platform';

export function registerApiKeys(_http: Http, _deps: Platform) {}

export function apiKeyGuard(_platform: Platform): Guards['apiKey'] {
  return () => Promise.reject(new Refusal('unauthorized'));
}
