/** The command, the downloaded list of bad rows and the back office all word these, so the words are kept once. */
type Words = { es: string; en: string };

export const importCauses = [
  'missing',
  'not_a_number',
  'ambiguous_number',
  'out_of_range',
  'unit_unclear',
  'mangled',
  'lost_zeros',
  'too_long',
  'not_a_flag',
  'not_a_key',
  'not_a_date',
  'future_date',
  'unknown_sku',
  'unknown_branch',
  'conflict',
  'shifted',
  'below_zero',
  'fraction',
] as const;
export type ImportCause = (typeof importCauses)[number];

export const importCauseWords: Record<ImportCause, Words> = {
  missing: { es: 'Falta este dato', en: 'This value is missing' },
  not_a_number: { es: 'No es un número', en: 'Not a number' },
  ambiguous_number: {
    es: 'No se sabe si separa miles o decimales; elige el signo decimal',
    en: 'The mark could be for thousands or decimals; choose the decimal mark',
  },
  out_of_range: { es: 'Es cero, negativo o demasiado grande', en: 'Zero, negative or too large' },
  unit_unclear: {
    es: 'Falta la unidad; ponla en el encabezado, como Peso (g)',
    en: 'The unit is unclear; put it in the heading, as in Weight (g)',
  },
  mangled: {
    es: 'La hoja de cálculo lo convirtió en fecha o notación científica; guarda la columna como texto',
    en: 'The spreadsheet turned it into a date or scientific notation; save the column as text',
  },
  lost_zeros: {
    es: 'El catálogo ya tiene este producto con ceros a la izquierda',
    en: 'The catalog has this product with leading zeros',
  },
  too_long: { es: 'Es demasiado largo', en: 'Too long' },
  not_a_flag: { es: 'Escribe sí o no', en: 'Write yes or no' },
  not_a_key: { es: 'No es una clave del SAT', en: 'Not a SAT key' },
  not_a_date: {
    es: 'La fecha no es clara; escríbela como 2027-01-31 09:00',
    en: 'The date is unclear; write it as 2027-01-31 09:00',
  },
  future_date: { es: 'La fecha del conteo es futura', en: 'The count is dated in the future' },
  unknown_sku: {
    es: 'No está en el catálogo; un producto nuevo necesita nombre y precio',
    en: 'Not in the catalog; a new product needs a name and a price',
  },
  unknown_branch: { es: 'No hay una sucursal con ese nombre', en: 'No branch has that name' },
  conflict: { es: 'El SKU se repite con otro valor', en: 'The SKU is repeated with another value' },
  shifted: {
    es: 'Las celdas no coinciden con los encabezados; revisa comas y comillas',
    en: 'The cells do not line up with the headings; check separators and quotes',
  },
  below_zero: {
    es: 'Existencia negativa: no queda nada a la venta',
    en: 'Negative stock: nothing is left on sale',
  },
  fraction: { es: 'Solo se cuentan las unidades enteras', en: 'Only whole units are counted' },
};

const refusalWords = {
  empty: { es: 'El archivo no tiene filas.', en: 'The file has no rows.' },
  too_large: {
    es: 'El archivo pasa del límite: 64 MB, 256 MB descomprimido o 300,000 filas. Divídelo o guárdalo como CSV.',
    en: 'The file is past the limit: 64 MB, 256 MB unpacked or 300,000 rows. Split it or save it as CSV.',
  },
  old_workbook: {
    es: 'Es un libro antiguo (.xls), con contraseña o de otro formato. Ábrelo y guárdalo como .xlsx o CSV.',
    en: 'This is an old (.xls), password-protected or other kind of workbook. Open it and save it as .xlsx or CSV.',
  },
  unreadable: {
    es: 'El archivo está dañado o no es CSV, TSV ni XLSX.',
    en: 'The file is damaged, or is not CSV, TSV or XLSX.',
  },
  open_quote: {
    es: 'En la línea {line} se abren comillas que no se cierran.',
    en: 'A quote opens on line {line} and is not closed.',
  },
  no_header: {
    es: 'Falta la fila de encabezados, como SKU, Nombre, Precio.',
    en: 'There is no row of headings, such as SKU, Name, Price.',
  },
  unknown_sheet: {
    es: 'El libro no tiene esa hoja. Tiene: {names}.',
    en: 'The workbook has no such sheet. It has: {names}.',
  },
  unknown_column: { es: 'El archivo no tiene la columna {names}.', en: 'The file has no column {names}.' },
  unknown_branch: {
    es: 'No hay una sucursal con ese nombre. Hay: {names}.',
    en: 'No branch has that name. The branches are: {names}.',
  },
  count_time: {
    es: 'La fecha del conteo es futura o no es clara. Escríbela como 2027-01-31 09:00.',
    en: 'The time of the count is in the future or unclear. Write it as 2027-01-31 09:00.',
  },
  sku_column: {
    es: 'Elige la columna del SKU: {names}.',
    en: 'Choose the column that holds the SKU: {names}.',
  },
  price_column: {
    es: 'Elige la columna del precio al público con IVA: {names}.',
    en: 'Choose the column that holds the shelf price with tax: {names}.',
  },
  branch_needed: {
    es: 'Elige de qué sucursal son las existencias: {names}.',
    en: 'Choose the branch whose stock this is: {names}.',
  },
  nothing_to_import: {
    es: 'Elige qué columnas importar además del SKU: {names}.',
    en: 'Choose what to import besides the SKU: {names}.',
  },
  no_good_rows: { es: 'Ninguna fila se puede importar.', en: 'No row can be imported.' },
  not_postal: {
    es: 'No es el archivo de Correos de México: faltan las columnas {names}.',
    en: "This is not the postal service's file: it lacks the columns {names}.",
  },
} satisfies Record<string, Words>;
export type ImportRefusalReason = keyof typeof refusalWords;

export function wordImportRefusal(
  { reason, names = [], line }: { reason: ImportRefusalReason; names?: string[]; line?: number },
  language: keyof Words,
): string {
  return refusalWords[reason][language]
    .replace('{line}', String(line))
    .replace('{names}', () => names.map((name) => `"${name}"`).join(', '));
}
