import { formatPesos } from '@ferreteria/domain';
import { Text as PaperText, type TextProps } from 'react-native-paper';
import { useColors } from './theme';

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

type Props = TextProps<never> & { tone?: Tone };

export function Text({ tone = 'plain', variant = 'bodyMedium', style, ...rest }: Props) {
  return <PaperText variant={variant} style={[{ color: useTone(tone) }, style]} {...rest} />;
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
