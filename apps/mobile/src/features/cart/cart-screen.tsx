import { formatPesos, subtotalOf } from '@ferreteria/domain';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStoreInfo } from '@/api/store-info';
import { useMyBranch } from '@/features/branches/my-branch';
import { useSaveToList } from '@/features/lists/save-to-list';
import { ShareQuoteButton } from '@/features/lists/share-quote';
import { pendingOrder } from '@/features/payment/pending-order';
import { PendingOrderNotice } from '@/features/payment/pending-order-watch';
import { problemText } from '@/i18n/wording';
import {
  changesAccepted,
  hasChanged,
  linesRestored,
  productsRemoved,
  selectBuyableLines,
  selectCart,
} from '@/state/cart';
import { useAppDispatch, useAppSelector, useOnline, useUser } from '@/state/hooks';
import { Button } from '@/ui/button';
import { Column, layout, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { PinnedAction, Screen } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';
import { EmptyState } from '@/ui/states';
import { Money, Text } from '@/ui/text';
import { CartRow } from './cart-row';
import { checkCart } from './check-cart';

export function CartScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCart);
  const buyable = useAppSelector(selectBuyableLines);
  const myBranch = useMyBranch();
  const online = useOnline();
  const user = useUser();
  const paying = useAppSelector(pendingOrder.select) !== null;

  // A failed check passes in silence: checkout checks again before any money moves.
  useFocusEffect(
    useCallback(() => {
      if (online) dispatch(checkCart()).catch(() => {});
    }, [dispatch, online]),
  );

  if (lines.length === 0) {
    return (
      <Screen title={t('cart.title')} back={false}>
        <EmptyState
          icon="cart"
          title={t('cart.emptyTitle')}
          text={t('cart.emptyHint')}
          action={{ label: t('cart.browse'), onPress: () => router.navigate('/(tabs)/(browse)') }}
        >
          <Button
            kind="outlined"
            icon="clipboard"
            label={t('lists.paste.title')}
            onPress={() => router.push('/paste')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const changed = lines.filter(hasChanged).length;
  const accept = () => dispatch(changesAccepted());
  const checkOut = () => {
    accept();
    router.push(user || !online ? '/checkout' : '/sign-in?next=/checkout');
  };
  const action = (
    <PinnedAction
      label={t('cart.checkout')}
      cents={subtotalOf(buyable)}
      disabledReason={buyable.length === 0 ? t('cart.nothingLeft') : null}
      onPress={checkOut}
    />
  );
  return (
    <Screen title={t('cart.title')} back={false} ground="surface" footer={action}>
      <List
        data={lines}
        keyExtractor={({ product }) => product.id}
        renderRow={(line, index) => <CartRow line={line} index={index} myBranch={myBranch} />}
        onRefresh={() => dispatch(checkCart()).catch((error: unknown) => showSnackbar(problemText(error)))}
        header={
          (changed > 0 || paying) && (
            <View style={layout.inset}>
              {paying && <PendingOrderNotice />}
              {changed > 0 && (
                <Notice
                  tone="warning"
                  title={t('cart.changedTitle')}
                  text={t('cart.changedHint', { count: changed })}
                  action={{ label: t('cart.accept'), onPress: accept }}
                />
              )}
            </View>
          )
        }
        footer={<CartSummary />}
      />
    </Screen>
  );
}

function CartSummary() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lines = useAppSelector(selectCart);
  const buyable = useAppSelector(selectBuyableLines);
  const freeFromCents = useStoreInfo()?.freeDeliveryFromCents;
  const subtotalCents = subtotalOf(buyable);
  const wanted = buyable.map(({ productId, qty }) => ({ productId, qty }));
  const saveToList = useSaveToList(wanted);
  const clear = () => {
    dispatch(productsRemoved(lines.map(({ product }) => product.id)));
    showSnackbar(t('cart.cleared'), {
      label: t('ui.undo'),
      onPress: () => dispatch(linesRestored({ removed: lines, index: 0 })),
    });
  };
  return (
    <View style={layout.inset}>
      <View>
        <Row wrap>
          <Text variant="titleMedium" style={{ flexGrow: 1 }}>
            {t('cart.subtotal', { count: buyable.length })}
          </Text>
          <Money cents={subtotalCents} variant="headlineSmall" />
        </Row>
        <Text variant="bodySmall" tone="muted">
          {t('cart.taxNote')}
        </Text>
      </View>
      {freeFromCents ? (
        <Notice
          icon="truck"
          tone={subtotalCents >= freeFromCents ? 'success' : 'muted'}
          text={
            subtotalCents >= freeFromCents
              ? t('cart.freeDelivery')
              : t('cart.toFreeDelivery', { amount: formatPesos(freeFromCents - subtotalCents) })
          }
        />
      ) : null}
      <Column gap="sm">
        {wanted.length > 0 && (
          <>
            <ShareQuoteButton lines={wanted} />
            <Button kind="outlined" icon="list-plus" label={t('lists.saveTo')} onPress={saveToList.open} />
          </>
        )}
        <Button kind="text" label={t('cart.clear')} onPress={clear} />
      </Column>
      {saveToList.sheet}
    </View>
  );
}
