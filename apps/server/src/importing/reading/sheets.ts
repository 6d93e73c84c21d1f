import { importLimits } from '@ferreteria/contract/admin';
import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { Refusal } from '../../platform';
import { refuse } from '../refuse';

export type Cell = string | number | boolean | Date | null;
export type Sheet = { name: string; rows: Cell[][] };

const startsWith = (bytes: Buffer, hex: string) => bytes.toString('hex', 0, hex.length / 2) === hex;

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ['UTF-8', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'windows-1252'],
    maxBytes: importLimits.bytes,
  });
  const text = iconv.decode(bytes, encoding ?? 'UTF-8');
  // Some systems save a web page or XML and name it .xls.
  if (/^\s*<(\?xml|!doctype|html|table|meta|head|style)/i.test(text)) refuse({ reason: 'old_workbook' });
  if (text.startsWith('%PDF') || text.slice(0, 4096).includes('\0')) refuse({ reason: 'unreadable' });
  return text;
}

/** The names in an archive. Its stated sizes refuse most large ones at once; unpacking catches those that understate. */
function listArchive(bytes: Buffer): string[] {
  const counter = () => {
    let total = 0;
    return (size: number) => {
      total += size;
      if (total > importLimits.unpackedBytes) refuse({ reason: 'too_large' });
    };
  };
  const [stated, unpacked] = [counter(), counter()];
  const names: string[] = [];
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      stated(originalSize);
      names.push(name);
      return false;
    },
  });
  const archive = new Unzip((file) => {
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked(chunk.length);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  const step = 16 * 1024;
  for (let at = 0; at < bytes.length; at += step)
    archive.push(bytes.subarray(at, at + step), at + step >= bytes.length);
  return names;
}

async function openArchive(bytes: Buffer): Promise<Sheet[] | string> {
  const names = listArchive(bytes);
  if (names.includes('xl/workbook.xml')) {
    const { default: readWorkbook } = await import('read-excel-file/node');
    return (await readWorkbook(bytes)).map(({ sheet, data }) => ({ name: sheet, rows: data }));
  }
  const texts = names.filter((name) => /\.(txt|csv|tsv)$/i.test(name) && !name.startsWith('__MACOSX'));
  const [text] =
    texts.length === 1 ? Object.values(unzipSync(bytes, { filter: ({ name }) => name === texts[0] })) : [];
  if (!text)
    refuse({
      reason: names.includes('mimetype') || names.includes('xl/workbook.bin') ? 'old_workbook' : 'unreadable',
    });
  if (text.length > importLimits.bytes) refuse({ reason: 'too_large' });
  return decode(Buffer.from(text.buffer, text.byteOffset, text.length));
}

/** A workbook's sheets or a text file's text, told apart by content, since names mislead. */
export async function openFile(bytes: Buffer): Promise<Sheet[] | string> {
  if (bytes.length > importLimits.bytes) refuse({ reason: 'too_large' });
  if (startsWith(bytes, 'd0cf11e0')) refuse({ reason: 'old_workbook' });
  if (!startsWith(bytes, '504b0304')) return decode(bytes);
  return openArchive(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    refuse({ reason: 'unreadable' });
  });
}
