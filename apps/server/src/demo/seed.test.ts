import { expect, test } from 'vitest';
import { fileHolding, openImportingStore } from '../testing/importing';
import { seedDemo } from './seed';

test('the demo sells the last price list it was given, less the rows that the list keeps off sale', async () => {
  const store = await openImportingStore();
  async function onSaleAfter(...rows: string[]) {
    const catalogFile = fileHolding(['Código;Descripción;Precio;Activo', ...rows].join('\n'));
    await seedDemo(store.services, { catalogFile, say() {} });
    return (await store.products()).filter(({ active }) => active).map(({ sku }) => sku);
  }

  expect(await onSaleAfter('A;Pala;10;sí', 'B;Pico;10;no', 'C;Marro;10;')).toEqual(['A', 'C']);
  expect(await onSaleAfter('D;Cincel;10;sí')).toEqual(['D']);
  expect(await onSaleAfter('a;Pala;10;', 'B;Pico;10;no')).toEqual(['A']);
});
