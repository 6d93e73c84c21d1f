import { adminApi } from '@ferreteria/contract/admin';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { openStore } from '../testing';
import { invoiceFiles } from '../testing/invoice-files';

const formula = '=SUM(A1:A9) <b>&"Peña" 🔧';

/** Two sales in the last hour of January by the store's clock, then a sale and a refund in the first hour of February. */
async function tradeAcrossMidnight() {
  const store = await openStore();
  await store.settings({ timeZone: 'America/Monterrey', rfc: '' });
  store.clock.set('2027-02-01T05:55:00Z');
  const [accountant, customer] = [await store.staff('accountant'), await store.shopper()];
  const washer = await store.stock({ name: 'Rondana', priceCents: 35, qty: 1000 });
  const hammer = await store.stock({ priceCents: 18_901, at: 'Lerdo' });

  const invoiced = await customer.buy(
    { ...washer, qty: 999 },
    { taxProfileId: (await customer.taxProfile({ legalName: formula })).id },
  );
  await accountant.call(adminApi.issueInvoice, { params: invoiced, body: invoiceFiles('349.65') });
  const regretted = await customer.buy(hammer, { pickup: 'Lerdo' });
  await customer.buy(hammer, { pickup: 'Lerdo', payment: 'cash_voucher' });
  store.clock.set('2027-02-01T06:00:00Z');
  await customer.cancel(regretted);
  await customer.buy({ ...hammer, qty: 2 }, { pickup: 'Lerdo' });

  async function month(name, language = 'en') {
    const sheets = await readWorkbook(
      await accountant.call(adminApi.downloadMonth, { params: { month: name }, query: { language } }),
    );
    return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(1)]));
  }
  return { store, accountant, washer, hammer, invoiced, month };
}

test("months are cut at the store's midnight, and each summary is the sum of its rows", async () => {
  const { month } = await tradeAcrossMidnight();

  const [january, february] = [await month('2027-01'), await month('2027-02')];

  expect(january.Payments.map((row) => row.slice(-3))).toEqual([
    [301.42, 48.23, 349.65],
    [162.94, 26.07, 189.01],
  ]);
  expect(january.Summary).toEqual([
    ['Payments invoiced', 1, 301.42, 48.23, 349.65],
    ['Payments not invoiced', 1, 162.94, 26.07, 189.01],
    ['Refunds', 0, 0, 0, 0],
    ['Net', 2, 464.36, 74.3, 538.66],
  ]);
  expect(february.Refunds.map((row) => row.slice(-3))).toEqual([[-162.94, -26.07, -189.01]]);
  expect(february.Summary.at(-1)).toEqual(['Net', 2, 162.94, 26.07, 189.01]);
});

test("the workbook shows the store's time, and a customer's text stays text", async () => {
  const { month } = await tradeAcrossMidnight();

  const [first] = (await month('2027-01', 'es')).Pagos;

  expect(Math.round(first[0].getTime() / 60_000) * 60_000).toBe(Date.parse('2027-01-31T23:55Z'));
  expect(first).toEqual(expect.arrayContaining(['Centro', 'Tarjeta', '04', 'Emitida', formula]));
});

test('the overview tells the same payments by day, branch and method, and warns of what is running out', async () => {
  const { store, accountant, washer, hammer } = await tradeAcrossMidnight();

  const overview = await accountant.call(adminApi.getOverview, { query: { days: '3' } });

  expect(overview).toMatchObject({
    orders: 3,
    salesCents: 91_668,
    refundedCents: 18_901,
    byDay: [
      { date: '2027-01-30', salesCents: 0 },
      { date: '2027-01-31', salesCents: 53_866 },
      { date: '2027-02-01', salesCents: 37_802 },
    ],
    byMethod: [
      { method: 'card', salesCents: 91_668 },
      { method: 'cash_voucher', salesCents: 0 },
    ],
    topProducts: [
      { productId: hammer.id, qty: 2, salesCents: 37_802 },
      { productId: washer.id, qty: 999 },
    ],
    lowStock: [{ productId: washer.id, soldQty: 999, availableQty: 1 }],
  });
  expect(overview.byBranch).toContainEqual({
    branchId: store.branch('Lerdo'),
    orders: 2,
    salesCents: 56_703,
  });
});

test('a new IVA rate applies to later orders, and leaves earlier months and invoices as they were', async () => {
  const { store, accountant, hammer, invoiced, month } = await tradeAcrossMidnight();
  const january = await month('2027-01');

  await store.settings({ ivaPercent: 8 });
  await (await store.shopper()).buy(hammer, { pickup: 'Lerdo' });

  expect(await month('2027-01')).toEqual(january);
  expect((await month('2027-02')).Payments.map((row) => row.slice(-3))).toEqual([
    [325.88, 52.14, 378.02],
    [175.01, 14, 189.01],
  ]);
  expect(await accountant.call(adminApi.getInvoiceSheet, { params: invoiced })).toMatchObject({
    ivaCents: 4823,
  });
});
