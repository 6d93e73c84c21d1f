import { adminApi } from '@ferreteria/contract/admin';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useAction } from '../../api/hooks';
import { useBranches } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { FormButton } from '../../ui/form';
import { LanguageButton } from './language-button';
import { useMe } from './me';
import { useWords } from './words';

export function AccountMenu() {
  const t = useWords();
  const general = useGeneralWords();
  const me = useMe();
  const { nameOf } = useBranches();
  const signOut = useAction(adminApi.logout);
  return (
    <Group gap={4} wrap="nowrap">
      <Text size="sm" c="dimmed" visibleFrom="md" mr="xs">
        {[me.name, nameOf(me.branchId) || general(me.role)].join(' · ')}
      </Text>
      <LanguageButton />
      <FormButton
        label={t('changePassword')}
        button={{ variant: 'subtle', size: 'compact-sm', visibleFrom: 'sm' }}
        schema={adminApi.changePassword.body}
        initial={{ currentPassword: '', password: '' }}
        submit={(body) => call(adminApi.changePassword, { body })}
      >
        {(form) => (
          <>
            <TextInput
              data-autofocus
              label={t('currentPassword')}
              type="password"
              autoComplete="current-password"
              {...form.getInputProps('currentPassword')}
            />
            <TextInput
              label={t('newPassword')}
              type="password"
              autoComplete="new-password"
              {...form.getInputProps('password')}
            />
          </>
        )}
      </FormButton>
      <Button variant="subtle" size="compact-sm" onClick={() => signOut.mutate({})}>
        {t('signOut')}
      </Button>
    </Group>
  );
}
