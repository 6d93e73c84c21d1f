import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';
import { runCommand } from '../testing/command';

test('disabling someone ends their access at once, and the log shows it; the last owner cannot go', async () => {
  const store = await openStore();
  const [owner, clerk] = [await store.staff('owner'), await store.staff('clerk')];
  const disable = ({ member }) =>
    owner.send(adminApi.updateStaff, { params: member, body: { ...member, active: false } });

  await disable(clerk);

  expect((await clerk.send(adminApi.getMe)).status).toBe(401);
  expect((await owner.call(adminApi.listAudit, { query: { q: clerk.member.email } })).items).toMatchObject([
    { before: { active: true }, after: { active: false } },
  ]);
  expect((await disable(owner)).code).toBe('last_owner');
});

test("another site's page cannot act with a member's cookie, and the back office allows only its own scripts", async () => {
  const store = await openStore();
  const owner = await store.staff('owner');
  const from = async (headers) =>
    (await owner.send(adminApi.createApiKey, { headers, body: { name: 'Caja' } })).status;

  expect([
    await from({ origin: 'https://otra.example' }),
    await from({ 'sec-fetch-site': 'same-site' }),
    await from({ origin: store.url }),
  ]).toEqual([403, 403, 201]);
  const policy = (await fetch(`${store.url}/admin/orders`)).headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toContain('script-src');
});

test('the command lets a locked-out owner back in', async () => {
  const store = await openStore();
  const { email } = (await store.staff('owner')).member;
  for (let tries = 0; tries < 10; tries++)
    await store.guest.send(adminApi.login, { body: { email, password: 'equivocada' } });

  const { output } = await runCommand(['reset-owner'], store.env);

  expect(
    await store.guest.call(adminApi.login, { body: { email, password: /is now (\S+)/.exec(output)[1] } }),
  ).toMatchObject({ role: 'owner' });
});
