import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { defaultIllustration, drawIllustration, illustrationFor } from '.';
import { subjects } from './subjects';

test.each([
  ['Martillo de uña curva 16 oz, mango de fibra de vidrio', 'hammer'],
  ['CALENTADORES DE AGUA', 'boiler'],
  ['Bolsa con 100 pijas para lámina', 'screw'],
  ['Broca para concreto de 1/4"', 'drill'],
  ['Llave española de 10 mm', 'wrench'],
  ['Llaves de paso', 'valve'],
  ['Cemento para PVC, 250 ml', 'glue'],
  ['Cinta de teflón de 1/2"', 'thread-tape'],
  ['Codo de cobre de 90°', 'pipe.copper'],
  ['Cable de cobre calibre 12, verde', 'cable.green'],
  ['Candado negro de 40 mm', 'padlock'],
  ['Servicio de flete', undefined],
  ['', undefined],
])('"%s" is drawn as %s', (name, illustration) => {
  expect(illustrationFor(name)).toBe(illustration);
});

test('no word calls for two drawings', () => {
  const words = [...subjects.values()].flatMap((subject) => subject.words.split(' '));
  expect(words.filter((word, place) => words.indexOf(word) !== place)).toEqual([]);
});

test('every drawing is a small SVG that renders', async () => {
  for (const name of [defaultIllustration, ...subjects.keys()]) {
    const svg = Buffer.from(drawIllustration(name) ?? '');
    expect(svg.length, name).toBeLessThan(4096);
    expect(svg.toString(), name).not.toMatch(/currentColor|undefined|NaN/);
    expect((await sharp(svg).metadata()).width, name).toBe(320);
  }
});

test('whatever a name calls for can be drawn', () => {
  const word = fc.oneof(fc.constantFrom('tubo', 'de', 'llave', 'rojo', 'cobre', 'constructor'), fc.string());
  fc.assert(
    fc.property(fc.array(word), (words) => {
      expect(drawIllustration(illustrationFor(words.join(' ')) ?? defaultIllustration)).toMatch(/^<svg/);
    }),
    { seed: 1 },
  );
});

test('a finish changes the drawing, and an unknown name has none', () => {
  expect(drawIllustration('paint.red')).not.toBe(drawIllustration('paint.green'));
  for (const name of ['', 'constructor', 'paint.', 'paint.plaid', 'paint.red.red']) {
    expect(drawIllustration(name), name).toBeUndefined();
  }
});
