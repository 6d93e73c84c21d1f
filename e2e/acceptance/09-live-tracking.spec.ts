import { api } from '@ferreteria/contract';
import { startFakeExpoPush } from '../../apps/server/src/testing/fakes/expo-push';
import { expect, startShop, test } from '../support';
import { advance, anAddress, phoneOf } from '../support/phone';

test('an open order shows "shipped" and its tracking number within 20 s, and a push is sent', async ({
  browser,
}) => {
  const push = await startFakeExpoPush();
  const shop = await startShop({ env: push.env });
  const page = await browser.newPage({ baseURL: shop.url });
  try {
    const phone = phoneOf(page);
    const [product, customer] = [await shop.product(), await shop.customer()];
    // A browser has no push token, so the customer's phone is registered through the API.
    const token = 'ExponentPushToken[acceptance]';
    await customer.call(api.savePushToken, { body: { token } });
    const address = await customer.call(api.createAddress, { body: { ...anAddress, postalCode: '44100' } });
    const { quotes } = await shop.guest.call(api.quoteShipping, {
      body: { postalCode: '44100', lines: [{ productId: product.id, qty: 1 }] },
    });
    const { carrier, priceCents: shippingCents } = quotes[0];
    const { id } = await customer.buy([product], {
      fulfilment: 'parcel',
      branchId: null,
      addressId: address.id,
      carrier,
      shippingCents,
    });
    await phone.signIn(customer);
    await page.goto(`/orders/${id}`);
    await phone.orderIs('Paid');

    await advance(shop, id, 'preparing');
    await advance(shop, id, 'shipped', { trackingNumber: '1234567890' });

    await expect(phone.part('order-state')).toHaveText('Shipped', { timeout: 20_000 });
    await expect(phone.text('Tracking number 1234567890')).toBeVisible();
    await expect(phone.part('step-done')).toHaveText([/^Paid/, /^Preparing/, /^Shipped/]);
    await expect
      .poll(() => push.received.map(({ to, data }) => `${to} ${data.url}`))
      .toEqual(Array(3).fill(`${token} /orders/${id}`));
  } finally {
    await page.close();
    await shop.stop();
    await push.stop();
  }
});
