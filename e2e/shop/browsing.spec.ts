import { adminApi } from '@ferreteria/contract/admin';
import { expect, expectAccessible, test } from '../support';
import { phoneOf, reprice } from '../support/phone';

const pricesShown = async (phone) =>
  (
    await phone
      .part('product-row')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.textContent),
      )
  ).map((text) => Number(/\$([\d,.]+)/.exec(text)[1].replace(',', '')));

test('results are filtered by brand, price and stock, sorted, and the search is remembered', async ({
  page,
  shop,
}) => {
  const phone = phoneOf(page);
  for (const [priceCents, qty] of [
    [30_000, 9],
    [10_000, 9],
    [20_000, 0],
    [150_000, 9],
  ]) {
    await shop.product({
      name: `Tarraja de prueba ${priceCents}`,
      brand: 'Filtrada',
      priceCents,
      stock: { centro: qty },
    });
  }
  await shop.product({ name: 'Tarraja de prueba ajena' });
  await page.goto('/search');
  await page.getByRole('searchbox').fill('tarraja de prueba');
  await page.keyboard.press('Enter');

  await phone.button('Brand').click();
  await phone.radio(/^Filtrada/).click();
  await phone.button('Sort').click();
  await phone.radio('Lowest price').click();
  await expect.poll(() => pricesShown(phone)).toEqual([100, 200, 300, 1500]);
  await page.getByRole('checkbox', { name: 'In stock' }).click();
  await phone.button('Price').click();
  await phone.fill({ Maximum: '$1,000' });
  await expectAccessible(page);
  await phone.button('Apply').click();
  await expect.poll(() => pricesShown(phone)).toEqual([100, 300]);

  await page.goto('/search');
  await expect(phone.button('tarraja de prueba')).toBeVisible();
});

test('a search says when it shows the closest, and leads to all categories when nothing matches', async ({
  page,
}) => {
  const phone = phoneOf(page);
  await page.goto('/search?q=martillo xqzwvk');
  await expect(phone.text(/No product has every word/)).toBeVisible();

  await page.getByRole('searchbox').fill('xqzwvk');
  await expect(phone.heading('No products match')).toBeVisible();
  await phone.button('All categories').click();
  await page.getByRole('searchbox').fill('PLOMERIA');
  await expectAccessible(page);
  await phone.part('category-row').first().click();

  await expect(phone.heading('Plomería')).toBeVisible();
});

test('a long category pages as it scrolls and keeps few rows mounted', async ({ page }) => {
  const phone = phoneOf(page);
  await page.goto('/');
  await phone.part('category-tile').first().click();
  await phone.part('product-row').first().hover();
  const seen = new Set();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 800);
        for (const text of await page.getByTestId('product-row').allTextContents()) seen.add(text);
        return seen.size;
      },
      { intervals: [50], timeout: 120_000 },
    )
    .toBeGreaterThan(120);

  expect(await page.getByTestId('product-row').count()).toBeLessThan(40);
});

test('the cart says what changed since adding, and a removal can be undone', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const product = await shop.product({ stock: { centro: 5 } });
  await phone.add(product, 4);
  await shop.manager.call(adminApi.countStock, {
    params: { id: product.id, branchId: 'centro' },
    body: { qty: 2, reason: 'Conteo' },
  });
  await reprice(shop, product, 19_900);

  await phone.tab('Cart').click();
  await expect(phone.text('Prices or stock changed')).toBeVisible();
  await expect(phone.text('Up from $189.00 to $199.00')).toBeVisible();
  await expect(phone.text('You asked for 4; only 2 left')).toBeVisible();
  await expectAccessible(page);
  await phone.button('Got it').click();
  await expect(phone.text('Prices or stock changed')).toHaveCount(0);

  await phone.button(`Remove ${product.name}`).click();
  await phone.button('Undo').click();
  await expect(phone.button('Checkout $398.00')).toBeVisible();
});

test('a product out of stock cannot be added, and its name stays text', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const product = await shop.product({ name: '<b>Llave</b> {{count}} $t(ui.back) =SUM(1) 🔧', stock: {} });
  await page.goto(`/product/${product.id}`);

  await expect(phone.heading(product.name)).toBeVisible();
  await expect(phone.button('Add to cart')).toBeDisabled();
  await expect(phone.text('Out of stock at every branch')).toBeVisible();
});

test('pages already seen open offline after a restart, and others offer a retry', async ({ page }) => {
  const phone = phoneOf(page);
  await page.goto('/');
  await phone.part('category-tile').first().click();
  const first = await phone.part('product-row').first().innerText();
  await page.waitForFunction(() => localStorage.getItem('ferreteria.caches')?.includes('priceCents'));

  await phone.restartOffline();
  await expect(phone.part('product-row').first()).toHaveText(first, { useInnerText: true });
  await phone.button('Back').click();
  await phone.part('category-tile').nth(1).click();

  await expect(phone.heading("You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(phone.part('product-row').first()).toBeVisible();
});

test('with the location allowed, branches go by distance and Home shows the nearest', async ({ page }) => {
  const phone = phoneOf(page);
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 25.6, longitude: -103.39 });
  await page.goto('/');
  await expect(phone.part('branch-row')).toContainText('Senderos');

  await phone.tab('Branches').click();
  await expect(phone.part('branch-row').first()).toContainText(/Senderos.*\d m/);
  await page.locator('.branch-pin[title=Senderos]').click();

  await expect(phone.button('Directions')).toBeVisible();
  await expect(phone.button('Call')).toBeVisible();
  await expectAccessible(page);
});

test.describe('without the kept files', () => {
  test.use({ serviceWorkers: 'block' });

  test('a map that cannot load leaves the list', async ({ page }) => {
    const phone = phoneOf(page);
    await page.route('**/leaflet-map-*.js', (route) => route.abort());
    await page.goto('/branches');

    await expect(phone.text(/The map did not load/)).toBeVisible();
    await expect(phone.part('branch-row').first()).toBeVisible();
  });
});

test('a tapped product shows before its page opens, where the page then has it', async ({ page, shop }) => {
  const phone = phoneOf(page);
  await shop.product({ name: 'Escoplo de un vistazo' });
  await page.goto('/search?q=escoplo de un vistazo');
  const glimpse = await page.evaluateHandle(() => {
    const seen = {};
    new MutationObserver(() => {
      const name = document.querySelector('[data-testid=product-glimpse] [data-testid=product-name]');
      if (!name) return;
      const { x, y } = name.getBoundingClientRect();
      Object.assign(seen, { text: name.textContent, path: location.pathname, x, y });
    }).observe(document.body, { childList: true, subtree: true });
    return seen;
  });

  await phone.part('product-row').first().getByRole('link').click();

  await expect(phone.button(/^Add to cart/)).toBeVisible();
  await expect(page.getByTestId('product-glimpse')).toHaveCount(0);
  const { x, y } = await phone.part('product-name').boundingBox();
  expect(await glimpse.jsonValue()).toEqual({ text: 'Escoplo de un vistazo', path: '/search', x, y });
});

test('a tab keeps its place when left, except the cart, which goes back to its lines', async ({
  page,
  shop,
}) => {
  const phone = phoneOf(page);
  await shop.product({ name: 'Gubia entre pestañas' });
  await page.goto('/search?q=gubia entre pestañas');
  await phone.part('product-row').first().getByRole('link').click();
  await phone.button(/^Add to cart/).click();
  await phone.tab('Cart').click();
  await expect(phone.heading('Gubia entre pestañas')).toBeHidden();
  await phone.part('line').getByRole('link').click();
  await expect(phone.heading('Gubia entre pestañas')).toBeVisible();

  await phone.tab('Home').click();
  await expect(phone.heading('Gubia entre pestañas')).toBeVisible();
  await phone.tab('Cart').click();

  await expect(phone.part('line')).toBeVisible();
  await expect(page).toHaveURL('/cart');
});
