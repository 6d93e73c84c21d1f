import type { JobList } from '@ferreteria/contract';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { problemText } from '@/i18n/wording';
import { useUser } from '@/state/hooks';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ListRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { showSnackbar } from '@/ui/snackbar';
import { Loaded, Skeleton } from '@/ui/states';
import {
  useAddToJobListMutation,
  useCreateJobListMutation,
  useJobListsQuery,
  type WantedLine,
} from './job-lists';
import { NameForm } from './name-sheet';

export const openJobList = (id: string) => router.push({ pathname: '/lists/[id]', params: { id } });

/** A guest signs in first, and finds the sheet open on coming back. */
export function useSaveToList(lines: WantedLine[]) {
  const user = useUser();
  const [wanted, setWanted] = useState(false);
  const open = () => {
    setWanted(true);
    if (!user) router.push('/sign-in');
  };
  return { open, sheet: wanted && user && <SaveSheet lines={lines} onClose={() => setWanted(false)} /> };
}

function SaveSheet({ lines, onClose }: { lines: WantedLine[]; onClose: () => void }) {
  const { t } = useTranslation();
  const query = useJobListsQuery();
  const [create] = useCreateJobListMutation();
  const [add, adding] = useAddToJobListMutation();
  const [naming, setNaming] = useState(false);
  const focused = useIsFocused();
  const saved = ({ id, name }: JobList) => {
    onClose();
    showSnackbar(t('lists.savedTo', { name }), { label: t('lists.view'), onPress: () => openJobList(id) });
  };
  const addTo = async (id: string) => {
    const { data } = await add({ id, lines });
    if (data) saved(data);
  };
  const choices = (items: NonNullable<typeof query.data>['items']) => (
    <>
      {adding.error ? (
        <View style={layout.inset}>
          <Notice tone="error" text={problemText(adding.error)} />
        </View>
      ) : null}
      <ListRow icon="plus" tone="brand" title={t('lists.new')} onPress={() => setNaming(true)} />
      {items.map(({ id, name, lineCount }) => (
        <ListRow
          key={id}
          icon="list"
          title={name}
          detail={t('catalog.productCount', { count: lineCount })}
          onPress={() => adding.isLoading || addTo(id)}
        />
      ))}
    </>
  );
  const isNew = naming || query.data?.items.length === 0;
  if (!focused) return null;
  return (
    <Sheet flush={!isNew} title={t(isNew ? 'lists.new' : 'lists.saveTo')} onClose={onClose}>
      {isNew ? (
        <NameForm onSave={(name) => create({ name, lines }).unwrap().then(saved)} />
      ) : (
        <Loaded query={query} skeleton={<Skeleton rows={2} />}>
          {({ items }) => choices(items)}
        </Loaded>
      )}
    </Sheet>
  );
}
