import type { Order } from '@ferreteria/contract';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ForCustomers } from '@/features/auth/for-customers';
import { BuyAgainButton } from '@/features/cart/buy-again';
import { useDates } from '@/i18n/dates';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { Failure } from '@/ui/action';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Picture } from '@/ui/picture';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import { Money, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openOrder } from './open-order';
import { keepForTill, keptOrders, useOrdersInfiniteQuery } from './orders';
import { StateBadge } from './state-badge';

export function OrdersScreen() {
  const { t } = useTranslation();
  return (
    <ForCustomers title={t('orders.title')} icon="receipt" why={t('orders.why')} back={false}>
      <Screen title={t('orders.title')} back={false} ground="surface">
        <Orders />
      </Screen>
    </ForCustomers>
  );
}

function Orders() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const query = useOrdersInfiniteQuery(undefined, { refetchOnFocus: true });
  const { refetch, data, error } = query;
  const kept = useAppSelector(keptOrders.select);
  const listed = useMemo(
    () =>
      data && [...new Map(data.pages.flatMap(({ items }) => items.map((item) => [item.id, item]))).values()],
    [data],
  );
  useEffect(() => {
    if (listed) dispatch(keepForTill(listed));
  }, [dispatch, listed]);
  // Coming back from one order keeps a long list's place; a single page is cheap to bring up to date.
  const short = (data?.pages.length ?? 1) === 1;
  useFocusEffect(
    useCallback(() => {
      if (short) void refetch();
    }, [short, refetch]),
  );

  const browse = { label: t('cart.browse'), onPress: () => router.navigate('/(tabs)/(browse)') };
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  const retry = error && (
    <View style={layout.inset}>
      <Failure error={error} />
      <Button
        kind="outlined"
        label={t('ui.retry')}
        onPress={query.isFetchNextPageError ? loadMore : refetch}
      />
    </View>
  );
  return (
    <Loaded
      query={{ ...query, currentData: listed ?? (kept?.length ? kept : undefined) }}
      skeleton={<Skeleton picture={48} />}
    >
      {(orders) =>
        orders.length === 0 ? (
          <EmptyState icon="receipt" title={t('orders.empty')} text={t('orders.why')} action={browse} />
        ) : (
          <List
            data={orders}
            keyExtractor={({ id }) => id}
            renderRow={(order) => <OrderRow order={order} />}
            onRefresh={refetch}
            onEndReached={loadMore}
            footer={query.isFetchingNextPage ? <Skeleton rows={1} picture={48} /> : retry}
          />
        )
      }
    </Loaded>
  );
}

function OrderRow({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { date } = useDates();
  const { id, number, lines } = order;
  return (
    <View testID="order-row" style={styles.row}>
      <Touchable role="link" onPress={() => openOrder(id)} style={styles.link}>
        <Row style={layout.top}>
          <View style={layout.fill}>
            <Text variant="titleMedium">{t('orders.numbered', { number })}</Text>
            <Text
              variant="bodySmall"
              tone="muted"
            >{`${date(order.createdAt)} · ${t('catalog.productCount', { count: lines.length })}`}</Text>
          </View>
          <StateBadge state={order.state} />
        </Row>
        <Row>
          {lines.slice(0, 3).map((line) => (
            <Picture key={line.id} url={line.imageUrl} size={44} />
          ))}
          <Text variant="bodySmall" tone="muted" numberOfLines={2} style={layout.fill}>
            {lines
              .slice(0, 3)
              .map(({ name }) => name)
              .join(', ')}
          </Text>
          <Icon name="chevron-right" size={20} />
        </Row>
      </Touchable>
      <Row wrap style={styles.between}>
        <Money cents={order.totalCents} />
        <BuyAgainButton order={order} spokenLabel={t('orders.buyAgainNamed', { number })} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  link: { gap: space.sm },
  between: { justifyContent: 'space-between' },
});
