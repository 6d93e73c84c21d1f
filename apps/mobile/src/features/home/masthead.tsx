import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStoreInfo } from '@/api/store-info';
import { useMyBranch } from '@/features/branches/my-branch';
import { MyBranchSheet } from '@/features/branches/my-branch-sheet';
import { ScanButton } from '@/features/catalog/scan-button';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Heading, Text } from '@/ui/text';
import { minTarget, radius, space, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

export function Masthead() {
  const { t } = useTranslation();
  const { onMasthead: color, surface } = useColors();
  const store = useStoreInfo();
  const myBranch = useMyBranch();
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={styles.masthead}>
      <Row>
        {store?.logoUrl ? <Picture url={store.logoUrl} size={34} /> : null}
        <Heading
          level={1}
          variant="headlineMedium"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[layout.fill, { color }]}
        >
          {store?.name ?? t('ui.tabs.home')}
        </Heading>
      </Row>
      <View style={[layout.row, styles.search, { backgroundColor: surface }]}>
        <Touchable
          aria-label={t('catalog.search')}
          onPress={() => router.push('/search')}
          style={[layout.row, styles.prompt]}
        >
          <Icon name="search" size={22} />
          <Text variant="bodyLarge" tone="muted" numberOfLines={1} style={layout.fill}>
            {t('catalog.search')}
          </Text>
        </Touchable>
        <ScanButton />
      </View>
      <Touchable onPress={() => setChoosing(true)} style={[layout.row, styles.branch]}>
        <Icon name="branch" size={20} color={color} />
        <Text variant="labelLarge" numberOfLines={1} style={[layout.shrink, { color }]}>
          {myBranch ? t('branches.mineIs', { name: myBranch.name }) : t('branches.choose')}
        </Text>
        <Icon name="chevron-down" size={18} color={color} />
      </Touchable>
      {choosing && <MyBranchSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { flex: 1, paddingTop: space.md, paddingRight: space.md },
  search: { marginTop: 10, borderRadius: radius.md, paddingRight: space.xs },
  prompt: { flex: 1, gap: 10, minHeight: 50, paddingLeft: 14 },
  branch: { gap: space.sm, minHeight: minTarget, alignSelf: 'flex-start', maxWidth: '100%' },
});
