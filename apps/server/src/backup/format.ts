import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { SetupError } from '../platform';

export const formatName = 'ferreteria-backup';
export const formatVersion = 1;

/** Far above a batch of rows or the largest upload, and below what would exhaust memory. */
const longestLine = 128 * 2 ** 20;

const signature = z.object({ format: z.literal(formatName), version: z.int() });
const header = signature.extend({
  program: z.string(),
  mode: z.enum(['demo', 'real']),
  takenAt: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
});
const cell = z.union([
  z.string(),
  z.number(),
  z.null(),
  z.object({ base64: z.string() }).transform(({ base64 }) => Buffer.from(base64, 'base64')),
]);
const batch = z
  .object({ table: z.string(), columns: z.array(z.string()), rows: z.array(z.array(cell)).min(1) })
  .refine(({ columns, rows }) => rows.every((row) => row.length === columns.length));
const ending = z.object({ totalRows: z.int() });

export type Header = z.output<typeof header>;
export type Cell = string | number | null | Buffer;
export type Batch = { table: string; columns: string[]; rows: Cell[][] };

const encode = (value: Cell) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value);

/** The file appears under its name only when it is whole and on disk. Returns how many rows it holds. */
export async function writeBackup(file: string, head: Header, batches: AsyncIterable<Batch>) {
  let totalRows = 0;
  async function* lines() {
    yield `${JSON.stringify(head)}\n`;
    for await (const { rows, ...names } of batches) {
      totalRows += rows.length;
      yield `${JSON.stringify({ ...names, rows: rows.map((row) => row.map(encode)) })}\n`;
    }
    yield `${JSON.stringify({ totalRows })}\n`;
  }

  const partial = `${file}.${randomUUID().slice(0, 8)}.partial`;
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(partial, { flags: 'wx', mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } catch (error) {
    if (!(error instanceof Error && 'path' in error)) throw error;
    throw new SetupError(`Cannot write ${file}: ${error.message}`);
  } finally {
    await rm(partial, { force: true });
  }
  return totalRows;
}

const damaged = (file: string) => new SetupError(`${file} is damaged, cut short or not a backup.`);

/** `readline` will not do: it also breaks at U+2028, which JSON leaves inside strings. */
async function* readLines(file: string): AsyncGenerator<unknown> {
  const source = createReadStream(file);
  const text = source.pipe(createGunzip()).setEncoding('utf8');
  source.on('error', (error) => text.destroy(new SetupError(`Cannot read ${file}: ${error.message}`)));
  let pending = '';
  try {
    for await (const chunk of text) {
      const [rest, ...starts] = String(chunk).split('\n');
      pending += rest;
      for (const start of starts) {
        yield JSON.parse(pending);
        pending = start;
      }
      if (pending.length > longestLine) throw damaged(file);
    }
  } catch (error) {
    throw error instanceof SetupError ? error : damaged(file);
  } finally {
    source.destroy();
  }
}

export async function readHeader(file: string): Promise<Header> {
  for await (const line of readLines(file)) {
    if ((signature.safeParse(line).data?.version ?? 0) > formatVersion)
      throw new SetupError(`${file} was made by a newer program. Install the newer version.`);
    const { data } = header.safeParse(line);
    if (!data) break;
    return data;
  }
  throw damaged(file);
}

/** gzip's checksum comes last, so the rows can be trusted only once this has run to its end. */
export async function* readBatches(file: string): AsyncGenerator<Batch> {
  const lines = readLines(file);
  await lines.next();
  let seen = 0;
  let promised: number | undefined;
  for await (const line of lines) {
    if (promised !== undefined) throw damaged(file);
    promised = ending.safeParse(line).data?.totalRows;
    if (promised !== undefined) continue;
    const { data } = batch.safeParse(line);
    if (!data) throw damaged(file);
    seen += data.rows.length;
    yield data;
  }
  if (seen !== promised) throw damaged(file);
}
