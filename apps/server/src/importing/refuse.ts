import {
  type ImportPreview,
  type ImportRefusal,
  type ImportSummary,
  wordImportRefusal,
} from '@ferreteria/contract/admin';
import { Refusal } from '../platform';

export function refuse(details: ImportRefusal): never {
  throw new Refusal('import_refused', { message: wordImportRefusal(details, 'en'), details });
}

/** What an import did, or the reason that it did nothing. */
export function requireApplied({ summary, question }: ImportPreview): ImportSummary {
  return summary && summary.badRows < summary.rows ? summary : refuse(question ?? { reason: 'no_good_rows' });
}
