import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, ScrollView, StyleSheet, View } from 'react-native';
import { problemOf } from '@/api/problem';
import { problemText } from '@/i18n/wording';
import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Column, layout, Row } from './layout';
import { Heading, Text } from './text';
import { radius, space, useColors } from './theme';

type EmptyProps = {
  icon: IconName;
  title: string;
  text?: string;
  action?: ButtonProps;
  children?: ReactNode;
};

export function EmptyState({ icon, title, text, action, children }: EmptyProps) {
  const colors = useColors();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
      <View style={[styles.emblem, { backgroundColor: colors.primaryContainer }]}>
        <Icon name={icon} size={44} color={colors.primary} />
      </View>
      <Heading variant="headlineSmall" style={styles.centred}>
        {title}
      </Heading>
      {text ? (
        <Text tone="muted" style={styles.centred}>
          {text}
        </Text>
      ) : null}
      <Column gap="sm" style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </ScrollView>
  );
}

/** The error and offline states. Pass `{ kind: 'offline' }` where there is no failed call to show. */
export function ProblemState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const offline = problemOf(error).kind === 'offline';
  return (
    <EmptyState
      icon={offline ? 'offline' : 'alert'}
      title={problemText(error)}
      text={offline ? t('ui.offlineHint') : undefined}
      action={{ label: t('ui.retry'), onPress: onRetry }}
    />
  );
}

export function Bone({ width = '100%', height = 14 }: { width?: DimensionValue; height?: number }) {
  return (
    <View style={{ width, height, borderRadius: radius.sm, backgroundColor: useColors().outlineVariant }} />
  );
}

export function Skeleton({ rows = 6, picture = 0 }: { rows?: number; picture?: number }) {
  const { t } = useTranslation();
  return (
    <Column
      gap="xl"
      role="progressbar"
      aria-label={t('ui.loading')}
      style={[layout.readable, styles.skeleton]}
    >
      {Array.from({ length: rows }, (_, row) => row).map((row) => (
        <Row key={row} gap="md">
          {picture > 0 && <Bone width={picture} height={picture} />}
          <Column gap="sm" style={layout.fill}>
            <Bone width={row % 2 ? '70%' : '90%'} />
            <Bone width="40%" />
            <Bone width="25%" height={20} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

export type Query<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
};

type LoadedProps<Data> = {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** A query's data, a saved copy included; failing that its skeleton, or its problem with a retry. */
export function Loaded<Data>({ query, skeleton = <Skeleton />, children }: LoadedProps<Data>) {
  if (query.currentData !== undefined) return children(query.currentData);
  if (query.error && !query.isFetching) return <ProblemState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  emblem: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  centred: { textAlign: 'center', maxWidth: 360 },
  actions: { marginTop: space.md, minWidth: 220, maxWidth: '100%' },
  skeleton: { padding: space.lg, overflow: 'hidden', flexShrink: 1 },
});
