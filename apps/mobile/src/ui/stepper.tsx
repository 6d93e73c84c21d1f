import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './button';
import { BareInput } from './input';
import { layout } from './layout';
import { radius, useColors } from './theme';

type Props = {
  /** What is being counted, for screen readers. */
  name: string;
  value: number;
  max: number;
  onChange: (qty: number) => void;
};

export function Stepper({ name, value, max, onChange }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  // The box may be empty on the way to a new number; the quantity never is.
  const [blank, setBlank] = useState(false);
  const choose = (qty: number) => {
    setBlank(qty < 1);
    if (qty >= 1) onChange(Math.min(qty, max));
  };
  return (
    <View style={[layout.row, styles.frame, { borderColor: focused ? colors.primary : colors.outline }]}>
      <IconButton
        icon="minus"
        label={t('ui.fewer', { name })}
        disabled={value <= 1}
        onPress={() => choose(value - 1)}
      />
      <BareInput
        aria-label={t('ui.qty', { name })}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={blank ? '' : String(value)}
        onChangeText={(typed) => choose(Number(/\d+/.exec(typed)?.[0] ?? 0))}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setBlank(false);
        }}
        style={[styles.qty, { width: 36 * fontScale }]}
      />
      <IconButton
        icon="plus"
        label={t('ui.more', { name })}
        disabled={value >= max}
        onPress={() => choose(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.md },
  qty: { textAlign: 'center', fontWeight: '700', padding: 0 },
});
