import type { Order } from '@ferreteria/contract';
import { formatPesos } from '@ferreteria/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBranchesQuery } from '@/api/branches';
import { openPage } from '@/device/open-page';
import { addressText } from '@/features/account/addresses';
import { cardName } from '@/features/account/cards';
import { BranchRow } from '@/features/branches/branch-row';
import { BranchSheet } from '@/features/branches/branch-sheet';
import { Icon } from '@/ui/icon';
import { Card, Divider, layout, Section } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { ListRow, RowGroup } from '@/ui/rows';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { AmountRow, Totals } from './totals';

export function Destination({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { addressSnapshot: address, carrier, trackingNumber, trackingUrl, etaDays } = order;
  const branch = useBranchesQuery().data?.find(
    ({ id }) => order.fulfilment === 'pickup' && id === order.branchId,
  );
  const [open, setOpen] = useState(false);
  const underway = !['delivered', 'cancelled'].includes(order.state);
  const eta = underway && etaDays !== null ? t('checkout.eta', { count: etaDays }) : undefined;
  return (
    <Section title={t(order.fulfilment === 'pickup' ? 'checkout.pickup' : 'checkout.delivery')}>
      <RowGroup>
        {branch && (
          <BranchRow branch={branch} leading={<Icon name="branch" />} onPress={() => setOpen(true)} />
        )}
        {order.fulfilment !== 'pickup' && (
          <ListRow icon="truck" title={carrier ?? t('checkout.local')} detail={eta} />
        )}
        {trackingNumber && (
          <ListRow
            icon="barcode"
            title={t('orders.tracking', { number: trackingNumber })}
            detail={trackingUrl && t('orders.track')}
            onPress={trackingUrl ? () => openPage(trackingUrl) : undefined}
          />
        )}
        {address && <ListRow icon="pin" title={address.recipient} detail={addressText(address)} />}
      </RowGroup>
      {open && branch && <BranchSheet branch={branch} onClose={() => setOpen(false)} />}
    </Section>
  );
}

export function Purchase({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { card, installments, refundedCents, refundPendingCents } = order;
  const plan = installments > 1 && t('orders.inMonths', { months: installments });
  const paidWith =
    order.payment === 'card'
      ? [card && cardName(card), plan].filter(Boolean).join('\n')
      : t('orders.paidInCash');
  return (
    <Section title={t('orders.products')}>
      <Card>
        {order.lines.map(({ id, productId, name, imageUrl, qty, unit, unitPriceCents, refundedQty }) => (
          <Touchable
            key={id}
            role="link"
            onPress={() => router.push({ pathname: '/product/[id]', params: { id: productId } })}
            style={[layout.row, layout.top, { gap: space.md }]}
          >
            <Picture url={imageUrl} size={52} />
            <View style={layout.fill}>
              <Text variant="titleSmall">{name}</Text>
              <AmountRow
                label={`${qty} × ${t('cart.each', { price: formatPesos(unitPriceCents), unit })}`}
                amount={formatPesos(qty * unitPriceCents)}
              />
              {refundedQty > 0 && (
                <Text variant="labelMedium" tone="warning">
                  {t('orders.refundedQty', { qty: refundedQty })}
                </Text>
              )}
            </View>
          </Touchable>
        ))}
        <Divider />
        <Totals subtotalCents={order.subtotalCents} shippingCents={order.shippingCents} />
        <AmountRow label={t('checkout.payment')} amount={paidWith} />
        {refundedCents > refundPendingCents && (
          <AmountRow label={t('orders.refunded')} amount={formatPesos(refundPendingCents - refundedCents)} />
        )}
        {refundPendingCents > 0 && (
          <AmountRow label={t('orders.refundPending')} amount={formatPesos(-refundPendingCents)} />
        )}
      </Card>
    </Section>
  );
}
