import type { ImportRefusal } from '@ferreteria/contract/admin';
import { Mutex } from 'async-mutex';
import { type Platform, startWorker } from '../platform';
import { refuse } from './refuse';
import type { TaskInput, TaskName, TaskOutput } from './tasks';

/** One file at a time, so that memory stays bounded however many people upload. */
const turn = new Mutex();

/** Ends the worker, not the shop, when a small workbook describes billions of cells. */
const resourceLimits = { maxOldGenerationSizeMb: 700 };

type Options = { bytes?: Uint8Array; onProgress?(done: number): void };

/** Runs a task in a worker thread with a connection of its own, while this one goes on answering. */
export function runTask<Name extends TaskName>(
  { database, clock }: Platform,
  name: Name,
  input: TaskInput<Name>,
  { bytes = new Uint8Array(), onProgress }: Options = {},
): Promise<TaskOutput<Name>> {
  type Answer = { output: TaskOutput<Name> } | { refusal: ImportRefusal };
  return turn.runExclusive(async () => {
    const answer = await new Promise<Answer>((resolve, reject) => {
      const workerData = { name, input, bytes, database, clockAheadMs: clock.now() - Date.now() };
      startWorker(import.meta.url, 'import', { workerData, resourceLimits })
        .on('message', (message: Answer | { progress: number }) =>
          'progress' in message ? onProgress?.(message.progress) : resolve(message),
        )
        .on('error', (error: NodeJS.ErrnoException) =>
          error.code === 'ERR_WORKER_OUT_OF_MEMORY'
            ? resolve({ refusal: { reason: 'too_large' } })
            : reject(error),
        )
        .on('exit', () => reject(new Error('The import worker ended without an answer')));
    });
    return 'refusal' in answer ? refuse(answer.refusal) : answer.output;
  });
}
