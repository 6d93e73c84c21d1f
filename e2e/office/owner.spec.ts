import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, expectAccessible, password, startShop, test } from '../support';

test.use({ viewport: { width: 1280, height: 800 } });

test("a new store's link creates the owner, and the checklist leads to its first branch and town", async ({
  page,
}) => {
  const store = await startShop({ demo: false });
  try {
    await expect.poll(store.output).toContain('/admin/setup');
    await page.goto(/http\S+setup\S+/.exec(store.output())[0]);
    await page.getByLabel('Name').fill('Dirección');
    await page.getByLabel('E-mail').fill('direccion@example.com');
    await page.getByLabel('Password').fill(password);
    await page.keyboard.press('Enter');

    await page.getByRole('link', { name: 'Branches and hours' }).click();
    await page.getByRole('button', { name: 'New branch' }).click();
    const branch = {
      Name: 'Matriz',
      Town: 'Saltillo',
      'Street address': 'Allende 10',
      Phone: '(844) 555-0100',
      Latitude: '25.42',
      Longitude: '-101.001',
    };
    for (const [label, value] of Object.entries(branch))
      await page.getByLabel(label, { exact: true }).fill(value);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('cell', { name: '844 555 0100' })).toBeVisible();

    await page.getByRole('link', { name: 'Settings' }).click();
    await page.getByLabel('Name', { exact: true }).fill('La Tuerca');
    await page.getByLabel('Local delivery fee').fill('$75.50');
    await page.getByRole('button', { name: 'Add town' }).click();
    const town = {
      Town: 'Saltillo',
      State: 'Coahuila',
      'Postal code from': '25000',
      'Postal code to': '25299',
    };
    for (const [label, value] of Object.entries(town))
      await page.getByLabel(label, { exact: true }).fill(value);
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('banner')).toContainText('La Tuerca');
    expect(await store.guest.call(api.getStore)).toMatchObject({
      deliveryFeeCents: 7550,
      towns: [{ name: 'Saltillo' }],
      gateway: null,
    });
    expect(await store.guest.call(api.listBranches)).toMatchObject([{ lng: -101.001, hours: { length: 6 } }]);
  } finally {
    await store.stop();
  }
});

test('the owner adds a clerk and then takes their access away', async ({ shop, office }) => {
  const page = await office('owner');
  const signIn = () => shop.guest.send(adminApi.login, { body: { email: 'lerdo@example.com', password } });
  await page.getByRole('link', { name: 'Staff' }).click();
  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByLabel('Name').fill('Mostrador Lerdo');
  await page.getByLabel('E-mail').fill('lerdo@example.com');
  await page.getByRole('combobox', { name: 'Branch' }).click();
  await page.getByRole('option', { name: 'Lerdo' }).click();
  await page.getByRole('dialog').getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('row', { name: 'Mostrador Lerdo' }).getByRole('button', { name: 'Edit' }).click();
  expect((await signIn()).body).toMatchObject({ role: 'clerk', branchId: 'lerdo' });

  await page.getByLabel('Has access').uncheck();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Disabled')).toBeVisible();
  expect((await signIn()).status).toBe(401);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`every page of the back office is accessible in ${colorScheme}`, async ({ shop, office }) => {
    const product = await shop.product();
    const order = await (await shop.customer()).buy([product]);
    const page = await office('owner');
    await page.emulateMedia({ colorScheme });
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const menu = await page
      .getByRole('navigation')
      .getByRole('link')
      .evaluateAll((links) => links.map((link) => link.href));
    expect(menu.length).toBeGreaterThan(10);

    for (const address of [...menu, `/admin/orders/${order.id}`, `/admin/products/${product.id}`]) {
      await page.goto(address);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);
      await expectAccessible(page);
    }
    expect(errors).toEqual([]);
  });
}
