import type { OrderState } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/ui/notice';

const tones = {
  awaiting_payment: 'warning',
  paid: 'brand',
  preparing: 'brand',
  ready_for_pickup: 'success',
  out_for_delivery: 'success',
  shipped: 'success',
  delivered: 'muted',
  picked_up: 'muted',
  cancelled: 'error',
} as const;

export function StateBadge({ state }: { state: OrderState }) {
  const { t } = useTranslation();
  return <Badge tone={tones[state]} label={t(`orders.states.${state}`)} />;
}
