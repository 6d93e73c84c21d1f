import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { announcePlaced } from '@/features/orders/open-order';
import { useAppSelector } from '@/state/hooks';
import { Notice } from '@/ui/notice';
import { showSnackbar } from '@/ui/snackbar';
import { type PendingOrder, pendingOrder } from './pending-order';
import { useOutcome } from './use-outcome';

/** Finds out what became of a payment that Checkout is not watching, as after a restart. */
export function PendingOrderWatch() {
  const sent = useAppSelector(pendingOrder.select);
  return sent && <Watch sent={sent} />;
}

function Watch({ sent }: { sent: PendingOrder }) {
  const { t } = useTranslation();
  useOutcome(usePathname() === '/checkout' ? null : sent, 10_000, (outcome) => {
    if (outcome.kind === 'declined') showSnackbar(t(`payment.declines.${outcome.reason}`));
    if (outcome.kind === 'placed') announcePlaced(outcome.order);
  });
  return null;
}

export function PendingOrderNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="clock"
      text={t('payment.inProgress')}
      action={{ label: t('payment.view'), onPress: () => router.push('/checkout') }}
    />
  );
}
