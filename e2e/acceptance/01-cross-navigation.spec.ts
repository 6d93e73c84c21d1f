import { expect, expectAccessible, test } from '../support';
import { phoneOf } from '../support/phone';

test("a guest goes from a search to its category, a product, and back by the product's chip", async ({
  page,
}) => {
  const phone = phoneOf(page);
  await page.goto('/');
  await expect(phone.part('category-tile').first()).toBeVisible();
  await expectAccessible(page);

  await phone.button('Search products').click();
  await page.getByRole('searchbox').fill('martillo');
  await expect(phone.part('product-row').first()).toContainText('Martillo');
  await expectAccessible(page);

  await phone.part('category-row').filter({ hasText: 'Martillos' }).first().click();
  await expect(phone.heading('Martillos')).toBeVisible();
  await expect(phone.part('product-row').first()).toBeVisible();
  const categoryUrl = page.url();
  await expectAccessible(page);

  await phone.part('product-row').first().getByRole('link').click();
  await expect(phone.heading('Stock by branch')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Martillos', exact: true }).click();
  await expect(page).toHaveURL(categoryUrl);
  await expect(phone.heading('Martillos')).toBeVisible();
  await expect(phone.part('product-row').first()).toBeVisible();

  await phone.button('Back').click();
  await expect(page.getByRole('searchbox')).toHaveValue('martillo');
});
