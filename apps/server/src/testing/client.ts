import { type Endpoint, type Input, type Output, urlOf } from '@ferreteria/contract';

type Sent<E extends Endpoint> = Partial<Input<E>> & {
  bytes?: Uint8Array | string;
  headers?: Record<string, string>;
};

/** Calls a running server over HTTP. `headers` may be changed later, as when a token is refreshed. */
export function createClient(url: () => string, headers: Record<string, string> = {}) {
  /** Any answer: `body` is parsed JSON or a file's bytes, and `code` is the error's. */
  async function send<E extends Endpoint>(endpoint: E, input: Sent<E> = {}) {
    const { body, bytes, ...rest } = input as Sent<Endpoint>;
    const response = await fetch(url() + urlOf(endpoint, rest), {
      method: endpoint.method,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
        ...rest.headers,
      },
      body: bytes ?? (body === undefined ? undefined : JSON.stringify(body)),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const answer = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer, code: answer.error?.code };
  }

  /** A successful answer's body; anything else fails the test. */
  async function call<E extends Endpoint>(endpoint: E, input?: Sent<E>): Promise<Output<E>> {
    const { status, body } = await send(endpoint, input);
    if (status >= 300)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    return body;
  }

  return { send, call, headers };
}
