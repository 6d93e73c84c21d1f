import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { CustomerEffects } from '@/features/account/customer-effects';
import { openOrder } from '@/features/orders/open-order';
import { signIn, signOut } from '@/state/session';
import { fakeServer, noSignal } from '@/testing/fake-server';
import { renderScreens, startStore } from '@/testing/render';
import { aSession } from '@/testing/samples';
import { registerPush } from './push';

jest.mock('@/features/orders/open-order', () => ({ openOrder: jest.fn() }));

const tapOn = (url) => ({ notification: { request: { content: { data: { url } } } } });
const listenerOf = (subscribe) => subscribe.mock.lastCall[0];

async function openApp(routes = {}) {
  const calls = fakeServer({ 'PUT /api/me/push-token': '', 'POST /api/auth/logout': '', ...routes });
  const store = await startStore();
  await store.dispatch(signIn(aSession()));
  await renderScreens({ index: CustomerEffects }, { store });
  const tokens = () =>
    calls
      .filter(({ route }) => route.endsWith('push-token'))
      .map(({ headers, body }) => `${headers.Authorization} ${body.token}`);
  return { store, calls, tokens };
}

test('the token is sent without a prompt, again when it rotates, and again for the next person', async () => {
  const { store, tokens } = await openApp();
  await act(async () => listenerOf(Notifications.addPushTokenListener)({ data: 'second' }));
  await act(() => store.dispatch(signOut()));
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  await act(() => store.dispatch(signIn(aSession('u2', 7))));

  await waitFor(() =>
    expect(tokens()).toEqual([
      'Bearer access-1 ExponentPushToken[first]',
      'Bearer access-1 ExponentPushToken[second]',
      'Bearer access-7 ExponentPushToken[first]',
    ]),
  );
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.setNotificationChannelAsync.mock.calls.some(([id]) => id === 'orders')).toBe(
    Platform.OS === 'android',
  );
});

test('a sign-out with no signal reaches the server at the next start, which stops its pushes', async () => {
  const { store } = await openApp({ 'POST /api/auth/logout': noSignal });
  await act(() => store.dispatch(signOut()));
  const calls = fakeServer({ 'POST /api/auth/logout': '' });

  await renderScreens({ index: CustomerEffects }, { store });

  expect(calls.find(({ route }) => route.endsWith('logout')).body).toEqual({ refreshToken: 'refresh-1' });
});

test('a tapped push opens its order, also the one that started the app, and no other address', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/orders/o1'));
  await openApp();
  const tap = listenerOf(Notifications.addNotificationResponseReceivedListener);

  tap(tapOn('/orders/o2'));
  tap(tapOn('https://example.com/orders/o3'));

  expect(openOrder.mock.calls).toEqual([['o1'], ['o2']]);
});

test('a refused permission, or a build without push, leaves the app working', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  Notifications.getExpoPushTokenAsync.mockRejectedValueOnce(new Error('Not in Expo Go'));

  expect(await registerPush({ ask: true })).toBe('blocked');
  expect(await registerPush({ ask: true })).toBe('unavailable');
});
