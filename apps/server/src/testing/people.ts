import type { RunningStore } from './server';

export function peopleOf(_store: RunningStore) {
  return {};
}
