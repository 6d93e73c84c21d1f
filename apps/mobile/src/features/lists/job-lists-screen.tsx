import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ForCustomers } from '@/features/auth/for-customers';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/rows';
import { PinnedAction, Screen } from '@/ui/screen';
import { EmptyState, Loaded } from '@/ui/states';
import { useCreateJobListMutation, useJobListsQuery } from './job-lists';
import { NameSheet } from './name-sheet';
import { openJobList } from './save-to-list';

export function JobListsScreen() {
  const { t } = useTranslation();
  return (
    <ForCustomers title={t('lists.title')} icon="list" why={t('lists.emptyHint')}>
      <JobLists />
    </ForCustomers>
  );
}

function JobLists() {
  const { t } = useTranslation();
  const query = useJobListsQuery();
  const [create] = useCreateJobListMutation();
  const [naming, setNaming] = useState(false);
  const start = async (name: string) => {
    const { id } = await create({ name, lines: [] }).unwrap();
    setNaming(false);
    openJobList(id);
  };
  return (
    <Screen
      title={t('lists.title')}
      ground="surface"
      footer={<PinnedAction icon="plus" label={t('lists.new')} onPress={() => setNaming(true)} />}
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="list" title={t('lists.emptyTitle')} text={t('lists.emptyHint')} />
          ) : (
            <List
              data={items}
              keyExtractor={({ id }) => id}
              onRefresh={query.refetch}
              renderRow={({ id, name, lineCount }) => (
                <ListRow
                  icon="list"
                  title={name}
                  detail={t('catalog.productCount', { count: lineCount })}
                  onPress={() => openJobList(id)}
                />
              )}
            />
          )
        }
      </Loaded>
      {naming && <NameSheet title={t('lists.new')} onSave={start} onClose={() => setNaming(false)} />}
    </Screen>
  );
}
