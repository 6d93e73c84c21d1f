import { formatPesos } from '@ferreteria/domain';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts, useColors } from './theme';

const tones = {
  plain: 'onSurface',
  muted: 'onSurfaceVariant',
  brand: 'primary',
  success: 'success',
  warning: 'warning',
  error: 'error',
} as const;
export type Tone = keyof typeof tones;

export const useTone = (tone: Tone) => useColors()[tones[tone]];

// As a style sheet, each variant is one set of classes on the web and not five inline styles per element.
const variants = StyleSheet.create(fonts);
const styles = StyleSheet.create({ text: { textAlign: 'left', writingDirection: 'ltr' } });

type Props = TextProps & { tone?: Tone; variant?: `${keyof typeof variants}` };

export function Text({ tone = 'plain', variant = 'bodyMedium', style, ...rest }: Props) {
  return <NativeText style={[styles.text, variants[variant], { color: useTone(tone) }, style]} {...rest} />;
}

export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }) {
  return (
    <Text
      role="heading"
      aria-level={level}
      variant={level === 1 ? 'headlineSmall' : 'titleLarge'}
      {...rest}
    />
  );
}

export function Money({ cents, ...rest }: Omit<Props, 'children'> & { cents: number }) {
  return (
    <Text variant="titleLarge" {...rest}>
      {formatPesos(cents)}
    </Text>
  );
}
