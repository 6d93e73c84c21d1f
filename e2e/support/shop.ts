import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import Database from 'better-sqlite3';
import { createClient } from '../../apps/server/src/testing/client';
import { freePort } from '../../scripts/mysql-server';

export const password = 'martillo123';

export type Shop = Awaited<ReturnType<typeof startShop>>;

/** The built product on a database of its own, with ways to set a scene through its API. */
export async function startShop({ demo = true, env: given = {} } = {}) {
  const url = `http://127.0.0.1:${await freePort()}`;
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'ferreteria-e2e-'));
  const env = {
    ...process.env,
    DATABASE_URL: '',
    DATA_DIR,
    PORT: new URL(url).port,
    RATE_LIMIT_ALLOW: '127.0.0.1',
    MAP_TILE_URL: `${url}/tiles/{z}/{x}/{y}.png`,
    ...given,
  };
  const ferreteria = (...args: string[]) =>
    spawn(process.execPath, [process.env.FERRETERIA_CLI ?? 'dist/cli.js', ...args], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
  const server = ferreteria('serve', ...(demo ? ['--demo'] : []));
  let output = '';
  await new Promise((resolve, reject) => {
    server.on('exit', () => reject(new Error(`The server stopped:\n${output}`)));
    server.stdout.on('data', (text) => {
      output += text;
      if (output.includes('Back office')) resolve(undefined);
    });
  });

  const client = (headers = {}) => createClient(() => url, headers);
  const guest = client();

  async function staff(role: 'owner' | 'manager' | 'clerk' | 'accountant') {
    const { headers } = await guest.send(adminApi.login, { body: { email: `${role}@demo.test`, password } });
    return client({ cookie: headers.get('set-cookie').split(';')[0] });
  }
  const manager = demo ? await staff('manager') : guest;

  /** A new product; `stock` is by branch id, as in `{ centro: 3, lerdo: 0 }`. */
  async function product({
    stock = { centro: 20 },
    ...fields
  }: { stock?: Record<string, number> } & Record<string, unknown> = {}) {
    const sku = crypto.randomUUID().slice(0, 8).toUpperCase();
    const categoryId = (await guest.call(api.listCategories)).find(({ name }) => name === 'Martillos').id;
    const blank = {
      code: null,
      barcode: null,
      volumeCm3: null,
      satKey: null,
      satUnit: null,
      installments: null,
      noParcel: null,
    };
    const body = {
      ...blank,
      sku,
      name: `Mazo de prueba ${sku}`,
      brand: 'Forjal',
      description: '',
      categoryId,
      unit: 'Pieza',
      priceCents: 18_900,
      weightGrams: 700,
      active: true,
      ...fields,
    };
    const created = await manager.call(adminApi.createProduct, { body });
    for (const [branchId, qty] of Object.entries(stock)) {
      await manager.call(adminApi.countStock, {
        params: { id: created.id, branchId },
        body: { qty, reason: 'Conteo' },
      });
    }
    return created;
  }

  /** A new account. `buy` pays by card for pickup at Centro, unless `change` says otherwise. */
  async function customer(name = 'Cliente de prueba') {
    const email = `${crypto.randomUUID()}@example.com`;
    const { accessToken } = await guest.call(api.register, { body: { email, password, name } });
    const signedIn = client({ authorization: `Bearer ${accessToken}` });
    async function buy(
      items: { id: string; priceCents: number; qty?: number }[],
      { shippingCents = 0, ...change } = {},
    ) {
      const { token } = await guest.call(
        { method: 'POST', path: '/gateway/tokens' },
        { body: { number: '4242424242424242', expMonth: 12, expYear: 2099, cvc: '123' } },
      );
      const lines = items.map(({ id, priceCents, qty = 1 }) => ({
        productId: id,
        qty,
        unitPriceCents: priceCents,
      }));
      const totalCents = lines.reduce((sum, line) => sum + line.qty * line.unitPriceCents, shippingCents);
      const body = {
        lines,
        totalCents,
        fulfilment: 'pickup',
        branchId: 'centro',
        payment: 'card',
        cardToken: token,
        ...change,
      };
      return signedIn.call(api.placeOrder, { headers: { 'idempotency-key': crypto.randomUUID() }, body });
    }
    return { ...signedIn, email, password, buy };
  }

  /** Refunds an order behind the shop's back, as a gateway's own dashboard can. */
  function refundAtGateway({ id }: { id: string }) {
    const db = new Database(join(DATA_DIR, 'demo.sqlite'));
    db.prepare(
      'insert into gateway_refunds (id, chargeId, amountCents) select orderId, reference, paidCents from payments where orderId = ?',
    ).run(id);
    db.close();
  }

  return {
    url,
    guest,
    manager,
    staff,
    product,
    customer,
    refundAtGateway,
    output: () => output,
    /** The exit code of `ferreteria check`. */
    check: async () => (await once(ferreteria('check'), 'exit'))[0],
    async stop() {
      if (server.kill()) await once(server, 'exit');
      rmSync(DATA_DIR, { recursive: true, force: true });
    },
  };
}
