import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';
import { atCheckout, phoneOf, reprice } from '../support/phone';

const ordersOf = async (customer) => (await customer.call(api.listOrders)).items;

test('a declined card says why and keeps the cart; another card then pays', async ({ page, shop }) => {
  const { phone, customer } = await atCheckout(page, shop);
  await phone.pay.click();
  await expect(phone.text('Check the card number')).toBeVisible();

  await phone.typeCard('4000000000009995');
  await phone.pay.click();
  await expect(phone.text('The card has insufficient funds')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await phone.typeCard('5555555555554444');
  await phone.pay.click();
  await phone.orderIs('Paid');
});

for (const [answer, ending] of [
  ['Approve', /^Pickup code$/],
  ['Reject', /not confirmed with the bank/],
]) {
  test(`the bank's challenge, answered "${answer}", is heard by the app`, async ({ page, shop }) => {
    const { phone } = await atCheckout(page, shop);
    await phone.typeCard('4000000000003220');
    await phone.pay.click();
    await expect(phone.button('Confirm with my bank')).toBeVisible();
    await expectAccessible(page);

    const [bank] = await Promise.all([
      page.context().waitForEvent('page'),
      phone.button('Confirm with my bank').click(),
    ]);
    await bank.getByRole('button', { name: answer }).click();

    await expect(phone.text(ending)).toBeVisible();
  });
}

test('a gateway that times out is polled until the order is paid', async ({ page, shop }) => {
  const { phone, customer } = await atCheckout(page, shop);
  await phone.typeCard('4000000000000259');
  await phone.pay.click();

  await expect(phone.part('order-state')).toHaveText('Paid', { timeout: 120_000 });
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a price that changes before Pay charges nothing until the new total has been seen', async ({
  page,
  shop,
}) => {
  const { phone, product, customer } = await atCheckout(page, shop);
  await phone.typeCard();
  await reprice(shop, product, 20_000);

  await phone.pay.click();
  await expect(phone.text('Up from $189.00 to $200.00')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);

  await phone.button('Pay $200.00').click();
  await phone.orderIs('Paid');
  expect(await ordersOf(customer)).toMatchObject([{ totalCents: 20_000 }]);
});

test('when the reply is lost and the app reopened, it finds the order and charges nothing more', async ({
  page,
  shop,
}) => {
  const { phone, customer } = await atCheckout(page, shop);
  await page.route('**/api/order-keys/*', (route) => route.abort());
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()));
  await phone.typeCard();
  await phone.pay.click();
  await expect(phone.text(/We do not know yet whether your payment arrived/)).toBeVisible();

  const reopened = await page.context().newPage();
  await page.close();
  await reopened.goto('/cart');

  await expect(phoneOf(reopened).heading('Your cart is empty')).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([{ state: 'paid' }]);
});

test('an order that never arrived is sent again only by a tap', async ({ page, shop }) => {
  const { phone, customer } = await atCheckout(page, shop);
  await page.route('**/api/orders', (route) => route.abort(), { times: 1 });
  await phone.typeCard();
  await phone.pay.click();
  await expect(phone.heading('Your order did not reach us')).toBeVisible();

  await page.reload();
  await expect(phone.heading('Your order did not reach us')).toBeVisible();
  expect(await ordersOf(customer)).toEqual([]);
  await phone.button('Send it again $189.00').click();

  await phone.orderIs('Paid');
});

test('an order that arrives late, after the customer went back and paid again, is charged once', async ({
  page,
  shop,
}) => {
  const { phone, customer } = await atCheckout(page, shop);
  await page.route('**/api/orders', (route) => route.abort(), { times: 1 });
  const sending = page.waitForRequest('**/api/orders');
  await phone.typeCard();
  await phone.pay.click();
  const late = await sending;
  await phone.button('Review my order').click();
  await phone.typeCard();
  const headers = { 'idempotency-key': late.headers()['idempotency-key'] };
  await customer.call(api.placeOrder, { headers, body: late.postDataJSON() });

  await phone.pay.click();

  await phone.orderIs('Paid');
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('signing out with a payment in progress asks first', async ({ page, shop }) => {
  const { phone } = await atCheckout(page, shop);
  await page.route('**/api/orders', (route) => route.abort());
  await phone.typeCard();
  await phone.pay.click();
  await expect(phone.heading('Your order did not reach us')).toBeVisible();
  await page.goto('/account');

  await phone.button('Sign out').click();

  await expect(page.getByRole('dialog')).toContainText('It may still be charged');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.button('Sign out')).toHaveCount(0);
});

test('an unpaid voucher opens at the till with no signal, after a restart', async ({ page, shop }) => {
  const { phone } = await atCheckout(page, shop);
  await phone.radio(/^Cash voucher/).click();
  await phone.pay.click();
  const voucher = await phone.part('voucher').innerText();

  await phone.restartOffline();
  await phone.button('Back').click();
  await phone.part('order-row').getByRole('link').click();

  await expect(phone.text("You're offline")).toBeVisible();
  await expect(phone.part('voucher')).toHaveText(voucher, { useInnerText: true });
  await expect(page.getByRole('img', { name: 'Voucher barcode' })).toBeVisible();
});

test('cancelling a paid order asks first, and shows the refund', async ({ page, shop }) => {
  const phone = phoneOf(page);
  const customer = await shop.customer();
  const { id } = await customer.buy([await shop.product()]);
  await phone.signIn(customer);
  await page.goto(`/orders/${id}`);

  await phone.button('Cancel order').click();
  await expect(phone.text(/We refund \$189\.00/)).toBeVisible();
  await phone.button('Yes, cancel it').click();

  await phone.orderIs('Cancelled');
  await expect(phone.text('Refunded')).toBeVisible();
  await expect(phone.text('-$189.00')).toBeVisible();
});
