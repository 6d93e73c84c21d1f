import { formatPesos } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { Column, layout, Row } from '@/ui/layout';
import { Money, Text } from '@/ui/text';

export function AmountRow({ label, amount }: { label: string; amount: string }) {
  return (
    <Row gap="md" style={layout.top}>
      <Text tone="muted" style={layout.fill}>
        {label}
      </Text>
      <Text>{amount}</Text>
    </Row>
  );
}

/** Shipping is undefined while it is not yet known. */
export function Totals({ subtotalCents, shippingCents }: { subtotalCents: number; shippingCents?: number }) {
  const { t } = useTranslation();
  const shipping = shippingCents ? formatPesos(shippingCents) : t('checkout.free');
  return (
    <Column gap="xs">
      <AmountRow label={t('checkout.subtotal')} amount={formatPesos(subtotalCents)} />
      <AmountRow label={t('checkout.shipping')} amount={shippingCents === undefined ? '—' : shipping} />
      <Row>
        <Text variant="titleMedium" style={layout.fill}>
          {t('checkout.total')}{' '}
          <Text variant="bodySmall" tone="muted">
            {t('checkout.taxIncluded')}
          </Text>
        </Text>
        <Money testID="total" variant="headlineSmall" cents={subtotalCents + (shippingCents ?? 0)} />
      </Row>
    </Column>
  );
}
