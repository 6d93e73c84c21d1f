import { expect, expectAccessible, test } from '../support';
import { atCheckout } from '../support/phone';

test('an invalid RFC blocks Pay with a field error; a valid profile requests the invoice', async ({
  page,
  shop,
}) => {
  const { phone } = await atCheckout(page, shop);
  await phone.typeCard();

  await page.getByRole('switch', { name: 'I want an invoice' }).click();
  await phone.fill({ RFC: 'ABC123', 'Legal name': 'TALLER DE PRUEBA', 'Fiscal postal code': '27000' });
  await expect(phone.text(/^An RFC has 3 or 4 letters/)).toBeVisible();
  await expect(phone.pay).toBeDisabled();
  await expectAccessible(page);

  await phone.fill({ RFC: 'oño 120726-rx3' });
  await phone.button('Tax regime').click();
  await expect(phone.radio(/^Sueldos y Salarios/)).toHaveCount(0);
  await phone.radio(/^General de Ley/).click();
  await phone.pay.click();

  await phone.orderIs('Paid');
  await expect(phone.text('Invoice requested')).toBeVisible();
  await expect(phone.text(/OÑO120726RX3 · Gastos en general/)).toBeVisible();
});
