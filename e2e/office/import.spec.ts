import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';

const file = (name, text) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });

test('a manager chooses the price column, reviews a list, applies it and exports the catalog', async ({
  shop,
  office,
}) => {
  const known = await shop.product({ priceCents: 10_000 });
  const page = await office('manager');
  await page.goto('/admin/import');
  const upload = page.getByRole('region', { name: 'Products, prices or stock' }).locator('input[type=file]');

  await upload.setInputFiles(file('vacia.csv', 'Clave;Precio'));
  await expect(page.getByText('The file has no rows.')).toBeVisible();

  const rows = [
    `${known.sku};;80;250,00;`,
    '00ZX1;Válvula de baño;900;1.299,50;4',
    '00ZX2;Thinner 1 L;40;55,00;9',
    '00ZX3;Codo;1;*;2',
  ];
  await upload.setInputFiles(
    file(
      'lista.csv',
      ['Lista de enero', 'Clave;Descripción;Precio 1;Precio 2;Existencia', ...rows].join('\r\n'),
    ),
  );
  await expect(page.getByText('Choose the column that holds the shelf price with tax')).toBeVisible();
  await page.getByLabel('Price with tax').selectOption('Precio 2');
  await expect(page.getByRole('cell', { name: '$250.00' })).toBeVisible();
  await page.getByLabel('Branch of this stock').selectOption({ label: 'Lerdo' });
  await page.getByRole('tab', { name: 'Errors and notices (1)' }).click();
  await expect(page.getByRole('cell', { name: 'Not a number' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply 3 rows' })).toBeEnabled();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Apply 3 rows' }).click();
  await expect(page.getByRole('heading', { name: 'Import applied' })).toBeVisible();

  const found = async () => (await shop.guest.call(api.listProducts, { query: { q: '00ZX1' } })).items;
  await expect.poll(found).toMatchObject([{ name: 'Válvula de baño', priceCents: 129_950 }]);
  const [valve] = await found();
  expect((await shop.guest.call(api.getProduct, { params: valve })).stock).toContainEqual({
    branchId: 'lerdo',
    qty: 4,
  });
  for (const [control, name] of [
    [page.getByRole('button', { name: 'Download bad rows' }), 'bad-rows.csv'],
    [page.getByRole('link', { name: 'Excel (.xlsx)' }), 'catalogo.xlsx'],
  ]) {
    const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
    expect(download.suggestedFilename()).toBe(name);
  }
});

test('a manager loads postal codes', async ({ office }) => {
  const page = await office('manager');
  await page.goto('/admin/import');

  await page
    .getByRole('region', { name: 'Postal codes' })
    .locator('input[type=file]')
    .setInputFiles(
      file(
        'CPdescarga.txt',
        'Aviso\r\nd_codigo|d_asenta|D_mnpio|d_estado\r\n99990|La Peña|Villa Clavo|Zacatecas\r\n',
      ),
    );

  await expect(page.getByText('Codes: 1. Colonias: 1. Rows skipped: 0.')).toBeVisible();
});
