import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { hourMs, minuteMs } from '@ferreteria/domain';
import { expect, test } from 'vitest';
import { openStore } from '../testing';
import { createClient } from '../testing/client';
import { password } from '../testing/people';
import { tally } from '../testing/trade';

const phoneNumber = (n: number) => String(8_715_550_000 + n);
const wrongCode = (n: number) => ({ phone: phoneNumber(n), code: '000000' });

/** Servers on one database that take requests in turn. With three, none reaches its own limit of 120 a minute. */
async function openBehindProxy() {
  const store = await openStore({ env: { RATE_LIMIT_ALLOW: '', TRUST_PROXY: '127.0.0.1' } });
  store.clock.freeze();
  const servers = [store, await store.startServer(), await store.startServer()];
  let turn = 0;
  const from = (address: string) =>
    createClient(() => servers[turn++ % servers.length].url, { 'x-forwarded-for': address });
  /** Sends them all at once, and counts the answers by status. */
  const burst = async (
    length: number,
    endpoint,
    body: (n: number) => object,
    address: (n: number) => string,
  ) =>
    tally(
      await Promise.all(Array.from({ length }, (_, n) => from(address(n)).send(endpoint, { body: body(n) }))),
    );
  return { store, from, burst };
}

const here = '127.0.1.1';
const elsewhere = '127.0.1.2';
const scattered = (n: number) => `127.0.2.${n + 1}`;

test('a recipient is sent 5 codes or links an hour, whichever address and server ask', async () => {
  const { store, burst } = await openBehindProxy();
  const { email } = (await store.customer()).user;
  const askCodes = (count: number) =>
    burst(count, api.requestCode, () => ({ phone: phoneNumber(0) }), scattered);

  expect(await askCodes(8)).toEqual({ 204: 5, 429: 3 });
  expect(await burst(8, api.requestReset, () => ({ email }), scattered)).toEqual({ 204: 5, 429: 3 });
  expect(await store.outbox()).toHaveLength(10);
  store.clock.advance(hourMs - 1);
  expect(await askCodes(1)).toEqual({ 429: 1 });
  store.clock.advance(1);
  expect(await askCodes(1)).toEqual({ 204: 1 });
});

test.each([
  ['customer', api.login, async (store) => (await store.customer()).user],
  ['member of staff', adminApi.login, async (store) => (await store.staff('clerk')).member],
])(
  "a %s's password takes 10 tries in 15 minutes, whichever address and server ask",
  async (_who, login, enrol) => {
    const { store, from, burst } = await openBehindProxy();
    const { email } = await enrol(store);
    const signIn = async () => (await from(here).send(login, { body: { email, password } })).status;

    expect(await burst(14, login, () => ({ email, password: 'equivocada' }), scattered)).toEqual({
      401: 10,
      429: 4,
    });
    store.clock.advance(15 * minuteMs - 1);
    expect(await signIn()).toBe(429);
    store.clock.advance(1);
    expect(await signIn()).toBe(200);
  },
);

test.each([
  ['customer', api.changePassword, (store) => store.customer()],
  ['member of staff', adminApi.changePassword, (store) => store.staff('clerk')],
])(
  'a %s changes a password only with the current one, which takes 10 tries',
  async (_who, endpoint, signIn) => {
    const person = await signIn(await openStore());
    const changeFrom = (currentPassword: string) =>
      person.send(endpoint, { body: { currentPassword, password: 'otra-clave-larga' } });

    expect((await changeFrom(password)).status).toBe(204);
    for (let tries = 0; tries < 10; tries++) expect((await changeFrom(password)).code).toBe('wrong_password');
    expect((await changeFrom('otra-clave-larga')).code).toBe('too_many_tries');
  },
);

test('an address has 300 wrong tries in 15 minutes; right ones are free, and refused ones lock no account', async () => {
  const { store, from, burst } = await openBehindProxy();
  const body = { email: (await store.customer()).user.email, password };
  const signIn = async (address: string) => (await from(address).send(api.login, { body })).status;

  expect(await burst(299, api.loginWithCode, wrongCode, () => here)).toEqual({ 422: 299 });
  expect([await signIn(here), await signIn(here)]).toEqual([200, 200]);
  expect(await burst(3, api.loginWithCode, wrongCode, () => here)).toEqual({ 422: 1, 429: 2 });

  expect(
    await burst(
      11,
      api.login,
      () => body,
      () => here,
    ),
  ).toEqual({ 429: 11 });
  expect((await from(here).send(adminApi.login, { body })).code).toBe('too_many_tries');
  expect(await signIn(elsewhere)).toBe(200);
  store.clock.advance(15 * minuteMs);
  expect(await signIn(here)).toBe(200);
});

test.each([
  ['an address', () => here, elsewhere],
  ['an address in either notation', (n: number) => (n % 2 ? here : `::ffff:${here}`), `::ffff:${elsewhere}`],
  ['an IPv6 network', (n: number) => `2001:db8:0:1::${n + 1}`, '2001:db8:0:2::1'],
])("%s may ask for 100 codes an hour, and uses up nobody else's", async (_what, address, neighbour) => {
  const { burst } = await openBehindProxy();
  const body = (n: number) => ({ phone: phoneNumber(n) });

  expect(await burst(103, api.requestCode, body, address)).toEqual({ 204: 100, 429: 3 });
  expect(await burst(1, api.requestCode, body, () => neighbour)).toEqual({ 204: 1 });
});

test('the addresses of one IPv6 network share their tries', async () => {
  const { store, from, burst } = await openBehindProxy();
  const address = (n: number) => `2001:db8:0:1::${n + 1}`;
  await from(address(0)).call(api.login, { body: { email: (await store.customer()).user.email, password } });

  expect(await burst(302, api.loginWithCode, wrongCode, address)).toEqual({ 422: 300, 429: 2 });
});
