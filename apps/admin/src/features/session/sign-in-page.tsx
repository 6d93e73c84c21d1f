import { adminApi } from '@ferreteria/contract/admin';
import { Center, Text, TextInput } from '@mantine/core';
import { useLocation, useSearchParams } from 'react-router';
import { call } from '../../api/client';
import { queryClient } from '../../api/hooks';
import { useStore } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { Form } from '../../ui/form';
import { Panel } from '../../ui/page';
import { LanguageButton } from './language-button';
import { useWords } from './words';

export function SignInPage() {
  const t = useWords();
  const general = useGeneralWords();
  const store = useStore();
  const [params] = useSearchParams();
  const token = useLocation().pathname === '/setup' && params.get('token');
  const forgetLastUser = () => queryClient.removeQueries({ type: 'inactive' });

  return (
    <Center component="main" mih="100vh" p="md">
      <div style={{ width: '24rem', maxWidth: '100%' }}>
        <Panel
          title={store?.name ?? t('office')}
          hint={t(token ? 'createOwner' : 'office')}
          actions={<LanguageButton />}
        >
          <Form
            quiet
            schema={token ? adminApi.createOwner.body : adminApi.login.body}
            initial={{ token, name: '', email: '', password: '' }}
            submitLabel={t(token ? 'createOwner' : 'signIn')}
            submit={(body) =>
              token
                ? call(adminApi.createOwner, { body: adminApi.createOwner.body.parse(body) })
                : call(adminApi.login, { body })
            }
            onDone={forgetLastUser}
          >
            {(form) => (
              <>
                {token && (
                  <TextInput label={general('name')} autoComplete="name" {...form.getInputProps('name')} />
                )}
                <TextInput
                  label={general('email')}
                  type="email"
                  autoComplete="username"
                  {...form.getInputProps('email')}
                />
                <TextInput
                  label={t('password')}
                  type="password"
                  autoComplete={token ? 'new-password' : 'current-password'}
                  {...form.getInputProps('password')}
                />
              </>
            )}
          </Form>
          {store?.demo && (
            <Text size="xs" c="dimmed">
              {t('demo')}
            </Text>
          )}
        </Panel>
      </div>
    </Center>
  );
}
