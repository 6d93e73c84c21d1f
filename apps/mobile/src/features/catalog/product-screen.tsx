import type { Product, ProductItem } from '@ferreteria/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { quietly } from '@/api/caches';
import { codeOf } from '@/api/problem';
import { useMyBranch } from '@/features/branches/my-branch';
import { useAddToCart, useOpenCart, useRoomInCart } from '@/features/cart/add-to-cart';
import { useSaveToList } from '@/features/lists/save-to-list';
import { problemText } from '@/i18n/wording';
import { Button, IconButton } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Content, PinnedAction, Screen } from '@/ui/screen';
import { showSnackbar } from '@/ui/snackbar';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { BranchStock } from './branch-stock';
import { useCategoriesQuery } from './categories';
import { Gallery } from './gallery';
import { openCategory, tappedProduct } from './navigation';
import { InstallmentNote, ProductFacts } from './product-facts';
import { ProductHeadline } from './product-headline';
import { useProductQuery } from './products';
import { StockBadge } from './stock-badge';

export function ProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProductQuery(id);
  const [tapped] = useState(() => tappedProduct(id));
  const full = query.currentData;
  const gone = codeOf(query.error) === 'not_found' || full?.active === false;
  // A saved copy of the page may be older than the row that was just tapped.
  const product = query.isSuccess && !query.isFetching ? full : (tapped ?? full);

  if (gone || !product) {
    const search = { label: t('catalog.search'), onPress: () => router.replace('/search') };
    return (
      <Screen ground="surface" title={t('catalog.product')}>
        {gone ? (
          <EmptyState icon="search" title={t('catalog.gone')} action={search} />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </Screen>
    );
  }
  const error = query.isFetching ? undefined : query.error;
  return <ProductPage key={id} product={product} full={full} error={error} onRefresh={query.refetch} />;
}

type Props = { product: ProductItem; full?: Product; error: unknown; onRefresh: () => unknown };

function ProductPage({ product, full, error, onRefresh }: Props) {
  const { t } = useTranslation();
  const myBranch = useMyBranch();
  const { room, inCart } = useRoomInCart(product);
  const [wanted, setWanted] = useState(1);
  const qty = Math.max(1, Math.min(wanted, room));
  const saveToList = useSaveToList([{ productId: product.id, qty }]);
  // The first frame draws only what is above the fold.
  const details = useDeferredValue(full ?? null, null);
  return (
    <Screen
      ground="surface"
      header={<CategoryChip id={product.categoryId} knownName={full?.categoryName} />}
      actions={<IconButton icon="list-plus" label={t('lists.saveTo')} onPress={saveToList.open} />}
      footer={<AddToCart product={product} qty={qty} room={room} onQty={setWanted} />}
    >
      <Content onRefresh={onRefresh}>
        <Gallery
          name={product.name}
          urls={full?.imageUrls ?? [product.imageUrl]}
          thumbnailUrl={product.imageUrl}
        />
        <ProductHeadline product={product}>
          <Row wrap gap="md">
            <StockBadge product={product} myBranch={myBranch} wanted={qty} />
            {inCart > 0 && <Text variant="labelMedium">{t('cart.inCart', { qty: inCart })}</Text>}
          </Row>
          <InstallmentNote product={product} qty={qty} />
        </ProductHeadline>
        {details && <BranchStock product={details} />}
        {details && <ProductFacts product={details} />}
        {!details &&
          (error ? (
            <Notice
              tone="warning"
              text={problemText(error)}
              action={{ label: t('ui.retry'), onPress: onRefresh }}
            />
          ) : (
            <Skeleton rows={1} />
          ))}
      </Content>
      {saveToList.sheet}
    </Screen>
  );
}

function CategoryChip({ id, knownName }: { id: string; knownName?: string }) {
  const navigation = useNavigation();
  const { data: categories } = useCategoriesQuery(undefined, quietly);
  const name = knownName ?? categories?.find((category) => category.id === id)?.name;
  const open = () => {
    const routes = navigation.getState()?.routes ?? [];
    const below = routes[routes.length - 2];
    const cameFromIt = below?.name === 'category/[id]' && Object.values(below.params ?? {}).includes(id);
    // Going back keeps that list's place and filters.
    if (cameFromIt) router.back();
    else openCategory(id);
  };
  return (
    <Row style={layout.fill}>
      {name ? <Chip role="link" label={name} trailingIcon="chevron-right" onPress={open} /> : null}
    </Row>
  );
}

type AddProps = { product: ProductItem; qty: number; room: number; onQty: (qty: number) => void };

function AddToCart({ product, qty, room, onQty }: AddProps) {
  const { t } = useTranslation();
  const addToCart = useAddToCart();
  const openCart = useOpenCart();
  const add = () => {
    if (!addToCart([{ product, qty }])) return;
    onQty(1);
    showSnackbar(t('cart.added'), { label: t('cart.view'), onPress: openCart });
  };
  if (room === 0) {
    const reason = t(product.availableQty === 0 ? 'catalog.soldOut' : 'cart.allInCart');
    return <PinnedAction label={t('cart.add')} disabledReason={reason} onPress={add} />;
  }
  return (
    <Row wrap>
      <Stepper name={product.name} value={qty} max={room} onChange={onQty} />
      <Button
        stacked
        label={t('cart.add')}
        cents={product.priceCents * qty}
        onPress={add}
        style={styles.add}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1, flexBasis: 140 } });
