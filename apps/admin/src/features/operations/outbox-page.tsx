import { adminApi } from '@ferreteria/contract/admin';
import { Text } from '@mantine/core';
import { useApi } from '../../api/hooks';
import { useTimes } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { ListTable, Tag } from '../../ui/table';
import { useWords } from './words';

export default function OutboxPage() {
  const t = useWords();
  const general = useGeneralWords();
  const times = useTimes();
  return (
    <Page title={t('outbox')} hint={t('outboxHint')}>
      <ListTable
        query={useApi(adminApi.listOutbox, { query: { page: useFilters().page() } }, { everyMs: 3000 })}
        keyOf={(message) => message.id}
        columns={[
          [general('date'), (message) => times.moment(message.at)],
          [
            t('to'),
            (message) => (
              <>
                <Tag tone="neutral">{message.channel}</Tag> {message.recipient}
              </>
            ),
          ],
          [
            t('message'),
            ({ subject, body }) => (
              <>
                <b>{subject}</b>
                <Text size="sm" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
                  {body}
                </Text>
              </>
            ),
          ],
        ]}
      />
    </Page>
  );
}
