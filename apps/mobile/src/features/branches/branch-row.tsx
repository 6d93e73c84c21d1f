import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useMyBranch } from './my-branch';
import { OpenNow } from './opening';
import { distanceText, type PlacedBranch } from './sorted-branches';

type Props = { branch: PlacedBranch; leading: ReactNode; onPress: () => void };

export function BranchRow({ branch, leading, onPress }: Props) {
  const { t } = useTranslation();
  const mine = useMyBranch()?.id === branch.id;
  return (
    <Touchable testID="branch-row" onPress={onPress} style={[layout.row, styles.row]}>
      {leading}
      <View style={layout.fill}>
        <Row wrap style={styles.title}>
          <Text variant="titleMedium">{branch.name}</Text>
          {mine && <Badge tone="brand" label={t('branches.mine')} />}
        </Row>
        <Text variant="bodySmall" tone="muted">{`${branch.street}, ${branch.town}`}</Text>
        <OpenNow branch={branch} />
      </View>
      {branch.km === undefined ? (
        <Icon name="chevron-right" size={20} />
      ) : (
        <Text variant="labelLarge">{distanceText(branch.km)}</Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  title: { rowGap: 0 },
});
