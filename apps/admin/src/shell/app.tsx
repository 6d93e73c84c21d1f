import type { Language } from '@ferreteria/contract';
import { MantineProvider } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { BrowserRouter } from 'react-router';
import { queryClient } from '../api/hooks';
import { useStore } from '../api/store';
import { MeContext, useSession } from '../features/session/me';
import { SignInPage } from '../features/session/sign-in-page';
import { LanguageContext } from '../i18n/words';
import { Loaded } from '../ui/page';
import { Frame } from './frame';
import { themeOf } from './theme';

function Themed() {
  const colour = useStore()?.colour;
  const theme = useMemo(() => themeOf(colour), [colour]);
  const session = useSession();
  return (
    <MantineProvider theme={theme} defaultColorScheme="auto">
      <Notifications position="bottom-center" style={{ pointerEvents: 'none' }} />
      <Loaded query={session}>
        {(me) =>
          me ? (
            <MeContext value={me}>
              <Frame />
            </MeContext>
          ) : (
            <SignInPage />
          )
        }
      </Loaded>
    </MantineProvider>
  );
}

export function App() {
  const [language, setLanguage] = useLocalStorage<Language>({
    key: 'office-language',
    defaultValue: navigator.language.startsWith('en') ? 'en' : 'es',
    getInitialValueInEffect: false,
  });
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <QueryClientProvider client={queryClient}>
      <LanguageContext value={{ language, setLanguage }}>
        <BrowserRouter basename="/admin">
          <Themed />
        </BrowserRouter>
      </LanguageContext>
    </QueryClientProvider>
  );
}
