import { adminApi } from '@ferreteria/contract/admin';
import { formatPesos, formatPhone } from '@ferreteria/domain';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { useFilters } from '../../ui/filters';
import { Page, Panel } from '../../ui/page';
import { ListTable, RowLink } from '../../ui/table';
import { useMay } from '../session/me';
import { OrdersTable } from './orders-table';
import { OwedActions } from './owed-actions';
import { useWords } from './words';

export default function AttentionPage() {
  const t = useWords();
  const general = useGeneralWords();
  const filters = useFilters();
  const times = useTimes();
  const maySettle = useMay('orders.correct');
  const owed = useApi(adminApi.listRefundsOwed, { query: { page: filters.page('owed') } });
  const payments = useApi(adminApi.listAdminOrders, {
    query: { view: 'attention', page: filters.page('payments') },
  });
  return (
    <Page title={t('attention')}>
      <Panel title={t('owed')} hint={t('owedHint')}>
        <ListTable
          query={owed}
          pageName="owed"
          empty={t('noneOwed')}
          keyOf={(refund) => refund.id}
          columns={[
            [
              general('order'),
              (refund) => <RowLink to={`/orders/${refund.orderId}`}>{refund.number}</RowLink>,
            ],
            [general('date'), (refund) => times.ago(refund.createdAt)],
            [
              general('customer'),
              (refund) => `${refund.contactName} ${formatPhone(refund.contactPhone ?? '')}`,
            ],
            [general('reason'), (refund) => refund.reason],
            [general('total'), (refund) => formatPesos(refund.amountCents), 'right'],
            [general('actions'), (refund) => maySettle && <OwedActions refund={refund} />, 'right'],
          ]}
        />
      </Panel>
      <Panel title={t('payments')}>
        <OrdersTable query={payments} pageName="payments" empty={t('noPayments')} />
      </Panel>
    </Page>
  );
}
