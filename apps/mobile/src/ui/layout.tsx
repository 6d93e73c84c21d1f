import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { Heading } from './text';
import { maxContentWidth, radius, space, useColors } from './theme';

type Props = ViewProps & { gap?: keyof typeof space };

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }) {
  return <View style={[layout.row, wrap && layout.wrap, gaps[gap], style]} {...rest} />;
}

export function Column({ gap = 'md', style, ...rest }: Props) {
  return <View style={[gaps[gap], style]} {...rest} />;
}

/** A flat panel. `flush` is for rows, which bring their own padding. */
export function Card({ flush, style, ...rest }: ViewProps & { flush?: boolean }) {
  const { surface, outlineVariant } = useColors();
  const paint = { backgroundColor: surface, borderColor: outlineVariant };
  return <View style={[layout.card, !flush && layout.inset, paint, style]} {...rest} />;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Column gap="sm">
      <Row>
        <Heading style={layout.fill}>{title}</Heading>
        {action}
      </Row>
      {children}
    </Column>
  );
}

export function Divider() {
  return <PaperDivider bold />;
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  readable: { width: '100%', maxWidth: maxContentWidth, alignSelf: 'center' },
  card: { borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
  inset: { padding: space.lg, gap: space.md },
});
