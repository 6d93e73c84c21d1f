import { adminApi } from '@ferreteria/contract/admin';
import { Button, FileButton, Modal, Progress, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { call, problemOf } from '../../api/client';
import { refreshAll, useProblemText } from '../../api/hooks';
import { useGeneralWords } from '../../i18n/general';
import { useWords } from './words';

/** Uploads to one product or, with no `sku`, to the product that each file is named after. */
export function PictureUpload({ sku }: { sku?: string }) {
  const t = useWords();
  const general = useGeneralWords();
  const problemText = useProblemText();
  const [progress, setProgress] = useState<{ total: number; done: number; refused: string[] }>();
  const label = t(sku ? 'addPictures' : 'bySku');

  async function upload(files: File[]) {
    const refused: string[] = [];
    const total = files.length;
    // Without its extension `A1` sorts before `A1-2`, and the first picture is the one that lists show.
    const named = files
      .map((file) => ({ file, name: file.name.replace(/\.\w+$/, '') }))
      .sort((a, b) => a.name.localeCompare(b.name, 'es', { numeric: true }));
    for (const [tried, { file, name }] of named.entries()) {
      setProgress({ total, done: tried - refused.length, refused });
      await call(adminApi.addPicture, { query: { sku: sku ?? name }, file }).catch((error: unknown) =>
        refused.push(
          `${file.name}: ${problemOf(error).code === 'not_found' ? t('noSuchSku') : problemText(error)}`,
        ),
      );
    }
    setProgress(
      total === 0 || (sku && refused.length === 0)
        ? undefined
        : { total, done: total - refused.length, refused },
    );
    await refreshAll();
  }

  return (
    <>
      <FileButton key={String(Boolean(progress))} multiple accept="image/*" onChange={upload}>
        {(props) => (
          <Button variant="default" {...props}>
            {label}
          </Button>
        )}
      </FileButton>
      {progress && (
        <Modal
          opened
          onClose={() => setProgress(undefined)}
          title={label}
          closeButtonProps={{ 'aria-label': general('close') }}
        >
          <Stack gap="xs">
            <Progress
              value={(100 * (progress.done + progress.refused.length)) / progress.total}
              aria-label={label}
            />
            <Text>{t('uploaded', { done: progress.done, total: progress.total })}</Text>
            {progress.refused.map((line) => (
              <Text key={line} size="sm" c="var(--mantine-color-error)">
                {line}
              </Text>
            ))}
          </Stack>
        </Modal>
      )}
    </>
  );
}
