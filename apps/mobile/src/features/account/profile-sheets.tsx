import { api, type User } from '@ferreteria/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { request } from '@/api/request';
import { typing } from '@/features/auth/field-props';
import { ResendCode } from '@/features/auth/resend-code';
import { useAppDispatch } from '@/state/hooks';
import { profileChanged } from '@/state/session';
import { useSchemaForm } from '@/ui/form';
import { FormSheet } from '@/ui/form-sheet';
import { showSnackbar } from '@/ui/snackbar';
import { Text } from '@/ui/text';

type Props = { user: User; onClose: () => void };

export function NameSheet({ user, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saving = useSchemaForm({
    schema: api.updateMe.body,
    defaultValues: { name: user.name },
    onSubmit: async (body) => {
      dispatch(profileChanged(await request(api.updateMe, { body })));
      onClose();
    },
  });
  return (
    <FormSheet title={t('account.details')} of={saving} onClose={onClose}>
      <saving.form.AppField name="name">
        {(field) => (
          <field.TextField label={t('auth.name')} {...typing.name} onSubmitEditing={saving.submit} />
        )}
      </saving.form.AppField>
    </FormSheet>
  );
}

export function PasswordSheet({ onClose }: Pick<Props, 'onClose'>) {
  const { t } = useTranslation();
  const saving = useSchemaForm({
    schema: api.changePassword.body,
    defaultValues: { currentPassword: '', password: '' },
    onSubmit: async (body) => {
      await request(api.changePassword, { body });
      onClose();
      showSnackbar(t('auth.passwordChanged'));
    },
  });
  const { form, submit } = saving;
  return (
    <FormSheet title={t('account.changePassword')} of={saving} onClose={onClose}>
      <form.AppField name="currentPassword">
        {(field) => <field.TextField label={t('account.currentPassword')} {...typing.password} />}
      </form.AppField>
      <form.AppField name="password">
        {(field) => (
          <field.TextField
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint')}
            {...typing.newPassword}
            onSubmitEditing={submit}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

const channels = {
  phone: {
    title: 'account.confirmPhone',
    address: api.addPhone.body.shape.phone,
    send: (phone: string, { language }: User) => request(api.requestCode, { body: { phone, language } }),
    confirm: (phone: string, code: string) => request(api.addPhone, { body: { phone, code } }),
  },
  email: {
    title: 'account.confirmEmail',
    address: api.confirmEmail.body.shape.email,
    send: (email: string) => request(api.requestEmailCode, { body: { email } }),
    confirm: (email: string, code: string) => request(api.confirmEmail, { body: { email, code } }),
  },
} as const;

/** Joins a phone or an e-mail to the account by a code sent to it. */
export function ContactSheet({ kind, user, onClose }: Props & { kind: keyof typeof channels }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const channel = channels[kind];
  const [sentTo, setSentTo] = useState('');
  const sending = useSchemaForm({
    schema: z.object({ to: channel.address }),
    defaultValues: { to: user[kind] ?? '' },
    onSubmit: ({ to }) => channel.send(to, user).then(() => setSentTo(to)),
  });
  const confirming = useSchemaForm({
    schema: api.addPhone.body.pick({ code: true }),
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      dispatch(profileChanged(await channel.confirm(sentTo, code)));
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(channel.title)}
      of={sentTo ? confirming : sending}
      submitLabel={t(sentTo ? 'account.confirm' : 'auth.sendCode')}
      onClose={onClose}
    >
      {sentTo ? (
        <>
          <Text>{t('auth.codeSent', { to: sentTo })}</Text>
          <confirming.form.AppField name="code">
            {(field) => (
              <field.TextField
                autoFocus
                label={t('auth.code')}
                {...typing.code}
                onSubmitEditing={confirming.submit}
              />
            )}
          </confirming.form.AppField>
          <ResendCode send={() => channel.send(sentTo, user)} />
        </>
      ) : (
        <sending.form.AppField name="to">
          {(field) => (
            <field.TextField label={t(`auth.${kind}`)} {...typing[kind]} onSubmitEditing={sending.submit} />
          )}
        </sending.form.AppField>
      )}
    </FormSheet>
  );
}
