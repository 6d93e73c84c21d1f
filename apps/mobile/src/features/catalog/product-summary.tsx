import type { Branch, ProductItem } from '@ferreteria/contract';
import { StyleSheet, View } from 'react-native';
import { layout, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Money, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { StockBadge } from './stock-badge';

export function UnitPrice({ product, large }: { product: ProductItem; large?: boolean }) {
  return (
    <Row wrap style={styles.price}>
      <Money cents={product.priceCents} variant={large ? 'displaySmall' : 'titleLarge'} />
      <Text variant={large ? 'bodyLarge' : 'bodySmall'} tone="muted">
        {product.unit && `/ ${product.unit}`}
      </Text>
    </Row>
  );
}

type Props = {
  product: ProductItem;
  myBranch?: Branch;
  /** Room to leave beside the price and stock, for a button laid over that corner. */
  cornerRoom?: number;
};

export function ProductSummary({ product, myBranch, cornerRoom }: Props) {
  return (
    <Row gap="md" style={styles.summary}>
      <Picture url={product.imageUrl} size={84} />
      <View style={layout.fill}>
        <Text numberOfLines={2} style={styles.name}>
          {product.name}
        </Text>
        <Text variant="bodySmall" tone="muted" numberOfLines={1}>
          {[product.brand, product.sku].filter(Boolean).join(' · ')}
        </Text>
        <View style={[styles.facts, { paddingRight: cornerRoom }]}>
          <UnitPrice product={product} />
          <StockBadge product={product} myBranch={myBranch} />
        </View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', paddingHorizontal: space.lg, paddingVertical: space.md },
  name: { fontWeight: '600' },
  facts: { marginTop: space.xs },
  price: { alignItems: 'baseline', columnGap: space.xs, rowGap: 0 },
});
