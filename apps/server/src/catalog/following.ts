import type { Platform } from '../platform';
import { loadShelf, type Shelf } from './shelf';

const retryMs = 1000;
/** A small catalog reloads in a moment, and then whoever changed it sees the change at once. */
const awaitedReloadSize = 1000;

type Part = 'readProducts' | 'readStock';

/** Keeps a shelf in step with the database. While a new one loads, the old one serves. */
export async function followShelf({ db, changes, log }: Pick<Platform, 'db' | 'changes' | 'log'>) {
  let shelf: Shelf | undefined;
  let loading: Promise<Shelf> | undefined;
  /** What changed during the load, which may have read it too early. */
  const missed = { everything: false, readProducts: new Set<string>(), readStock: new Set<string>() };

  async function load(): Promise<Shelf> {
    try {
      do {
        missed.everything = false;
        const fresh = await loadShelf(db);
        if (shelf) await fresh.index;
        while (missed.readProducts.size + missed.readStock.size > 0) {
          for (const part of ['readProducts', 'readStock'] as const) {
            const ids = [...missed[part]];
            missed[part].clear();
            await fresh[part](ids);
          }
        }
        shelf = fresh;
      } while (missed.everything);
      return shelf;
    } finally {
      loading = undefined;
    }
  }

  async function reload() {
    missed.everything = true;
    if (!shelf) return;
    loading ??= load();
    const done = loading.catch((err: unknown) => {
      log.warn({ err }, 'the catalog could not be reloaded');
      setTimeout(reload, retryMs).unref();
    });
    if (shelf.products.size <= awaitedReloadSize) await done;
  }

  const follow = (part: Part) => (ids: string[] | null) => {
    if (!ids) return reload();
    if (loading) for (const id of ids) missed[part].add(id);
    return shelf?.[part](ids);
  };
  changes.listen('catalog', follow('readProducts'));
  changes.listen('stock', follow('readStock'));
  changes.listen('store', reload);

  loading = load();
  const first = await loading;
  return () => shelf ?? first;
}
