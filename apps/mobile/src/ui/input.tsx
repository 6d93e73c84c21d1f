import { type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconButton } from './button';
import { Column } from './layout';
import { Text } from './text';
import { minTarget, radius, space, useColors } from './theme';

/** A text box with no frame, for parts that draw their own and show focus on it. */
export function BareInput({ style, ...rest }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors, fonts } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      style={[styles.bare, { color: colors.onSurface, fontFamily: fonts.bodyLarge.fontFamily }, style]}
      {...rest}
    />
  );
}

type FrameProps = {
  label: string;
  error?: string;
  hint?: string;
  focused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A field's label above, its box, and its error or hint below. */
export function FieldFrame({ label, error, hint, focused, style, children }: FrameProps) {
  const colors = useColors();
  const calm = focused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : calm;
  return (
    <Column gap="xs" style={style}>
      <Text variant="titleSmall" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.surface },
          focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {children}
      </View>
      {error ? (
        <Text variant="bodySmall" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="bodySmall" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export type InputProps = Omit<TextInputProps, 'style'> &
  Pick<FrameProps, 'label' | 'error' | 'hint' | 'style'> & { trailing?: ReactNode; ref?: Ref<TextInput> };

export function Input({
  label,
  error,
  hint,
  style,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} focused={focused} style={style}>
      <BareInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !revealed}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          rest.multiline && { minHeight: 24 * (rest.numberOfLines ?? 3), textAlignVertical: 'top' },
        ]}
        {...rest}
      />
      {secureTextEntry && (
        <IconButton
          icon={revealed ? 'eye-off' : 'eye'}
          label={t(revealed ? 'ui.hidePassword' : 'ui.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  bare: { fontSize: 16, minWidth: 0, minHeight: minTarget, outlineStyle: 'solid', outlineWidth: 0 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radius.md },
  input: { flex: 1, padding: space.md },
});
