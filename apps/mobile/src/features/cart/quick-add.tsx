import type { ProductItem } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { IconButton } from '@/ui/button';
import { showSnackbar } from '@/ui/snackbar';
import { useColors } from '@/ui/theme';
import { useAddToCart, useRoomInCart } from './add-to-cart';

/** Adds a product from a list, and shows how many of it the cart has. */
export function QuickAdd({ product, qty = 1 }: { product: ProductItem; qty?: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const addToCart = useAddToCart();
  const { inCart, room } = useRoomInCart(product);
  if (product.availableQty === 0) return null;
  const add = () => {
    if (room === 0) showSnackbar(t('cart.allInCart'));
    else if (addToCart([{ product, qty: Math.min(qty, room) }])) showSnackbar(t('cart.added'));
  };
  return (
    <View>
      <IconButton
        kind="tonal"
        icon="cart-plus"
        label={t('cart.addNamed', { name: product.name })}
        onPress={add}
      />
      {inCart > 0 && (
        <Badge
          aria-label={t('cart.inCart', { qty: inCart })}
          style={[styles.count, { backgroundColor: colors.inverseSurface, color: colors.inverseOnSurface }]}
        >
          {inCart}
        </Badge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -6, right: -6, fontSize: 12, fontWeight: '700', pointerEvents: 'none' },
});
