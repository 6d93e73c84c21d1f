import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, expectAccessible, test } from '../support';
import { atCheckout, available } from '../support/phone';

test('a cash voucher has a reference and 72 hours; expiry cancels the order and frees the stock', async ({
  page,
  shop,
}) => {
  const { phone, product, customer } = await atCheckout(page, shop, { qty: 2, stock: { centro: 5 } });

  await phone.radio(/^Cash voucher/).click();
  await phone.pay.click();

  const id = await phone.orderIs('Awaiting payment');
  const order = await customer.call(api.getOrder, { params: { id } });
  expect((await phone.part('voucher').innerText()).replace(/\s/g, '')).toContain(order.voucherRef);
  expect((Date.parse(order.voucherExpiresAt) - Date.parse(order.createdAt)) / 3_600_000).toBeCloseTo(72, 1);
  const day = new Date(order.voucherExpiresAt).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'America/Monterrey',
  });
  await expect(phone.part('voucher')).toContainText(`Expires: ${day}`);
  await expect.poll(() => available(shop, product)).toBe(3);
  await expectAccessible(page);

  await shop.manager.call(adminApi.expireVoucher, { params: { id } });

  await phone.orderIs('Cancelled');
  await expect(phone.part('voucher')).toHaveCount(0);
  await expect.poll(() => available(shop, product)).toBe(5);
});
