import { expect, expectAccessible, test } from '../support';
import { phoneOf } from '../support/phone';

test('after a restart with no signal the cart is kept, and Checkout says so and recovers', async ({
  page,
  shop,
}) => {
  const phone = phoneOf(page);
  const product = await shop.product();
  await phone.signIn(await shop.customer());
  await phone.add(product, 3);

  await phone.restartOffline();

  await phone.tab('Cart').click();
  await expect(phone.field(`Quantity of ${product.name}`)).toHaveValue('3');
  await expectAccessible(page);
  await phone.button('Checkout $567.00').click();
  await expect(phone.heading("You're offline")).toBeVisible();
  await expect(phone.button('Retry')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(phone.pay).toBeEnabled();
});
