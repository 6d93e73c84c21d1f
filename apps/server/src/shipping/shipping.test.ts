import { api } from '@ferreteria/contract';
import { expect, test } from 'vitest';
import { openStore } from '../testing';

const carrier = (name, maxKg, zones) => ({
  name,
  service: 'Terrestre',
  trackingUrl: 'https://example.com/{n}',
  maxKg,
  zones,
});
const zone = (from, to, firstKgCents, extraKgCents) => ({ from, to, firstKgCents, extraKgCents, etaDays: 3 });

async function openShipper(settings = {}) {
  const store = await openStore();
  await store.settings({
    towns: [{ name: 'Torreón', state: 'Coahuila', postalRanges: [{ from: '27000', to: '27449' }] }],
    deliveryFeeCents: 9900,
    freeDeliveryFromCents: 150_000,
    carriers: [
      carrier('DHL', 70, [zone('64000', '67999', 15_000, 1000), zone('01000', '99999', 25_000, 2000)]),
      carrier('Estafeta', 30, [zone('01000', '67999', 18_000, 500)]),
    ],
    ...settings,
  });
  const quote = (postalCode, ...lines) =>
    store.guest.call(api.quoteShipping, {
      body: { postalCode, lines: lines.map(([{ id }, qty]) => ({ productId: id, qty })) },
    });
  const prices = async (postalCode, ...lines) =>
    (await quote(postalCode, ...lines)).quotes.map(({ carrier, priceCents }) => [carrier, priceCents]);
  return { store, quote, prices };
}

test('local delivery is for the served postal codes, and free from the threshold on', async () => {
  const { store, quote } = await openShipper();
  const almost = await store.stock({ priceCents: 149_999 });
  const cent = await store.stock({ priceCents: 1 });

  expect((await quote('27449', [almost, 1])).local?.priceCents).toBe(9900);
  expect((await quote('27449', [almost, 1], [cent, 1])).local?.priceCents).toBe(0);
  expect((await quote('27450', [almost, 1])).local).toBeNull();
});

test('a heavy load pays for each started tonne above the set weight, also when delivery is free', async () => {
  const { store, quote } = await openShipper({ heavyAboveKg: 500, heavyPerTonneCents: 20_000 });
  const cement = await store.stock({ priceCents: 25_000, weightGrams: 50_000 });
  const fee = async (sacks) => (await quote('27000', [cement, sacks])).local?.priceCents;

  expect([await fee(10), await fee(11), await fee(30), await fee(31)]).toEqual([0, 20_000, 20_000, 40_000]);
});

test('each carrier that reaches the address quotes from its first matching zone, cheapest first', async () => {
  const { store, prices } = await openShipper();
  const drill = await store.stock({ weightGrams: 2001 });

  expect(await prices('64000', [drill, 1])).toEqual([
    ['DHL', 17_000],
    ['Estafeta', 19_000],
  ]);
  expect(await prices('06000', [drill, 1])).toEqual([
    ['Estafeta', 19_000],
    ['DHL', 29_000],
  ]);
  expect(await prices('97000', [drill, 1])).toEqual([['DHL', 29_000]]);
});

test('a bulky product is billed by its volume', async () => {
  const { store, prices } = await openShipper();
  const cooler = await store.stock({ weightGrams: 900, volumeCm3: 50_000 });

  expect(await prices('97000', [cooler, 1])).toEqual([['DHL', 25_000 + 9 * 2000]]);
});

test("a load is split at each carrier's limit, and a repeated line counts in full", async () => {
  const { store, prices } = await openShipper();
  const anvil = await store.stock({ weightGrams: 20_000 });

  expect(await prices('64000', [anvil, 1], [anvil, 1])).toEqual([
    ['DHL', 15_000 + 39 * 1000],
    ['Estafeta', 2 * (18_000 + 19 * 500)],
  ]);
});

test('a cart that cannot go by parcel is told which lines stop it, and still gets local delivery', async () => {
  const { store, quote } = await openShipper();
  const hammer = await store.stock({ weightGrams: 700 });
  const thinner = await store.stock({ weightGrams: 900, noParcel: true });
  const unweighed = await store.stock({ weightGrams: null });
  const mixer = await store.stock({ weightGrams: 70_001 });

  const options = await quote('27000', [hammer, 1], [thinner, 1], [unweighed, 1], [mixer, 1]);

  expect(options.quotes).toEqual([]);
  expect(options.local).not.toBeNull();
  expect(options.unshippable).toEqual([
    { productId: thinner.id, reason: 'no_parcel' },
    { productId: unweighed.id, reason: 'unknown_weight' },
    { productId: mixer.id, reason: 'too_heavy' },
  ]);
});

test('a long cart takes no more queries than a short one', async () => {
  const { store, quote } = await openShipper();
  const lines = [];
  for (let line = 0; line < 12; line++) lines.push([await store.stock({ weightGrams: 500 }), 1]);

  expect(await store.countQueries(() => quote('06000', ...lines))).toBe(
    await store.countQueries(() => quote('06000', lines[0])),
  );
});
