import { adminApi } from '@ferreteria/contract/admin';
import { Group, SimpleGrid, Text } from '@mantine/core';
import { useApi } from '../../api/hooks';
import { Panel } from '../../ui/page';
import { RowLink, Tag } from '../../ui/table';
import { useWords } from './words';

const pages: Partial<Record<string, string>> = {
  branches: '/branches',
  towns: '/settings',
  catalog: '/import',
  stock: '/import',
  rates: '/settings',
  privacy: '/settings',
};

export function Checklist() {
  const t = useWords();
  const steps = useApi(adminApi.getChecklist, {}).data?.items ?? [];
  if (steps.every(({ done }) => done)) return null;
  return (
    <Panel title={t('checklist')} hint={t('checklistHint')}>
      <SimpleGrid cols={{ base: 1, sm: 2 }} verticalSpacing="xs">
        {steps.map(({ step, done }) => (
          <Group key={step} gap="xs">
            <Tag tone={done ? 'good' : 'warn'}>{t(done ? 'done' : 'pending')}</Tag>
            {pages[step] ? <RowLink to={pages[step]}>{t(step)}</RowLink> : <Text size="sm">{t(step)}</Text>}
          </Group>
        ))}
      </SimpleGrid>
    </Panel>
  );
}
