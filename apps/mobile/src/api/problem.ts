import { errorBody } from '@ferreteria/contract';
import { isAxiosError } from 'axios';
import { z } from 'zod';

const problem = z.discriminatedUnion('kind', [
  // With these three the server may or may not have acted.
  z.object({ kind: z.enum(['offline', 'timeout', 'server']) }),
  errorBody.shape.error.omit({ message: true }).extend({ kind: z.literal('refused'), status: z.number() }),
]);
export type Problem = z.infer<typeof problem>;

/** Every way that a call can fail, as one of four problems. */
export function problemOf(error: unknown): Problem {
  if (!isAxiosError(error)) return problem.safeParse(error).data ?? { kind: 'server' };
  if (!error.response) return { kind: error.code === 'ETIMEDOUT' ? 'timeout' : 'offline' };
  const { status, data } = error.response;
  const body = errorBody.safeParse(data instanceof ArrayBuffer ? jsonIn(data) : data).data;
  // An answer that is not the store's own (a proxy's, a Wi-Fi portal's) decides nothing.
  if (!body || status >= 500) return { kind: 'server' };
  const { code, fields, details } = body.error;
  return { kind: 'refused', status, code, fields, details };
}

/** The server's code, when it refused. */
export function codeOf(error: unknown): string | undefined {
  const found = problemOf(error);
  return found.kind === 'refused' ? found.code : undefined;
}

function jsonIn(bytes: ArrayBuffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}
