import { expect, expectAccessible, test } from '../support';
import { phoneOf } from '../support/phone';

test('a new customer finds a hammer, pays by card and watches it reach "picked up"', async ({
  page,
  shop,
  office,
}) => {
  const phone = phoneOf(page);
  await page.goto('/');
  await phone.button('Choose your branch').click();
  await phone.radio(/^Centro/).click();
  await phone.button('Search products').click();
  await page.getByRole('searchbox').fill('martillo');
  await phone.part('product-row').filter({ hasText: 'Today at Centro' }).first().getByRole('link').click();
  await phone.button(/^Add to cart/).click();
  await phone.checkOut();
  await phone.button('Create an account').click();
  await phone.fill({
    'Full name': 'Cliente de prueba',
    'E-mail': `${crypto.randomUUID()}@example.com`,
    Password: 'clavos-y-tuercas',
  });
  await expectAccessible(page);
  await phone.button('Create my account').click();
  await phone.typeCard();
  await phone.pay.click();
  const id = await phone.orderIs('Paid');
  await expect(page).toHaveURL(`/orders/${id}`);

  const counter = await office('clerk');
  const press = (name: string) => counter.getByRole('button', { name }).last().click();
  await counter.goto(`/admin/orders/${id}`);
  await press('Start preparing');
  await phone.orderIs('Preparing');
  await press('Mark ready');
  await phone.orderIs('Ready for pickup');
  await press('Hand over');
  await counter.getByLabel('Pickup code').fill(await phone.part('pickup-code').innerText());
  await press('Hand over');

  await phone.orderIs('Picked up');
  expect(await shop.check()).toBe(0);
});
