import type { Category, ProductItem } from '@ferreteria/contract';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { searchesCleared, searchRemembered } from '@/state/preferences';
import { Button } from '@/ui/button';
import { Card, Divider, layout, Section } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Content, Screen } from '@/ui/screen';
import { SearchBox } from '@/ui/search-box';
import { Heading, Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { CategoryRow } from './category-row';
import { openCategory, openProduct } from './navigation';
import { ProductList } from './product-list';
import { ScanButton } from './scan-button';
import { useSearchTerm } from './search-term';

const maxCategoriesShown = 3;

export function SearchScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation<{ setParams(params: { q?: string }): void }>();
  const { q = '' } = useLocalSearchParams<{ q?: string }>();
  const { typed, setTyped, term, searchNow } = useSearchTerm(q);

  // Kept in the address, so that a reload or a shared link shows the same results.
  useEffect(() => {
    if (term !== q) navigation.setParams({ q: term || undefined });
  }, [term, q, navigation]);

  // Only a search that led somewhere is remembered, not each half-typed word.
  const onOpen = useCallback(
    (product: ProductItem) => {
      openProduct(product);
      dispatch(searchRemembered(term));
    },
    [dispatch, term],
  );
  const search = (text: string) => {
    const searched = searchNow(text);
    if (searched) dispatch(searchRemembered(searched));
  };
  const categoryRow = (category: Category) => (
    <CategoryRow
      key={category.id}
      category={category}
      onPress={() => {
        openCategory(category.id);
        dispatch(searchRemembered(term));
      }}
    />
  );

  const box = (
    <View style={styles.box}>
      <SearchBox
        label={t('catalog.search')}
        value={typed}
        onChange={setTyped}
        onSubmit={() => search(typed)}
        autoFocus={!q}
        idleAction={<ScanButton />}
      />
    </View>
  );
  return (
    <Screen header={box} ground={term ? 'surface' : 'background'}>
      {term ? (
        <ProductList
          scope={{ q: term }}
          onOpen={onOpen}
          header={({ categories }) =>
            categories.length > 0 && (
              <>
                <Heading variant="labelMedium" tone="muted" style={styles.categories}>
                  {t('catalog.categories')}
                </Heading>
                {categories.slice(0, maxCategoriesShown).map(categoryRow)}
                <Divider />
              </>
            )
          }
        />
      ) : (
        <BeforeSearching onSearch={search} />
      )}
    </Screen>
  );
}

function BeforeSearching({ onSearch }: { onSearch: (text: string) => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recent = useAppSelector((state) => state.preferences.recentSearches);
  const clear = (
    <Button
      kind="text"
      label={t('ui.clear')}
      spokenLabel={t('catalog.clearRecent')}
      onPress={() => dispatch(searchesCleared())}
    />
  );
  return (
    <Content>
      {recent.length > 0 ? (
        <Section title={t('catalog.recent')} action={clear}>
          <Card flush>
            {recent.map((past) => (
              <ListRow key={past} icon="history" title={past} onPress={() => onSearch(past)} />
            ))}
          </Card>
        </Section>
      ) : (
        <Text tone="muted">{t('catalog.searchHint')}</Text>
      )}
      <Card flush>
        <ListRow icon="clipboard" title={t('lists.paste.title')} onPress={() => router.push('/paste')} />
        <Divider />
        <ListRow icon="grid" title={t('catalog.allCategories')} onPress={() => router.push('/categories')} />
      </Card>
    </Content>
  );
}

const styles = StyleSheet.create({
  box: { ...layout.fill, paddingVertical: space.sm, paddingRight: space.md },
  categories: { paddingHorizontal: space.lg, paddingTop: space.md },
});
