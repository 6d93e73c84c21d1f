import { api, type Session } from '@ferreteria/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { useStoreInfo } from '@/api/store-info';
import { useLanguage } from '@/i18n/wording';
import { useAppDispatch } from '@/state/hooks';
import { signIn } from '@/state/session';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form';
import { Divider } from '@/ui/layout';
import { goBack } from '@/ui/screen';
import { AuthPage } from './auth-page';
import { typing } from './field-props';
import { ForgotPassword } from './password-reset';
import { PhoneSignIn } from './phone-sign-in';
import { PrivacyConsent } from './privacy';

type Way = 'email' | 'register' | 'phone' | 'forgot';
type Props = {
  email: string;
  onSession: (session: Session) => Promise<void>;
  onSwitch: (way: Way, email: string) => void;
};

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [{ way, email }, setStep] = useState<{ way: Way; email: string }>({ way: 'email', email: '' });
  const onSession = async (session: Session) => {
    await dispatch(signIn(session));
    if (next === '/checkout') router.replace(next);
    else goBack();
  };
  const props: Props = { email, onSession, onSwitch: (to, typed) => setStep({ way: to, email: typed }) };
  const toEmail = () => setStep({ way: 'email', email });
  if (way === 'phone') return <PhoneSignIn onSession={onSession} onUseEmail={toEmail} />;
  if (way === 'forgot') return <ForgotPassword email={email} onBack={toEmail} />;
  return way === 'register' ? <Register {...props} /> : <EmailSignIn {...props} />;
}

function EmailSignIn({ email, onSession, onSwitch }: Props) {
  const { t } = useTranslation();
  const sends = useStoreInfo()?.sends;
  const signingIn = useSchemaForm({
    schema: api.login.body,
    defaultValues: { email, password: '' },
    onSubmit: (body) => request(api.login, { body }).then(onSession),
  });
  const { form, submit } = signingIn;
  const to = (way: Way) => () => onSwitch(way, form.state.values.email);
  const others = (
    <>
      {sends?.email && <Button kind="text" label={t('auth.forgot')} onPress={to('forgot')} />}
      <Divider />
      <Button kind="tonal" label={t('auth.register')} onPress={to('register')} />
      {sends?.sms && <Button kind="outlined" icon="phone" label={t('auth.usePhone')} onPress={to('phone')} />}
    </>
  );
  return (
    <AuthPage
      title={t('ui.signIn')}
      intro={t('auth.why')}
      of={signingIn}
      submitLabel={t('ui.signIn')}
      others={others}
    >
      <form.AppField name="email">
        {(field) => <field.TextField label={t('auth.email')} {...typing.email} />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField label={t('auth.password')} {...typing.password} onSubmitEditing={submit} />
        )}
      </form.AppField>
    </AuthPage>
  );
}

function Register({ email, onSession, onSwitch }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const registering = useSchemaForm({
    schema: api.register.body,
    defaultValues: { name: '', email, password: '' },
    onSubmit: (body) => request(api.register, { body: { ...body, language } }).then(onSession),
  });
  const { form, submit } = registering;
  const others = (
    <>
      <PrivacyConsent />
      <Button
        kind="outlined"
        label={t('auth.haveAccount')}
        onPress={() => onSwitch('email', form.state.values.email)}
      />
    </>
  );
  return (
    <AuthPage
      title={t('auth.register')}
      of={registering}
      submitLabel={t('auth.createAccount')}
      others={others}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label={t('auth.name')} {...typing.name} />}
      </form.AppField>
      <form.AppField name="email">
        {(field) => <field.TextField label={t('auth.email')} {...typing.email} />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            label={t('auth.password')}
            hint={t('auth.passwordHint')}
            {...typing.newPassword}
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
    </AuthPage>
  );
}
