import { productForm } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { drawIllustration, illustrationFor } from '../../illustrations';
import { demoProducts, demoStock } from '.';

const products = demoProducts();

test('every invented product is valid, distinct and has a picture of its own kind', () => {
  expect(
    products.filter((product) => !productForm.safeParse({ ...product, categoryId: 'any' }).success),
  ).toEqual([]);
  expect(new Set(products.map(({ name, brand }) => name + brand)).size).toBe(products.length);
  expect(
    products.filter(({ name }) => !drawIllustration(illustrationFor(name))).map(({ name }) => name),
  ).toEqual([]);
});

test('barcodes carry their check digit', () => {
  const weighed = ({ barcode }) =>
    [...barcode].reduce((sum, digit, place) => sum + digit * (place % 2 ? 3 : 1), 0);

  expect(products.filter((product) => weighed(product) % 10 !== 0)).toEqual([]);
});

test('a few products are out of stock everywhere', () => {
  const soldOut = products.filter(({ sku, priceCents }) =>
    demoStock(sku, priceCents, 10).every((qty) => qty === 0),
  );

  expect(soldOut.length / products.length).toBeCloseTo(0.05, 1);
});
