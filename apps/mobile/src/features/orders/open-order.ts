import type { Order } from '@ferreteria/contract';
import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { showSnackbar } from '@/ui/snackbar';

const hrefOf = (id: string) => ({ pathname: '/(tabs)/(orders)/orders/[id]', params: { id } });

/** Opens an order in the Orders tab, above the list, from anywhere. */
export const openOrder = (id: string) => router.navigate(hrefOf(id), { withAnchor: true });

/** The same from Checkout, which is closed so that Back does not return to it. */
export const openPlacedOrder = (id: string) => router.dismissTo(hrefOf(id), { withAnchor: true });

/** For an order that went through while the customer was on another screen. */
export function announcePlaced({ id, number }: Order) {
  showSnackbar(i18n.t('payment.placed', { number }), {
    label: i18n.t('payment.view'),
    onPress: () => openOrder(id),
  });
}
