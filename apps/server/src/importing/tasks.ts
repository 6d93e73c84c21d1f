import type { Db } from '../platform';
import { type Author, applyImport } from './apply';
import { exportCatalog, problemReport } from './downloads';
import { loadPostalFile } from './postal-file';
import { type Request, stageImport } from './stage';

type Context = { db: Db; bytes: Buffer; now(): number; onProgress(done: number): void };
type Asked = Omit<Request, 'now'>;

/** Staging takes about this share of an import's time. */
const staging = 0.4;

/** All the work that reads or writes a whole file, which therefore runs in a worker thread. */
const tasks = {
  preview: async ({ db, bytes, now }: Context, asked: Asked) => {
    const { preview, problems } = await stageImport(db, bytes, { ...asked, now: now() });
    return { preview, problems };
  },
  apply: async (
    { db, bytes, now, onProgress }: Context,
    { by, staffId, ...asked }: Asked & { by: Author; staffId?: string },
  ) => {
    const startedAt = now();
    const staged = await stageImport(db, bytes, { ...asked, now: startedAt });
    onProgress(staging);
    await applyImport(db, staged, {
      by,
      staffId,
      now,
      startedAt,
      onProgress: (done) => onProgress(staging + done * (1 - staging)),
    });
    const skusForSale = staged.planned.flatMap(({ sku, offSale }) => (offSale ? [] : sku));
    return { preview: staged.preview, problems: staged.problems, skusForSale };
  },
  problems: async (
    { db, bytes, now }: Context,
    { language, ...asked }: Asked & { language: 'es' | 'en' },
  ): Promise<Uint8Array> => problemReport(await stageImport(db, bytes, { ...asked, now: now() }), language),
  export: ({ db }: Context, format: 'csv' | 'xlsx'): Promise<Uint8Array> => exportCatalog(db, format),
  postalCodes: ({ db, bytes }: Context, _nothing: null) => loadPostalFile(db, bytes),
};

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[1];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export function perform<Name extends TaskName>(name: Name, context: Context, input: TaskInput<Name>) {
  const byName: { [N in TaskName]: (context: Context, input: TaskInput<N>) => Promise<unknown> } = tasks;
  return byName[name](context, input);
}
