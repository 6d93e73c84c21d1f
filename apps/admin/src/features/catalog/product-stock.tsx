import { adminApi } from '@ferreteria/contract/admin';
import { Group, TextInput } from '@mantine/core';
import { call } from '../../api/client';
import { useApi } from '../../api/hooks';
import { useBranches, useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { useFilters } from '../../ui/filters';
import { type Fields, FormButton, rowButton } from '../../ui/form';
import { WholeInput } from '../../ui/inputs';
import { Panel } from '../../ui/page';
import { ListTable, RowLink } from '../../ui/table';
import { useMay, useMe } from '../session/me';
import { useWords } from './words';

function ShelfActions({ id, branchId, onHand }: { id: string; branchId: string; onHand: number }) {
  const t = useWords();
  const general = useGeneralWords();
  const branch = useBranches().nameOf(branchId);
  const params = { id, branchId };
  const initial = { qty: null, reason: '', seenOnHand: onHand };
  const fields = (hint: string) => (form: Fields<typeof initial>) => (
    <>
      <WholeInput data-autofocus label={general('qty')} description={hint} {...form.getInputProps('qty')} />
      <TextInput label={general('reason')} {...form.getInputProps('reason')} />
    </>
  );
  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <FormButton
        label={t('doCount')}
        title={`${t('doCount')}: ${branch}`}
        button={rowButton}
        schema={adminApi.countStock.body}
        initial={{ ...initial, reason: t('count') }}
        submit={(body) => call(adminApi.countStock, { params, body })}
      >
        {fields(t('countHint'))}
      </FormButton>
      <FormButton
        label={t('doAdjust')}
        title={`${t('doAdjust')}: ${branch}`}
        button={rowButton}
        schema={adminApi.adjustStock.body}
        initial={initial}
        submit={(body) => call(adminApi.adjustStock, { params, body })}
      >
        {fields(t('adjustHint'))}
      </FormButton>
    </Group>
  );
}

const signed = (delta: number) => (delta === 0 ? '' : `${delta > 0 ? '+' : ''}${delta}`);

export function ProductStock({ id }: { id: string }) {
  const t = useWords();
  const general = useGeneralWords();
  const times = useTimes();
  const { nameOf } = useBranches();
  const own = useMe().branchId;
  const mayWrite = useMay('stock.write');
  const stock = useApi(adminApi.getProductStock, { params: { id } });
  const movements = useApi(adminApi.listMovements, { params: { id }, query: { page: useFilters().page() } });
  return (
    <>
      <Panel title={t('stock')}>
        <ListTable
          query={stock}
          pageName="stock"
          keyOf={(row) => row.branchId}
          columns={[
            [general('branch'), (row) => nameOf(row.branchId)],
            [t('onHand'), (row) => row.onHand, 'right'],
            [t('reserved'), (row) => row.reserved, 'right'],
            [t('lastCount'), (row) => (row.countedAt ? times.ago(row.countedAt) : t('never'))],
            [
              general('actions'),
              (row) => mayWrite && (!own || own === row.branchId) && <ShelfActions id={id} {...row} />,
              'right',
            ],
          ]}
        />
      </Panel>
      <Panel title={t('movements')}>
        <ListTable
          query={movements}
          keyOf={(row) => row.id}
          columns={[
            [general('date'), (row) => times.moment(row.at)],
            [general('branch'), (row) => nameOf(row.branchId)],
            [
              t('movement'),
              (row) =>
                row.orderId ? <RowLink to={`/orders/${row.orderId}`}>{t(row.kind)}</RowLink> : t(row.kind),
            ],
            [t('onHand'), (row) => signed(row.onHandDelta), 'right'],
            [t('reserved'), (row) => signed(row.reservedDelta), 'right'],
            [t('by'), (row) => [row.staffName, row.note].filter(Boolean).join(': ')],
          ]}
        />
      </Panel>
    </>
  );
}
