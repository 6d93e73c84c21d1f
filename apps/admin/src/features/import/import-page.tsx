import { urlOf } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { Alert, Button, type ButtonProps, FileButton, Group, SimpleGrid, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { refreshAll, useApi } from '../../api/hooks';
import { Page, Panel } from '../../ui/page';
import { Failure } from './failure';
import { FileImport } from './file-import';
import { loadPostalCodes } from './requests';
import { figure, useWords } from './words';

function PickFile({ onPick, ...button }: ButtonProps & { onPick(file: File): void }) {
  const reset = useRef<() => void>(null);
  function pick(file: File | null) {
    if (file) onPick(file);
    // Otherwise the browser ignores the same file, put right and chosen again.
    reset.current?.();
  }
  return (
    <FileButton resetRef={reset} onChange={pick} accept=".xlsx,.xlsm,.xls,.csv,.tsv,.txt,.zip">
      {(opener) => <Button {...button} {...opener} />}
    </FileButton>
  );
}

function PostalCodes() {
  const t = useWords();
  const loaded = useApi(adminApi.countPostalCodes, {}).data;
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: loadPostalCodes,
    onSuccess: refreshAll,
  });
  return (
    <Panel title={t('postal')} hint={t('postalHint')}>
      <Group>
        <PickFile variant="default" loading={isPending} onPick={mutate}>
          {t('postalChoose')}
        </PickFile>
        {loaded && <Text size="sm">{t('postalCount', { codes: figure(loaded.codes) })}</Text>}
      </Group>
      {data && (
        <Alert color="green">
          {t('postalLoaded', {
            codes: figure(data.codes),
            neighborhoods: figure(data.neighborhoods),
            badRows: figure(data.badRows),
          })}
        </Alert>
      )}
      <Failure error={error} />
    </Panel>
  );
}

export default function ImportPage() {
  const t = useWords();
  const [picked, setPicked] = useState<{ file: File; turn: number }>();
  return (
    <Page title={t('title')}>
      <Panel title={t('file')} hint={t('fileHint')}>
        <Group>
          <PickFile
            variant={picked ? 'default' : 'filled'}
            onPick={(file) => setPicked({ file, turn: (picked?.turn ?? 0) + 1 })}
          >
            {t(picked ? 'chooseOther' : 'choose')}
          </PickFile>
          <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
            {picked?.file.name}
          </Text>
        </Group>
      </Panel>
      {picked && <FileImport key={picked.turn} file={picked.file} />}
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Panel title={t('export')} hint={t('exportHint')}>
          <Group>
            {(['xlsx', 'csv'] as const).map((format) => (
              <Button
                key={format}
                component="a"
                variant="default"
                download
                href={urlOf(adminApi.exportCatalog, { query: { format } })}
              >
                {format === 'xlsx' ? 'Excel (.xlsx)' : 'CSV'}
              </Button>
            ))}
          </Group>
        </Panel>
        <PostalCodes />
      </SimpleGrid>
    </Page>
  );
}
