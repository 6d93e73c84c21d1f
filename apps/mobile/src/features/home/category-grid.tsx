import type { Category } from '@ferreteria/contract';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { childrenOf, useCategoriesQuery } from '@/features/catalog/categories';
import { openCategory } from '@/features/catalog/navigation';
import { Button } from '@/ui/button';
import { Card, Section } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { EmptyState, Loaded, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { maxContentWidth, space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const maxTiles = 24;
const tilesOfMany = 12;
const minTileWidth = 108;

/** A store's departments in its own order; of hundreds of flat categories, the largest. */
function featured(categories: Category[]): Category[] {
  const top = childrenOf(categories, null);
  return top.length <= maxTiles
    ? top
    : top.sort((a, b) => b.productCount - a.productCount).slice(0, tilesOfMany);
}

export function CategoryGrid() {
  const { t } = useTranslation();
  const query = useCategoriesQuery();
  const { width, fontScale } = useWindowDimensions();
  const fit = Math.floor((Math.min(width, maxContentWidth) - 2 * space.lg) / (minTileWidth * fontScale));
  const tileWidth = `${100 / Math.max(2, fit)}%` as const;
  const openAll = () => router.push('/categories');
  const tiles = featured(query.data ?? []);
  return (
    <Section
      title={t('catalog.categories')}
      action={
        <Button
          kind="text"
          label={t('home.seeAll')}
          spokenLabel={t('home.seeAllCategories')}
          onPress={openAll}
        />
      }
    >
      <Loaded query={query} skeleton={<Skeleton rows={3} picture={72} />}>
        {() =>
          tiles.length === 0 ? (
            <EmptyState icon="grid" title={t('home.emptyTitle')} text={t('home.emptyHint')} />
          ) : (
            <View style={styles.grid}>
              {tiles.map((category) => (
                <Tile key={category.id} category={category} width={tileWidth} />
              ))}
            </View>
          )
        }
      </Loaded>
    </Section>
  );
}

const Tile = memo(
  ({ category: { id, name, iconUrl }, width }: { category: Category; width: `${number}%` }) => (
    <Touchable
      role="link"
      testID="category-tile"
      onPress={() => openCategory(id)}
      style={[styles.cell, { width }]}
    >
      <Card flush style={styles.tile}>
        <Picture url={iconUrl} size={76} style={styles.picture} />
        <Text variant="labelMedium" numberOfLines={3} style={styles.name}>
          {name}
        </Text>
      </Card>
    </Touchable>
  ),
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: { flexGrow: 1, padding: space.xs },
  picture: { alignSelf: 'center', marginTop: space.sm },
  name: { textAlign: 'center', marginVertical: 'auto', paddingVertical: 6 },
});
