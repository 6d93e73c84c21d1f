import type { Branch, ProductItem } from '@ferreteria/contract';
import { formatPesos } from '@ferreteria/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openProduct } from '@/features/catalog/navigation';
import { StockBadge, StockWords } from '@/features/catalog/stock-badge';
import { IconButton } from '@/ui/button';
import { Column, layout, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Stepper } from '@/ui/stepper';
import { Money, Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

type Props = {
  product: ProductItem;
  qty: number;
  /** 0 where there is no quantity to choose. */
  max: number;
  myBranch?: Branch;
  onQty: (qty: number) => void;
  onRemove: () => void;
  above?: ReactNode;
  notes?: ReactNode;
};

/** A product and its quantity, in the cart, a job list or a pasted list. */
export function LineRow({ product, qty, max, myBranch, onQty, onRemove, above, notes }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const price = formatPesos(product.priceCents);
  return (
    <Column gap="sm" testID="line" style={styles.line}>
      {above}
      <Touchable role="link" onPress={() => openProduct(product)} style={[layout.row, styles.product]}>
        <Picture url={product.imageUrl} size={64} />
        <View style={layout.fill}>
          <Text numberOfLines={3} style={styles.name}>
            {product.name}
          </Text>
          {product.sku ? (
            <>
              <Text variant="bodySmall" tone="muted">
                {[t('cart.each', { price, unit: product.unit }), product.brand].filter(Boolean).join(' · ')}
              </Text>
              <StockBadge product={product} myBranch={myBranch} wanted={qty} />
            </>
          ) : (
            <StockWords tone="error" text={t('cart.offSale')} />
          )}
        </View>
      </Touchable>
      {notes}
      <Row wrap gap="xs">
        {max > 0 && <Stepper name={product.name} value={qty} max={max} onChange={onQty} />}
        <IconButton
          icon="trash"
          color={colors.onSurfaceVariant}
          label={t('ui.remove', { name: product.name })}
          onPress={onRemove}
        />
        {max > 0 && <Money cents={product.priceCents * qty} style={styles.total} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
  product: { alignItems: 'flex-start', gap: space.md },
  name: { fontWeight: '600' },
  total: { marginLeft: 'auto' },
});
