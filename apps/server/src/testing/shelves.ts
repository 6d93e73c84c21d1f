import type { RunningStore } from './server';

export function shelvesOf(_store: RunningStore) {
  return {};
}
