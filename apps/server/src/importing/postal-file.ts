import { fold, stateOfPostalCode } from '@ferreteria/domain';
import { type Db, transact } from '../platform';
import { savePostalCodes } from '../postal-codes';
import { textOf } from './reading/cells';
import { readTable } from './reading/table';
import { refuse } from './refuse';

/** `d_CP`, which looks like the code, is the post office that serves it. */
const wanted = ['d_codigo', 'd_asenta', 'd_mnpio', 'd_estado'];

/** Loads the postal service's file, which has a row for each colonia. Codes that it lacks stay, so states can be loaded one by one. */
export async function loadPostalFile(db: Db, bytes: Buffer) {
  const table = await readTable(bytes, (heading) => wanted.includes(fold(heading)));
  const headings = table.headings.map(fold);
  const missing = wanted.filter((heading) => !headings.includes(heading));
  if (missing.length > 0) refuse({ reason: 'not_postal', names: missing });
  const indexes = wanted.map((heading) => headings.indexOf(heading));

  const places = new Map<string, { town: string; state: string; neighborhoods: Set<string> }>();
  let badRows = 0;
  for (const { cells, shifted } of table.rows) {
    const [written = '', neighborhood = '', town = '', state = ''] = indexes.map((index) =>
      textOf(cells[index]),
    );
    // A spreadsheet drops the zero that starts Mexico City's codes.
    const code = written.replace(/^\d{4}$/, '0$&');
    const fits = [neighborhood, town, state].every((name) => name !== '' && name.length <= 120);
    if (shifted || !fits || !/^\d{5}$/.test(code) || !stateOfPostalCode(code)) {
      badRows++;
      continue;
    }
    const place = places.get(code) ?? { town, state, neighborhoods: new Set() };
    places.set(code, place);
    place.neighborhoods.add(neighborhood);
  }
  if (places.size === 0) refuse({ reason: 'no_good_rows' });

  const { compare } = new Intl.Collator('es');
  const codes = [...places].map(([code, place]) => ({
    ...place,
    code,
    neighborhoods: [...place.neighborhoods].sort(compare),
  }));
  await transact(db, (tx) => savePostalCodes(tx, codes));
  return {
    codes: codes.length,
    neighborhoods: codes.reduce((sum, { neighborhoods }) => sum + neighborhoods.length, 0),
    badRows,
  };
}
