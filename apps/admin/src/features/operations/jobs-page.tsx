import { adminApi } from '@ferreteria/contract/admin';
import { Button } from '@mantine/core';
import { useAction, useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { ListTable } from '../../ui/table';
import { useWords } from './words';

export default function JobsPage() {
  const t = useWords();
  const general = useGeneralWords();
  const times = useTimes();
  const retry = useAction(adminApi.retryJob);
  return (
    <Page title={t('jobs')} hint={t('jobsHint')}>
      <ListTable
        query={useApi(adminApi.listStuckJobs, { query: { page: useFilters().page() } }, { everyMs: 10_000 })}
        empty={t('noJobs')}
        keyOf={(job) => job.id}
        columns={[
          [t('job'), (job) => job.kind],
          [t('tries'), (job) => job.attempts, 'right'],
          [t('error'), (job) => job.lastError],
          [t('nextTry'), (job) => times.moment(job.nextTryAt)],
          [
            general('actions'),
            ({ id }) => (
              <Button variant="default" size="compact-sm" onClick={() => retry.mutate({ params: { id } })}>
                {general('retry')}
              </Button>
            ),
            'right',
          ],
        ]}
      />
    </Page>
  );
}
