import type { AdminErrorCode } from '@ferreteria/contract/admin';

type Particulars = { message?: string; fields?: Record<string, string>; details?: unknown };

/** An expected "no" to a request. Throwing it rolls the transaction back and answers with the code's status. */
export class Refusal extends Error {
  constructor(
    readonly code: AdminErrorCode,
    readonly particulars: Particulars = {},
  ) {
    super(particulars.message ?? code.replaceAll('_', ' '));
  }
}

export function found<T>(value: T | null | undefined): T {
  if (value === undefined || value === null) throw new Refusal('not_found');
  return value;
}

/** Something that whoever runs the command can put right; it is printed without a stack. */
export class SetupError extends Error {}

/** A form that was opened before someone else's change must not overwrite it. */
export function requireVersion<Row extends { version: number }>(row: Row, form: { version: number }): Row {
  if (row.version !== form.version) throw new Refusal('stale_edit');
  return row;
}
