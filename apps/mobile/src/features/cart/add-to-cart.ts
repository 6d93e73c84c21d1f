import type { ProductItem, StockedProduct } from '@ferreteria/contract';
import { maxCartLines, maxLineQty } from '@ferreteria/domain';
import { router, useNavigation } from 'expo-router';
import { i18n } from '@/i18n';
import { type Addition, productsAdded } from '@/state/cart';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { showSnackbar } from '@/ui/snackbar';

/** Shows the cart, from another tab or from a screen above it in its own. */
export function useOpenCart() {
  const navigation = useNavigation();
  return () => {
    const tabs = navigation.getParent()?.getState();
    if (tabs?.routes[tabs.index]?.name === '(cart)') router.dismissTo('/(tabs)/(cart)/cart');
    else router.navigate('/(tabs)/(cart)/cart');
  };
}

/** Adds everything and answers true, or nothing, saying that the cart is full. */
export function useAddToCart() {
  const dispatch = useAppDispatch();
  return (additions: Addition[]) =>
    dispatch((_, getState) => {
      const products = new Set([...getState().cart, ...additions].map(({ product }) => product.id));
      const fits = products.size <= maxCartLines;
      if (fits) dispatch(productsAdded(additions));
      else showSnackbar(i18n.t('cart.full', { max: maxCartLines }));
      return fits;
    });
}

type Remembered = { productId: string; name: string; imageUrl?: string; unitPriceCents?: number };

/** Stands for a product that the store no longer sells, so that the cart can say so by name. */
export function offSale({ productId, name, imageUrl = '', unitPriceCents = 0 }: Remembered): StockedProduct {
  const unknown = { sku: '', brand: '', unit: '', categoryId: 'none', installmentEligible: false };
  return {
    ...unknown,
    id: productId,
    name,
    imageUrl,
    priceCents: unitPriceCents,
    availableQty: 0,
    stock: [],
  };
}

export const mostToBuy = (product: ProductItem) => Math.min(product.availableQty, maxLineQty);

/** How many of a product the cart has, and how many more it can take. */
export function useRoomInCart(product: ProductItem) {
  const inCart = useAppSelector(({ cart }) => cart.find((line) => line.product.id === product.id)?.qty ?? 0);
  return { inCart, room: Math.max(0, mostToBuy(product) - inCart) };
}
