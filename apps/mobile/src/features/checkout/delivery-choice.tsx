import type { ShippingOptions } from '@ferreteria/contract';
import { formatPesos } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressSheet } from '@/features/account/address-sheet';
import { addressText } from '@/features/account/addresses';
import { problemText } from '@/i18n/wording';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ChoiceRow, ListRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { type Query, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import type { SectionProps } from './section-props';

export function DeliveryChoice(props: SectionProps & { quotes: Query<ShippingOptions> }) {
  const { facts, plan, choose } = props;
  const { t } = useTranslation();
  const [open, setOpen] = useState<'choose' | 'add'>();
  const close = () => setOpen(undefined);
  const pick = ({ id }: { id: string }) => {
    choose({ addressId: id, carrier: undefined });
    close();
  };
  const { address } = plan;
  const add = { icon: 'plus', onPress: () => setOpen('add') } as const;
  return (
    <View style={layout.inset}>
      {address ? (
        <>
          <Row>
            <View style={layout.fill}>
              <Text variant="titleMedium">{address.label}</Text>
              <Text variant="bodySmall" tone="muted">
                {addressText(address)}
              </Text>
            </View>
            <Button
              kind="text"
              label={t('ui.change')}
              spokenLabel={t('checkout.changeAddress')}
              onPress={() => setOpen('choose')}
            />
          </Row>
          <Deliveries {...props} />
        </>
      ) : (
        <Button kind="tonal" label={t('account.addresses.add')} {...add} />
      )}
      {open === 'add' && <AddressSheet onSaved={pick} onClose={close} />}
      {open === 'choose' && (
        <Sheet flush title={t('checkout.chooseAddress')} onClose={close}>
          {facts.addresses.map((saved) => (
            <ChoiceRow
              key={saved.id}
              title={saved.label}
              detail={addressText(saved)}
              checked={saved.id === address?.id}
              onPress={() => pick(saved)}
            />
          ))}
          <ListRow tone="brand" title={t('account.addresses.add')} {...add} />
        </Sheet>
      )}
    </View>
  );
}

function Deliveries({ facts, plan, choose, quotes }: Parameters<typeof DeliveryChoice>[0]) {
  const { t } = useTranslation();
  if (quotes.isFetching) return <Skeleton rows={1} />;
  if (quotes.error)
    return (
      <Notice
        tone="error"
        text={problemText(quotes.error)}
        action={{ label: t('ui.retry'), onPress: quotes.refetch }}
      />
    );
  const none = plan.deliveries.length === 0;
  const unshippable = quotes.currentData?.unshippable ?? [];
  return (
    <View>
      {plan.deliveries.map(({ carrier, service, priceCents, etaDays }) => (
        <ChoiceRow
          bare
          key={carrier}
          title={carrier === 'local' ? t('checkout.local') : `${carrier} ${service}`}
          detail={t('checkout.eta', { count: etaDays })}
          trailing={
            <Text variant="labelLarge">{priceCents ? formatPesos(priceCents) : t('checkout.free')}</Text>
          }
          checked={carrier === plan.delivery?.carrier}
          onPress={() => choose({ carrier })}
        />
      ))}
      {(none || unshippable.length > 0) && (
        <Notice
          tone={none ? 'warning' : 'muted'}
          title={t(none ? 'checkout.blockers.noShipping' : 'checkout.noParcelTitle')}
        >
          {unshippable.map(({ productId, reason }) => (
            <Text key={productId}>
              {t(`checkout.unshippable.${reason}`, {
                name: facts.lines.find(({ id }) => id === productId)?.name,
              })}
            </Text>
          ))}
        </Notice>
      )}
    </View>
  );
}
