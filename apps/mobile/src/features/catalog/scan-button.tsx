import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/ui/button';

export function ScanButton() {
  const { t } = useTranslation();
  return <IconButton icon="barcode" label={t('catalog.scan.title')} onPress={() => router.push('/scan')} />;
}
