import { formatPesos } from '@ferreteria/domain';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Text } from './text';
import { minTarget, radius, space, useColors } from './theme';

type Kind = 'primary' | 'tonal' | 'outlined' | 'text' | 'danger';

export type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: IconName;
  cents?: number;
  /** Puts the amount under the label, for a button that shares its row. */
  stacked?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function usePaint(kind: Kind, disabled = false) {
  const colors = useColors();
  const [backgroundColor, color] = {
    primary: [colors.primary, colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onPrimaryContainer],
    outlined: [undefined, colors.onSurface],
    text: [undefined, colors.primary],
    danger: [colors.error, colors.onError],
  }[kind];
  return {
    color: disabled ? colors.onSurfaceDisabled : color,
    box: {
      backgroundColor: disabled && backgroundColor ? colors.surfaceDisabled : backgroundColor,
      borderColor: disabled ? colors.outlineVariant : colors.outline,
      borderWidth: kind === 'outlined' ? 1 : 0,
    },
  };
}

/** Unlike Paper's own button, its label wraps at large text sizes and it can carry an amount. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  cents,
  stacked,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps) {
  const { color, box } = usePaint(kind, disabled);
  return (
    <TouchableRipple
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, (kind === 'text' || stacked) && styles.bare, stacked && styles.low, box, style]}
    >
      <View style={stacked ? styles.stack : styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden size={20} color={color} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Text
          variant="labelLarge"
          style={[styles.label, cents !== undefined && !stacked && styles.beforeAmount, { color }]}
        >
          {label}
        </Text>
        {cents !== undefined && (
          <Text variant="titleLarge" style={{ color }}>
            {formatPesos(cents)}
          </Text>
        )}
      </View>
    </TouchableRipple>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'kind' | 'disabled'> & {
  icon: IconName;
  color?: string;
};

export function IconButton({ icon, label, onPress, kind, disabled, color }: IconButtonProps) {
  const paint = usePaint(kind ?? 'outlined', disabled);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[styles.square, kind && paint.box]}
    >
      <Icon name={icon} color={color ?? paint.color} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: minTarget,
    justifyContent: 'center',
    borderRadius: radius.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  bare: { paddingHorizontal: space.sm },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  low: { paddingVertical: 3 },
  stack: { alignItems: 'center' },
  label: { flexShrink: 1, minWidth: 0, textAlign: 'center' },
  beforeAmount: { flexGrow: 1, textAlign: 'left', fontSize: 16 },
  square: {
    width: minTarget,
    height: minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
