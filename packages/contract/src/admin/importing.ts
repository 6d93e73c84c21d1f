import { z } from 'zod';
import { endpoint } from '../endpoint';
import { cents, queryFlag } from '../fields';
import { type ImportRefusalReason, importCauses } from './import-wording';

export * from './import-wording';

export const importingErrors = { import_refused: 422 } as const;

export const importLimits = { bytes: 64 * 2 ** 20, unpackedBytes: 256 * 2 ** 20, rows: 300_000 } as const;

/** The `details` of `import_refused`. */
export type ImportRefusal = { reason: ImportRefusalReason; names?: string[]; line?: number };

export const productImportFields = [
  'sku',
  'name',
  'price',
  'brand',
  'category',
  'department',
  'unit',
  'barcode',
  'code',
  'description',
  'weight',
  'volume',
  'satKey',
  'satUnit',
  'installments',
  'noParcel',
  'active',
] as const;
export const importFields = [...productImportFields, 'branch', 'qty', 'countedAt', 'countedTime'] as const;
export type ImportField = (typeof importFields)[number];

/** Headings by field, or by `qty:BRANCH` for a branch's own column. An empty heading leaves the field out. */
const columns = z.record(z.string().max(100), z.string().max(300));
export type ImportColumns = z.infer<typeof columns>;

export const branchColumnKey = (branchId: string) => `qty:${branchId}`;

const ofCount = z.object({
  /** The name or id of the branch, for a file that does not say. */
  branch: z.string().max(100).optional(),
  /** ISO 8601 or day first; the store's time unless it has an offset. */
  countedAt: z.string().max(60).optional(),
  decimal: z.enum(['.', ',']).optional(),
});

const choices = ofCount.extend({
  /** JSON. What it leaves out is remembered or suggested. */
  columns: z
    .string()
    .transform((json, context): unknown => {
      try {
        return JSON.parse(json);
      } catch {
        context.addIssue('invalid');
        return z.NEVER;
      }
    })
    .pipe(columns)
    .optional(),
  sheet: z.string().max(100).optional(),
  /** Leaves new goods that look unfit for parcels unmarked. */
  allowParcels: queryFlag.optional(),
});
export type ImportChoices = z.output<typeof choices>;

const problem = z.object({
  line: z.int(),
  sku: z.string(),
  column: z.string(),
  value: z.string(),
  cause: z.enum(importCauses),
  /** False when the rest of the row is imported. */
  skipped: z.boolean(),
});
export type ImportProblem = z.infer<typeof problem>;

const sampleOf = <T extends z.ZodType>(item: T) => z.object({ total: z.int(), items: z.array(item) });
const named = z.object({ sku: z.string(), name: z.string() });
const change = named.extend({
  priceCents: cents,
  oldPriceCents: cents.nullable(),
  fields: z.array(z.enum(importFields)),
});

const importSummary = z.object({
  rows: z.int(),
  badRows: z.int(),
  added: sampleOf(change),
  changed: sampleOf(change),
  unchanged: z.int(),
  priceJumps: sampleOf(change),
  unfitForParcel: sampleOf(named),
  /** `superseded` yield to a later count; `short` leave less than orders have reserved. */
  counts: z.object({ changed: z.int(), unchanged: z.int(), superseded: z.int(), short: z.int() }),
  /** The file has quantities, but neither it nor the caller names their branch. */
  stockLeftOut: z.boolean(),
  problems: sampleOf(problem),
});
export type ImportSummary = z.infer<typeof importSummary>;

const importPreview = z.object({
  sheet: z.string(),
  sheets: z.array(z.string()),
  headerLine: z.int(),
  headings: z.array(z.object({ name: z.string(), example: z.string() })),
  columns,
  remembered: z.boolean(),
  /** What staff must settle before there is a summary. */
  question: z
    .object({
      reason: z.enum(['sku_column', 'price_column', 'branch_needed', 'nothing_to_import']),
      names: z.array(z.string()),
    })
    .nullable(),
  summary: importSummary.nullable(),
});
export type ImportPreview = z.infer<typeof importPreview>;

/** An event of `applyImport`'s answer. */
export type ImportEvent =
  { progress: number } | { done: ImportSummary } | { error: { code: string; details?: unknown } };

const upload = {
  method: 'POST',
  upload: true,
  maxBytes: importLimits.bytes,
  rate: 'costly',
  access: 'catalog.write',
} as const;

export const importingApi = {
  previewImport: endpoint({
    ...upload,
    path: '/api/admin/imports/preview',
    summary: 'What a spreadsheet of products, prices or stock would change',
    query: choices,
    response: importPreview,
  }),
  applyImport: endpoint({
    ...upload,
    path: '/api/admin/imports',
    summary:
      'Apply all the good rows or none. Answers server-sent events of JSON: `progress` from 0 to 1, then `done` or `error`',
    query: choices,
    download: true,
  }),
  downloadImportProblems: endpoint({
    ...upload,
    path: '/api/admin/imports/problems',
    summary: "A spreadsheet's bad rows, each with its line and cause",
    query: choices.extend({ language: z.enum(['es', 'en']).default('es') }),
    download: true,
  }),
  exportCatalog: endpoint({
    method: 'GET',
    path: '/api/admin/catalog-export',
    summary: 'The catalog as a file that imports back unchanged',
    access: 'catalog.write',
    rate: 'costly',
    query: z.object({ format: z.enum(['xlsx', 'csv']).default('xlsx') }),
    download: true,
  }),
  loadPostalCodes: endpoint({
    ...upload,
    path: '/api/admin/postal-codes',
    summary: "Load the postal service's file, plain or zipped",
    response: z.object({ codes: z.int(), neighborhoods: z.int(), badRows: z.int() }),
  }),
  countPostalCodes: endpoint({
    method: 'GET',
    path: '/api/admin/postal-codes',
    summary: 'How many postal codes are loaded',
    access: 'catalog.read',
    response: z.object({ codes: z.int() }),
  }),
  postStockFile: endpoint({
    ...upload,
    access: 'apiKey',
    path: '/api/pos/stock',
    summary: "Apply the point of sale's stock file; its other columns are ignored",
    query: ofCount,
    response: importSummary.pick({ rows: true, badRows: true, counts: true, problems: true }),
  }),
};
