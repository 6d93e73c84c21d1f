import { expect, expectAccessible, test } from '../support';
import { phoneOf } from '../support/phone';

test('Checkout asks a guest to sign in, and comes back with the cart intact', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const [mallet, saw] = [await shop.product(), await shop.product({ priceCents: 5050 })];
  await phone.add(mallet);
  await phone.add(saw, 2);

  await phone.checkOut();
  await expect(phone.heading('Sign in')).toBeVisible();
  await expectAccessible(page);
  await phone.enterAs(await shop.customer());

  await expect(phone.heading('Checkout')).toBeVisible();
  await expect(phone.text(`1 × ${mallet.name}`)).toBeVisible();
  await expect(phone.text(`2 × ${saw.name}`)).toBeVisible();
  await expect(phone.pay).toHaveAccessibleName('Pay $290.00');
  await expectAccessible(page);
  await phone.button('Back').click();
  await expect(phone.part('line')).toHaveCount(2);
});
