import type { Product } from '@ferreteria/contract';
import { qtyAt } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMyBranch } from '@/features/branches/my-branch';
import { MyBranchSheet } from '@/features/branches/my-branch-sheet';
import { useSortedBranches } from '@/features/branches/sorted-branches';
import { Button } from '@/ui/button';
import { Card, Divider, layout, Row, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { fewLeft, StockWords } from './stock-badge';

export function BranchStock({ product }: { product: Product }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { branches } = useSortedBranches();
  const myBranchId = useMyBranch()?.id;
  const [choosing, setChoosing] = useState(false);
  const mineFirst = [...branches].sort((a, b) => Number(b.id === myBranchId) - Number(a.id === myBranchId));
  return (
    <Section title={t('catalog.stockByBranch')}>
      <Card flush>
        {mineFirst.map(({ id, name, town }) => {
          const count = qtyAt(product.stock, id);
          const tone = count > fewLeft ? 'success' : 'warning';
          return (
            <View key={id} style={id === myBranchId && { backgroundColor: colors.background }}>
              <Row style={styles.row}>
                <Text variant="bodySmall" tone="muted" style={layout.fill}>
                  <Text variant="titleSmall">{name}</Text>
                  {` · ${id === myBranchId ? t('branches.mine') : town}`}
                </Text>
                {count > 0 ? (
                  <StockWords tone={tone} text={t('catalog.stock.count', { count })} />
                ) : (
                  <StockWords tone="muted" text={t('catalog.stock.noneHere')} />
                )}
              </Row>
              <Divider />
            </View>
          );
        })}
        <Button
          kind="text"
          icon="branch"
          label={t(myBranchId ? 'branches.change' : 'branches.choose')}
          onPress={() => setChoosing(true)}
        />
      </Card>
      {choosing && <MyBranchSheet onClose={() => setChoosing(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.lg, paddingVertical: 10 } });
