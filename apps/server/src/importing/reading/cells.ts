import type { ImportCause } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import type { Cell } from './sheets';

/** Why a cell cannot be read. Returned, not thrown: a file can have one on each of 300,000 rows. */
export class Bad {
  constructor(readonly cause: ImportCause) {}
}

/** Undefined for a blank cell, which changes nothing. */
export type Reading<T> = T | Bad | undefined;

/** Keeps a spreadsheet from running text as a formula; `rawTextOf` undoes it. */
export const guardFormula = (text: string) => (/^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text);

export function rawTextOf(cell: Cell | undefined): string {
  if (cell === null || cell === undefined) return '';
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 19).replace('T', ' ') ?? '';
  // A spreadsheet keeps 15 digits; what follows them is binary noise.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return String(cell)
    .replace(/^'(?='*[=+\-@\t\r])/, '')
    .normalize('NFC')
    .trim();
}

export const singleSpaced = (text: string) =>
  text
    .replace(/[\u200b\u00ad]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const textOf = (cell: Cell | undefined) => singleSpaced(rawTextOf(cell));

export function readText(cell: Cell | undefined, longest: number): Reading<string> {
  const text = textOf(cell);
  return text.length > longest ? new Bad('too_long') : text || undefined;
}

/** A SKU or barcode, exactly as written. `="00750"` and `'00750` are how exports protect leading zeros. */
export function readCode(cell: Cell | undefined): Reading<string> {
  if (cell instanceof Date || (typeof cell === 'number' && Math.abs(cell) >= 1e15)) return new Bad('mangled');
  const text = textOf(cell).replace(/^="(.*)"$|^'(\d+)$/, '$1$2');
  if (/^\d([.,]\d+)?e\+\d+$|^#(n\/[ad]|[¡¿]?(ref|value|valor|name|nombre)[!?]|#+)$/i.test(text))
    return new Bad('mangled');
  return text.length > 64 ? new Bad('too_long') : text || undefined;
}

/** A spreadsheet may have dressed it as a number, `7,501,234,567,893.00`; zeros and dashes stand for "none". */
export function readBarcode(cell: Cell | undefined): Reading<string> {
  const code = readCode(cell);
  if (typeof code !== 'string') return code;
  if (/^(0+|[-*]+|n\/?[ad])$/i.test(code)) return undefined;
  return /^\d[\d ,.]{7,}$/.test(code) ? code.replace(/[.,]00?$/, '').replace(/\D/g, '') : code;
}

export function readFlag(cell: Cell | undefined): Reading<boolean> {
  const text = fold(textOf(cell));
  if (/^(si|s|yes|y|true|verdadero|1|x|activ[oa]|active|alta|a|publicado|published?|vigente)$/.test(text))
    return true;
  if (
    /^(no|n|false|falso|0|-1|inactiv[oa]|inactive|baja|b|borrador|draft|archived|unlisted|private|descontinuado|suspendido)$/.test(
      text,
    )
  )
    return false;
  return text ? new Bad('not_a_flag') : undefined;
}

/** `pattern` finds the key at the start, since SAT's own lists show it as `H87 - Pieza`. */
export function readKey(cell: Cell | undefined, pattern: RegExp): Reading<string> {
  const text = textOf(cell).toUpperCase();
  if (text === '' || text === '0') return undefined;
  // The catch-all key, 01010101, loses its zero in a numeric cell.
  return pattern.exec(text === '1010101' ? '01010101' : text)?.[0] ?? new Bad('not_a_key');
}
