import type { Branch, ProductItem, StockedProduct } from '@ferreteria/contract';
import { qtyAt } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, Row } from '@/ui/layout';
import { Text, type Tone, useTone } from '@/ui/text';

export const fewLeft = 5;

type Props = { product: ProductItem | StockedProduct; myBranch?: Branch; wanted?: number };

/** Undefined where the server was not asked about that branch. */
function qtyHere(product: Props['product'], { id }: Branch): number | undefined {
  return 'stock' in product && product.stock.length > 0 ? qtyAt(product.stock, id) : product.branchQty;
}

export function StockBadge({ product, myBranch, wanted = 1 }: Props) {
  const { t } = useTranslation();
  const here = myBranch && qtyHere(product, myBranch);
  const branch = myBranch?.name;
  const count = here ?? product.availableQty;
  const few = count <= fewLeft || count < wanted;
  if (product.availableQty === 0) return <StockWords tone="error" text={t('catalog.stock.none')} />;
  if (here === 0) return <StockWords tone="muted" text={t('catalog.stock.elsewhere', { branch })} />;
  if (here === undefined) {
    return (
      <StockWords
        tone={few ? 'warning' : 'success'}
        text={few ? t('catalog.stock.few', { count }) : t('catalog.stock.plenty')}
      />
    );
  }
  const text = few ? t('catalog.stock.fewHere', { count, branch }) : t('catalog.stock.here', { branch });
  return <StockWords tone={few ? 'warning' : 'success'} text={text} />;
}

export function StockWords({ tone, text }: { tone: Tone; text: string }) {
  return (
    <Row style={styles.badge}>
      <View style={[styles.dot, { backgroundColor: useTone(tone) }]} />
      <Text variant="labelMedium" tone={tone} style={layout.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { gap: 6, flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
