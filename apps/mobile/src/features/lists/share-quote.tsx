import { api } from '@ferreteria/contract';
import { localTime } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { useStoreInfo } from '@/api/store-info';
import { shareFile } from '@/device/share-file';
import { problemText, useLanguage } from '@/i18n/wording';
import { Button } from '@/ui/button';
import { showSnackbar } from '@/ui/snackbar';
import type { WantedLine } from './job-lists';

export function ShareQuoteButton({ title, lines }: { title?: string; lines: WantedLine[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const timeZone = useStoreInfo()?.timeZone ?? 'UTC';
  const [busy, setBusy] = useState(false);
  const share = async () => {
    setBusy(true);
    try {
      const bytes = await request(api.createQuote, { body: { title, lines, language } });
      const name = `${t('lists.quoteFile')}-${localTime(Date.now(), timeZone).date}.pdf`;
      await shareFile({ name, mimeType: 'application/pdf', bytes });
    } catch (error) {
      showSnackbar(problemText(error));
    } finally {
      setBusy(false);
    }
  };
  return <Button kind="outlined" icon="share" label={t('lists.shareQuote')} busy={busy} onPress={share} />;
}
