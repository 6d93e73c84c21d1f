import { useTranslation } from 'react-i18next';
import { Notice } from '@/ui/notice';

export const hasCamera = false;

/** The web's camera scanner would load its decoder from a third party, so the code is typed instead. */
export function BarcodeCamera(_props: { onRead: (code: string) => void }) {
  const { t } = useTranslation();
  return <Notice icon="barcode" text={t('catalog.scan.noCamera')} />;
}
