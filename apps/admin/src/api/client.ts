import {
  type Endpoint,
  type ErrorBody,
  errorBody,
  type Input,
  type Output,
  urlOf,
} from '@ferreteria/contract';

export class Problem extends Error {
  constructor(readonly error: ErrorBody['error']) {
    super(error.message);
  }
}

export const problemOf = (error: unknown): ErrorBody['error'] =>
  error instanceof Problem ? error.error : { code: 'internal', message: String(error) };

export type Sent<E extends Endpoint> = Input<E> & { file?: Blob };

type Parts = {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob;
};

/** A successful response, for answers that are not one JSON document. */
export async function send<E extends Endpoint>(endpoint: E, input: Sent<E>, signal?: AbortSignal) {
  const parts: Parts = Object(input);
  const response = await fetch(urlOf(endpoint, parts), {
    method: endpoint.method,
    signal,
    headers: { 'content-type': parts.file ? 'application/octet-stream' : 'application/json' },
    body: parts.file ?? JSON.stringify(parts.body),
  }).catch((error: unknown) => {
    throw new Problem({ code: 'offline', message: String(error) });
  });
  if (response.ok) return response;
  const refusal = errorBody.safeParse(await response.json().catch(() => undefined));
  throw new Problem(refusal.data?.error ?? { code: 'unavailable', message: response.statusText });
}

export async function call<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  signal?: AbortSignal,
): Promise<Output<E>> {
  const text = await (await send(endpoint, input, signal)).text();
  return JSON.parse(text || 'null');
}
