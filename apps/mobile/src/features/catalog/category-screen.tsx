import { router, useLocalSearchParams } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Chip, ChipStrip } from '@/ui/chip';
import { Screen } from '@/ui/screen';
import { space } from '@/ui/theme';
import { childrenOf, useCategoriesQuery } from './categories';
import { openCategory } from './navigation';
import { ProductList } from './product-list';

export function CategoryScreen() {
  return <CategoryPage id={useLocalSearchParams<{ id: string }>().id} />;
}

// The router's hooks fire at every navigation; the list behind an opening product need not.
const CategoryPage = memo(({ id }: { id: string }) => {
  const { t } = useTranslation();
  const { data: categories = [] } = useCategoriesQuery();
  const children = childrenOf(categories, id);
  const subcategories = children.length > 0 && (
    <View style={styles.subcategories}>
      <ChipStrip>
        {children.map((child) => (
          <Chip
            key={child.id}
            role="link"
            pictureUrl={child.iconUrl}
            label={child.name}
            onPress={() => openCategory(child.id)}
          />
        ))}
      </ChipStrip>
    </View>
  );
  return (
    <Screen
      ground="surface"
      title={categories.find((category) => category.id === id)?.name ?? t('catalog.category')}
      actions={
        <IconButton icon="search" label={t('catalog.search')} onPress={() => router.push('/search')} />
      }
    >
      <ProductList scope={{ category: id }} header={() => subcategories} />
    </Screen>
  );
});

const styles = StyleSheet.create({ subcategories: { paddingTop: space.sm } });
