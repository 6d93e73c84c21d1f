import type { Category } from '@ferreteria/contract';
import { fold } from '@ferreteria/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '@/ui/layout';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { SearchBox } from '@/ui/search-box';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import { childrenOf, useCategoriesQuery } from './categories';
import { CategoryRow } from './category-row';
import { openCategory } from './navigation';

function inTreeOrder(categories: Category[], parentId: string | null): Category[] {
  return childrenOf(categories, parentId).flatMap((child) => [child, ...inTreeOrder(categories, child.id)]);
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  const [typed, setTyped] = useState('');
  const all = useMemo(
    () => inTreeOrder(query.data ?? [], null).map((category) => ({ category, folded: fold(category.name) })),
    [query.data],
  );
  const words = fold(typed).split(' ');
  const shown = all.filter(({ folded }) => words.every((word) => folded.includes(word)));
  return (
    <Screen ground="surface" title={t('catalog.allCategories')}>
      <View style={[layout.readable, layout.inset]}>
        <SearchBox label={t('catalog.findCategory')} value={typed} onChange={setTyped} />
      </View>
      <Loaded query={query} skeleton={<Skeleton picture={40} />}>
        {() =>
          shown.length === 0 ? (
            <EmptyState icon="grid" title={t('catalog.noCategories')} text={t('catalog.noMatchHint')} />
          ) : (
            <List
              key={typed}
              data={shown}
              keyExtractor={({ category }) => category.id}
              onRefresh={query.refetch}
              renderRow={({ category }) => (
                <CategoryRow
                  category={category}
                  nested={!typed && category.parentId !== null}
                  onPress={() => openCategory(category.id)}
                />
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
