import type { Language } from '@ferreteria/contract';
import {
  adminApi,
  type ImportChoices,
  type ImportEvent,
  type ImportSummary,
  importLimits,
} from '@ferreteria/contract/admin';
import { call, Problem, send } from '../../api/client';

const queryOf = ({ columns, ...rest }: ImportChoices) => ({
  ...rest,
  columns: columns && JSON.stringify(columns),
});

/** Spares the wait for an upload that would be refused. */
function withinLimit(file: File): File {
  if (file.size > importLimits.bytes)
    throw new Problem({ code: 'import_refused', message: 'too large', details: { reason: 'too_large' } });
  return file;
}

export const previewImport = (file: File, choices: ImportChoices, signal: AbortSignal) =>
  call(adminApi.previewImport, { file: withinLimit(file), query: queryOf(choices) }, signal);

export const loadPostalCodes = (file: File) => call(adminApi.loadPostalCodes, { file: withinLimit(file) });

export async function applyImport(
  file: File,
  choices: ImportChoices,
  onProgress: (done: number) => void,
): Promise<ImportSummary> {
  const response = await send(adminApi.applyImport, { file, query: queryOf(choices) });
  const reader = response.body?.pipeThrough(new TextDecoderStream()).getReader();
  let pending = '';
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    const lines = (pending + read.value).split('\n\n');
    pending = lines.pop() ?? '';
    for (const event of lines.map((line): ImportEvent => JSON.parse(line.slice('data: '.length)))) {
      if ('done' in event) return event.done;
      if ('error' in event) throw new Problem({ ...event.error, message: event.error.code });
      onProgress(event.progress);
    }
  }
  throw new Error('The answer was cut short');
}

export async function downloadProblems(file: File, choices: ImportChoices, language: Language) {
  const response = await send(adminApi.downloadImportProblems, {
    file,
    query: { ...queryOf(choices), language },
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = /filename="(.*)"/.exec(response.headers.get('content-disposition') ?? '')?.[1] ?? '';
  link.click();
  URL.revokeObjectURL(link.href);
}
