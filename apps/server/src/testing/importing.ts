import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { adminApi } from '@ferreteria/contract/admin';
import { openStore } from '.';
import { scratchFolder } from './database';

/** A store, with a manager who uploads files to it. */
export async function openImportingStore() {
  const store = await openStore();
  const manager = await store.staff('manager');
  const sent = (bytes, { columns = undefined, ...query } = {}) => ({
    bytes,
    query: { ...query, columns: columns && JSON.stringify(columns) },
  });
  async function events(bytes, choices?) {
    const { body } = await manager.send(adminApi.applyImport, sent(bytes, choices));
    return String(body)
      .trim()
      .split('\n\n')
      .map((event) => JSON.parse(event.slice('data: '.length)));
  }
  return {
    ...store,
    manager,
    events,
    preview: (bytes, choices?) => manager.call(adminApi.previewImport, sent(bytes, choices)),
    async apply(bytes, choices?) {
      const last = (await events(bytes, choices)).at(-1);
      if (!last.done) throw new Error(JSON.stringify(last));
      return last.done;
    },
    products: () => store.db.selectFrom('products').selectAll().orderBy('skuKey').execute(),
  };
}

export function fileHolding(text: string) {
  const file = join(scratchFolder(), 'lista.csv');
  writeFileSync(file, text);
  return file;
}
