import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Card, Divider, layout } from './layout';
import { Text, type Tone, useTone } from './text';
import { space, useColors } from './theme';
import { Touchable } from './touchable';

type Words = { title: string; detail?: ReactNode; tone?: Tone; trailing?: ReactNode };

function RowWords({ title, detail, tone, trailing }: Words) {
  return (
    <>
      <View style={layout.fill}>
        <Text variant="bodyLarge" tone={tone} style={styles.title}>
          {title}
        </Text>
        {typeof detail === 'string' ? (
          <Text variant="bodySmall" tone="muted">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
    </>
  );
}

/** A row that leads somewhere, or with no `onPress` states something. */
export function ListRow({ icon, onPress, ...words }: Words & { icon?: IconName; onPress?: () => void }) {
  const color = useTone(words.tone ?? 'muted');
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <RowWords {...words} />
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

type ChoiceProps = Words & {
  role?: 'radio' | 'checkbox';
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Without side padding, to line up with a form's fields. */
  bare?: boolean;
};

export function ChoiceRow({ role = 'radio', checked, disabled, onPress, bare, ...words }: ChoiceProps) {
  const colors = useColors();
  const idle = disabled ? colors.outlineVariant : colors.outline;
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, bare && styles.bare]}
    >
      <Icon name={checked ? `${role}-checked` : role} color={checked ? colors.primary : idle} />
      <RowWords tone={disabled ? 'muted' : 'plain'} {...words} />
    </Touchable>
  );
}

/** Rows in one panel, with a hairline between those that are there. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(Boolean);
  return (
    <Card flush>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  bare: { paddingHorizontal: 0 },
  title: { fontWeight: '500' },
});
