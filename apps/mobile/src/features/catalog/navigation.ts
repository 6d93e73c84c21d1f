import type { ProductItem } from '@ferreteria/contract';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { openAfterGlimpse } from './product-glimpse';

let lastTapped: ProductItem | undefined;

export function openProduct(product: ProductItem, how: 'push' | 'replace' = 'push') {
  lastTapped = product;
  Keyboard.dismiss();
  openAfterGlimpse(product, () => router[how]({ pathname: '/product/[id]', params: { id: product.id } }));
}

/** What the list that led here knew, which the product's page shows while it asks for the rest. */
export function tappedProduct(id: string): ProductItem | undefined {
  return lastTapped?.id === id ? lastTapped : undefined;
}

export function openCategory(id: string) {
  Keyboard.dismiss();
  router.push({ pathname: '/category/[id]', params: { id } });
}
