import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';
import { atCheckout } from '../support/phone';

test('a test card pays the order, which tops Orders, and is saved by its last four digits', async ({
  page,
  shop,
}) => {
  const { phone, product, customer } = await atCheckout(page, shop);
  await customer.buy([product]);
  const sentToShop = [];
  page.on('request', (request) => request.url().includes('/api/') && sentToShop.push(request.postData()));

  await phone.typeCard('4242 4242 4242 4242');
  await phone.pay.click();

  const id = await phone.orderIs('Paid');
  await expectAccessible(page);
  const { number } = await customer.call(api.getOrder, { params: { id } });
  await phone.button('Back').click();
  await expect(phone.part('order-row')).toHaveCount(2);
  await expect(phone.part('order-row').first()).toContainText(`Order ${number}`);
  await expectAccessible(page);

  await phone.tab('Account').click();
  await phone.button('Payment methods').click();
  await expect(phone.text('Visa •••• 4242')).toBeVisible();
  await expectAccessible(page);
  expect(`${sentToShop} ${await page.evaluate(() => JSON.stringify(localStorage))}`).not.toMatch(
    /4242 ?4242/,
  );
  await expect(phone.tab('Cart')).toHaveAccessibleName('Cart');
});
