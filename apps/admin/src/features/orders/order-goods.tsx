import type { AdminOrder } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Group, Image, Text, Title } from '@mantine/core';
import { useBranches } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { Fact, Panel } from '../../ui/page';
import { type Column, RowLink, RowsTable } from '../../ui/table';
import { useMay } from '../session/me';
import { LineCorrection } from './corrections';
import { useWords } from './words';

export function OrderGoods({ order }: { order: AdminOrder }) {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const columns: Column<AdminOrder['lines'][number]>[] = [
    [
      general('product'),
      (line) => (
        <Group gap="xs" wrap="nowrap">
          <Image src={line.imageUrl} alt="" w={40} h={40} radius="sm" />
          <div>
            <RowLink to={`/products/${line.productId}`}>{line.name}</RowLink>
            <Text size="xs" c="dimmed">
              {line.sku} · {formatPesos(line.unitPriceCents)} / {line.unit}
            </Text>
          </div>
        </Group>
      ),
    ],
    [
      general('qty'),
      (line) => (
        <>
          <b>{line.qty}</b>
          {line.refundedQty > 0 && (
            <Text size="xs" c="dimmed">
              {t('refundedUnits', { qty: line.refundedQty })}
            </Text>
          )}
        </>
      ),
      'right',
    ],
    [general('total'), (line) => formatPesos(line.qty * line.unitPriceCents), 'right'],
  ];
  if (order.picks.some(({ branchId }) => branchId !== order.branchId)) {
    columns.splice(2, 0, [
      t('from'),
      (line) =>
        order.picks
          .filter(({ lineId }) => lineId === line.id)
          .map((pick) => `${nameOf(pick.branchId)}: ${pick.qty}`)
          .join(', '),
    ]);
  }
  if (useMay('orders.correct'))
    columns.push([general('actions'), (line) => <LineCorrection order={order} line={line} />, 'right']);
  return (
    <Panel title={t('goods')}>
      <RowsTable rows={order.lines} columns={columns} keyOf={(line) => line.id} />
      <Fact label={t('subtotal')}>{formatPesos(order.subtotalCents)}</Fact>
      <Fact label={t('shipping')}>{formatPesos(order.shippingCents)}</Fact>
      <Fact label={general('total')}>
        <b>{formatPesos(order.totalCents)}</b>
      </Fact>
      {order.refundedCents > 0 && <Fact label={t('refunded')}>{formatPesos(-order.refundedCents)}</Fact>}
      {order.chargedBackCents > 0 && (
        <Fact label={t('chargedBack')}>{formatPesos(-order.chargedBackCents)}</Fact>
      )}
      {order.refundPendingCents > 0 && (
        <Fact label={t('refundPending')}>{formatPesos(order.refundPendingCents)}</Fact>
      )}
    </Panel>
  );
}

/** Seen only on paper: one table for each branch that holds goods. */
export function PickList({ order }: { order: AdminOrder }) {
  const t = useWords();
  const general = useGeneralWords();
  const { nameOf } = useBranches();
  const rowsAt = (branchId: string) =>
    order.lines.flatMap((line) =>
      order.picks
        .filter((pick) => pick.branchId === branchId && pick.lineId === line.id)
        .map(({ qty }) => ({ ...line, qty })),
    );
  return (
    <div className="print-only">
      <Title order={2}>
        {t('pickList')} · {order.number}
      </Title>
      <Text>
        {order.contactName} · {t(order.fulfilment)} · {nameOf(order.branchId)}
      </Text>
      {[...new Set(order.picks.map(({ branchId }) => branchId))].map((branchId) => (
        <div key={branchId}>
          <Title order={3} mt="md">
            {nameOf(branchId)}
          </Title>
          <RowsTable
            rows={rowsAt(branchId)}
            keyOf={(line) => line.id}
            columns={[
              ['✓', () => '☐'],
              ['SKU', (line) => line.sku],
              [general('product'), (line) => line.name],
              [general('qty'), (line) => `${line.qty} ${line.unit}`, 'right'],
            ]}
          />
        </div>
      ))}
    </div>
  );
}
