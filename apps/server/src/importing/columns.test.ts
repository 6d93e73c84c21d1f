import { expect, test } from 'vitest';
import { suggestColumns } from './columns';
import { shelfPrice } from './headings';
import { looksUnfitForParcel } from './parcel-hints';

const branches = [
  { id: 'c', name: 'Centro' },
  { id: 'g', name: 'Gómez Centro' },
  { id: 'r', name: 'Sucursal Revolución' },
];
const suggest = (line) => suggestColumns({ headings: line.split(','), title: '' }, branches);

test.each([
  [
    'Codigo,Descripcion,Precio Costo,Precio Venta,Precio Mayoreo,Inventario,Inv. Minimo,Departamento',
    {
      sku: 'Codigo',
      name: 'Descripcion',
      price: 'Precio Venta',
      qty: 'Inventario',
      category: 'Departamento',
    },
  ],
  [
    'CLAVE,CLAVE ALTERNA,DESCRIPCIÓN,DEPARTAMENTO,CATEGORÍA,PRECIO COMPRA,PRECIO 1,PRECIO 2,EXIST.',
    {
      sku: 'CLAVE',
      code: 'CLAVE ALTERNA',
      name: 'DESCRIPCIÓN',
      department: 'DEPARTAMENTO',
      category: 'CATEGORÍA',
      qty: 'EXIST.',
    },
  ],
  [
    'CVE_ART,DESCR,LIN_PROD,UNI_MED,CVE_PRODSERV,CVE_UNIDAD',
    {
      sku: 'CVE_ART',
      name: 'DESCR',
      category: 'LIN_PROD',
      unit: 'UNI_MED',
      satKey: 'CVE_PRODSERV',
      satUnit: 'CVE_UNIDAD',
    },
  ],
  [
    'Artículo,Descripción,Cód. de barras,Precio',
    { sku: 'Artículo', name: 'Descripción', barcode: 'Cód. de barras', price: 'Precio' },
  ],
  [
    'ID,Type,SKU,Name,Published,Description,In stock?,Stock,Weight (kg),Sale price,Regular price,Categories',
    {
      sku: 'SKU',
      name: 'Name',
      active: 'Published',
      description: 'Description',
      qty: 'Stock',
      weight: 'Weight (kg)',
      price: 'Regular price',
      category: 'Categories',
    },
  ],
  [
    'SKU,Existencia Centro,gomez centro,REVOLUCION,Existencia',
    { sku: 'SKU', 'qty:c': 'Existencia Centro', 'qty:g': 'gomez centro', 'qty:r': 'REVOLUCION' },
  ],
])('the columns of %s', (line, expected) => expect(suggest(line)).toEqual(expected));

test.each([
  ['Precio', 'Precio'],
  ['Costo,Precio', 'Precio'],
  [
    'precio,precio mínimo de venta,precio mayoreo con IVA,precio público con IVA,precio público sin IVA',
    'precio público con IVA',
  ],
  ['Precio público,Precio público c/IVA', 'Precio público c/IVA'],
  ['Variant Price,Variant Compare At Price,Cost per item', 'Variant Price'],
  ['Precio Venta,precio público con IVA', undefined],
  ['Precio,Precio 2', undefined],
  ['Precio de lista', undefined],
  ['Precio mayoreo', undefined],
  ['Precio + I.V.A.', undefined],
  ['Precio de venta sin IVA,Costo', undefined],
  ['Precio USD', undefined],
])('among %s the shelf price is %s', (line, expected) =>
  expect(shelfPrice(line.split(','), '').chosen).toBe(expected),
);

test('a title that says prices are before tax makes it ask', () => {
  expect(shelfPrice(['Precio público'], 'Lista de enero. Precios más IVA')).toEqual({
    candidates: ['Precio público'],
  });
});

test('hazardous goods are told from the tools that go with them', () => {
  const unfit = [
    'Pintura en aerosol roja',
    'Thinner estándar 1 L',
    'Lata de gas butano 220 g',
    'Ácido muriático',
    'Cemento para PVC 250 ml',
  ];
  const fit = [
    'Manguera para gas 3/8',
    'Motosierra a gasolina',
    'Pistola para pintura en aerosol',
    'Gasa de pulir',
    'Cemento gris 50 kg',
  ];

  expect([...unfit, ...fit].filter(looksUnfitForParcel)).toEqual(unfit);
});
