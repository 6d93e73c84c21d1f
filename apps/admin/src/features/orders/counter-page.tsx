import { adminApi } from '@ferreteria/contract/admin';
import { Group, Switch } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { useEffect, useRef } from 'react';
import { useApi } from '../../api/hooks';
import { useBranches } from '../../api/store';
import { useGeneralWords } from '../../i18n/general';
import { SearchFilter, SelectFilter, useFilters } from '../../ui/filters';
import { Page } from '../../ui/page';
import { useMe } from '../session/me';
import { OrdersTable } from './orders-table';
import { useWords } from './words';

const live = { everyMs: 3000 };

function chime() {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: 880 });
  const volume = new GainNode(audio, { gain: 0.3 });
  tone.frequency.setValueAtTime(1320, 0.15);
  volume.gain.exponentialRampToValueAtTime(0.001, 0.7);
  tone.connect(volume).connect(audio.destination);
  tone.onended = () => audio.close();
  tone.start();
  tone.stop(0.7);
}

/** Listens to the newest paid orders, whatever the page or the search on screen. */
function NewOrderChime({ branch }: { branch?: string }) {
  const paid = useApi(adminApi.listAdminOrders, { query: { state: 'paid', branch } }, live).data?.items;
  const heard = useRef<Set<string>>(undefined);
  useEffect(() => {
    if (!paid) return;
    const known = heard.current;
    if (known && paid.some(({ id }) => !known.has(id))) chime();
    heard.current = new Set([...(known ?? []), ...paid.map(({ id }) => id)]);
  }, [paid]);
  return null;
}

export default function CounterPage() {
  const t = useWords();
  const general = useGeneralWords();
  const filters = useFilters();
  const { branchId } = useMe();
  const { options } = useBranches();
  const [sound, setSound] = useLocalStorage({ key: 'office-sound', defaultValue: true });
  const branch = filters.get('branch');
  const query = useApi(
    adminApi.listAdminOrders,
    { query: { view: 'queue', q: filters.get('q'), branch, page: filters.page() } },
    live,
  );
  return (
    <Page
      title={t('counter')}
      hint={t('counterHint')}
      actions={
        <Switch label={t('sound')} checked={sound} onChange={(event) => setSound(event.target.checked)} />
      }
    >
      {sound && <NewOrderChime key={branch} branch={branch} />}
      <Group>
        <SearchFilter label={t('search')} />
        {!branchId && <SelectFilter name="branch" label={general('allBranches')} options={options} />}
      </Group>
      <OrdersTable query={query} empty={t('emptyQueue')} atCounter />
    </Page>
  );
}
