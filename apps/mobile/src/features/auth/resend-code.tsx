import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, useAction } from '@/ui/action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function ResendCode({ send }: { send: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const [sent, setSent] = useState(false);
  const { run, busy, error } = useAction(() => send().then(() => setSent(true)));
  return (
    <>
      <Failure error={error} />
      {sent && !error && <Notice tone="success" text={t('auth.resent')} />}
      <Button kind="text" label={t('auth.resend')} busy={busy} onPress={run} />
    </>
  );
}
