import { missingAt, qtyAt } from '@ferreteria/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OpenNow } from '@/features/branches/opening';
import { StockWords } from '@/features/catalog/stock-badge';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { layout, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ChoiceRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { SectionProps } from './section-props';

export function PickupChoice({ facts, plan: { branch, missing, completeBranches }, choose }: SectionProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!branch) return null;
  const pick = (branchId: string) => {
    choose({ branchId });
    setOpen(false);
  };
  const stockAt = (branchId: string) => {
    const count = missingAt(facts.lines, branchId).length;
    return (
      <StockWords
        tone={count ? 'warning' : 'success'}
        text={count ? t('checkout.lacks', { count }) : t('checkout.hasAll')}
      />
    );
  };
  return (
    <View style={layout.inset}>
      <Row>
        <View style={layout.fill}>
          <Text variant="titleMedium" testID="pickup-branch">
            {branch.name}
          </Text>
          <Text variant="bodySmall" tone="muted">{`${branch.street}, ${branch.town}`}</Text>
          <OpenNow branch={branch} />
          {missing.length === 0 && stockAt(branch.id)}
        </View>
        <Button
          kind="text"
          label={t('ui.change')}
          spokenLabel={t('checkout.changeBranch')}
          onPress={() => setOpen(true)}
        />
      </Row>
      {missing.length > 0 && (
        <Notice tone="warning" title={t('checkout.missingAt', { branch: branch.name })}>
          {missing.map(({ id, name, qty, stock }) => (
            <Text key={id}>{t('checkout.missingLine', { name, qty, left: qtyAt(stock, branch.id) })}</Text>
          ))}
          <Text variant="titleSmall">
            {t(completeBranches.length > 0 ? 'checkout.completeAt' : 'checkout.completeNowhere')}
          </Text>
          <Row wrap style={{ rowGap: 0 }}>
            {completeBranches.map(({ id, name }) => (
              <Chip key={id} label={name} onPress={() => pick(id)} />
            ))}
          </Row>
        </Notice>
      )}
      {open && (
        <Sheet flush title={t('checkout.chooseBranch')} onClose={() => setOpen(false)}>
          {facts.branches.map(({ id, name, town }) => (
            <ChoiceRow
              key={id}
              title={`${name} · ${town}`}
              detail={stockAt(id)}
              checked={id === branch.id}
              onPress={() => pick(id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
