import { expect, expectAccessible, test } from '../support';
import { atCheckout } from '../support/phone';

test('local delivery is offered in a served town, and only parcel quotes outside', async ({ page, shop }) => {
  const { phone } = await atCheckout(page, shop);
  async function saveAddress(name, postalCode, state, more = {}) {
    await phone.button('Add an address').click();
    await phone.fill({
      'Address name': name,
      'Postal code': postalCode,
      Street: 'Av. Juárez',
      Number: '120',
    });
    await expect(phone.field('State')).toHaveValue(state);
    await phone.fill({ Neighborhood: 'Centro', Phone: '+52 871 123 4567', ...more });
    await expectAccessible(page);
    await phone.button('Save').click();
  }
  await phone.radio(/^Deliver to an address/).click();

  await saveAddress('Taller', '35150', 'Durango');
  await expect(phone.radio(/^Local delivery/)).toBeChecked();
  await expect(phone.text(/35150 Lerdo/)).toBeVisible();

  await phone.button('Change address').click();
  await saveAddress('Obra', '44100', 'Jalisco', { Town: 'Guadalajara' });
  await expect(phone.text(/44100 Guadalajara/)).toBeVisible();
  await expect(phone.radio(/^(DHL|FedEx|Estafeta) .*Arrives in \d.*\$/)).toHaveCount(3);
  await expect(phone.radio(/^Local delivery/)).toHaveCount(0);
  await expectAccessible(page);

  await phone.radio(/^DHL/).click();
  await phone.typeCard();
  await phone.pay.click();
  await phone.orderIs('Paid');
  await expect(phone.text('DHL')).toBeVisible();
});
