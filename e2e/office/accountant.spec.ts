import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, expectAccessible, test } from '../support';

const cfdi = (total: string) => `<?xml version="1.0" encoding="UTF-8"?>
<cfdi:Comprobante xmlns:cfdi="http://www.sat.gob.mx/cfd/4" Version="4.0" TipoDeComprobante="I" Moneda="MXN" Total="${total}">
<cfdi:Emisor Rfc="FYU610101AB1"/><cfdi:Receptor Rfc="EKU9003173C9"/><cfdi:Complemento>
<tfd:TimbreFiscalDigital xmlns:tfd="http://www.sat.gob.mx/TimbreFiscalDigital" UUID="${crypto.randomUUID()}"/></cfdi:Complemento></cfdi:Comprobante>`;

test('an accountant issues an invoice, is told of a credit note and downloads the month', async ({
  shop,
  office,
}) => {
  const customer = await shop.customer();
  const profile = await customer.call(api.createTaxProfile, {
    body: {
      rfc: 'EKU9003173C9',
      legalName: 'EMPRESA DE PRUEBA',
      taxRegime: '601',
      postalCode: '27000',
      cfdiUse: 'G03',
    },
  });
  const order = await customer.buy([{ ...(await shop.product({ priceCents: 11_600 })), qty: 2 }], {
    taxProfileId: profile.id,
  });
  const page = await office('accountant');
  const dialog = page.getByRole('dialog');
  async function attach(total: string) {
    await dialog
      .locator('input[accept=".xml"]')
      .setInputFiles({ name: `${total}.xml`, mimeType: 'text/xml', buffer: Buffer.from(cfdi(total)) });
    await dialog.getByRole('button', { name: 'Attach invoice' }).click();
  }

  await page.getByRole('link', { name: order.number }).click();
  await expect(page.getByRole('region', { name: 'Lines' })).toContainText(
    'Subtotal$200.00IVA$32.00Total$232.00',
  );
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Attach invoice' }).click();
  await dialog
    .locator('input[accept=".pdf"]')
    .setInputFiles({ name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n%%EOF') });
  await attach('999.00');
  await expect(dialog).toContainText("The total is not this order's.");
  await attach('232.00');
  await expect(page.getByText('Issued', { exact: true })).toBeVisible();

  await shop.manager.call(adminApi.refundLine, {
    params: order,
    body: { lineId: order.lines[0].id, qty: 1, refundedQty: 0, reason: 'Faltó', missing: false },
  });
  await page.goto('/admin/invoices?view=credit_due');
  await page.getByRole('link', { name: order.number }).click();
  await expect(page.getByText('a credit note for $116.00 is due')).toBeVisible();
  await page.getByRole('button', { name: 'Credit note issued' }).click();
  await dialog.getByRole('button', { name: 'Credit note issued' }).click();
  await expect(page.getByText('is due')).toHaveCount(0);

  await page.getByRole('link', { name: 'Overview' }).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download spreadsheet' }).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/\d{4}-\d\d\.xlsx$/);
});
