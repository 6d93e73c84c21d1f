import { readFile, stat } from 'node:fs/promises';
import { type ImportChoices, importLimits } from '@ferreteria/contract/admin';
import { type Platform, Refusal, SetupError } from '../platform';
import { runTask } from './off-thread';
import { refuse, requireApplied } from './refuse';

async function withFile<T>(file: string, work: (bytes: Buffer) => Promise<T>): Promise<T> {
  const unreadable = (error: Error) =>
    Promise.reject(new SetupError(`Cannot read ${file}: ${error.message}`));
  try {
    if ((await stat(file).catch(unreadable)).size > importLimits.bytes) refuse({ reason: 'too_large' });
    return await work(await readFile(file).catch(unreadable));
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(`${file}: ${error.message}`) : error;
  }
}

const by = { id: 'command', name: 'ferreteria import' };

export function importFile(
  platform: Platform,
  file: string,
  choices: ImportChoices,
  { apply, onProgress }: { apply: boolean; onProgress(done: number): void },
) {
  return withFile(file, (bytes) =>
    apply
      ? runTask(platform, 'apply', { choices, by }, { bytes, onProgress })
      : runTask(platform, 'preview', { choices }, { bytes }),
  );
}

/** Imports a price list and returns the SKUs, as written, of the good rows that it does not mark off sale. */
export function importPriceList(platform: Platform, file: string): Promise<string[]> {
  return withFile(file, async (bytes) => {
    const { preview, skusForSale } = await runTask(platform, 'apply', { choices: {}, by }, { bytes });
    requireApplied(preview);
    return skusForSale;
  });
}
