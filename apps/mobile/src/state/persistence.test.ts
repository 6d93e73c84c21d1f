import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { z } from 'zod';
import { privateCache, publicCache } from '@/api/caches';
import { fakeServer } from '@/testing/fake-server';
import { startStore } from '@/testing/render';
import { aProduct, aSession } from '@/testing/samples';
import { productsAdded } from './cart';
import { maxCacheChars, restoreState } from './persistence';
import { searchRemembered } from './preferences';
import { privateValue } from './private-value';
import { signIn, signOut } from './session';

const pendingOrder = privateValue('pendingOrder', z.object({ key: z.string() }));
const answering = (cache, name, answer) =>
  cache.injectEndpoints({
    endpoints: (build) => ({ [name]: build.query({ queryFn: (arg) => ({ data: answer(arg) }) }) }),
  }).endpoints[name];
const page = answering(publicCache, 'page', (number) => `${number} `.padEnd(20_000, 'x'));
const departments = answering(publicCache, 'departments', () => 'Plomería'.padEnd(20_000, '.'));
const address = answering(privateCache, 'address', () => 'Calle Privada 12');

const everythingStored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function midPurchase() {
  const store = await startStore();
  await store.dispatch(signIn(aSession()));
  store.dispatch(productsAdded([{ product: aProduct(), qty: 2 }]));
  await store.dispatch(pendingOrder.save({ key: 'k1' }));
  return store;
}

function limitStorage(maxChars) {
  const write = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const after = { ...AsyncStorage.__INTERNAL_MOCK_STORAGE__, ...Object.fromEntries(pairs) };
    if (Object.values(after).join('').length > maxChars) throw new Error('database or disk is full');
    return write(pairs);
  });
  return () => AsyncStorage.multiSet.mockImplementation(write);
}

test('however much is browsed the cache stays bounded, and keeps Home and the newest pages', async () => {
  const store = await midPurchase();
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => ++now);
  await store.dispatch(departments.initiate());
  for (let number = 1; number <= 200; number++) await store.dispatch(page.initiate(number));
  clock.mockRestore();

  const state = (await startStore()).getState();

  expect((await everythingStored()).length).toBeLessThan(maxCacheChars.publicCache + 10_000);
  expect(page.select(200)(state).data).toMatch(/^200 /);
  expect(page.select(1)(state).data).toBeUndefined();
  expect(departments.select()(state).data).toMatch(/^Plomería/);
  expect(state.cart).toMatchObject([{ qty: 2 }]);
  expect(pendingOrder.select(state)).toEqual({ key: 'k1' });
});

test('on a full device the cache gives way to the cart and the pending payment', async () => {
  await (await midPurchase()).dispatch(page.initiate(1));
  const store = await startStore();
  const lift = limitStorage(Object.values(AsyncStorage.__INTERNAL_MOCK_STORAGE__).join('').length);

  store.dispatch(productsAdded([{ product: aProduct({ id: 'saw' }), qty: 1 }]));
  await store.dispatch(pendingOrder.save({ key: 'a longer key' }));
  const state = await restoreState();
  lift();

  expect(state.cart).toHaveLength(2);
  expect(pendingOrder.select(state)).toEqual({ key: 'a longer key' });
  expect(page.select(1)(state).data).toBeUndefined();
});

test('a save that cannot be made is reported', async () => {
  const onSaveFailed = jest.fn();
  const store = await startStore(onSaveFailed);
  const lift = limitStorage(0);

  await expect(store.dispatch(pendingOrder.save({ key: 'k1' }))).rejects.toThrow('full');
  lift();

  expect(onSaveFailed).toHaveBeenCalled();
});

test("tokens go to the keychain only, and signing out leaves nothing of the customer's but the cart", async () => {
  fakeServer({});
  const first = await midPurchase();
  first.dispatch(searchRemembered('cerradura'));
  await first.dispatch(address.initiate());
  const store = await startStore();
  expect(address.select()(store.getState()).data).toBe('Calle Privada 12');
  expect(await everythingStored()).not.toContain('refresh-1');
  expect(await SecureStore.getItemAsync('ferreteria.tokens')).toContain('refresh-1');

  await store.dispatch(signOut());
  const state = (await startStore()).getState();

  expect(await everythingStored()).not.toMatch(/Privada|k1|example\.com|cerradura/);
  expect(await SecureStore.getItemAsync('ferreteria.tokens')).toBeNull();
  expect(state.cart).toHaveLength(1);
});

test('a damaged line or cache costs only itself', async () => {
  await midPurchase();
  const saved = JSON.parse(await AsyncStorage.getItem('ferreteria.essentials'));
  await AsyncStorage.setItem(
    'ferreteria.essentials',
    JSON.stringify({ ...saved, cart: [{ qty: 'x' }, ...saved.cart] }),
  );
  await AsyncStorage.setItem('ferreteria.caches', '{"publicCa');

  const state = await restoreState();

  expect(state.cart).toMatchObject([{ qty: 2 }]);
  expect(pendingOrder.select(state)).toEqual({ key: 'k1' });
});
