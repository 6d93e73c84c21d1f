import type { ImportChoices } from '@ferreteria/contract/admin';
import { Alert, Button, Checkbox, Group, Loader, Progress, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { Problem } from '../../api/client';
import { refreshAll } from '../../api/hooks';
import { useLanguage } from '../../i18n/words';
import { Panel } from '../../ui/page';
import { ColumnChoices } from './column-choices';
import { Failure } from './failure';
import { applyImport, downloadProblems, previewImport } from './requests';
import { Samples, Totals, Warnings } from './summary';
import { figure, useWords } from './words';

/** One file's way from its columns to being applied. */
export function FileImport({ file }: { file: File }) {
  const t = useWords();
  const language = useLanguage();
  const id = useId();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [asked] = useDebouncedValue(choices, 300);
  const [progress, setProgress] = useState(0);
  const [lastRead, setLastRead] = useState<Awaited<ReturnType<typeof previewImport>>>();

  const applying = useMutation({
    mutationFn: () => applyImport(file, choices, setProgress),
    onSuccess: () => void refreshAll(),
  });
  const downloading = useMutation({ mutationFn: () => downloadProblems(file, choices, language) });
  const reading = useQuery({
    queryKey: ['import', id, asked],
    queryFn: ({ signal }) => previewImport(file, asked, signal),
    enabled: applying.isIdle || applying.isError,
    placeholderData: keepPreviousData,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
  });
  // A refused choice must leave the form in place, so that it can be put right.
  if (reading.data && reading.data !== lastRead) setLastRead(reading.data);

  const problemsButton = (
    <Button variant="default" loading={downloading.isPending} onClick={() => downloading.mutate()}>
      {t('downloadProblems')}
    </Button>
  );
  if (applying.data) {
    return (
      <Panel title={t('applied')} actions={applying.data.problems.total > 0 && problemsButton}>
        <div role="status">
          <Totals summary={applying.data} />
        </div>
        <Failure error={downloading.error} />
      </Panel>
    );
  }

  const waiting = reading.isFetching || asked !== choices;
  const summary = reading.data?.summary;
  const goodRows = summary ? summary.rows - summary.badRows : 0;
  return (
    <>
      {lastRead && (
        <ColumnChoices preview={lastRead} choices={choices} busy={applying.isPending} onChange={setChoices} />
      )}
      <Failure error={reading.error} />
      {waiting && (
        <Group role="status" gap="xs">
          <Loader size="sm" />
          {t('reading')}
        </Group>
      )}
      {summary && (
        <Panel title={t('review')} actions={summary.problems.total > 0 && problemsButton}>
          <Totals summary={summary} />
          <Warnings summary={summary} />
          <Samples summary={summary} />
          {summary.unfitForParcel.total > 0 && (
            <Checkbox
              label={t('markUnfit', { total: figure(summary.unfitForParcel.total) })}
              checked={!choices.allowParcels}
              disabled={applying.isPending}
              onChange={({ target }) => setChoices({ ...choices, allowParcels: !target.checked })}
            />
          )}
          {applying.error && !(applying.error instanceof Problem) ? (
            <Alert color="red">{t('interrupted')}</Alert>
          ) : (
            <Failure error={applying.error ?? downloading.error} />
          )}
          {applying.isPending && (
            <Progress size="lg" value={progress * 100} aria-label={t('applying')} animated />
          )}
          <Group justify="flex-end">
            <Text size="sm" c="dimmed">
              {t('applyHint')}
            </Text>
            <Button
              disabled={waiting || goodRows === 0}
              loading={applying.isPending}
              onClick={() => applying.mutate()}
            >
              {t(goodRows === 1 ? 'applyOne' : 'apply', { total: figure(goodRows) })}
            </Button>
          </Group>
        </Panel>
      )}
    </>
  );
}
