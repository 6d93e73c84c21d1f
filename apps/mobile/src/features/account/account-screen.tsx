import type { User } from '@ferreteria/contract';
import { formatPhone } from '@ferreteria/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreInfo } from '@/api/store-info';
import { NotificationsRow } from '@/features/notifications/notifications-row';
import { useAppDispatch, useAppSelector, useUser } from '@/state/hooks';
import { languageChosen } from '@/state/preferences';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/layout';
import { ChoiceRow, ListRow, RowGroup } from '@/ui/rows';
import { Content, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { ContactSheet, NameSheet, PasswordSheet } from './profile-sheets';
import { SignOutButton } from './sign-out-button';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const sends = useStoreInfo()?.sends;
  return (
    <Screen title={t('account.title')} back={false}>
      <Content>
        {user ? (
          <>
            <Profile user={user} />
            <Section title={t('account.purchases')}>
              <RowGroup>
                <ListRow
                  icon="pin"
                  title={t('account.addresses.title')}
                  onPress={() => router.push('/account/addresses')}
                />
                <ListRow
                  icon="card"
                  title={t('account.cards.title')}
                  onPress={() => router.push('/account/cards')}
                />
                <ListRow
                  icon="invoice"
                  title={t('account.tax.title')}
                  onPress={() => router.push('/account/tax-profiles')}
                />
                <ListRow icon="list" title={t('lists.title')} onPress={() => router.push('/lists')} />
              </RowGroup>
            </Section>
          </>
        ) : (
          <Card>
            <Text variant="bodyLarge">{t('auth.why')}</Text>
            <Button label={t('ui.signIn')} onPress={() => router.push('/sign-in')} />
          </Card>
        )}
        <Section title={t('account.settings')}>
          <RowGroup>
            {user && sends?.push && <NotificationsRow user={user} />}
            <LanguageRow />
            <ListRow icon="privacy" title={t('auth.privacy')} onPress={() => router.push('/privacy')} />
            {user && (
              <ListRow
                icon="trash"
                tone="error"
                title={t('account.deletion.title')}
                onPress={() => router.push('/account/delete')}
              />
            )}
          </RowGroup>
        </Section>
        {user && <SignOutButton />}
      </Content>
    </Screen>
  );
}

function Profile({ user }: { user: User }) {
  const { t } = useTranslation();
  const sends = useStoreInfo()?.sends;
  const [open, setOpen] = useState<'name' | 'email' | 'phone' | 'password'>();
  const close = () => setOpen(undefined);
  const email =
    user.email && sends?.email && !user.emailConfirmed
      ? t('account.unconfirmed', { email: user.email })
      : user.email;
  const phone = user.phone && formatPhone(user.phone);
  return (
    <>
      <RowGroup>
        <ListRow icon="user" title={user.name || t('account.noName')} onPress={() => setOpen('name')} />
        {(email || sends?.email) && (
          <ListRow
            icon="mail"
            title={t('auth.email')}
            detail={email ?? t('account.add')}
            onPress={sends?.email ? () => setOpen('email') : undefined}
          />
        )}
        {(phone || sends?.sms) && (
          <ListRow
            icon="phone"
            title={t('auth.phone')}
            detail={phone ?? t('account.add')}
            onPress={sends?.sms ? () => setOpen('phone') : undefined}
          />
        )}
        {user.hasPassword && (
          <ListRow icon="lock" title={t('account.changePassword')} onPress={() => setOpen('password')} />
        )}
      </RowGroup>
      {open === 'name' && <NameSheet user={user} onClose={close} />}
      {open === 'password' && <PasswordSheet onClose={close} />}
      {(open === 'email' || open === 'phone') && <ContactSheet kind={open} user={user} onClose={close} />}
    </>
  );
}

function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.preferences.language);
  const [open, setOpen] = useState(false);
  const languages = [
    { language: null, name: t('account.deviceLanguage') },
    { language: 'es', name: 'Español' },
    { language: 'en', name: 'English' },
  ] as const;
  return (
    <>
      <ListRow
        icon="language"
        title={t('account.language')}
        detail={languages.find(({ language }) => language === chosen)?.name}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet flush title={t('account.language')} onClose={() => setOpen(false)}>
          {languages.map(({ language, name }) => (
            <ChoiceRow
              key={name}
              title={name}
              checked={language === chosen}
              onPress={() => {
                dispatch(languageChosen(language));
                setOpen(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
