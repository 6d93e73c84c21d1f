import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { memo, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';
import { keepAppForOffline } from '@/device/offline-app';
import { CustomerEffects } from '@/features/account/customer-effects';
import { i18n } from '@/i18n';
import { useAppSelector } from '@/state/hooks';
import { type AppStore, openStore } from '@/state/store';
import { showSnackbar } from '@/ui/snackbar';
import { displayFont } from '@/ui/theme';
import { Providers } from './providers';
import { UpdateScreen } from './update-screen';

keepAppForOffline();
void SplashScreen.preventAutoHideAsync();
// Compiling parsers needs `eval`, which the page's content policy forbids and Hermes runs slowly.
z.config({ jitless: true });

const fonts = { [displayFont]: { uri: BarlowSemiCondensed_700Bold, display: FontDisplay.SWAP } };

export function Root() {
  const [store, setStore] = useState<AppStore>();
  const [fontLoaded, fontError] = useFonts(
    Platform.OS === 'web' ? fonts : { [displayFont]: BarlowSemiCondensed_700Bold },
  );

  useEffect(() => {
    const opening = openStore({ onSaveFailed: () => showSnackbar(i18n.t('ui.saveFailed')) });
    void opening.then((opened) => setStore(opened.store));
    return () => void opening.then((opened) => opened.close());
  }, []);

  // A browser swaps the font in when it arrives; a phone must have it before laying text out.
  const ready = store && (fontLoaded || fontError || Platform.OS === 'web');
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready ? (
    <Providers store={store}>
      <Routes />
    </Providers>
  ) : null;
}

const Routes = memo(() => {
  if (useAppSelector((state) => state.session.appTooOld)) return <UpdateScreen />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <CustomerEffects />
    </>
  );
});
