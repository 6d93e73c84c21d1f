import type { Order } from '@ferreteria/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { i18n } from '@/i18n';
import { showSnackbar } from '@/ui/snackbar';

const hrefOf = (id: string) => ({ pathname: '/(tabs)/(orders)/orders/[id]', params: { id } });

/** Opens an order in the Orders tab, above the list, from anywhere. */
export const openOrder = (id: string) => router.navigate(hrefOf(id), { withAnchor: true });

/** The same from Checkout, which is closed so that Back does not return to it. */
export const openPlacedOrder = (id: string) => router.dismissTo(hrefOf(id), { withAnchor: true });

/** `withAnchor` leaves its own `initial=false` among the order's parameters, and so in the address. */
export function useCleanOrderAddress() {
  const navigation = useNavigation<{ replaceParams(params: { id: string }): void }>();
  const { id, initial } = useLocalSearchParams<{ id: string; initial?: string }>();
  useEffect(() => {
    if (initial !== undefined) navigation.replaceParams({ id });
  }, [navigation, id, initial]);
}

/** For an order that went through while the customer was on another screen. */
export function announcePlaced({ id, number }: Order) {
  showSnackbar(i18n.t('payment.placed', { number }), {
    label: i18n.t('payment.view'),
    onPress: () => openOrder(id),
  });
}
