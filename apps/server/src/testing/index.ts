import { peopleOf } from './people';
import { type StoreOptions, startStore } from './server';
import { shelvesOf } from './shelves';
import { shoppingOf } from './shopping';

export async function openStore(options?: StoreOptions) {
  const running = await startStore(options);
  const store = { ...running, ...shelvesOf(running), ...peopleOf(running) };
  return { ...store, ...shoppingOf(store) };
}
