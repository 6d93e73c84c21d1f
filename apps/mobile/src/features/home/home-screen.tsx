import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { privateCache, quietly } from '@/api/caches';
import { NearestBranch } from '@/features/branches/nearest-branch';
import { useCategoriesQuery } from '@/features/catalog/categories';
import { useAppDispatch, useUser } from '@/state/hooks';
import { Icon } from '@/ui/icon';
import type { IconName } from '@/ui/icons';
import { Card, Column, layout, Row } from '@/ui/layout';
import { Content, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { CategoryGrid } from './category-grid';
import { Masthead } from './masthead';
import { UsualProducts } from './usual-products';

export function HomeScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const categories = useCategoriesQuery(undefined, {
    ...quietly,
    selectFromResult: ({ data }) => ({ data }),
  });
  const refresh = () => {
    dispatch(privateCache.util.invalidateTags(['UsualProducts']));
    return categories.refetch();
  };
  return (
    <Screen masthead back={false} header={<Masthead />}>
      <Content onRefresh={refresh}>
        <Column gap="sm">
          <Row wrap style={styles.shortcuts}>
            <Shortcut
              icon="clipboard"
              title={t('lists.paste.title')}
              hint={t('home.pasteHint')}
              onPress={() => router.push('/paste')}
            />
            <Shortcut
              icon="list"
              title={t('lists.title')}
              hint={t('home.listsHint')}
              onPress={() => router.push('/lists')}
            />
          </Row>
          <NearestBranch />
        </Column>
        {user && <UsualProducts />}
        <CategoryGrid />
      </Content>
    </Screen>
  );
}

type ShortcutProps = { icon: IconName; title: string; hint: string; onPress: () => void };

function Shortcut({ icon, title, hint, onPress }: ShortcutProps) {
  const { primary } = useColors();
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <Card style={styles.card}>
        <Row>
          <Icon name={icon} color={primary} />
          <Text variant="labelLarge" style={layout.fill}>
            {title}
          </Text>
        </Row>
        <Text variant="bodySmall" tone="muted">
          {hint}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcuts: { alignItems: 'stretch' },
  shortcut: { flexGrow: 1, flexBasis: 130 },
  card: { flexGrow: 1, padding: space.md, gap: space.xs },
});
