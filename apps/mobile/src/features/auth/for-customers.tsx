import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/state/hooks';
import type { IconName } from '@/ui/icons';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

type Props = { title: string; icon: IconName; why?: string; back?: boolean; children: ReactNode };

/** Shows a screen that needs an account, or asks a guest to sign in. */
export function ForCustomers({ title, icon, why, back, children }: Props) {
  const { t } = useTranslation();
  if (useUser()) return children;
  const signIn = { label: t('ui.signIn'), onPress: () => router.push('/sign-in') };
  return (
    <Screen title={title} back={back}>
      <EmptyState icon={icon} title={t('auth.needed')} text={why} action={signIn} />
    </Screen>
  );
}
