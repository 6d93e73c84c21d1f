import type { ProductItem, ProductPage } from '@ferreteria/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyBranch } from '@/features/branches/my-branch';
import { problemText } from '@/i18n/wording';
import { Button } from '@/ui/button';
import { Divider, layout } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { EmptyState, ProblemState, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { FilterBar, type Filters, isNarrowed } from './filter-bar';
import { openProduct } from './navigation';
import { ProductRow } from './product-row';
import { type ProductScope, useProductsInfiniteQuery } from './products';

type Props = {
  scope: ProductScope;
  header: (firstPage: ProductPage) => ReactNode;
  onOpen?: (product: ProductItem) => void;
};

/** A search's or a category's products, with their filters, paged as they scroll. */
export function ProductList({ scope, header, onOpen = openProduct }: Props) {
  const { t } = useTranslation();
  const myBranch = useMyBranch();
  const [filters, setFilters] = useState<Filters>({});
  const wanted = { ...scope, ...filters, branch: myBranch?.id };
  const query = useProductsInfiniteQuery(wanted);
  // The last results stay up, dimmed, while the next ones come.
  const outdated = !query.currentData && query.isFetching;
  const pages = (outdated ? query.data : query.currentData)?.pages;
  // A product can slip onto two pages when the catalog changes between them.
  const items = useMemo(
    () => [...new Map(pages?.flatMap((page) => page.items.map((item) => [item.id, item]))).values()],
    [pages],
  );

  const list = useRef<FlashListRef<ProductItem>>(null);
  const wantedKey = JSON.stringify(wanted);
  useEffect(() => {
    if (wantedKey) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [wantedKey]);

  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  const results = (first: ProductPage) => (
    <List
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderRow={(product) => <ProductRow product={product} myBranch={myBranch} onOpen={onOpen} />}
      onEndReached={loadMore}
      onRefresh={query.refetch}
      header={
        <>
          {header(first)}
          <View style={styles.count}>
            {first.approximate && items.length > 0 && (
              <Notice text={t('catalog.approximate', { q: scope.q })} />
            )}
            {items.length > 0 && (
              <Text variant="bodySmall" tone="muted" role="status">
                {t('catalog.productCount', { count: first.total })}
              </Text>
            )}
          </View>
          {items.length === 0 && (
            <NoProducts onClearFilters={isNarrowed(filters) ? () => setFilters({}) : undefined} />
          )}
        </>
      }
      footer={
        query.hasNextPage &&
        (query.isFetchingNextPage ? (
          <Skeleton rows={2} picture={84} />
        ) : (
          <View style={layout.inset}>
            {query.isFetchNextPageError && <Notice tone="warning" text={problemText(query.error)} />}
            <Button kind="outlined" label={t('catalog.showMore')} onPress={loadMore} />
          </View>
        ))
      }
    />
  );

  const waiting =
    query.error && !query.isFetching ? (
      <ProblemState error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton picture={84} />
    );
  return (
    <>
      <View style={layout.readable}>
        <FilterBar scope={scope} filters={filters} onChange={setFilters} />
      </View>
      <Divider />
      <View aria-busy={outdated} style={[layout.fill, outdated && pages && styles.outdated]}>
        {pages?.[0] ? results(pages[0]) : waiting}
      </View>
    </>
  );
}

function NoProducts({ onClearFilters }: { onClearFilters?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('catalog.noMatch')}
      text={t(onClearFilters ? 'catalog.noMatchFiltered' : 'catalog.noMatchHint')}
      action={onClearFilters && { label: t('catalog.clearFilters'), onPress: onClearFilters }}
    >
      <Button
        kind="outlined"
        icon="grid"
        label={t('catalog.allCategories')}
        onPress={() => router.push('/categories')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.md },
  outdated: { opacity: 0.5 },
});
