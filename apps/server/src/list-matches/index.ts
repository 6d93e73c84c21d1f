import { setImmediate as breathe } from 'node:timers/promises';
import { api, type MatchedLine } from '@ferreteria/contract';
import { maxCartLines } from '@ferreteria/domain';
import type { Catalog } from '../catalog';
import { type Http, Refusal } from '../platform';
import { itemsOf } from './chat';
import { matchLine } from './match-line';

/** How long a list may keep other requests waiting. */
const sliceMs = 5;

export function registerListMatches({ route }: Http, { catalog }: { catalog: Catalog }) {
  route(api.matchList, async ({ body }) => {
    const items = itemsOf(body.text);
    if (items.length > maxCartLines) {
      const message = `text: a list may have ${maxCartLines} lines, and this one has ${items.length}`;
      throw new Refusal('invalid_request', { message, fields: { text: 'too_long' } });
    }
    const search = await catalog.searcher();
    const lines: MatchedLine[] = [];
    let breathedAt = performance.now();
    for (const { text, words } of items) {
      const line = matchLine(words, (query, limit) => search(query, { limit }));
      const candidates = line.candidates.map(({ product, qty, packSize }) => ({
        ...catalog.item(product, body.branch),
        qty,
        packSize,
      }));
      lines.push({ ...line, text, candidates });
      if (performance.now() - breathedAt < sliceMs) continue;
      await breathe();
      breathedAt = performance.now();
    }
    return { lines };
  });
}
