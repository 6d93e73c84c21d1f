import { hourMs } from '@ferreteria/domain';
import { describe, expect, test } from 'vitest';
import { openLocalGateway, openStripe } from '../testing/gateways';

const challenged = '4000000000003220';

describe.each([
  ['the local gateway', openLocalGateway],
  ['Stripe', openStripe],
])('%s', (_name, open) => {
  test('tells a card’s facts, and knows no other token', async () => {
    const { gateway, tokenize } = await open();
    expect(await gateway.readCard(await tokenize('4000056655665556'))).toMatchObject({
      brand: 'visa',
      last4: '5556',
      funding: 'debit',
    });
    expect(await gateway.readCard('nothing')).toBeNull();
    expect(await gateway.saveCard('nothing', 'cliente')).toBeNull();
  });

  test('charges an attempt once, however often it is asked', async () => {
    const { gateway, byCard, records, planCard } = await open();
    const request = await byCard(planCard, { installments: 6, keep: true });

    const charges = [
      await gateway.charge(request),
      ...(await Promise.all([gateway.charge(request), gateway.charge(request)])),
    ];

    expect(charges[0]).toMatchObject({
      status: 'approved',
      attemptId: request.id,
      amountCents: 360_000,
      card: { funding: 'credit' },
    });
    expect(charges).toEqual(Array(3).fill(charges[0]));
    expect(await records()).toEqual([charges[0]]);
  });

  test('looking for an attempt never charges it, and a paid one cannot be cancelled', async () => {
    const { gateway, byCard, records } = await open();
    const request = await byCard();

    expect([await gateway.findCharge(request), await gateway.cancelCharge(request), await records()]).toEqual(
      [null, null, []],
    );
    const charge = await gateway.charge(request);
    expect([await gateway.findCharge(request), await gateway.cancelCharge(request)]).toEqual([
      charge,
      charge,
    ]);
  });

  test('declines with the reason', async () => {
    const { gateway, byCard } = await open();
    expect(await gateway.charge(await byCard('4000000000009995'))).toMatchObject({
      status: 'declined',
      reason: 'insufficient_funds',
    });
  });

  test('a challenge can be passed, failed or abandoned', async () => {
    const { gateway, byCard, complete, failChallenge } = await open();
    const [passed, failed, abandoned] = [
      await byCard(challenged),
      await byCard(challenged),
      await byCard(challenged),
    ];
    expect(await gateway.charge(abandoned)).toMatchObject({
      status: 'needs_action',
      challengeUrl: expect.stringMatching(/^http/),
    });

    await complete((await gateway.charge(passed)).reference);
    await failChallenge((await gateway.charge(failed)).reference);

    expect(await gateway.charge(passed)).toMatchObject({ status: 'approved' });
    expect(await gateway.findCharge(failed)).toMatchObject({
      status: 'declined',
      reason: 'authentication_failed',
    });
    expect(await gateway.cancelCharge(abandoned)).toMatchObject({ status: 'void' });
  });

  test.each(['without', 'after'])(
    'a card saved %s a purchase pays again until it is removed',
    async (when) => {
      const { gateway, byCard, request } = await open();
      const first = await byCard(undefined, { keep: true });
      if (when === 'after') await gateway.charge(first);
      const { token } = await gateway.saveCard(first.source.token, 'cliente');
      const pay = async () =>
        (await gateway.charge(request({ method: 'card', token, saved: true, keep: false }))).status;

      expect([await pay(), await pay()]).toEqual(['approved', 'approved']);
      await gateway.removeCard(token);
      await gateway.removeCard(token);
      expect(await pay()).toBe('declined');
    },
  );

  test('refunds in parts, each once, and never more than was paid', async () => {
    const { gateway, byCard, records } = await open();
    const { reference } = await gateway.charge(await byCard());
    const refund = (refundId: string, amountCents: number) =>
      gateway.refund({ refundId, reference, amountCents });

    expect([
      await refund('a', 60_000),
      await refund('a', 60_000),
      await refund('b', 300_001),
      await refund('c', 300_000),
    ]).toEqual(['refunded', 'refunded', 'impossible', 'refunded']);
    expect(await records()).toMatchObject([{ refundedCents: 360_000 }]);
  });

  test('a voucher lasts 72 hours or more, cannot be called back, and cannot be refunded', async () => {
    const { gateway, inCash, complete } = await open();
    const request = inCash();
    const { reference, voucher } = await gateway.charge(request);

    expect(voucher.ref).toMatch(/^\d{14,}$/);
    expect(voucher.expiresAt).toBeGreaterThanOrEqual(request.createdAt + 72 * hourMs - 1000);
    expect(await gateway.cancelCharge(request)).toMatchObject({ status: 'awaiting_cash' });
    await complete(reference);
    expect(await gateway.findCharge(request)).toMatchObject({ status: 'approved' });
    expect(await gateway.refund({ refundId: 'a', reference, amountCents: 1000 })).toBe('impossible');
  });
});
