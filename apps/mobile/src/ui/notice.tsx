import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { Text, useTone } from './text';
import { radius, space, useColors } from './theme';

const looks = {
  muted: { icon: 'info', ground: 'surfaceVariant' },
  brand: { icon: 'info', ground: 'primaryContainer' },
  success: { icon: 'check-circle', ground: 'successContainer' },
  warning: { icon: 'alert', ground: 'warningContainer' },
  error: { icon: 'alert', ground: 'errorContainer' },
} as const;
type Look = keyof typeof looks;

type Props = {
  tone?: Look;
  icon?: IconName;
  title?: string;
  text?: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
};

/** A message in the flow of a screen. */
export function Notice({ tone = 'muted', icon, title, text, action, children }: Props) {
  const backgroundColor = useColors()[looks[tone].ground];
  return (
    <View
      role={tone === 'error' || tone === 'warning' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? looks[tone].icon} size={20} color={useTone(tone)} />
      <View style={[layout.fill, styles.words]}>
        {title ? <Text variant="labelLarge">{title}</Text> : null}
        {text ? <Text>{text}</Text> : null}
        {children}
        {action && <Button kind="text" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

/** A state in a word or two. */
export function Badge({ tone = 'muted', label }: { tone?: Look; label: string }) {
  const backgroundColor = useColors()[looks[tone].ground];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="labelMedium" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.md },
  words: { gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -space.sm, marginBottom: -space.md, marginTop: -space.xs },
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.sm,
  },
});
