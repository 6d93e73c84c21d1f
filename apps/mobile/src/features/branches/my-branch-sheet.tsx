import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '@/state/hooks';
import { myBranchChosen } from '@/state/preferences';
import { ChoiceRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useMyBranch } from './my-branch';
import { distanceText, useSortedBranches } from './sorted-branches';

export function MyBranchSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, branches } = useSortedBranches();
  const myBranch = useMyBranch();
  const choose = (id: string | null) => {
    dispatch(myBranchChosen(id));
    onClose();
  };
  return (
    <Sheet flush title={t('branches.mine')} onClose={onClose}>
      <Text tone="muted" style={styles.why}>
        {t('branches.why')}
      </Text>
      <Loaded query={query}>
        {() =>
          branches.map(({ id, name, street, town, km }) => (
            <ChoiceRow
              key={id}
              title={name}
              detail={`${street}, ${town}`}
              trailing={km !== undefined && <Text tone="muted">{distanceText(km)}</Text>}
              checked={id === myBranch?.id}
              onPress={() => choose(id)}
            />
          ))
        }
      </Loaded>
      {myBranch && <ChoiceRow title={t('branches.none')} checked={false} onPress={() => choose(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ why: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
