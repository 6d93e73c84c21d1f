import { api, type Output } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';
import { useMyBranch } from '@/features/branches/my-branch';
import { QuickAdd } from '@/features/cart/quick-add';
import { openProduct } from '@/features/catalog/navigation';
import { UnitPrice } from '@/features/catalog/product-summary';
import { StockBadge } from '@/features/catalog/stock-badge';
import { Card, Section } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const { useUsualProductsQuery } = privateCache.injectEndpoints({
  endpoints: (build) => ({
    usualProducts: build.query<Output<typeof api.listUsualProducts>, void>({
      queryFn: () => settled(request(api.listUsualProducts, {})),
      providesTags: ['Order', 'UsualProducts'],
    }),
  }),
});

/** For a signed-in customer. Each adds in the quantity that was last bought. */
export function UsualProducts() {
  const { t } = useTranslation();
  const myBranch = useMyBranch();
  const { data } = useUsualProductsQuery(undefined, { refetchOnFocus: true });
  if (!data?.items.length) return null;
  return (
    <Section title={t('home.usual')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.strip}
      >
        {data.items.map((product) => (
          <Card flush key={product.id} testID="usual-product" style={styles.card}>
            <Touchable role="link" onPress={() => openProduct(product)} style={styles.product}>
              <Picture url={product.imageUrl} size={84} />
              <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
                {product.name}
              </Text>
              <UnitPrice product={product} />
              <StockBadge product={product} myBranch={myBranch} />
              <Text variant="bodySmall" tone="muted">
                {t('home.lastQty', { qty: product.lastQty })}
              </Text>
            </Touchable>
            <View style={styles.add}>
              <QuickAdd product={product} qty={product.lastQty} />
            </View>
          </Card>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -space.lg },
  strip: { gap: space.sm, paddingHorizontal: space.lg },
  card: { width: 168 },
  product: { flexGrow: 1, padding: space.md },
  name: { flexGrow: 1, marginTop: space.sm },
  add: { position: 'absolute', top: space.md, right: space.md },
});
