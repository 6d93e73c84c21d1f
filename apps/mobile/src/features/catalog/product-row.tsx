import type { Branch, ProductItem } from '@ferreteria/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { QuickAdd } from '@/features/cart/quick-add';
import { minTarget, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ProductSummary } from './product-summary';

type Props = { product: ProductItem; myBranch?: Branch; onOpen: (product: ProductItem) => void };

export const ProductRow = memo(({ product, myBranch, onOpen }: Props) => (
  <View testID="product-row">
    <Touchable role="link" onPress={() => onOpen(product)}>
      <ProductSummary product={product} myBranch={myBranch} cornerRoom={minTarget + space.xs} />
    </Touchable>
    <View style={styles.corner}>
      <QuickAdd product={product} />
    </View>
  </View>
));

const styles = StyleSheet.create({ corner: { position: 'absolute', right: space.lg, bottom: space.md } });
