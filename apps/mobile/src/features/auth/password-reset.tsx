import { api } from '@ferreteria/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { useAppDispatch } from '@/state/hooks';
import { signIn } from '@/state/session';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form';
import { Notice } from '@/ui/notice';
import { showSnackbar } from '@/ui/snackbar';
import { AuthPage } from './auth-page';
import { typing } from './field-props';

export function ForgotPassword({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState('');
  const asking = useSchemaForm({
    schema: api.requestReset.body,
    defaultValues: { email },
    onSubmit: (body) => request(api.requestReset, { body }).then(() => setSentTo(body.email)),
  });
  const back = <Button kind="text" label={t('auth.backToSignIn')} onPress={onBack} />;
  return (
    <AuthPage
      title={t('auth.resetTitle')}
      intro={t('auth.resetIntro')}
      of={asking}
      submitLabel={t('auth.sendLink')}
      others={back}
    >
      <asking.form.AppField name="email">
        {(field) => (
          <field.TextField label={t('auth.email')} {...typing.email} onSubmitEditing={asking.submit} />
        )}
      </asking.form.AppField>
      {sentTo ? <Notice tone="success" text={t('auth.linkSent', { email: sentTo })} /> : null}
    </AuthPage>
  );
}

export function ResetPasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const [askingAgain, setAskingAgain] = useState(false);
  const resetting = useSchemaForm({
    schema: api.resetPassword.body.pick({ password: true }),
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      await dispatch(signIn(await request(api.resetPassword, { body: { token: token ?? '', password } })));
      router.dismissTo('/');
      showSnackbar(t('auth.passwordChanged'));
    },
  });
  if (!token || askingAgain) return <ForgotPassword email="" onBack={() => router.replace('/sign-in')} />;
  const again = <Button kind="text" label={t('auth.newLink')} onPress={() => setAskingAgain(true)} />;
  return (
    <AuthPage title={t('auth.resetTitle')} of={resetting} submitLabel={t('auth.savePassword')} others={again}>
      <resetting.form.AppField name="password">
        {(field) => (
          <field.TextField
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint')}
            {...typing.newPassword}
            onSubmitEditing={resetting.submit}
          />
        )}
      </resetting.form.AppField>
    </AuthPage>
  );
}
