import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { api } from '@ferreteria/contract';
import { expect, test } from 'vitest';
import { version } from '../platform';
import { openStore } from '../testing';
import { createClient } from '../testing/client';
import { runCommand, startCommand } from '../testing/command';
import { emptyDatabase, scratchFolder } from '../testing/database';

async function serve(args: string[], env: Record<string, string>) {
  const command = startCommand(['serve', ...args], { ...env, PORT: '0' });
  const [, url] = await command.printed(/Shop +(\S+)/);
  const stop = () => command.child.kill('SIGTERM') && command.ended;
  return { ...command, url, stop, guest: createClient(() => url) };
}

test('the demo fills itself once, keeps its data, and then sells a price list in its place', async () => {
  const env = await emptyDatabase();
  const first = await serve(['--demo'], env);
  const invented = await first.guest.call(api.listProducts);
  expect(invented.total).toBeGreaterThanOrEqual(5000);
  expect(await first.stop()).toMatchObject({
    code: 0,
    output: expect.stringContaining('4242 4242 4242 4242'),
  });

  const second = await serve(['--demo'], env);
  expect(await second.guest.call(api.listProducts)).toEqual(invented);
  await second.stop();

  const file = join(scratchFolder(), 'lista.csv');
  writeFileSync(
    file,
    'Código;Descripción;Precio;Activo\nA-1;Pala cuadrada;"$1,299.50";sí\nA-2;Sin precio;*;sí\nA-3;Retirada;10;no\n',
  );
  const third = await serve(['--demo', '--catalog', file], env);
  expect(await third.guest.call(api.listProducts)).toMatchObject({
    total: 1,
    items: [{ sku: 'A-1', priceCents: 129_950 }],
  });
  expect((await runCommand(['check'], env)).code).toBe(0);
}, 300_000);

test('two servers that start together on an empty database both serve it', async () => {
  const env = await emptyDatabase();

  for (const server of await Promise.all([serve([], env), serve([], env)])) {
    expect((await server.guest.call(api.getHealth)).status).toBe('ok');
    await server.printed(/No payment is offered/);
  }
});

test('a real store is not served in the clear, and the demo is never served as real', async () => {
  const { env, db } = await openStore();
  const open = await runCommand(['serve'], { ...env, HOST: '0.0.0.0' });
  const plain = await runCommand(['serve'], { ...env, PUBLIC_URL: 'http://tienda.example' });
  await db.updateTable('installation').set({ mode: 'real' }).execute();
  const crossed = await runCommand(['serve', '--demo'], env);

  expect(open).toMatchObject({ code: 1, output: expect.stringContaining('PUBLIC_URL must be the https://') });
  expect(plain).toMatchObject({ code: 1, output: expect.stringContaining('PUBLIC_URL must be an https://') });
  expect(crossed).toMatchObject({ code: 1, output: expect.stringContaining('holds a real store') });
});

test('stopping finishes the order in hand', async () => {
  let stopped: Promise<void>;
  const store = await openStore({
    change({ gateway }) {
      const { charge } = gateway;
      gateway.charge = (request) => {
        stopped = store.stop();
        return charge(request);
      };
    },
  });

  const order = await (await store.shopper()).buy(await store.stock());

  expect(order.state).toBe('paid');
  await stopped;
});

test('exit codes tell wrong usage from a refusal', async () => {
  const env = await emptyDatabase();
  const [shown, misused, empty] = await Promise.all(
    [['--version'], ['sreve'], ['check']].map((args) => runCommand(args, env)),
  );

  expect(shown).toEqual({ code: 0, output: `${version}\n` });
  expect(misused.code).toBe(2);
  expect(empty).toMatchObject({ code: 1, output: expect.stringContaining('There is no store') });
});

test("a proxy's header sets the address that is limited only when the proxy is trusted", async () => {
  async function statusesBehind(TRUST_PROXY: string) {
    const store = await openStore({ env: { RATE_LIMIT_ALLOW: '', TRUST_PROXY } });
    const statuses = new Set();
    for (let phone = 1; phone <= 121; phone++) {
      statuses.add(
        (await store.client({ 'x-forwarded-for': `127.0.1.${phone}` }).send(api.login, { body: {} })).status,
      );
    }
    return [...statuses];
  }

  expect(await statusesBehind('')).toEqual([400, 429]);
  expect(await statusesBehind('127.0.0.1')).toEqual([400]);
});
