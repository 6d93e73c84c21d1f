import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useAppDispatch } from '@/state/hooks';
import { layout } from '@/ui/layout';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { BranchMap } from './branch-map';
import { BranchRow } from './branch-row';
import { BranchSheet } from './branch-sheet';
import { locate } from './locate';
import { useSortedBranches } from './sorted-branches';

export function BranchesScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, branches, whereabouts } = useSortedBranches();
  const [selectedId, select] = useState<string>();
  const selected = branches.find(({ id }) => id === selectedId);

  useEffect(() => {
    void dispatch(locate({ ask: true }));
  }, [dispatch]);

  const askAgain = async () => {
    const { status } = await dispatch(locate({ ask: true }));
    // Once refused for good, a phone shows no prompt: only its settings can allow it.
    if (status === 'denied' && Platform.OS !== 'web') await Linking.openSettings();
  };
  const { status } = whereabouts;
  const notice = (status === 'denied' || status === 'unavailable') && (
    <View style={layout.inset}>
      <Notice
        icon="locate"
        text={t(`branches.${status}`)}
        action={{ label: t('branches.useLocation'), onPress: askAgain }}
      />
    </View>
  );

  return (
    <Screen title={t('branches.title')} back={false} ground="surface">
      <Loaded query={query}>
        {() =>
          branches.length === 0 ? (
            <EmptyState icon="branch" title={t('branches.empty')} />
          ) : (
            <>
              <BranchMap branches={branches} me={whereabouts.position} onSelect={select} />
              <List
                data={branches}
                keyExtractor={({ id }) => id}
                header={notice}
                onRefresh={query.refetch}
                renderRow={(branch, index) => (
                  <BranchRow
                    branch={branch}
                    leading={<PinNumber number={index + 1} />}
                    onPress={() => select(branch.id)}
                  />
                )}
              />
            </>
          )
        }
      </Loaded>
      {selected && <BranchSheet branch={selected} onClose={() => select(undefined)} />}
    </Screen>
  );
}

function PinNumber({ number }: { number: number }) {
  const { primary, onPrimary } = useColors();
  return (
    <View aria-hidden style={[styles.pin, { backgroundColor: primary }]}>
      <Text variant="labelMedium" allowFontScaling={false} style={{ color: onPrimary }}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
