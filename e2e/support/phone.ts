import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** The app as a customer handles it. Screens further down a stack stay in the page, so only what shows counts. */
export function phoneOf(page: Page) {
  const role = (kind: Parameters<Page['getByRole']>[0]) => (name: Name) =>
    page.getByRole(kind, { name, exact: true });
  const [button, radio, field, heading] = [role('button'), role('radio'), role('textbox'), role('heading')];
  const text = (words: Name) => page.getByText(words, { exact: true }).filter({ visible: true });
  const part = (testId: string) => page.getByTestId(testId).filter({ visible: true });
  const tab = (name: string) => page.getByRole('tab', { name });
  const pay = button(/^Pay \$/);

  async function fill(values: Record<string, string>) {
    for (const [name, value] of Object.entries(values)) await field(name).fill(value);
  }
  async function enterAs({ email, password }) {
    await fill({ 'E-mail': email, Password: password });
    await button('Sign in').click();
  }

  let taps = 0;
  return {
    ...{ button, radio, field, heading, text, part, tab, pay, fill, enterAs },
    taps: () => taps,
    /** A tap that counts towards `taps`. */
    async tap(target: Locator) {
      taps++;
      await target.tap();
    },
    async signIn(customer) {
      await page.goto('/sign-in');
      await enterAs(customer);
      await expect(tab('Home')).toBeVisible();
    },
    async add(product, qty = 1) {
      await page.goto(`/product/${product.id}`);
      await field(`Quantity of ${product.name}`).fill(String(qty));
      await button(/^Add to cart/).click();
      await expect(text('Added to cart')).toBeVisible();
    },
    async checkOut() {
      await tab('Cart').click();
      await button(/^Checkout/).click();
    },
    typeCard: (number = '4242424242424242') =>
      fill({ 'Card number': number, 'Expiry (MM/YY)': '1299', 'Security code': '123' }),
    /** Waits for an open order to be in that state, and gives its id. */
    async orderIs(state: string) {
      await expect(part('order-state')).toHaveText(state);
      await expect(page).toHaveURL(/\/orders\/\w+/);
      return new URL(page.url()).pathname.split('/').pop();
    },
    /** Reopens the app with no signal, once the browser has kept it. */
    async restartOffline() {
      await expect
        .poll(() =>
          page.evaluate(async () => (await navigator.serviceWorker.getRegistration())?.active?.state),
        )
        .toBe('activated');
      await page.context().setOffline(true);
      await page.reload();
    },
  };
}

/** A new customer, signed in, at Checkout with a new product in the cart. */
export async function atCheckout(page: Page, shop, { qty = 1, ...fields } = {}) {
  const [phone, product, customer] = [phoneOf(page), await shop.product(fields), await shop.customer()];
  await phone.signIn(customer);
  await phone.add(product, qty);
  await phone.checkOut();
  await expect(phone.pay).toBeVisible();
  return { phone, product, customer };
}

export const anAddress = {
  ...{ label: 'Taller', recipient: 'Cliente de prueba', street: 'Av. Juárez', extNumber: '120' },
  ...{ neighborhood: 'Centro', postalCode: '27000', town: 'Torreón', state: 'Coahuila', phone: '8710000000' },
};
export const aTaxProfile = {
  rfc: 'EKU9003173C9',
  legalName: 'TALLER DE PRUEBA',
  taxRegime: '601',
  postalCode: '27000',
  cfdiUse: 'G03',
};

export const advance = (shop, id: string, to: string, more = {}) =>
  shop.manager.call(adminApi.advanceOrder, { params: { id }, body: { to, ...more } });

export const available = async (shop, { id }) =>
  (await shop.guest.call(api.getProduct, { params: { id } })).availableQty;

/** Changes a product's price and waits until customers are shown it. */
export async function reprice(shop, product, priceCents: number) {
  const params = { id: product.id };
  await shop.manager.call(adminApi.updateProduct, { params, body: { ...product, priceCents } });
  await expect
    .poll(async () => (await shop.guest.call(api.getProduct, { params })).priceCents)
    .toBe(priceCents);
}

/** What matches `pattern` in the demo's newest message to that phone or e-mail. */
export async function readMessage(shop, recipient: string, pattern: RegExp) {
  const find = async () => {
    const { items } = await shop.manager.call(adminApi.listOutbox);
    return items
      .filter((message) => message.recipient.endsWith(recipient))
      .map(({ body }) => pattern.exec(body)?.[0])
      .find(Boolean);
  };
  await expect.poll(find).toBeTruthy();
  return find();
}
