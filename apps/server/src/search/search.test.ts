import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSearchIndex, plainText, tokensOf } from '.';

const shelves = {
  Martillos: ['Mango de repuesto para martillo', 'Juego de 3 martillos', 'Martillo de uña 16 oz'],
  Llaves: ['Llave ajustable 10"', 'Llave combinada 13 mm', 'Llave combinada 17 mm', 'Llave torx T20'],
  Conexiones: ['Codo 45° CPVC 1/2"', 'Codo 90° CPVC 1-1/2"', 'Codo 90° CPVC 1/2"', 'Codo 90° CPVC 3/4"'],
  Válvulas: ['Válvula de esfera 3/4"', 'Flotador para tinaco'],
  Baño: ['Espejo para baño', 'Portarrollo cromado', 'REGAD. REFORZ CROMO'],
  Cables: ['Cable THW 10 AWG negro', 'Cable THW 12 AWG negro', 'Interruptor sencillo blanco'],
  Tornillería: ['Bolsa con 100 pijas inox #8 x 1"', 'Bolsa con 8 pijas #10 x 1"'],
  Lonas: ['Lona 4 x 2 m', 'Lona 2 x 4 m', 'Lona reforzada 4 x 4 m', 'Manguera de 50 cm'],
  Pinturas: ['Pintura en aerosol, rojo', 'Pintura en aerosol, negro', 'Flexómetro 5 m'],
  Cobre: ['Codo de cobre de 3/8" a 45°, soldable', 'Codo de cobre de 3/8" a 90°, soldable'],
  Letreros: ['Número 3 de latón'],
};
const products = Object.entries(shelves)
  .flatMap(([categoryName, names]) => names.map((name) => ({ name, categoryName, categoryId: categoryName })))
  .map((product, place) => ({
    ...product,
    id: `p${place}`,
    sku: `00${750 + place}`,
    brand: product.name.includes('17 mm') ? 'Acerix' : 'Forjal',
    code: `FJ-${place}/4X`,
    barcode: `0750000000${100 + place}`,
    departmentName: product.categoryName === 'Válvulas' ? 'Plomería' : '',
  }));

function openIndex(synonyms = []) {
  const index = createSearchIndex(synonyms);
  for (const product of products) index.put(product);
  const search = (query: string, options = {}) =>
    index.search(query, { inStock: () => true, limit: 20, ...options });
  const names = (query: string, options = {}) => search(query, options).products.map(({ name }) => name);
  return { index, search, names };
}
const { search, names } = openIndex();

test.each([
  [
    'Martillo de uña 16 oz',
    'martillos; martiyo; marti; matrillo; martilo; hammer; forjal martillo; martillo forjall',
  ],
  ['Válvula de esfera 3/4"', 'balbula; llave de paso; valvula de tres cuartos; válvula ¾; valvula 19 mm'],
  [
    'Codo 90° CPVC 1/2"',
    'codo 1/2; codo ½; codos de media; codo 1/2”; codo de media pulgada; codo 90 1/2; codo 0.5 in',
  ],
  ['Codo 90° CPVC 1-1/2"', 'codo 1 1/2; codo 1½; codo de pulgada y media; codo de una y media'],
  ['Codo de cobre de 3/8" a 90°, soldable', 'codo 3/8; codos de cobre; codo 90 3/8'],
  ['Codo 45° CPVC 1/2"', 'codo 45; codo de 45 grados'],
  ['Llave combinada 13 mm', 'llave 13mm; yave 13 milímetros; llave del trece; llave mixta 13'],
  ['Llave combinada 17 mm', 'acerix; llave acerix'],
  ['Llave ajustable 10"', 'perico; llave inglesa; llave aju; llaveajustable'],
  ['Llave torx T20', 'torx t 20'],
  [
    'Cable THW 12 AWG negro',
    'cable cal 12; cable calibre 12; cable cal.12; cable #12; rollo de cable del 12',
  ],
  ['Bolsa con 100 pijas inox #8 x 1"', 'pija 8; pija número 8; pijas 8x1; tornillo inoxidable'],
  ['Número 3 de latón', 'número; numeros; número 3'],
  ['Lona 2 x 4 m', 'lona 2x4'],
  ['Lona reforzada 4 x 4 m', 'lona 4x4'],
  ['Manguera de 50 cm', 'manguera de medio metro'],
  ['Pintura en aerosol, negro', 'pintura negra; lata de pintura negra; spray negro'],
  ['Flexómetro 5 m', 'cinta de medir; cinta para medri; tape measure'],
  ['Interruptor sencillo blanco', 'apagador; apagadores; apagadro'],
  ['Portarrollo cromado', 'porta rollo'],
  ['REGAD. REFORZ CROMO', 'regadera reforzada'],
  [
    'Mango de repuesto para martillo',
    'mango para martillo; 00750; fj-0/4x; FJ04X; fj 0 4x; FJ-0/4; 750000000100',
  ],
])('%s is found first by: %s', (name, queries) => {
  for (const query of queries.split('; ')) {
    expect(names(query)[0], query).toBe(name);
    expect(search(query).approximate, query).toBe(false);
  }
});

test('accents, capitals and decomposed letters change nothing', () => {
  for (const query of ['VÁLVULA', 'válvula'.normalize('NFD')])
    expect(search(query)).toEqual(search('valvula'));
  expect(names('bano')).toContain('Espejo para baño');
});

test('the thing ranks above its sets and spare parts, even out of stock', () => {
  expect(names('martillo', { inStock: ({ name }) => !name.startsWith('Martillo') })).toEqual(
    shelves.Martillos.toReversed(),
  );
});

test('among equals, what is in stock comes first', () => {
  for (const colour of ['rojo', 'negro'])
    expect(names('pintura', { inStock: ({ name }) => name.endsWith(colour) })[0]).toContain(colour);
});

test('half an inch is not an inch and a half', () => {
  expect(names('codo 1/2')).toEqual(['Codo 90° CPVC 1/2"', 'Codo 45° CPVC 1/2"']);
});

test('when no product has every word, the closest are shown as such', () => {
  expect(search('codo cpvc 4"')).toMatchObject({ approximate: true, total: 4, categoryIds: ['Conexiones'] });
  expect(search('zanahoria 1/2')).toMatchObject({ approximate: false, total: 0 });
});

test('a filter narrows the matches and never swaps them for near ones', () => {
  expect(search('llave 13 mm', { filter: ({ brand }) => brand === 'Acerix' }).total).toBe(0);
});

test('a department finds the products of its categories', () => {
  expect(search('plomeria')).toMatchObject({ total: 2, categoryIds: ['Válvulas'] });
});

test('a taught word is understood, also misspelt', () => {
  const { names } = openIndex([{ phrase: 'Chiquihuite', means: 'lona reforzada, espejo' }]);
  expect(names('chiquiuites')).toEqual(['Lona reforzada 4 x 4 m', 'Espejo para baño']);
});

test('an edited product is found by its new name only, and a removed one not at all', () => {
  const { index, names } = openIndex();
  index.put({ ...products[2], name: 'Hacha de leñador', categoryName: 'Hachas' });
  index.remove(products[0].id);

  expect(names('acha')).toEqual(['Hacha de leñador']);
  expect(names('martillo')).toEqual(['Juego de 3 martillos']);
  expect(names(products[0].sku)).toEqual([]);
});

test('whatever is typed, a page is the start of the whole result and nothing repeats', () => {
  const word = fc.oneof(
    fc.constantFrom(...products.flatMap(({ name }) => name.split(' ')), 'forjal', 'constructor'),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 4 }), fc.integer({ min: 1, max: 4 }), (words, limit) => {
      const all = search(words.join(' '), { limit: Infinity });
      expect(new Set(all.products).size).toBe(all.total);
      expect(search(words.join(' '), { limit })).toMatchObject({
        products: all.products.slice(0, limit),
        total: all.total,
      });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a size in inches reads the same however it is written', () => {
  const mark = fc.constantFrom('"', "'", "''", '”', ' pulg', ' PULGADAS');
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 12 }),
      fc.constantFrom(1, 3, 5, 7),
      fc.constantFrom(' ', '-'),
      mark,
      (whole, eighths, gap, mark) => {
        expect(tokensOf(plainText(`Tubo ${whole}${gap}${eighths}/8${mark}`))).toEqual([
          'tubo',
          { value: whole + eighths / 8, unit: 'in' },
        ]);
      },
    ),
    { seed: 1 },
  );
});
