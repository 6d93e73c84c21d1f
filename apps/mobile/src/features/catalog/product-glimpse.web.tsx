import type { ProductItem } from '@ferreteria/contract';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '@/ui/picture';
import { ScreenOutline } from '@/ui/screen';
import { useGallerySize } from './gallery';
import { ProductHeadline } from './product-headline';

let glimpsed: ProductItem | undefined;
const listeners = new Set<() => void>();

function setGlimpsed(product: ProductItem | undefined) {
  glimpsed = product;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A browser paints nothing while the router builds a page, so the top of the page is painted before that. */
export function openAfterGlimpse(product: ProductItem, open: () => void) {
  if (glimpsed) return;
  setGlimpsed(product);
  requestAnimationFrame(() =>
    setTimeout(() => {
      setGlimpsed(undefined);
      open();
    }),
  );
}

/** Lies over a tab's stack from the tap until the product's own page takes its place. */
export function ProductGlimpse() {
  const product = useSyncExternalStore(subscribe, () => glimpsed);
  const inFront = useIsFocused();
  const { size } = useGallerySize();
  if (!product || !inFront) return null;
  return (
    <View aria-hidden testID="product-glimpse" style={StyleSheet.absoluteFill}>
      <ScreenOutline>
        <Picture url={product.imageUrl} size={size} style={styles.picture} />
        <ProductHeadline product={product} />
      </ScreenOutline>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { alignSelf: 'center' } });
