import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import sharp from 'sharp';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

async function quote(store, products, more = {}) {
  const lines = products.map(({ id, qty = 1 }) => ({ productId: id, qty }));
  const { body, headers } = await store.guest.send(api.createQuote, { body: { lines, ...more } });
  const { text } = await extractText(new Uint8Array(body));
  return { bytes: body, headers, pages: text.map((page) => page.replace(/\s+/g, ' ')) };
}

test("a quote has the store's date, today's prices and IVA that adds up", async () => {
  const store = await openStore();
  await store.settings({ name: 'El Yunque', timeZone: 'America/Monterrey' });
  store.clock.set('2027-03-01T05:00:00Z');
  const washer = await store.stock({ name: 'Rondana', priceCents: 35 });

  const { pages, headers } = await quote(store, [{ ...washer, qty: 999 }]);

  expect(headers.get('content-disposition')).toContain('cotizacion-2027-02-28.pdf');
  expect(pages).toHaveLength(1);
  for (const text of [
    'El Yunque',
    '28 de febrero de 2027',
    '999 Rondana $0.35 $349.65',
    'Antes de IVA $301.42',
    'IVA 16% $48.23',
    'Total $349.65',
  ]) {
    expect(pages[0]).toContain(text);
  }
});

test('markup, formulas, fractions, symbols and emoji come out as they were typed', async () => {
  const store = await openStore();
  const name = 'Niple ⅜" Ø½ <b>(\\) =SUM(A1)';

  const { pages } = await quote(store, [await store.stock({ name })], {
    title: 'Baño de Łucja 😀\nobra Ω 🔧 水',
  });

  expect(pages[0]).toContain(name);
  expect(pages[0]).toContain('Baño de Łucja 😀 obra Ω');
});

test('a long quote runs over numbered pages, each with its headings, and loses no line', async () => {
  const store = await openStore();
  const products = [];
  for (let line = 0; line < 30; line++)
    products.push(await store.stock({ sku: `SKU-${line}.`, name: 'Tubo de cobre '.repeat(1 + (line % 9)) }));

  const { pages } = await quote(store, products, { language: 'en' });

  expect(pages.length).toBeGreaterThan(1);
  for (const [place, page] of pages.entries()) {
    expect(page).toContain(`Page ${place + 1} of ${pages.length}`);
    expect(page.includes('Qty Product Price Amount')).toBe(page.includes('SKU-'));
  }
  expect(pages.join().match(/SKU-\d+\./g)).toEqual(products.map(({ sku }) => sku));
});

test("the store's logo is on the quote", async () => {
  const store = await openStore();
  const hammer = await store.stock();
  const hasPicture = async () => (await quote(store, [hammer])).bytes.includes('/Subtype /Image');
  expect(await hasPicture()).toBe(false);

  const bytes = await sharp({ create: { width: 80, height: 40, channels: 3, background: 'orange' } })
    .webp()
    .toBuffer();
  await (await store.staff('owner')).call(adminApi.saveLogo, { bytes });

  expect(await hasPicture()).toBe(true);
});

test('a quote says that it left out what is off sale, and is refused when that is everything', async () => {
  const store = await openStore();
  const gone = await store.stock({ active: false });

  expect((await quote(store, [gone, await store.stock()], { language: 'en' })).pages[0]).toContain(
    'no longer on sale: 1',
  );
  expect(
    (await store.guest.send(api.createQuote, { body: { lines: [{ productId: gone.id, qty: 1 }] } })).code,
  ).toBe('not_found');
});
