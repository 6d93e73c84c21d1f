import { configureStore } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query/react';
import { AppState as Lifecycle } from 'react-native';
import { privateCache, publicCache } from '@/api/caches';
import { onVerdict } from '@/api/verdicts';
import { watchConnectivity } from '@/device/connectivity';
import { restoreState, saveCaches, saveEssentials } from './persistence';
import { reducer, type State } from './reducer';
import { appOutdated, forgetCustomer } from './session';

const cacheSaveDelayMs = 500;

function createStore(preloadedState: State) {
  return configureStore({
    reducer,
    preloadedState,
    // The development checks walk the whole cache at every action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).concat(
        publicCache.middleware,
        privateCache.middleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = State;
export type AppDispatch = AppStore['dispatch'];

/** The store as the last run left it, saving itself and following the signal until closed. */
export async function openStore({ onSaveFailed }: { onSaveFailed: () => void }) {
  const store = createStore(await restoreState());
  onVerdict((verdict) => {
    if (verdict === 'appTooOld') store.dispatch(appOutdated());
    else if (store.getState().session.user) store.dispatch(forgetCustomer());
  });

  let cacheSave: ReturnType<typeof setTimeout> | undefined;
  const flushCaches = () => {
    clearTimeout(cacheSave);
    cacheSave = undefined;
    // Losing a cache costs a download, and is not worth a message.
    saveCaches(store.getState()).catch(() => {});
  };

  let before = store.getState();
  const stopSaving = store.subscribe(() => {
    const now = store.getState();
    const changed = (part: (state: State) => unknown) => part(now) !== part(before);
    if (
      (['session', 'cart', 'preferences', 'privateValues'] as const).some((key) => changed((s) => s[key]))
    ) {
      saveEssentials(now).catch(onSaveFailed);
    }
    if (changed((s) => s.session.user?.id)) flushCaches();
    else if (changed((s) => s.publicCache.queries) || changed((s) => s.privateCache.queries)) {
      cacheSave ??= setTimeout(flushCaches, cacheSaveDelayMs);
    }
    before = now;
  });

  const stopListening = setupListeners(
    store.dispatch,
    (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const lifecycle = Lifecycle.addEventListener('change', (status) => {
        if (status !== 'active' && cacheSave) flushCaches();
        dispatch(status === 'active' ? onFocus() : onFocusLost());
      });
      const stopWatching = watchConnectivity((online) => {
        if (online !== store.getState().publicCache.config.online)
          dispatch(online ? onOnline() : onOffline());
      });
      return () => {
        lifecycle.remove();
        stopWatching();
      };
    },
  );

  const close = () => {
    stopSaving();
    stopListening();
    flushCaches();
    store.dispatch(publicCache.util.resetApiState());
    store.dispatch(privateCache.util.resetApiState());
  };
  return { store, close };
}
