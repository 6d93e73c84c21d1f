import { PassThrough } from 'node:stream';
import { adminApi, type ImportEvent } from '@ferreteria/contract/admin';
import { type Http, type Platform, Refusal } from '../platform';
import { runTask } from './off-thread';
import { requireApplied } from './refuse';

const contentTypes = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** The browser sends the file with each step, so any process can answer and nothing is left to clean up. */
export function registerImporting({ route }: Http, platform: Platform) {
  route(
    adminApi.previewImport,
    async ({ query: choices, bytes }) => (await runTask(platform, 'preview', { choices }, { bytes })).preview,
  );

  route(adminApi.applyImport, ({ query: choices, bytes, staff, reply }) => {
    const events = new PassThrough();
    const tell = (event: ImportEvent) => events.write(`data: ${JSON.stringify(event)}\n\n`);
    async function run(): Promise<ImportEvent> {
      try {
        const { preview } = await runTask(
          platform,
          'apply',
          { choices, by: staff, staffId: staff.id },
          { bytes, onProgress: (progress) => tell({ progress }) },
        );
        await platform.changes.catchUp();
        return { done: requireApplied(preview) };
      } catch (err) {
        if (err instanceof Refusal) return { error: { code: err.code, details: err.particulars.details } };
        platform.log.error({ err }, 'an import failed');
        return { error: { code: 'internal' } };
      }
    }
    tell({ progress: 0 });
    void run()
      .then(tell)
      .then(() => events.end());
    // Asks nginx to pass each event on as it comes.
    reply.header('x-accel-buffering', 'no');
    return { contentType: 'text/event-stream', bytes: events };
  });

  route(adminApi.downloadImportProblems, async ({ query: { language, ...choices }, bytes }) => ({
    contentType: contentTypes.csv,
    filename: language === 'es' ? 'filas-con-error.csv' : 'bad-rows.csv',
    bytes: Buffer.from(await runTask(platform, 'problems', { choices, language }, { bytes })),
  }));

  route(adminApi.exportCatalog, async ({ query: { format } }) => ({
    contentType: contentTypes[format],
    filename: `catalogo.${format}`,
    bytes: Buffer.from(await runTask(platform, 'export', format)),
  }));

  route(adminApi.loadPostalCodes, ({ bytes }) => runTask(platform, 'postalCodes', null, { bytes }));

  route(adminApi.postStockFile, async ({ query: choices, bytes, apiKey }) =>
    requireApplied(
      (await runTask(platform, 'apply', { choices, by: apiKey, stockOnly: true }, { bytes })).preview,
    ),
  );
}
