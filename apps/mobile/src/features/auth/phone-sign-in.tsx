import { api, optionalText, type Session } from '@ferreteria/contract';
import { formatPhone } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { useLanguage } from '@/i18n/wording';
import { Button } from '@/ui/button';
import { useSchemaForm } from '@/ui/form';
import { AuthPage } from './auth-page';
import { typing } from './field-props';
import { PrivacyConsent } from './privacy';
import { ResendCode } from './resend-code';

type Props = { onSession: (session: Session) => Promise<void>; onUseEmail: () => void };

const codeForm = api.loginWithCode.body.pick({ code: true }).extend({ name: optionalText(120) });

export function PhoneSignIn({ onSession, onUseEmail }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [phone, setPhone] = useState('');
  const sendCode = (to: string) => request(api.requestCode, { body: { phone: to, language } });
  const asking = useSchemaForm({
    schema: api.requestCode.body,
    defaultValues: { phone: '' },
    onSubmit: (body) => sendCode(body.phone).then(() => setPhone(body.phone)),
  });
  const checking = useSchemaForm({
    schema: codeForm,
    defaultValues: { code: '', name: '' },
    onSubmit: ({ code, name }) =>
      request(api.loginWithCode, { body: { phone, code, name: name ?? undefined, language } }).then(
        onSession,
      ),
  });

  if (!phone) {
    const others = (
      <>
        <PrivacyConsent />
        <Button kind="outlined" icon="mail" label={t('auth.useEmail')} onPress={onUseEmail} />
      </>
    );
    return (
      <AuthPage
        key="phone"
        title={t('auth.usePhone')}
        intro={t('auth.phoneIntro')}
        of={asking}
        submitLabel={t('auth.sendCode')}
        others={others}
      >
        <asking.form.AppField name="phone">
          {(field) => (
            <field.TextField
              autoFocus
              label={t('auth.phone')}
              {...typing.phone}
              onSubmitEditing={asking.submit}
            />
          )}
        </asking.form.AppField>
      </AuthPage>
    );
  }
  const others = (
    <>
      <ResendCode send={() => sendCode(phone)} />
      <Button kind="text" label={t('auth.otherPhone')} onPress={() => setPhone('')} />
    </>
  );
  return (
    <AuthPage
      key="code"
      title={t('auth.usePhone')}
      intro={t('auth.codeSent', { to: formatPhone(phone) })}
      of={checking}
      submitLabel={t('ui.signIn')}
      others={others}
    >
      <checking.form.AppField name="code">
        {(field) => (
          <field.TextField
            autoFocus
            label={t('auth.code')}
            {...typing.code}
            onSubmitEditing={checking.submit}
          />
        )}
      </checking.form.AppField>
      <checking.form.AppField name="name">
        {(field) => (
          <field.TextField
            label={t('auth.name')}
            hint={t('auth.nameIfNew')}
            {...typing.name}
            onSubmitEditing={checking.submit}
          />
        )}
      </checking.form.AppField>
    </AuthPage>
  );
}
