import type { StockedProduct } from '@ferreteria/contract';
import { maxCartLines } from '@ferreteria/domain';
import { router } from 'expo-router';
import { i18n } from '@/i18n';
import { type Addition, productsAdded } from '@/state/cart';
import { useAppDispatch } from '@/state/hooks';
import { showSnackbar } from '@/ui/snackbar';

export function openCart() {
  router.navigate('/(tabs)/(cart)/cart');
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
