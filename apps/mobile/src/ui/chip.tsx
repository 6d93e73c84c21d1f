import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Picture } from './picture';
import { Text } from './text';
import { minTarget, radius, space, useColors } from './theme';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  pictureUrl?: string;
  selected?: boolean;
  role?: 'button' | 'link' | 'checkbox' | 'radio';
};

/** Drawn 36 high inside a full-size target. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  pictureUrl,
  selected = false,
  role = 'button',
}: Props) {
  const colors = useColors();
  const color = selected ? colors.onPrimaryContainer : colors.onSurface;
  const paint = selected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const checkable = role === 'checkbox' || role === 'radio';
  const leading = checkable && selected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={checkable ? selected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, paint, pictureUrl !== undefined && styles.pictured]}>
        {pictureUrl !== undefined && <Picture url={pictureUrl} size={36} />}
        {leading && <Icon name={leading} size={18} color={color} />}
        <Text variant="titleSmall" style={[layout.shrink, { color }]}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minTarget, justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: 18,
    borderWidth: 1,
  },
  pictured: { padding: space.xs, paddingLeft: space.xs, gap: space.sm, borderRadius: radius.md + 3 },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
});
