import {
  type ImportChoices,
  type ImportColumns,
  type ImportProblem,
  type ImportSummary,
  importCauseWords,
  importFields,
  wordImportRefusal,
} from '@ferreteria/contract/admin';
import { type Command, InvalidArgumentError, Option } from 'commander';
import { importFile } from '../importing';
import { SetupError } from '../platform';
import { demoOption, withExistingStore } from './existing-store';

type Options = Omit<ImportChoices, 'columns'> & { map?: ImportColumns; apply?: boolean; demo?: boolean };

const listed = 20;
const remedies = {
  sku_column: '--map sku=COLUMN',
  price_column: '--map price=COLUMN, or --map price= to leave prices alone',
  branch_needed: '--branch NAME',
  nothing_to_import: '--map FIELD=COLUMN',
};

function addMapping(pair: string, columns: ImportColumns = {}): ImportColumns {
  const [name = '', ...heading] = pair.split('=');
  const field = importFields.find((known) => known.toLowerCase() === name.trim().toLowerCase());
  if (!field || heading.length === 0)
    throw new InvalidArgumentError(
      `Write FIELD=COLUMN, with one of these fields: ${importFields.join(' ')}.`,
    );
  return { ...columns, [field]: heading.join('=').trim() };
}

const pesos = (cents: number | null) => `$${((cents ?? 0) / 100).toFixed(2)}`;

function list<T>(
  title: string,
  { total, items }: { total: number; items: T[] },
  describe: (item: T) => string,
) {
  if (total === 0) return;
  console.log(`\n${title}: ${total}`);
  for (const item of items.slice(0, listed)) console.log(`  ${describe(item)}`);
  if (total > listed) console.log(`  and ${total - listed} more`);
}

function report(summary: ImportSummary, problems: ImportProblem[], allowParcels = false) {
  const { rows, added, changed, unchanged, badRows, counts } = summary;
  console.log(
    `${rows} rows: ${added.total} new, ${changed.total} changed, ${unchanged} unchanged, ${badRows} bad`,
  );
  if (counts.changed + counts.unchanged > 0)
    console.log(`Stock counts: ${counts.changed} changed, ${counts.unchanged} unchanged`);
  if (counts.superseded > 0)
    console.log(`Counts passed over because the store has later ones: ${counts.superseded}`);
  if (counts.short > 0) console.log(`Counts below what orders have reserved: ${counts.short}`);
  if (summary.stockLeftOut) console.log('The quantities are left out: name their branch with --branch NAME.');
  list(
    'Large price jumps',
    summary.priceJumps,
    (item) => `${item.sku}  ${pesos(item.oldPriceCents)} -> ${pesos(item.priceCents)}  ${item.name}`,
  );
  list(
    allowParcels ? 'New goods that look unfit for parcels' : 'New goods kept out of parcels',
    summary.unfitForParcel,
    ({ sku, name }) => `${sku}  ${name}`,
  );
  if (problems.length > 0) console.log('');
  for (const { line, sku, column, value, cause, skipped } of problems) {
    const place = [
      `Line ${line}`,
      sku && `SKU ${sku}`,
      [column, value && `"${value}"`].filter(Boolean).join(' '),
    ];
    console.log(
      `${place.filter(Boolean).join(', ')}: ${importCauseWords[cause].en}. ${skipped ? 'Row skipped.' : 'The rest is imported.'}`,
    );
  }
}

/** Small files, which go from read to written in one step, show none. */
function showProgress(done: number) {
  if (done > 0.5 && done < 1)
    process.stderr.write(`Writing: ${Math.round(done * 100)}%${process.stderr.isTTY ? '\r' : '\n'}`);
}

const run = (file: string, { map, apply = false, demo, ...rest }: Options) =>
  withExistingStore({ demo }, async (platform) => {
    const choices = { ...rest, columns: map };
    const { preview, problems } = await importFile(platform, file, choices, {
      apply,
      onProgress: showProgress,
    });
    const { question, summary, columns, sheet, remembered } = preview;
    if (question)
      throw new SetupError(`${wordImportRefusal(question, 'en')}\nAdd ${remedies[question.reason]}.`);
    const used = Object.entries(columns).flatMap(([key, heading]) =>
      heading ? `${key.split(':')[0]}=${heading}` : [],
    );
    const unused = preview.headings
      .map(({ name }) => name)
      .filter((name) => !Object.values(columns).includes(name) && !name.startsWith('#'));
    if (preview.sheets.length > 1) console.log(`Sheet: ${sheet}, of ${preview.sheets.join(', ')}`);
    console.log(`Columns${remembered ? ', as last chosen' : ''}: ${used.join(', ')}`);
    if (unused.length > 0) console.log(`Not used: ${unused.join(', ')}`);
    if (summary) report(summary, problems, rest.allowParcels);
    if (summary?.badRows === summary?.rows)
      throw new SetupError(wordImportRefusal({ reason: 'no_good_rows' }, 'en'));
    console.log(apply ? '\nApplied.' : '\nThis was a preview. Add --apply to import it.');
  });

export function addImportCommand(program: Command) {
  program
    .command('import')
    .description('preview or apply a spreadsheet of products, prices or stock')
    .argument('<file>', 'a CSV, TSV or XLSX file')
    .option(
      '--map <field=column>',
      `take a field from that column, or from none; the fields: ${importFields.join(' ')}`,
      addMapping,
    )
    .option('--branch <name>', 'the branch whose stock it is, when the file does not say')
    .option('--counted-at <time>', "when the stock was counted, in the store's time: 2027-01-31 09:00")
    .option('--sheet <name>', "the workbook's sheet; by default the one with the most known headings")
    .addOption(
      new Option('--decimal <mark>', 'the decimal mark, where numbers like 1.299 are ambiguous').choices([
        '.',
        ',',
      ]),
    )
    .option('--allow-parcels', 'do not mark new aerosols, solvents and gas as unfit for parcels')
    .option('--apply', 'import the good rows, all of them or none')
    .addOption(demoOption())
    .action(run);
}
