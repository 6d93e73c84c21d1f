import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import sharp from 'sharp';
import { expect, test } from '../support';

test('a manager refunds a short line, hands over without the code and takes a return', async ({
  shop,
  office,
}) => {
  const customer = await shop.customer();
  const order = await customer.buy([{ ...(await shop.product()), qty: 3 }]);
  const page = await office('manager');
  await page.goto(`/admin/orders/${order.id}`);
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Refund' }).click();
  await dialog.getByLabel('Reason').fill('Faltó una pieza');
  await dialog.getByRole('button', { name: 'Refund' }).click();
  for (const step of ['Start preparing', 'Mark ready', 'Hand over'])
    await page.getByRole('button', { name: step }).click();
  await dialog.getByLabel('Hand over without the code').check();
  await dialog.getByRole('button', { name: 'Hand over' }).click();
  await page.getByRole('button', { name: 'Return' }).click();
  await dialog.getByLabel('Reason').fill('No era la medida');
  await dialog.getByRole('button', { name: 'Refund' }).click();

  await expect(page.getByText('-$378.00')).toBeVisible();
  expect(await customer.call(api.getOrder, { params: order })).toMatchObject({
    state: 'picked_up',
    refundedCents: 37_800,
    refundPendingCents: 0,
  });
  expect(await shop.check()).toBe(0);
});

test('a manager cancels a cash order and pays the refund that is owed', async ({ shop, office }) => {
  const order = await (await shop.customer()).buy([await shop.product()], {
    payment: 'cash_voucher',
    cardToken: null,
  });
  const page = await office('manager');
  await page.goto(`/admin/orders/${order.id}`);
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Pay this voucher' }).click();
  await expect(page.getByRole('button', { name: 'Start preparing' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await dialog.getByLabel('Reason').fill('Se dañó');
  await dialog.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('link', { name: 'Needs a look' }).click();
  const owed = page.getByRole('row', { name: order.number });
  await owed.getByRole('button', { name: 'Mark paid' }).click();
  await dialog.getByRole('button', { name: 'Mark paid' }).click();

  await expect(owed).toHaveCount(0);
  expect(await shop.check()).toBe(0);
});

test('a manager closes, unpaid, the refund of a charge that was already returned', async ({
  shop,
  office,
}) => {
  const customer = await shop.customer();
  const order = await customer.buy([await shop.product()]);
  shop.refundAtGateway(order);
  await customer.call(api.cancelOrder, { params: order });
  const page = await office('manager');
  await page.goto(`/admin/orders/${order.id}`);
  const dialog = page.getByRole('dialog');

  await page.getByRole('button', { name: 'Mark as reviewed' }).click();
  await expect(page.getByRole('button', { name: 'Mark as reviewed' })).toBeHidden();
  await page.getByRole('link', { name: 'Needs a look' }).click();
  const owed = page.getByRole('row', { name: order.number });
  await owed.getByRole('button', { name: 'Close unpaid' }).click();
  await dialog.getByLabel('Reason').fill('Ya se devolvió a la tarjeta');
  await dialog.getByRole('button', { name: 'Close unpaid' }).click();

  await expect(owed).toHaveCount(0);
  await page.goto(`/admin/orders/${order.id}`);
  await expect(page.getByText('Settled by a dispute')).toBeVisible();
  expect(await shop.check()).toBe(0);
});

test('a manager adds a product with pictures by SKU, and a stale form overwrites nothing', async ({
  shop,
  office,
}) => {
  const page = await office('manager');
  await page.goto('/admin/products/new');
  await page.getByLabel('Name').fill('Plomada de latón');
  await page.getByLabel('SKU').fill('PLO-7');
  await page.getByLabel('Price with IVA').fill('1,299.5');
  await page.getByRole('combobox', { name: 'Category' }).fill('Martillos');
  await page.getByRole('option', { name: 'Martillos' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('PLO-7 · $1,299.50')).toBeVisible();

  const params = { id: page.url().split('/').pop() };
  await shop.manager.call(adminApi.updateProduct, {
    params,
    body: { ...(await shop.manager.call(adminApi.getAdminProduct, { params })), priceCents: 99_900 },
  });
  await page.getByLabel('Brand').fill('Forjal');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Someone changed this meanwhile')).toBeVisible();

  await page.getByRole('link', { name: 'Products' }).click();
  await expect(page.getByRole('button', { name: 'Upload pictures by SKU' })).toBeVisible();
  const buffer = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
  await page
    .locator('input[type=file]')
    .setInputFiles(
      ['plo-7.jpg', 'PLO-7 (2).jpg', 'nadie.jpg'].map((name) => ({ name, mimeType: 'image/jpeg', buffer })),
    );
  await expect(page.getByText('2 of 3 pictures uploaded')).toBeVisible();
  await expect(page.getByText('nadie.jpg: No product has that SKU.')).toBeVisible();
  expect(await shop.guest.call(api.getProduct, { params })).toMatchObject({
    priceCents: 99_900,
    brand: '',
    imageUrls: { length: 2 },
  });

  await page.goto('/admin/audit?q=plo-7');
  await expect(page.getByText('price: $1,299.50 → $999.00')).toBeVisible();
});

test('a manager teaches the search a word', async ({ shop, office }) => {
  const page = await office('manager');
  await page.getByRole('link', { name: 'Searches' }).click();
  await page.getByRole('button', { name: 'Teach a word' }).first().click();
  await page.getByLabel('The customer types').fill('mamporro');
  await page.getByLabel('The catalog says').fill('marro');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(async () => (await shop.guest.call(api.listProducts, { query: { q: 'mamporro' } })).items[0]?.name)
    .toMatch(/^Marro/);
});
