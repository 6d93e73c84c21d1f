import { act, cleanup } from '@testing-library/react-native';
import { Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Providers } from '@/shell/providers';
import { openStore } from '@/state/store';

const opened = [];

afterEach(async () => {
  cleanup();
  await act(async () => {
    for (const { close } of opened.splice(0)) close();
  });
  jest.useRealTimers();
});

/** The app's store, restored from the device's storage: calling it again is a restart. */
export async function startStore(onSaveFailed = () => {}) {
  for (const { close } of opened.splice(0)) close();
  await new Promise(jest.requireActual('timers').setImmediate);
  const next = await openStore({ onSaveFailed });
  opened.push(next);
  return next.store;
}

/** Renders routes such as `{ index: CartScreen }` in the app's providers, in Spanish. Timers become fake. */
export async function renderScreens(routes, { store, url = '/' } = {}) {
  const appStore = store ?? (await startStore());
  const _layout = () => (
    <Providers store={appStore}>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
  renderRouter({ _layout, ...routes }, { initialUrl: url });
  await act(async () => {});
  return appStore;
}
