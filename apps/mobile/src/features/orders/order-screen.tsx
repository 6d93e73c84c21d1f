import { api, type Order } from '@ferreteria/contract';
import { canMove, formatPesos } from '@ferreteria/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { request } from '@/api/request';
import { openPage } from '@/device/open-page';
import { ForCustomers } from '@/features/auth/for-customers';
import { BuyAgainButton } from '@/features/cart/buy-again';
import { useDates } from '@/i18n/dates';
import { problemText } from '@/i18n/wording';
import { useAppDispatch } from '@/state/hooks';
import { Failure, useAction } from '@/ui/action';
import { Button } from '@/ui/button';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Content, Screen } from '@/ui/screen';
import { ConfirmDialog } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Heading, Text } from '@/ui/text';
import { InvoiceSection } from './invoice-section';
import { useCleanOrderAddress } from './open-order';
import { Destination, Purchase } from './order-sections';
import { awaitsCash, awaitsPickup, orderHeard } from './orders';
import { PickupCode, Voucher } from './till-cards';
import { Timeline } from './timeline';
import { useLiveOrder } from './use-live-order';

export function OrderScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  useCleanOrderAddress();
  return (
    <ForCustomers title={t('orders.order')} icon="receipt" why={t('orders.why')}>
      <OrderPage key={id} id={id} />
    </ForCustomers>
  );
}

function OrderPage({ id }: { id: string }) {
  const { t } = useTranslation();
  const { query, linkError } = useLiveOrder(id);
  const number = query.currentData?.number;
  const retry = { label: t('ui.retry'), onPress: query.refetch };
  return (
    <Screen title={number ? t('orders.numbered', { number }) : t('orders.order')} offlineStrip={false}>
      <Loaded query={query}>
        {(order) => (
          <Content onRefresh={query.refetch}>
            {linkError ? (
              <Notice
                icon="offline"
                title={problemText(linkError)}
                text={t('orders.notLive')}
                action={retry}
              />
            ) : null}
            <Headline order={order} />
            {awaitsCash(order) && order.voucherRef && <Voucher order={order} reference={order.voucherRef} />}
            {awaitsPickup(order) && order.pickupCode && (
              <PickupCode code={order.pickupCode} ready={order.state === 'ready_for_pickup'} />
            )}
            <Destination order={order} />
            <Section title={t('orders.timeline')}>
              <Timeline order={order} />
            </Section>
            <Purchase order={order} />
            <InvoiceSection order={order} onChanged={query.refetch} />
            <Column gap="sm">
              <BuyAgainButton kind="primary" order={order} />
              {canMove(order, 'cancelled', 'customer') && <CancelOrder order={order} />}
            </Column>
          </Content>
        )}
      </Loaded>
    </Screen>
  );
}

function Headline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const { state, cancelReason, challengeUrl, paymentStatus } = order;
  const waiting = state === 'awaiting_payment';
  return (
    <Column gap="xs">
      <Heading
        variant="headlineLarge"
        aria-live="polite"
        testID="order-state"
        tone={state === 'cancelled' ? 'error' : 'plain'}
      >
        {t(`orders.states.${state}`)}
      </Heading>
      <Text tone="muted">
        {state === 'cancelled' && cancelReason
          ? t(`orders.cancelReasons.${cancelReason}`)
          : dateTime(order.updatedAt)}
      </Text>
      {waiting && paymentStatus === 'pending' && (
        <Notice icon="clock" title={t('payment.pending')} text={t('payment.pendingHint')} />
      )}
      {waiting && paymentStatus === 'needs_action' && challengeUrl && (
        <Button label={t('payment.openChallenge')} onPress={() => openPage(challengeUrl)} />
      )}
    </Column>
  );
}

function CancelOrder({ order }: { order: Order }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);
  const { run, busy, error } = useAction(async () => {
    dispatch(orderHeard(await request(api.cancelOrder, { params: { id: order.id } })));
    setAsking(false);
  });
  const amount = formatPesos(order.totalCents - order.refundedCents);
  return (
    <>
      <Button kind="outlined" label={t('orders.cancel')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={t('orders.cancelTitle', { number: order.number })}
          text={order.state === 'paid' ? t('orders.cancelPaid', { amount }) : t('orders.cancelUnpaid')}
          confirm={{ label: t('orders.confirmCancel'), busy, onPress: run }}
          cancelLabel={t('orders.keep')}
          onClose={() => setAsking(false)}
        >
          <Failure error={error} />
        </ConfirmDialog>
      )}
    </>
  );
}
