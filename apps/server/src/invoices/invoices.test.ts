import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { minuteMs, splitIva } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { openStore } from '../testing';
import { invoiceFiles } from '../testing/invoice-files';

async function openBooks() {
  const store = await openStore();
  await store.settings({ rfc: 'H&E951128469', timeZone: 'America/Monterrey' });
  const [accountant, manager, customer] = [
    await store.staff('accountant'),
    await store.staff('manager'),
    await store.shopper(),
  ];
  const taxProfileId = (await customer.taxProfile()).id;
  const hammer = await store.stock({ priceCents: 18_900, qty: 50 });
  return {
    store,
    accountant,
    manager,
    customer,
    taxProfileId,
    hammer,
    buy: (items = hammer, options = {}) => customer.buy(items, { taxProfileId, ...options }),
    queue: async (view = 'requested') =>
      (await accountant.call(adminApi.listInvoices, { query: { view } })).items,
    sheet: ({ id }) => accountant.call(adminApi.getInvoiceSheet, { params: { id } }),
    issue: ({ id }, body) => accountant.send(adminApi.issueInvoice, { params: { id }, body }),
    refundOne: ({ id, lines }) =>
      manager.call(adminApi.refundLine, {
        params: { id },
        body: { lineId: lines[0].id, qty: 1, refundedQty: 0, reason: 'Faltante', missing: false },
      }),
  };
}

test("the queue holds paid orders only, due at the end of the store's month", async () => {
  const { store, customer, buy, queue, hammer } = await openBooks();
  store.clock.set('2021-02-01T05:30:00Z');
  const paid = await buy();
  await buy(hammer, { payment: 'cash_voucher' });
  await customer.cancel(await buy());

  expect(await queue()).toMatchObject([
    { orderId: paid.id, totalCents: 18_900, dueAt: '2021-02-01T05:59:59.999Z' },
  ]);
});

test('base and IVA add up to the charge on every line and in all, shipping included', async () => {
  const { store, customer, buy, sheet } = await openBooks();
  await store.settings({ deliveryFeeCents: 9900, freeDeliveryFromCents: null });
  const washers = { ...(await store.stock({ priceCents: 35, qty: 999, satKey: '31161800' })), qty: 999 };
  const pennies = await Promise.all(
    [3, 3, 3].map((priceCents) => store.stock({ priceCents, unit: 'Metro' })),
  );
  const delivery = {
    fulfilment: 'local',
    addressId: (await customer.address()).id,
    shippingCents: 9900,
    card: '4000056655665556',
  };

  const { lines, ...whole } = await sheet(await buy([washers, ...pennies], delivery));

  expect(whole).toMatchObject({ totalCents: 44_874, ...splitIva(44_874, 16), paymentForm: '28' });
  for (const column of ['baseCents', 'ivaCents', 'totalCents'])
    expect(lines.reduce((sum, line) => sum + line[column], 0)).toBe(whole[column]);
  expect(lines[0]).toMatchObject({
    qty: 999,
    unitValue: '0.301722',
    baseCents: 30_142,
    ivaCents: 4823,
    satKey: '31161800',
  });
  expect(lines.map(({ satUnit }) => satUnit)).toEqual(['H87', 'MTR', 'MTR', 'MTR', 'E48']);
});

test('an issued invoice is downloaded by its owner alone, through links that expire', async () => {
  const { store, customer, buy, issue, queue } = await openBooks();
  const order = await buy();
  const files = invoiceFiles('189.00');
  expect((await issue(order, files)).status).toBe(204);

  const { pdfUrl, xmlUrl } = await customer.call(api.getInvoice, { params: order });
  for (const [url, sent] of [
    [pdfUrl, files.pdf],
    [xmlUrl, files.xml],
  ]) {
    const response = await fetch(store.url + url);
    expect(response.headers.get('content-disposition')).toMatch(/^attachment; filename="factura-/);
    expect(Buffer.from(await response.arrayBuffer()).toString('base64')).toBe(sent);
  }
  expect((await customer.order(order)).events.at(-1)?.kind).toBe('invoice_issued');
  expect([await queue(), await queue('issued')]).toMatchObject([[], [{ orderId: order.id }]]);
  expect((await issue(order, invoiceFiles('189.00'))).code).toBe('wrong_state');

  expect((await (await store.customer()).send(api.getInvoice, { params: order })).status).toBe(404);
  expect(
    (await store.guest.send(api.downloadInvoiceFile, { query: { token: customer.accessToken } })).status,
  ).toBe(403);
  store.clock.advance(6 * minuteMs);
  expect((await fetch(store.url + pdfUrl)).status).toBe(403);
});

test("a file that is not this order's stamped CFDI is refused with the reason", async () => {
  const { buy, issue, queue } = await openBooks();
  const uuid = 'ad662d33-6934-459c-a128-bdf0393f0f44';
  await issue(await buy(), invoiceFiles('189.00', { uuid }));
  const order = await buy();
  const edited = (from, to) => invoiceFiles('189.00', { edit: (xml) => xml.replace(from, to) });

  for (const [reason, files] of [
    ['not_xml', edited('</cfdi:Comprobante>', '')],
    ['not_xml', edited('?>', '?><!DOCTYPE Comprobante>')],
    ['not_cfdi_4', edited('cfd/4', 'cfd/3')],
    ['not_income', edited('="I"', '="E"')],
    ['not_pesos', edited('MXN', 'USD')],
    ['not_stamped', edited(/<tfd:.*?>/, '')],
    ['wrong_issuer', invoiceFiles('189.00', { issuer: 'CACX7605101P8' })],
    ['wrong_rfc', invoiceFiles('189.00', { rfc: 'CACX7605101P8' })],
    ['wrong_total', invoiceFiles('189.03')],
    ['wrong_total', invoiceFiles('')],
    ['uuid_used', invoiceFiles('189.00', { uuid: uuid.toUpperCase() })],
    ['not_pdf', { ...invoiceFiles('189.00'), pdf: btoa('<html>') }],
  ]) {
    expect((await issue(order, files)).body.error?.details.reason).toBe(reason);
  }
  expect(await queue()).toMatchObject([{ orderId: order.id }]);
});

test('another prefix, a byte-order mark and a cent of rounding are all accepted', async () => {
  const { buy, issue } = await openBooks();

  const files = invoiceFiles('189.010000', { edit: (xml) => `\ufeff${xml.replaceAll('cfdi', 'c4')}` });

  expect((await issue(await buy(), files)).status).toBe(204);
});

test('a refund lowers an invoice not yet issued, and calls for a credit note on one that is', async () => {
  const { accountant, hammer, buy, issue, sheet, queue, refundOne } = await openBooks();
  const [early, late] = [await buy({ ...hammer, qty: 3 }), await buy({ ...hammer, qty: 3 })];
  await refundOne(early);
  expect(await sheet(early)).toMatchObject({ totalCents: 37_800, lines: [{ qty: 2 }] });
  expect((await issue(early, invoiceFiles('378.00'))).status).toBe(204);
  await issue(late, invoiceFiles('567.00'));
  await refundOne(late);
  const credit = (amountCents) =>
    accountant.send(adminApi.recordCreditNote, { params: late, body: { amountCents } });

  expect(await queue('credit_due')).toMatchObject([{ orderId: late.id, creditDueCents: 18_900 }]);
  expect([await credit(100), await credit(18_900), await credit(18_900)].map(({ status }) => status)).toEqual(
    [409, 204, 409],
  );
  expect(await queue('credit_due')).toEqual([]);
});

test('a failed invoice tells the customer why, and returns to the queue with corrected data', async () => {
  const { accountant, customer, buy, queue } = await openBooks();
  const order = await buy();
  const corrected = {
    params: order,
    body: { taxProfileId: (await customer.taxProfile({ postalCode: '27100' })).id },
  };
  expect((await customer.send(api.requestInvoice, corrected)).code).toBe('invoice_not_allowed');

  await accountant.call(adminApi.failInvoice, {
    params: order,
    body: { reason: 'El código postal no coincide' },
  });
  expect((await customer.order(order)).invoice).toMatchObject({
    status: 'failed',
    reason: 'El código postal no coincide',
  });
  await customer.call(api.requestInvoice, corrected);
  await customer.call(api.requestInvoice, corrected);

  expect(await queue()).toMatchObject([{ reason: null, taxData: { postalCode: '27100' } }]);
  expect((await customer.order(order)).events.slice(-2).map(({ kind }) => kind)).toEqual([
    'invoice_failed',
    'invoice_requested',
  ]);
});

test('an invoice can be asked for after purchase only where the store allows it, and only for a sale that stands', async () => {
  const { store, customer, hammer, taxProfileId } = await openBooks();
  const [kept, cancelled] = [await customer.buy(hammer), await customer.cancel(await customer.buy(hammer))];
  const ask = async (order) =>
    (await customer.send(api.requestInvoice, { params: order, body: { taxProfileId } })).status;
  expect(await ask(kept)).toBe(409);

  await store.settings({ invoiceAfterPurchase: true });

  expect([await ask(kept), await ask(cancelled)]).toEqual([200, 409]);
});

test('a long queue takes no more queries than a short one', async () => {
  const { store, buy, queue } = await openBooks();
  await buy();
  const forOne = await store.countQueries(queue);
  for (let more = 0; more < 4; more++) await buy();

  expect(await store.countQueries(queue)).toBe(forOne);
});
