import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreInfo } from '@/api/store-info';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import type { CardProps } from './card-handle';
import { LocalCard } from './local-card';

const StripeCard = lazy(() => import('./stripe-card'));

/** Takes a card straight to the store's gateway: its number never reaches the shop's API or the store. */
export function CardEntry({ ref }: CardProps) {
  const { t } = useTranslation();
  const gateway = useStoreInfo()?.gateway;
  if (!gateway) return <Notice text={t('errors.payments_not_offered')} />;
  return (
    <Column>
      {gateway.kind === 'stripe' ? (
        <Suspense fallback={<Skeleton rows={1} />}>
          <StripeCard ref={ref} publishableKey={gateway.publishableKey} />
        </Suspense>
      ) : (
        <LocalCard ref={ref} />
      )}
      <Text variant="bodySmall" tone="muted">
        {t(gateway.kind === 'local' ? 'payment.demoCard' : 'payment.private')}
      </Text>
    </Column>
  );
}
