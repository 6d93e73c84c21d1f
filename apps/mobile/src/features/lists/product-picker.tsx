import type { ProductItem } from '@ferreteria/contract';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyBranch } from '@/features/branches/my-branch';
import { ProductSummary } from '@/features/catalog/product-summary';
import { useProductsInfiniteQuery } from '@/features/catalog/products';
import { useSearchTerm } from '@/features/catalog/search-term';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { SearchBox } from '@/ui/search-box';
import { Sheet } from '@/ui/sheet';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

type Props = {
  title: string;
  /** Shown until the customer searches for something else. */
  suggestions?: ProductItem[];
  initialSearch?: string;
  chosenId?: string;
  onChoose: (product: ProductItem) => void;
  onClose: () => void;
};

export function ProductPicker({
  title,
  suggestions = [],
  initialSearch = '',
  chosenId,
  onChoose,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const { primaryContainer } = useColors();
  const myBranch = useMyBranch();
  const { typed, setTyped, term, searchNow } = useSearchTerm(initialSearch);
  const query = useProductsInfiniteQuery(term ? { q: term, branch: myBranch?.id } : skipToken);
  const rows = (products: ProductItem[]) =>
    products.map((product) => (
      <Touchable
        key={product.id}
        role="radio"
        aria-checked={product.id === chosenId}
        onPress={() => onChoose(product)}
        style={product.id === chosenId && { backgroundColor: primaryContainer }}
      >
        <ProductSummary product={product} myBranch={myBranch} />
      </Touchable>
    ));
  return (
    <Sheet flush tall title={title} onClose={onClose}>
      <View style={styles.search}>
        <SearchBox
          label={t('catalog.search')}
          value={typed}
          onChange={setTyped}
          onSubmit={() => searchNow(typed)}
          autoFocus={suggestions.length === 0}
        />
        {!term && suggestions.length === 0 && <Text tone="muted">{t('catalog.searchHint')}</Text>}
      </View>
      {term ? (
        <Loaded query={query} skeleton={<Skeleton rows={3} picture={84} />}>
          {({ pages: [page] }) =>
            page?.items.length ? (
              <>
                {page.approximate && (
                  <View style={layout.inset}>
                    <Notice text={t('catalog.approximate', { q: term })} />
                  </View>
                )}
                {rows(page.items)}
              </>
            ) : (
              <EmptyState icon="search" title={t('catalog.noMatch')} text={t('catalog.noMatchHint')} />
            )
          }
        </Loaded>
      ) : (
        rows(suggestions)
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.md },
});
