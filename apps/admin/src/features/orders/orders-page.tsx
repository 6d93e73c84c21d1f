import { adminApi } from '@ferreteria/contract/admin';
import { orderStates } from '@ferreteria/domain';
import { Group } from '@mantine/core';
import { useApi } from '../../api/hooks';
import { useBranches } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { SearchFilter, SelectFilter, useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { useMe } from '../session/me';
import { OrdersTable } from './orders-table';
import { useWords } from './words';

export default function OrdersPage() {
  const t = useWords();
  const general = useGeneralWords();
  const filters = useFilters();
  const { branchId } = useMe();
  const { options } = useBranches();
  const state = orderStates.find((candidate) => candidate === filters.get('state'));
  const query = useApi(
    adminApi.listAdminOrders,
    { query: { q: filters.get('q'), state, branch: filters.get('branch'), page: filters.page() } },
    { everyMs: 10_000 },
  );
  return (
    <Page title={t('orders')}>
      <Group>
        <SearchFilter label={t('search')} />
        <SelectFilter
          name="state"
          label={t('allStates')}
          options={orderStates.map((value) => ({ value, label: t(value) }))}
        />
        {!branchId && <SelectFilter name="branch" label={general('allBranches')} options={options} />}
      </Group>
      <OrdersTable query={query} empty={t('noOrders')} />
    </Page>
  );
}
