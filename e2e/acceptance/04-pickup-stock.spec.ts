import { expect, expectAccessible, test } from '../support';
import { atCheckout } from '../support/phone';

test('pickup at a branch that lacks a product names it and disables Pay', async ({ page, shop }) => {
  const { phone, product } = await atCheckout(page, shop, { stock: { centro: 5, lerdo: 0 } });

  await phone.button('Change branch').click();
  await phone.radio(/^Lerdo · Lerdo/).click();

  await expect(phone.text('Missing at Lerdo')).toBeVisible();
  await expect(phone.text(`${product.name}: you want 1, it has 0`)).toBeVisible();
  await expect(phone.pay).toBeDisabled();
  await expectAccessible(page);

  await page.getByRole('alert').getByRole('button', { name: 'Centro' }).click();
  await expect(phone.pay).toBeEnabled();
});
