import type { Category } from '@ferreteria/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

type Props = { category: Category; nested?: boolean; onPress: () => void };

export function CategoryRow({ category, nested, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="link"
      testID="category-row"
      onPress={onPress}
      style={[layout.row, styles.row, nested && styles.nested]}
    >
      <Picture url={category.iconUrl} size={40} />
      <View style={layout.fill}>
        <Text variant={nested ? 'bodyLarge' : 'titleMedium'}>{category.name}</Text>
        <Text variant="bodySmall" tone="muted">
          {t('catalog.productCount', { count: category.productCount })}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
  nested: { paddingLeft: 44 },
});
