import { expect, test } from 'vitest';
import { openStripe } from '../../testing/gateways';
import { stripeGateway } from '.';

test.each([
  ['4000000000000069', 'expired_card'],
  ['4000000000000127', 'incorrect_cvc'],
  ['4000000000009979', 'declined'],
  ['378282246310005', 'declined'],
])('card %s is declined as %s', async (number, reason) => {
  const { gateway, byCard } = await openStripe();
  expect(await gateway.charge(await byCard(number))).toMatchObject({ status: 'declined', reason });
});

test('the chosen plan reaches Stripe, and a card without it is not charged in one payment instead', async () => {
  const { fake, gateway, byCard, planCard } = await openStripe();

  await gateway.charge(await byCard(planCard, { installments: 6 }));
  const foreign = await gateway.charge(await byCard('4242424242424242', { installments: 6 }));

  expect(foreign).toMatchObject({ status: 'declined', reason: 'installments_unavailable' });
  expect(fake.intents()).toMatchObject([{ status: 'succeeded', months: 6 }, { status: 'canceled' }]);
});

test('a saved card serves no other customer, even one who knows its token', async () => {
  const { gateway, byCard } = await openStripe();
  const request = await byCard();
  await gateway.saveCard(request.source.token, 'otro');

  expect(await gateway.charge(request)).toMatchObject({ status: 'declined' });
  expect(await gateway.saveCard(request.source.token, request.customerId)).toBeNull();
});

test('a charge whose reply was lost is found behind a page of newer ones, and repeating it charges nothing', async () => {
  const { fake, gateway, byCard, inCash } = await openStripe();
  const request = await byCard(undefined, { keep: true });
  fake.loseReplies(/confirm$/);
  await expect(gateway.charge(request)).rejects.toThrow(/connection/i);
  fake.loseReplies(null);
  for (let later = 0; later < 101; later++) await gateway.charge(inCash());

  expect(await gateway.findCharge(request)).toMatchObject({ status: 'approved' });
  expect(await gateway.charge(request)).toMatchObject({ status: 'approved' });
  expect(fake.intents().filter(({ status }) => status === 'succeeded')).toHaveLength(1);
});

test('a refund retried after Stripe has forgotten its key is paid once', async () => {
  const { fake, gateway, byCard } = await openStripe();
  const { reference } = await gateway.charge(await byCard());
  const refund = { refundId: 'a', reference, amountCents: 1000 };
  await gateway.refund(refund);
  fake.forgetKeys();

  expect(await gateway.refund(refund)).toBe('refunded');
  expect(fake.intents()).toMatchObject([{ refundedCents: 1000 }]);
});

test('a voucher ends at 23:59 in Mexico City, and Friday’s cash may be reported until Monday night', async () => {
  const { gateway, inCash } = await openStripe(Date.parse('2027-01-05T20:00-06:00'));
  const expiresAt = Date.parse('2027-01-08T23:59:59-06:00');

  expect(await gateway.charge(inCash())).toMatchObject({ voucher: { expiresAt } });
  expect(gateway.voucherConfirmedBy(expiresAt)).toBe(Date.parse('2027-01-11T23:59:59-06:00'));
});

test('an expired voucher is undecided until Stripe gives it up', async () => {
  const { fake, gateway, inCash } = await openStripe();
  const request = inCash();
  const { reference } = await gateway.charge(request);

  fake.expireVoucher(reference);
  expect(await gateway.cancelCharge(request)).toMatchObject({ status: 'pending' });
  fake.giveUpOnVoucher(reference);
  expect(await gateway.findCharge(request)).toMatchObject({ status: 'void' });
});

test('a voucher for a payer without a surname is declined, not left pending', async () => {
  const { gateway, inCash } = await openStripe();
  expect(await gateway.charge(inCash('Cliente'))).toMatchObject({ status: 'declined' });
});

test('a wrong secret key is a failure, not a decline', async () => {
  const { fake, byCard } = await openStripe();
  const gateway = stripeGateway({ ...fake.settings, secretKey: 'sk_test_revoked' }, { publicUrl: fake.url });
  await expect(gateway.charge(await byCard())).rejects.toMatchObject({ statusCode: 401 });
});

test('a signed webhook names its charge, and an altered or unsigned one is refused', async () => {
  const { fake, gateway, inCash } = await openStripe();
  const { attemptId, reference } = await gateway.charge(inCash());
  const { bytes, headers } = fake.complete(reference);
  const altered = Buffer.from(bytes.toString().replace('360000', '990000'));

  expect(await gateway.readNotice(bytes, headers)).toEqual({ attemptId, reference });
  await expect(gateway.readNotice(altered, headers)).rejects.toMatchObject({ code: 'invalid_request' });
  await expect(gateway.readNotice(bytes, {})).rejects.toMatchObject({ code: 'invalid_request' });
});
