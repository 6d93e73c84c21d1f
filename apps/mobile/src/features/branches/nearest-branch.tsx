import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '@/state/hooks';
import { Icon } from '@/ui/icon';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/rows';
import { Heading } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { BranchRow } from './branch-row';
import { BranchSheet } from './branch-sheet';
import { locate } from './locate';
import { useSortedBranches } from './sorted-branches';

/** Never prompts by itself: without a permission given earlier it leads to Branches, which asks. */
export function NearestBranch() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { primary } = useColors();
  const { branches, whereabouts } = useSortedBranches();
  const [open, setOpen] = useState(false);
  useEffect(() => {
    void dispatch(locate({ ask: false }));
  }, [dispatch]);

  const nearest = whereabouts.position && branches[0];
  if (!nearest) {
    return (
      <Card flush>
        <ListRow
          icon="pin"
          title={t('branches.nearest')}
          detail={t('branches.findNearest')}
          onPress={() => router.navigate('/branches')}
        />
      </Card>
    );
  }
  return (
    <Card flush>
      <Heading variant="labelMedium" tone="muted" style={styles.heading}>
        {t('branches.nearest')}
      </Heading>
      <BranchRow
        branch={nearest}
        leading={<Icon name="pin-filled" color={primary} />}
        onPress={() => setOpen(true)}
      />
      {open && <BranchSheet branch={nearest} onClose={() => setOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, marginBottom: -space.sm },
});
