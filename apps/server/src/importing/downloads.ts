import { type ImportField, importCauseWords } from '@ferreteria/contract/admin';
import Papa from 'papaparse';
import { fieldsOf } from '../catalog';
import { type Db, readSnapshot } from '../platform';
import { guardFormula, rawTextOf } from './reading/cells';
import type { Staged } from './stage';

type Value = string | number | null;

/** The mark at the start tells Excel that it is UTF-8. */
const csvOf = (rows: Value[][]) =>
  Buffer.from(
    `\ufeff${Papa.unparse(rows.map((row) => row.map((value) => (typeof value === 'string' ? guardFormula(value) : value))))}\r\n`,
  );

const exported = {
  sku: 'SKU',
  name: 'Nombre',
  price: 'Precio público con IVA',
  brand: 'Marca',
  department: 'Departamento',
  category: 'Categoría',
  unit: 'Unidad',
  barcode: 'Código de barras',
  code: 'Clave del proveedor',
  description: 'Descripción larga',
  weight: 'Peso (g)',
  volume: 'Volumen (cm3)',
  satKey: 'Clave SAT',
  satUnit: 'Unidad SAT',
  installments: 'Meses sin intereses',
  noParcel: 'Sin paquetería',
  active: 'Activo',
} satisfies Partial<Record<ImportField, string>>;
const exportedFields = Object.keys(exported).filter(
  (field): field is keyof typeof exported => field in exported,
);

const yesOrNo = (value: boolean | null) => (value === null ? null : value ? 'sí' : 'no');

function catalogRows(db: Db): Promise<Value[][]> {
  return readSnapshot(db, async (tx) => {
    const categories = new Map(
      (await tx.selectFrom('categories').select(['id', 'name', 'parentId']).execute()).map((row) => [
        row.id,
        row,
      ]),
    );
    const products = await tx.selectFrom('products').selectAll().orderBy('skuKey').execute();
    const rows = products.map(fieldsOf).map((product) => {
      const category = categories.get(product.categoryId);
      const values = {
        ...product,
        price: product.priceCents / 100,
        department: categories.get(category?.parentId ?? '')?.name ?? null,
        category: category?.name ?? null,
        weight: product.weightGrams,
        volume: product.volumeCm3,
        installments: yesOrNo(product.installments),
        noParcel: yesOrNo(product.noParcel),
        active: yesOrNo(product.active),
      };
      return exportedFields.map((field) => values[field]);
    });
    return [Object.values(exported), ...rows];
  });
}

/** Stock is left out: importing yesterday's export would bring back what has been sold since. */
export async function exportCatalog(db: Db, format: 'csv' | 'xlsx'): Promise<Buffer> {
  const rows = await catalogRows(db);
  if (format === 'csv') return csvOf(rows);
  const { default: writeWorkbook } = await import('write-excel-file/node');
  // A text cell is never run, so only what reading would take for a guard needs one.
  const cells = rows.map((row) =>
    row.map((value) => (typeof value === 'string' && value.startsWith("'") ? guardFormula(value) : value)),
  );
  return writeWorkbook(cells, { sheet: 'Catálogo', stickyRowsCount: 1 }).toBuffer();
}

const reportWords = {
  es: {
    headings: ['Fila con error', 'Causa del error', 'Resultado'],
    skipped: 'No se importa',
    kept: 'Se importa lo demás',
  },
  en: { headings: ['Bad line', 'Cause', 'Outcome'], skipped: 'Not imported', kept: 'The rest is imported' },
};

/** The rows with a problem under their own headings, so that the file can be put right and imported. */
export function problemReport({ table, problems }: Staged, language: 'es' | 'en'): Buffer {
  const words = reportWords[language];
  const byLine = new Map<number, typeof problems>();
  for (const problem of problems) byLine.set(problem.line, [...(byLine.get(problem.line) ?? []), problem]);
  const rows = table.rows.flatMap(({ line, cells }) => {
    const found = byLine.get(line);
    if (!found) return [];
    const causes = found.map(({ column, cause }) =>
      [column, importCauseWords[cause][language]].filter(Boolean).join(': '),
    );
    return [
      [
        line,
        causes.join('. '),
        found.some(({ skipped }) => skipped) ? words.skipped : words.kept,
        ...cells.map(rawTextOf),
      ],
    ];
  });
  return csvOf([[...words.headings, ...table.headings], ...rows]);
}
