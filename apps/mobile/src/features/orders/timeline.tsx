import type { Order } from '@ferreteria/contract';
import { formatPesos, journeyOf } from '@ferreteria/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDates } from '@/i18n/dates';
import { Icon } from '@/ui/icon';
import { Card, layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

/** What has happened, and then the steps still to come. */
export function Timeline({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const colors = useColors();
  // For a card, the moment between placing and paying is not news.
  const shown = order.events.filter(
    ({ kind, state }) => !(kind === 'state' && state === 'awaiting_payment' && order.state !== state),
  );
  const past = shown.map(({ seq, kind, state, at, note, amountCents }) => ({
    key: String(seq),
    title: kind === 'state' ? t(`orders.states.${state}`) : t(`orders.events.${kind}`),
    detail: [dateTime(at), amountCents && formatPesos(amountCents), note].filter(Boolean).join(' · '),
    bad: kind === 'invoice_failed' || (kind === 'state' && state === 'cancelled'),
  }));
  const journey = order.state === 'cancelled' ? [] : journeyOf(order.fulfilment);
  const ahead = journey
    .slice(journey.indexOf(order.state) + 1)
    .map((state) => ({ key: state, title: t(`orders.states.${state}`), detail: '', bad: false }));
  const steps = [...past, ...ahead];
  return (
    <Card role="list" style={styles.card}>
      {steps.map(({ key, title, detail, bad }, index) => {
        const done = index < past.length;
        const doneColor = bad ? colors.error : colors.success;
        return (
          <View key={key} role="listitem" testID={done ? 'step-done' : 'step-ahead'} style={styles.step}>
            <View style={styles.rail}>
              <Icon
                name={bad ? 'alert' : done ? 'check-circle' : 'radio'}
                size={22}
                color={done ? doneColor : colors.outline}
              />
              {index < steps.length - 1 && (
                <View
                  style={[
                    styles.line,
                    { backgroundColor: index < past.length - 1 ? colors.success : colors.outlineVariant },
                  ]}
                />
              )}
            </View>
            <View style={[layout.fill, styles.words]}>
              <Text variant={done ? 'titleMedium' : 'bodyLarge'} tone={done ? 'plain' : 'muted'}>
                {title}
              </Text>
              {done && (
                <Text variant="bodySmall" tone="muted">
                  {detail}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  words: { paddingBottom: space.md },
});
