import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStoreInfo } from '@/api/store-info';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={useStoreInfo()?.name}>
      <EmptyState
        icon="search"
        title={t('ui.notFoundTitle')}
        action={{ label: t('ui.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
