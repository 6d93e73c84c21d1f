import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';

const home = {
  label: 'Casa',
  recipient: 'Cliente de prueba',
  street: 'Av. Juárez',
  extNumber: '100',
  neighborhood: 'Centro',
  postalCode: '27000',
  town: 'Torreón',
  state: 'Coahuila',
  phone: '871 555 0177',
};

test('a clerk hears a new order, prepares it and hands it over for its code', async ({ shop, office }) => {
  const page = await office('clerk');
  await page.getByRole('searchbox').fill('Cliente Ñandú');
  await expect(page.getByText('No orders are waiting.')).toBeVisible();
  await page.evaluate(() => {
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function () {
      document.body.dataset.chimed = 'yes';
      start.call(this);
    };
  });

  const order = await (await shop.customer('Cliente Ñandú <b>x</b>')).buy([await shop.product()]);
  const row = page.getByRole('row', { name: order.number });
  await expect(row).toContainText('Cliente Ñandú <b>x</b>');
  await expect(page.locator('body')).toHaveAttribute('data-chimed', 'yes');
  await row.getByRole('button', { name: 'Start preparing' }).click();
  await row.getByRole('button', { name: 'Mark ready' }).click();
  await row.getByRole('button', { name: 'Hand over' }).click();

  await expect(page.getByLabel('Hand over without the code')).toHaveCount(0);
  await page.getByLabel('Pickup code').fill('00000');
  await page.keyboard.press('Enter');
  await expect(page.getByText("That is not this order's code.")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Pickup code').fill(order.pickupCode.toLowerCase());
  await page.keyboard.press('Enter');

  await expect(page.getByText('No orders are waiting.')).toBeVisible();
  expect(await shop.check()).toBe(0);
});

test('a clerk gathers a delivery from two branches and ships it with a tracking number', async ({
  shop,
  office,
}) => {
  const product = await shop.product({ stock: { centro: 2, lerdo: 1 } });
  const customer = await shop.customer();
  const address = await customer.call(api.createAddress, { body: home });
  const {
    quotes: [quote],
  } = await customer.call(api.quoteShipping, {
    body: { postalCode: '27000', lines: [{ productId: product.id, qty: 3 }] },
  });
  const order = await customer.buy([{ ...product, qty: 3 }], {
    fulfilment: 'parcel',
    addressId: address.id,
    carrier: quote.carrier,
    shippingCents: quote.priceCents,
  });
  const page = await office('clerk');

  await page.getByRole('searchbox').fill('+52 871 555 0177');
  await page.getByRole('link', { name: order.number }).click();
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('heading', { level: 3 })).toHaveText(['Centro', 'Lerdo']);
  await page.emulateMedia({ media: 'screen' });
  await page.getByRole('button', { name: 'Start preparing' }).click();
  await page.getByRole('button', { name: 'Gather from other branches' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Gather' }).click();
  await page.getByRole('button', { name: 'Ship', exact: true }).click();
  await page.getByLabel('Tracking number').fill('1234567890');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('button', { name: 'Mark delivered' })).toBeVisible();
  expect((await customer.call(api.getOrder, { params: order })).trackingUrl).toContain('1234567890');
});

test("a clerk counts their own branch's shelf and no other", async ({ shop, office }) => {
  const product = await shop.product();
  const page = await office('clerk');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText(['Counter', 'Orders', 'Products']);

  await page.goto(`/admin/products/${product.id}`);
  await page.getByRole('button', { name: 'Count' }).click();
  await page.getByLabel('Quantity').fill('17');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('region', { name: 'Movements' }).getByRole('row').nth(1)).toContainText('-3');
  expect((await shop.guest.call(api.getProduct, { params: product })).availableQty).toBe(17);
});
