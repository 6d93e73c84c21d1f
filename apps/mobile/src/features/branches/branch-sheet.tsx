import { formatPhone } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/state/hooks';
import { myBranchChosen } from '@/state/preferences';
import { Button } from '@/ui/button';
import { Divider, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { callBranch, showDirections } from './hand-offs';
import { useMyBranch } from './my-branch';
import { OpenNow, WeekHours } from './opening';
import { distanceText, type PlacedBranch } from './sorted-branches';

export function BranchSheet({ branch, onClose }: { branch: PlacedBranch; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const footer =
    useMyBranch()?.id === branch.id ? (
      <Notice tone="success" text={t('branches.isMine')} />
    ) : (
      <Button
        icon="star"
        label={t('branches.makeMine')}
        onPress={() => dispatch(myBranchChosen(branch.id))}
      />
    );
  return (
    <Sheet title={branch.name} onClose={onClose} footer={footer}>
      <View>
        <Text selectable>{`${branch.street}, ${branch.town}`}</Text>
        <Text tone="muted" selectable>
          {[formatPhone(branch.phone), branch.km !== undefined && distanceText(branch.km)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
      <Row wrap>
        <Button
          kind="outlined"
          icon="directions"
          label={t('branches.directions')}
          onPress={() => showDirections(branch)}
          style={styles.half}
        />
        <Button
          kind="outlined"
          icon="phone"
          label={t('branches.call')}
          onPress={() => callBranch(branch)}
          style={styles.half}
        />
      </Row>
      <Divider />
      <OpenNow branch={branch} />
      <WeekHours branch={branch} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
