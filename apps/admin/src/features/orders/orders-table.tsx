import type { OrderRow } from '@ferreteria/contract/admin';
import { formatPesos, type OrderState } from '@ferreteria/domain';
import { Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useBranches, useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { type Column, ListTable, RowLink, Tag, type Tone } from '../../ui/table';
import { NextStep } from './next-step';
import { useWords } from './words';

const tones: Record<OrderState, Tone> = {
  awaiting_payment: 'neutral',
  paid: 'warn',
  preparing: 'busy',
  ready_for_pickup: 'good',
  out_for_delivery: 'good',
  shipped: 'good',
  delivered: 'neutral',
  picked_up: 'neutral',
  cancelled: 'neutral',
};

export function StateTags({ order }: { order: Pick<OrderRow, 'state' | 'flags'> }) {
  const t = useWords();
  return (
    <Group gap={4}>
      <Tag tone={tones[order.state]}>{t(order.state)}</Tag>
      {order.flags.map((flag) => (
        <Tag key={flag} tone="bad">
          {t(flag)}
        </Tag>
      ))}
    </Group>
  );
}

type Props = {
  query: UseQueryResult<{ items: OrderRow[]; total: number }>;
  empty: string;
  atCounter?: boolean;
  pageName?: string;
};

export function OrdersTable({ atCounter, ...table }: Props) {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const times = useTimes();
  const columns: Column<OrderRow>[] = [
    [general('order'), (order) => <RowLink to={`/orders/${order.id}`}>{order.number}</RowLink>],
    [general('date'), (order) => (atCounter ? times.ago : times.moment)(order.createdAt)],
    [general('customer'), (order) => order.contactName || order.contactPhone || t('deleted')],
    [
      t('fulfilment'),
      (order) => (
        <>
          {t(order.fulfilment)}{' '}
          <Text span size="xs" c="dimmed">
            {nameOf(order.branchId)}
          </Text>
        </>
      ),
    ],
    [general('status'), (order) => <StateTags order={order} />],
    [general('total'), (order) => formatPesos(order.totalCents), 'right'],
  ];
  if (atCounter) columns.push([t('nextStep'), (order) => <NextStep order={order} size="sm" />, 'right']);
  return <ListTable {...table} columns={columns} keyOf={(order) => order.id} />;
}
