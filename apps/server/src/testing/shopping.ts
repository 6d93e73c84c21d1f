import type { RunningStore } from './server';

export function shoppingOf(_store: RunningStore) {
  return {};
}
