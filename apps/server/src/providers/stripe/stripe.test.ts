import { expect, test } from 'vitest';
import { newId } from '../../platform';
import { startFakeStripe } from '../../testing/fakes/stripe';
import { stripeGateway } from '.';

async function openStripe(now = Date.now()) {
  const fake = await startFakeStripe({ now: () => now });
  const gateway = stripeGateway(fake.settings);
  const attempt = (amountCents: number) => ({
    attemptId: newId(),
    amountCents,
    description: 'Pedido 1',
    createdAt: now,
    reference: null,
  });
  const byCard = (number: string, more = {}) => ({
    ...attempt(360_000),
    method: 'card' as const,
    token: fake.tokenize(number),
    installments: 1,
    keepCard: false,
    returnUrl: 'http://127.0.0.1/orders',
    ...more,
  });
  const inCash = (name = 'Cliente Prueba') => ({
    ...attempt(50_000),
    method: 'cash_voucher' as const,
    payer: { name, email: 'cliente@example.com' },
  });
  async function referenceOf(request: Parameters<typeof gateway.charge>[0]) {
    return (await gateway.charge(request)).reference ?? '';
  }
  return { fake, gateway, byCard, inCash, referenceOf };
}

test.each([
  ['4000000000009995', 'insufficient_funds'],
  ['4000000000000069', 'expired_card'],
  ['4000000000000127', 'incorrect_cvc'],
  ['4000000000009979', 'declined'],
  ['378282246310005', 'declined'],
])('card %s is declined as %s', async (number, reason) => {
  const { gateway, byCard } = await openStripe();
  expect(await gateway.charge(byCard(number))).toMatchObject({ status: 'declined', reason });
});

test('the chosen plan reaches Stripe, and a card without it is not charged in one payment instead', async () => {
  const { fake, gateway, byCard } = await openStripe();

  const mexican = await gateway.charge(byCard('4000004840000008', { installments: 6 }));
  const foreign = await gateway.charge(byCard('4242424242424242', { installments: 6 }));

  expect(mexican).toMatchObject({ status: 'approved', amountCents: 360_000 });
  expect(foreign).toMatchObject({ status: 'declined', reason: 'installments_unavailable' });
  expect(fake.intents()).toMatchObject([{ status: 'succeeded', months: 6 }, { status: 'canceled' }]);
});

test('a charge whose reply was lost is found behind a page of newer ones, and repeating it charges nothing', async () => {
  const { fake, gateway, byCard, inCash } = await openStripe();
  const request = byCard('4242424242424242', { keepCard: true });
  fake.loseReplies(/confirm$/);
  await expect(gateway.charge(request)).rejects.toThrow(/connection/i);
  fake.loseReplies(null);
  for (let later = 0; later < 101; later++) await gateway.charge(inCash());

  expect(await gateway.lookUp(request)).toMatchObject({ status: 'approved' });
  expect(await gateway.charge(request)).toMatchObject({ status: 'approved' });
  expect(fake.intents().filter(({ status }) => status === 'succeeded')).toHaveLength(1);
});

test('a refund retried after Stripe has forgotten its key is paid once', async () => {
  const { fake, gateway, byCard, referenceOf } = await openStripe();
  const refund = { id: newId(), reference: await referenceOf(byCard('4242424242424242')), amountCents: 1000 };
  await gateway.refund(refund);
  fake.forgetKeys();

  expect(await gateway.refund(refund)).toBe('refunded');
  expect(fake.intents()).toMatchObject([{ refundedCents: 1000 }]);
});

test('a voucher ends at 23:59 in Mexico City, and Friday’s cash may be reported until Monday night', async () => {
  const { gateway, inCash } = await openStripe(Date.parse('2027-01-05T20:00-06:00'));
  const expiresAt = Date.parse('2027-01-08T23:59:59-06:00');

  expect(await gateway.charge(inCash())).toMatchObject({ status: 'awaiting_cash', expiresAt });
  expect(gateway.cashConfirmedBy(expiresAt)).toBe(Date.parse('2027-01-11T23:59:59-06:00'));
});

test('a voucher cannot be cancelled, and its cash can be reported after it expired', async () => {
  const { fake, gateway, inCash, referenceOf } = await openStripe();
  const request = inCash();
  const reference = await referenceOf(request);

  expect(await gateway.cancel(request)).toMatchObject({ status: 'awaiting_cash' });
  fake.expireVoucher(reference);
  expect(await gateway.cancel(request)).toMatchObject({ status: 'unknown' });
  fake.complete(reference);
  expect(await gateway.lookUp(request)).toMatchObject({ status: 'approved', card: null });
});

test('a voucher that nobody paid ends void', async () => {
  const { fake, gateway, inCash, referenceOf } = await openStripe();
  const request = inCash();
  fake.giveUpOnVoucher(await referenceOf(request));
  expect(await gateway.lookUp(request)).toMatchObject({ status: 'void' });
});

test('a voucher for a payer without a surname is declined, not left pending', async () => {
  const { gateway, inCash } = await openStripe();
  expect(await gateway.charge(inCash('Cliente'))).toMatchObject({ status: 'declined' });
});

test('a wrong secret key is a failure, not a decline', async () => {
  const { fake, byCard } = await openStripe();
  const gateway = stripeGateway({ ...fake.settings, secretKey: 'sk_test_revoked' });
  await expect(gateway.charge(byCard('4242424242424242'))).rejects.toMatchObject({ statusCode: 401 });
});

test('a signed webhook names its charge, and an altered or unsigned one is refused', async () => {
  const { fake, gateway, inCash, referenceOf } = await openStripe();
  const request = inCash();
  const reference = await referenceOf(request);
  const { body, signature } = fake.complete(reference);
  const altered = Buffer.from(body.toString().replace('50000', '90000'));

  expect(await gateway.readWebhook(body, signature)).toEqual({ attemptId: request.attemptId, reference });
  await expect(gateway.readWebhook(altered, signature)).rejects.toMatchObject({ code: 'invalid_request' });
  await expect(gateway.readWebhook(body, '')).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a dispute names its charge, which then reads as disputed', async () => {
  const { fake, gateway, byCard, referenceOf } = await openStripe();
  const request = byCard('4242424242424242');
  const { body, signature } = fake.dispute(await referenceOf(request));

  expect(await gateway.readWebhook(body, signature)).toMatchObject({ attemptId: request.attemptId });
  expect(await gateway.lookUp(request)).toMatchObject({ status: 'approved', disputed: true });
});
