import type { Branch, MatchedLine } from '@ferreteria/contract';
import { maxLineQty } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineRow } from '@/features/cart/line-row';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Badge } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import type { Choice } from './list-matches';

type Props = {
  line: MatchedLine;
  choice: Choice;
  myBranch?: Branch;
  onChange: (choice: Choice) => void;
  onPick: () => void;
};

export function ReviewRow({ line, choice, myBranch, onChange, onPick }: Props) {
  const { t } = useTranslation();
  const { product, qty, packSize, unitUnsure, doubtful, skipped } = choice;
  const pasted = (
    <Text tone="muted" numberOfLines={2} style={[styles.pasted, skipped && styles.struck]}>
      {line.text.trim()}
    </Text>
  );
  const action = (label: string, onPress: () => void) => (
    <Button
      kind="text"
      label={label}
      spokenLabel={`${label}: ${line.query}`}
      onPress={onPress}
      style={styles.action}
    />
  );

  if (!product || skipped) {
    return (
      <Row testID="line" style={styles.unmatched}>
        <View style={[layout.fill, styles.words]}>
          {pasted}
          {!skipped && <Badge tone="error" label={t('lists.paste.unmatched')} />}
        </View>
        {skipped
          ? action(t('lists.paste.include'), () => onChange({ ...choice, skipped: false }))
          : action(t('lists.paste.search'), onPick)}
      </Row>
    );
  }
  const left = product.availableQty;
  return (
    <LineRow
      product={product}
      qty={qty}
      max={left > 0 ? maxLineQty : 0}
      myBranch={myBranch}
      onQty={(chosen) => onChange({ ...choice, qty: chosen })}
      onRemove={() => onChange({ ...choice, skipped: true })}
      above={
        <Row style={styles.above}>
          <View style={layout.fill}>{pasted}</View>
          {action(t('lists.paste.change'), onPick)}
        </Row>
      }
      notes={
        <>
          {doubtful && <Badge tone="warning" label={t('lists.paste.doubtful')} />}
          {unitUnsure && qty > 1 && (
            <Badge tone="warning" label={t('lists.paste.soldBy', { unit: product.unit })} />
          )}
          {packSize ? (
            <Badge
              label={t('lists.paste.packs', { qty, unit: product.unit, packSize, total: qty * packSize })}
            />
          ) : null}
          {left > 0 && left < qty && (
            <Badge tone="warning" label={t('cart.fewerLeft', { wanted: qty, left })} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  above: { marginTop: -space.md, marginBottom: -space.sm },
  action: { marginRight: -space.sm },
  pasted: { fontStyle: 'italic' },
  struck: { textDecorationLine: 'line-through' },
  unmatched: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  words: { gap: space.xs },
});
