import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';
import { atCheckout } from '../support/phone';

test('installments appear only from the minimum, with the remainder in the last', async ({ page, shop }) => {
  const { phone, product, customer } = await atCheckout(page, shop, { priceCents: 150_005 });
  await expect(phone.heading('Interest-free installments')).toHaveCount(0);

  await phone.button('Back').click();
  await phone.button(`One more of ${product.name}`).click();
  await phone.button(/^Checkout/).click();

  await expect(phone.radio('3 months of $1,000.03 The last is $1,000.04')).toBeVisible();
  await expect(phone.radio('6 months of $500.01 The last is $500.05')).toBeVisible();
  await phone.radio('12 months of $250.00 The last is $250.10').click();
  await expectAccessible(page);

  await phone.typeCard('4000056655665556');
  await phone.pay.click();
  await expect(phone.text('This card does not offer installments')).toBeVisible();

  await phone.typeCard();
  await phone.pay.click();
  const id = await phone.orderIs('Paid');
  expect(await customer.call(api.getOrder, { params: { id } })).toMatchObject({
    installments: 12,
    totalCents: 300_010,
  });
});
