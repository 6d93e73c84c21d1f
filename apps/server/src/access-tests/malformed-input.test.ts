import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { openStore } from '../testing';

const extreme = fc.oneof(
  fc.constantFrom(
    null,
    '',
    ' ',
    -1,
    0,
    2 ** 53,
    1e308,
    0.5,
    true,
    [],
    {},
    [[]],
    '\u0000',
    'error',
    'constructor',
    "' or 1=1--",
    '%',
    'ß'.repeat(64),
    '한'.repeat(80),
    'x'.repeat(9000),
  ),
  fc.string({ unit: 'grapheme' }),
);

/** Mostly values that fit the schema, at its edges too, with real ids among them; now and then anything. */
function near(schema, ids: string[]): fc.Arbitrary<unknown> {
  const { type, anyOf, properties = {}, items, minimum = -5, maximum = 1e6, maxLength = 20 } = schema;
  const fitting = {
    object: () =>
      fc.record(
        Object.fromEntries(Object.entries(properties).map(([name, field]) => [name, near(field, ids)])),
      ),
    array: () => fc.array(near(items, ids), { minLength: 1, maxLength: 2 }),
    string: () =>
      fc.constantFrom(
        ...ids,
        '27000',
        '8715550123',
        '123456',
        'a@example.com',
        '2027-01',
        'ñ'.repeat(Math.min(maxLength, 300)),
      ),
    integer: () => fc.constantFrom(minimum, 1, maximum),
    number: () => fc.constantFrom(minimum, maximum),
    boolean: () => fc.boolean(),
  };
  const fit = anyOf
    ? fc.oneof(...anyOf.map((option) => near(option, ids)))
    : schema.enum
      ? fc.constantFrom(...schema.enum)
      : (fitting[type]?.() ?? fc.constant(null));
  return fc.oneof({ arbitrary: fit, weight: 12 }, { arbitrary: extreme, weight: 1 });
}

test('no route answers malformed or extreme input with a server error', async () => {
  const store = await openStore();
  const [product, shopper, owner] = [await store.stock(), await store.shopper(), await store.staff('owner')];
  const order = await shopper.buy(product, { taxProfileId: (await shopper.taxProfile()).id });
  const { key } = await owner.call(adminApi.createApiKey, { body: { name: 'Caja' } });
  const ids = [product.id, product.categoryId, order.id, order.lines[0].id, 'centro'];
  const last = [api.deleteMe, adminApi.logout];
  const endpoints = [...Object.values(api), ...Object.values(adminApi)].filter(
    (endpoint) => !last.includes(endpoint),
  );
  let answeredWell = 0;

  for (const endpoint of [...endpoints, ...last]) {
    const part = (schema) =>
      schema
        ? near(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), ids)
        : fc.constant(undefined);
    const inputs = fc.record({
      params: part(endpoint.params),
      query: part(endpoint.query),
      body: part(endpoint.body),
      bytes: endpoint.upload ? fc.uint8Array() : fc.constant(undefined),
    });
    const headers = {
      ...owner.headers,
      authorization: endpoint.access === 'apiKey' ? `Bearer ${key}` : shopper.headers.authorization,
    };
    // Uploads start a thread each, and a route without input has little to vary.
    const numRuns = endpoint.upload || !(endpoint.params || endpoint.query || endpoint.body) ? 2 : 20;
    for (const [run, input] of fc.sample(inputs, numRuns).entries()) {
      const sent = {
        ...input,
        query: { ...(typeof input.query === 'object' && input.query), wait: false },
        headers: { ...headers, 'idempotency-key': `run-${run}` },
      };
      const { status } = await store.guest.send(endpoint, sent);
      expect(
        status,
        `${endpoint.method} ${endpoint.path} ${JSON.stringify(input).slice(0, 600)}`,
      ).toBeLessThan(500);
      if (status < 300) answeredWell++;
    }
  }
  expect(answeredWell).toBeGreaterThan(200);
  expect(await store.check()).toEqual([]);
}, 400_000);

test.each([
  ['broken JSON', '{"email":', 400],
  ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000), 400],
  ['a body past the limit', `"${'x'.repeat(70_000)}"`, 413],
])('%s is refused', async (_name, bytes, status) => {
  const { guest } = await openStore();

  expect(
    (await guest.send(api.login, { bytes, headers: { 'content-type': 'application/json' } })).status,
  ).toBe(status);
});
