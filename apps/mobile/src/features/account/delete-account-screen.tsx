import { api } from '@ferreteria/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { ForCustomers } from '@/features/auth/for-customers';
import { useAppDispatch, useUser } from '@/state/hooks';
import { signOut } from '@/state/session';
import { Failure, useAction } from '@/ui/action';
import { Input } from '@/ui/input';
import { Notice } from '@/ui/notice';
import { Content, PinnedAction, Screen } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';
import { Text } from '@/ui/text';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const [typed, setTyped] = useState('');
  const word = t('account.deletion.word');
  const prompt = t('account.deletion.type', { word });
  const confirmed = [word, 'DELETE'].includes(typed.trim().toUpperCase());
  const { run, busy, error } = useAction(async () => {
    await request(api.deleteMe, {});
    await dispatch(signOut());
    router.dismissTo('/account');
    showSnackbar(t('account.deletion.done'));
  });
  const title = t('account.deletion.title');
  return (
    <ForCustomers title={title} icon="user" why={t('account.deletion.why')}>
      <Screen
        title={title}
        footer={
          <PinnedAction
            kind="danger"
            label={title}
            busy={busy}
            disabledReason={confirmed ? null : prompt}
            onPress={run}
          />
        }
      >
        <Content>
          <Notice
            tone="error"
            title={user?.email ?? user?.phone ?? undefined}
            text={t('account.deletion.gone')}
          />
          <Text>{t('account.deletion.kept')}</Text>
          <Input
            label={prompt}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Failure error={error} />
        </Content>
      </Screen>
    </ForCustomers>
  );
}
