import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { BareInput } from './input';
import { layout } from './layout';
import { radius, space, useColors } from './theme';

type Props = {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  /** Shown at the end while the box is empty. */
  idleAction?: ReactNode;
};

export function SearchBox({ label, value, onChange, onSubmit, autoFocus, idleAction }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const clear = () => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View
      style={[
        layout.row,
        styles.box,
        { backgroundColor: colors.background, borderColor: focused ? colors.primary : colors.outlineVariant },
      ]}
    >
      <Icon name="search" size={20} />
      <BareInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={200}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={layout.fill}
      />
      {value ? <IconButton icon="close" label={t('ui.clear')} onPress={clear} /> : idleAction}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.sm, paddingLeft: space.md, borderWidth: 1, borderRadius: radius.md },
});
