import { expect, expectAccessible, test } from '../support';
import { advance, phoneOf } from '../support/phone';

test('a new customer finds a hammer, pays by card and watches it reach "picked up"', async ({
  page,
  shop,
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

  await advance(shop, id, 'preparing');
  await phone.orderIs('Preparing');
  await advance(shop, id, 'ready_for_pickup');
  await phone.orderIs('Ready for pickup');
  await advance(shop, id, 'picked_up', { pickupCode: await phone.part('pickup-code').innerText() });

  await phone.orderIs('Picked up');
  expect(await shop.check()).toBe(0);
});
