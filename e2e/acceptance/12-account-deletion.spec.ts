import { api } from '@ferreteria/contract';
import { expect, expectAccessible, test } from '../support';
import { anAddress, aTaxProfile, phoneOf } from '../support/phone';

test('deleting the account removes what it saved, signs out, and its e-mail no longer signs in', async ({
  page,
  shop,
}) => {
  const phone = phoneOf(page);
  const customer = await shop.customer();
  await customer.call(api.createAddress, { body: anAddress });
  await customer.call(api.createTaxProfile, { body: aTaxProfile });
  await customer.buy([await shop.product()], { saveCard: true });
  await phone.signIn(customer);
  await phone.tab('Account').click();
  await expectAccessible(page);

  await phone.button('Delete my account').click();
  await expect(phone.button('Delete my account')).toBeDisabled();
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await expectAccessible(page);
  await phone.button('Delete my account').click();

  await expect(phone.text('Your account was deleted')).toBeVisible();
  await phone.button('Sign in').click();
  await phone.enterAs(customer);
  await expect(phone.text('The e-mail or password does not match')).toBeVisible();
  expect((await customer.send(api.listAddresses)).status).toBe(401);

  const { accessToken } = await shop.guest.call(api.register, {
    body: { email: customer.email, password: customer.password, name: 'Otra cuenta' },
  });
  for (const saved of [api.listAddresses, api.listCards, api.listTaxProfiles, api.listOrders]) {
    expect(
      (await shop.guest.call(saved, { headers: { authorization: `Bearer ${accessToken}` } })).items,
    ).toEqual([]);
  }
});
