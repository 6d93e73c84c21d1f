import { adminApi } from '@ferreteria/contract/admin';
import { formatPesos } from '@ferreteria/domain';
import { Group, Text } from '@mantine/core';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { SearchFilter, useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { ListTable } from '../../ui/table';
import { useActionWords, useFieldWords } from './audit-words';
import { useWords } from './words';

function shown(field: string, value: unknown): string {
  if (value === undefined || value === null) return '—';
  if (typeof value === 'number' && field.endsWith('Cents')) return formatPesos(value);
  return typeof value === 'string' ? value : JSON.stringify(value);
}

export default function AuditPage() {
  const t = useWords();
  const general = useGeneralWords();
  const actions = useActionWords();
  const fields = useFieldWords();
  const filters = useFilters();
  const times = useTimes();
  return (
    <Page title={t('audit')}>
      <Group>
        <SearchFilter label={t('auditSearch')} />
      </Group>
      <ListTable
        query={useApi(adminApi.listAudit, { query: { q: filters.get('q'), page: filters.page() } })}
        empty={filters.get('q') ? undefined : t('noChanges')}
        keyOf={(entry) => entry.id}
        columns={[
          [general('date'), (entry) => times.moment(entry.at)],
          [t('who'), (entry) => entry.staffName],
          [
            t('what'),
            (entry) => (
              <>
                <b>{actions.maybe(entry.action) ?? entry.action}</b> {entry.subject}
              </>
            ),
          ],
          [
            t('change'),
            ({ before, after }) =>
              Object.keys({ ...before, ...after }).map((field) => (
                <Text key={field} size="xs" maw={480} style={{ overflowWrap: 'anywhere' }}>
                  <b>{fields.maybe(field) ?? field.replace(/Cents$/, '')}</b>: {shown(field, before[field])} →{' '}
                  {shown(field, after[field])}
                </Text>
              )),
          ],
        ]}
      />
    </Page>
  );
}
