import { adminApi, invoiceViews } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Button, Group } from '@mantine/core';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { ListTable, RowLink } from '../../ui/table';
import { useWords } from './words';

export default function InvoicesPage() {
  const t = useWords();
  const general = useGeneralWords();
  const filters = useFilters();
  const times = useTimes();
  const view = invoiceViews.find((candidate) => candidate === filters.get('view')) ?? 'requested';
  const query = useApi(adminApi.listInvoices, { query: { view, page: filters.page() } });
  const creditsDue = useApi(adminApi.listInvoices, { query: { view: 'credit_due' } }).data?.total;
  return (
    <Page title={t('invoices')}>
      <Group gap="xs">
        {invoiceViews.map((name) => (
          <Button
            key={name}
            variant={name === view ? 'filled' : 'default'}
            aria-pressed={name === view}
            onClick={() => filters.set('view', name)}
          >
            {t(name)}
            {name === 'credit_due' && creditsDue ? ` (${creditsDue})` : ''}
          </Button>
        ))}
      </Group>
      <ListTable
        query={query}
        empty={t('none')}
        keyOf={(invoice) => invoice.orderId}
        columns={[
          [
            general('order'),
            (invoice) => <RowLink to={`/invoices/${invoice.orderId}`}>{invoice.number}</RowLink>,
          ],
          [t('due'), (invoice) => times.date(invoice.dueAt)],
          ['RFC', (invoice) => invoice.taxData.rfc],
          [t('legalName'), (invoice) => invoice.taxData.legalName],
          [
            general('total'),
            (invoice) => formatPesos(view === 'credit_due' ? invoice.creditDueCents : invoice.totalCents),
            'right',
          ],
        ]}
      />
    </Page>
  );
}
