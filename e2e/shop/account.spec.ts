import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';
import { anAddress, phoneOf, readMessage } from '../support/phone';

test('a phone signs in by its code', async ({ page, shop }) => {
  const phone = phoneOf(page);
  await page.goto('/account');
  await phone.button('Sign in').click();
  await phone.button('Use my phone').click();
  await phone.fill({ Phone: '+52 (871) 555-0199' });
  await phone.button('Send code').click();

  await phone.fill({
    '6-digit code': await readMessage(shop, '8715550199', /\d{6}/),
    'Full name': 'Cliente por SMS',
  });
  await expectAccessible(page);
  await phone.button('Sign in').click();

  await expect(phone.button('Cliente por SMS')).toBeVisible();
});

test('a forgotten password is reset by the e-mailed link', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const { email } = await shop.customer();
  await page.goto('/sign-in');
  await phone.fill({ 'E-mail': email });
  await phone.button('I forgot my password').click();
  await phone.button('Send link').click();

  await page.goto(await readMessage(shop, email, /\/reset-password\S+/));
  await phone.fill({ 'New password': 'otra-clave-larga' });
  await expectAccessible(page);
  await phone.button('Save password').click();

  await expect(phone.text('Your password was changed')).toBeVisible();
  expect((await shop.guest.send(api.login, { body: { email, password: 'otra-clave-larga' } })).status).toBe(
    200,
  );
});

test('saved details are edited, added and deleted, and an unsaved edit is not lost by accident', async ({
  page,
  shop,
}) => {
  const phone = phoneOf(page);
  const customer = await shop.customer();
  await customer.call(api.createAddress, { body: anAddress });
  await phone.signIn(customer);

  await page.goto('/account/addresses');
  await phone.button('Edit Taller').click();
  await phone.fill({ 'Address name': 'Bodega', 'Postal code': '270' });
  await phone.button('Close').click();
  await phone.button('Keep editing').click();
  await phone.button('Save').click();
  await expect(phone.text('Postal code must be 5 digits')).toBeVisible();
  await phone.fill({ 'Postal code': '27010' });
  await phone.button('Save').click();
  await phone.button('Delete Bodega').click();
  await phone.button('Delete').click();
  await expect(phone.heading('No addresses yet')).toBeVisible();

  await page.goto('/account/cards');
  await phone.button('Add a card').click();
  await phone.typeCard('5555555555554444');
  await phone.button('Save').click();
  await expect(phone.text('Mastercard •••• 4444')).toBeVisible();
});

test('the language and notifications are switched, and the server is told', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const customer = await shop.customer();
  await phone.signIn(customer);
  await phone.tab('Account').click();
  await expect.poll(() => customer.call(api.getMe)).toMatchObject({ language: 'en' });

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect.poll(() => customer.call(api.getMe)).toMatchObject({ notifications: false });
  await phone.button(/^Language/).click();
  await phone.radio('Español').click();

  await expect.poll(() => customer.call(api.getMe)).toMatchObject({ language: 'es' });
  await page.reload();
  await phone.button('Aviso de privacidad').click();
  await expect(phone.text(/datos personales/)).toBeVisible();
  await expectAccessible(page);
});

test("a guest's language is still there, on Home and in the tabs, after a restart", async ({ page }) => {
  const phone = phoneOf(page);
  await page.goto('/account');
  await phone.button(/^Language/).click();
  await phone.radio('Español').click();
  await expect(phone.tab('Inicio')).toBeVisible();

  await page.goto('/');

  await expect(phone.part('category-tile').first()).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Inicio', 'Sucursales', 'Carrito', 'Pedidos', 'Cuenta']);
  await expect(page.locator('body')).not.toContainText(/\b(home|lists|catalog)\.\w/);
});

test('the next person to sign in sees nothing of the last one', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const first = await shop.customer();
  const product = await shop.product();
  await first.buy([product]);
  await phone.signIn(first);
  await phone.tab('Orders').click();
  await phone.part('order-row').getByRole('link').click();
  await phone.orderIs('Paid');

  await phone.tab('Account').click();
  await phone.button('Sign out').click();
  await phone.button('Sign in').click();
  await phone.enterAs(await shop.customer());

  await phone.tab('Orders').click();
  await expect(phone.heading('No orders yet')).toBeVisible();
  await expect(page.getByText(product.name)).toHaveCount(0);
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect([first.email, product.name].filter((words) => stored.includes(words))).toEqual([]);
});
