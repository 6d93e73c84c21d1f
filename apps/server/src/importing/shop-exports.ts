import type { ImportColumns } from '@ferreteria/contract/admin';
import { compile } from 'html-to-text';
import { wordsOf } from './headings';
import { textOf } from './reading/cells';
import type { Table } from './reading/table';

/** Shopify gives a product's title and brand only on its first row, and tells the variants after it by their options. */
export function spellOutVariants({ headings, rows }: Table, columns: ImportColumns) {
  const handle = headings.findIndex((heading) => /^(url )?handle$/.test(wordsOf(heading)));
  const at = (field: string) => headings.indexOf(columns[field] ?? '');
  const [name, sku, price] = [at('name'), at('sku'), at('price')];
  if (handle < 0 || name < 0) return;
  const options = headings.flatMap((heading, index) =>
    /^option\d value$/.test(wordsOf(heading)) ? index : [],
  );
  const shared = ['name', 'brand', 'category', 'department', 'description', 'active']
    .map(at)
    .filter((index) => index >= 0);
  const firsts = new Map<string, Table['rows'][number]['cells']>();
  for (const { cells } of rows) {
    const first = firsts.get(textOf(cells[handle])) ?? [...cells];
    firsts.set(textOf(cells[handle]), first);
    // The remaining rows only add pictures.
    if (!textOf(cells[sku]) && !textOf(cells[price])) continue;
    for (const index of shared) if (!textOf(cells[index])) cells[index] = first[index] ?? null;
    const variant = options
      .map((index) => textOf(cells[index]))
      .filter((value) => value && value !== 'Default Title');
    cells[name] = textOf(cells[name]) && [textOf(cells[name]), ...variant].join(' ');
  }
}

const fromHtml = compile({
  wordwrap: false,
  limits: { maxInputLength: 100_000, maxDepth: 30 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Web shops export descriptions as HTML, and the app shows plain text. */
export const plainText = (text: string) =>
  /<\/(p|div|li|span|strong|b|h\d|td)>|<br ?\/?>/i.test(text)
    ? fromHtml(text.slice(0, 100_000)).trim()
    : text;

/** `Plomería > Válvulas` names a category and its parent; WooCommerce lists several such, separated by commas. */
export function categoryPath(text: string): { name: string; parent?: string } {
  const path = text.includes(' > ') && text.split(', ').find((entry) => entry.includes(' > '));
  const [name = text, parent] = path ? path.split(' > ').reverse() : [];
  return { name, parent };
}
