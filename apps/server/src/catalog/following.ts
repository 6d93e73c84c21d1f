import { found, type Platform } from '../platform';
import { loadShelf, type Shelf } from './shelf';

const retryMs = 1000;
/** A small catalog reloads in a moment, and then whoever changed it sees the change at once. */
const awaitedReloadSize = 1000;

type Part = 'readProducts' | 'readStock';

/** Keeps a shelf in step with the database. While a new one loads, the old one serves. */
export async function followShelf({ db, changes, log }: Pick<Platform, 'db' | 'changes' | 'log'>) {
  let shelf: Shelf | undefined;
  let loading: Promise<Shelf> | undefined;
  /** The parts to read whole. The products bring their stock with them. */
  const stale = new Set<Part>();
  /** What changed during a load, which may have read it too early. */
  const missed = { readProducts: new Set<string>(), readStock: new Set<string>() };

  async function readWhole(): Promise<Shelf> {
    const kept = stale.has('readProducts') ? undefined : shelf;
    stale.clear();
    await kept?.readStock([...kept.products.keys()]);
    const fresh = kept ?? (await loadShelf(db));
    if (shelf) await fresh.index();
    return fresh;
  }

  async function load(): Promise<Shelf> {
    try {
      do {
        const fresh = await readWhole();
        while (missed.readProducts.size + missed.readStock.size > 0) {
          for (const part of ['readProducts', 'readStock'] as const) {
            const ids = [...missed[part]];
            missed[part].clear();
            await fresh[part](ids);
          }
        }
        shelf = fresh;
      } while (stale.size > 0);
      return shelf;
    } finally {
      loading = undefined;
    }
  }

  async function reload(part: Part) {
    stale.add(part);
    if (!shelf) return;
    loading ??= load();
    const done = loading.catch((err: unknown) => {
      log.warn({ err }, 'the catalog could not be reloaded');
      setTimeout(reload, retryMs, 'readProducts').unref();
    });
    if (shelf.products.size <= awaitedReloadSize) await done;
  }

  const follow = (part: Part) => (ids: string[] | null) => {
    if (!ids) return reload(part);
    if (loading) for (const id of ids) missed[part].add(id);
    return shelf?.[part](ids);
  };
  changes.listen('catalog', follow('readProducts'));
  changes.listen('stock', follow('readStock'));
  changes.listen('store', () => reload('readProducts'));

  loading = load();
  shelf = await loading;
  return () => found(shelf);
}
