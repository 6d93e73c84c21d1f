import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

// Written by path, apart from the table that the server enforces. The first match holds.
const expected: [RegExp, string][] = [
  [/^\w+ (settings|logo|checklist|staff|api-keys)|^(POST|PUT) branches/, 'owner'],
  [
    /^\w+ me|^GET (orders|branches|products|categories|last-counts|postal-codes)/,
    'owner manager clerk accountant',
  ],
  [/^POST orders\/:id\/(advance|gather|tracking)|^POST products\/:id\/stock/, 'owner manager clerk'],
  [/^\w+ invoices|^GET (refunds|overview|months|audit)/, 'owner manager accountant'],
  [/./, 'owner manager'],
];

const nowhere = new Proxy({}, { get: () => 'nothing' });

test('every back-office route admits its roles, and no customer or stranger', async () => {
  const store = await openStore();
  const callers = { nobody: store.guest, customer: await store.customer() };
  for (const role of ['owner', 'manager', 'clerk', 'accountant']) callers[role] = await store.staff(role);
  const guarded = Object.values(adminApi).filter(({ path }) => !path.startsWith('/api/admin/auth/'));
  expect(guarded.length).toBeGreaterThan(50);

  for (const endpoint of guarded) {
    const name = `${endpoint.method} ${endpoint.path.replace('/api/admin/', '')}`;
    const admitted = [];
    for (const [who, caller] of Object.entries(callers)) {
      const { status } = await caller.send(endpoint, { params: nowhere });
      expect(status, `${name} as ${who}`).toBeLessThan(500);
      if (status !== 401 && status !== 403) admitted.push(who);
    }
    const roles = endpoint.access === 'apiKey' ? '' : expected.find(([pattern]) => pattern.test(name))[1];
    expect(admitted.join(' '), name).toBe(roles);
  }
});

test('every endpoint of the contract is served and documented, and the private ones refuse a stranger', async () => {
  const store = await openStore();
  const { paths } = await store.guest.call({ method: 'GET', path: '/api/openapi.json' });

  for (const endpoint of [...Object.values(api), ...Object.values(adminApi)]) {
    const { method, path, access } = endpoint;
    expect(store.app.hasRoute({ method, url: path }), path).toBe(true);
    expect(paths[path.replace(/:(\w+)/g, '{$1}')], path).toHaveProperty(method.toLowerCase());
    if (access !== 'guest')
      expect((await store.guest.send(endpoint, { params: nowhere })).status, path).toBe(401);
  }
});
