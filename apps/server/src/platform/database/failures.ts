import type { AdminErrorCode } from '@ferreteria/contract/admin';
import { Refusal } from '../refusal';

export function failureCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDuplicate(error: unknown): boolean {
  return /^(ER_DUP_ENTRY|SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY))$/.test(failureCode(error));
}

/** The database is down or stayed locked: the same request may work in a moment. */
export function isUnreachable(error: unknown): boolean {
  return (
    /^(ECONN|EPIPE|ETIMEDOUT|PROTOCOL_CONNECTION_LOST|SQLITE_BUSY|ER_(LOCK_|SERVER_SHUTDOWN|CON_COUNT|CONNECTION_KILLED))/.test(
      failureCode(error),
    ) ||
    (error instanceof Error && 'fatal' in error)
  );
}

/** For `.catch`: a unique key's violation becomes that field's refusal. */
export function refuseDuplicate(code: AdminErrorCode, field: string) {
  return (error: unknown): never => {
    throw isDuplicate(error) ? new Refusal(code, { fields: { [field]: code } }) : error;
  };
}
