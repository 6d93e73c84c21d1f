import { setImmediate as breathe } from 'node:timers/promises';
import { api, type MatchedLine } from '@ferreteria/contract';
import { maxCartLines } from '@ferreteria/domain';
import type { Catalog } from '../catalog';
import { batchesOf, type Http, Refusal } from '../platform';
import { itemsOf } from './chat';
import { matchLine } from './match-line';

const linesPerBreath = 20;

export function registerListMatches({ route }: Http, { catalog }: { catalog: Catalog }) {
  route(api.matchList, async ({ body }) => {
    const items = itemsOf(body.text);
    if (items.length > maxCartLines) {
      const message = `text: a list may have ${maxCartLines} lines, and this one has ${items.length}`;
      throw new Refusal('invalid_request', { message, fields: { text: 'too_long' } });
    }
    const lines: MatchedLine[] = [];
    for (const batch of batchesOf(items, linesPerBreath)) {
      for (const { text, words } of batch) {
        const line = matchLine(words, (query, limit) => catalog.search(query, { limit }));
        const candidates = line.candidates.map(({ product, qty, packSize }) => ({
          ...catalog.item(product, body.branch),
          qty,
          packSize,
        }));
        lines.push({ ...line, text, candidates });
      }
      await breathe();
    }
    return { lines };
  });
}
