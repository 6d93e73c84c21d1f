import { DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { ThemeProvider as PaperTheme } from 'react-native-paper';
import { Provider } from 'react-redux';
import { useStoreInfoQuery } from '@/api/store-info';
import { deviceLanguage, i18n } from '@/i18n';
import { useAppSelector } from '@/state/hooks';
import type { AppStore } from '@/state/store';
import { defaultColour, themeFor } from '@/ui/theme';

export function Providers({ store, children }: { store: AppStore; children: ReactNode }) {
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <StoreLook>{children}</StoreLook>
      </I18nextProvider>
    </Provider>
  );
}

function StoreLook({ children }: { children: ReactNode }) {
  const { data: info } = useStoreInfoQuery(undefined, { refetchOnFocus: true });
  const colour = info?.colour ?? defaultColour;
  const dark = useColorScheme() === 'dark';
  const theme = useMemo(() => themeFor(colour, dark), [colour, dark]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: theme.colors.background },
    }),
    [theme, dark],
  );

  const language = useAppSelector((state) => state.preferences.language) ?? deviceLanguage();
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
    if (info) document.title = info.name;
  }, [language, dark, info]);

  return (
    <PaperTheme theme={theme}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperTheme>
  );
}
