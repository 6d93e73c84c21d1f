import { setTimeout as sleep } from 'node:timers/promises';
import { type Endpoint, type Input, type Output, urlOf } from '@ferreteria/contract';
import type { Cluster } from './cluster';
import { diceOf } from './dice';

type Sent = {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  headers?: Record<string, unknown>;
  body?: unknown;
  text?: string;
};
export type Answer<Body> =
  | { status: number; body: Body; cookie?: string }
  | { status: number; body?: undefined; code: string; details?: unknown };
export type Wire = ReturnType<typeof createWire>;
export type Caller = ReturnType<Wire['caller']>;

const patienceMs = 120_000;

/** Sends each request to any server, and again until one gives a definite answer. */
export function createWire({ nodes }: Cluster, seed: string) {
  const dice = diceOf(`${seed} wire`);
  const faults = new Set<string>();
  const tally = { requests: 0, resent: 0 };

  async function exchange(method: string, path: string, { headers, body, text }: Sent) {
    for (const giveUpAt = Date.now() + patienceMs; Date.now() < giveUpAt; tally.resent++) {
      try {
        const response = await fetch(`http://127.0.0.1:${dice.pick(nodes).port}${path}`, {
          method,
          headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...headers },
          body: text ?? JSON.stringify(body),
          signal: AbortSignal.timeout(patienceMs),
        });
        const reply = await response.text();
        tally.requests++;
        if (response.status !== 503) return { status: response.status, headers: response.headers, reply };
      } catch {
        // The server was killed, perhaps after it had acted.
      }
      await sleep(dice.between(20, 300));
    }
    throw new Error(`No server answered ${method} ${path}`);
  }

  /** `signIn` gives the headers of a new session, at first and whenever one has run out. */
  function caller(signIn?: () => Promise<Record<string, string>>) {
    let session = signIn?.();

    async function send<E extends Endpoint>(endpoint: E, input: Input<E> & Sent): Promise<Answer<Output<E>>> {
      const used = session;
      const { status, headers, reply } = await exchange(endpoint.method, urlOf(endpoint, input), {
        ...input,
        headers: { ...(await used), ...input.headers },
      });
      if (status === 401 && signIn) {
        if (session === used) session = signIn();
        return send(endpoint, input);
      }
      if (status === 400 || status >= 500)
        faults.add(`${endpoint.method} ${endpoint.path} answered ${status}: ${reply}`);
      const body = headers.get('content-type')?.startsWith('application/json') ? JSON.parse(reply) : reply;
      return status < 300
        ? { status, body, cookie: headers.get('set-cookie')?.split(';')[0] }
        : { status, ...body.error };
    }

    async function call<E extends Endpoint>(endpoint: E, input: Input<E> & Sent): Promise<Output<E>> {
      const answer = await send(endpoint, input);
      if ('code' in answer)
        throw new Error(`${endpoint.method} ${endpoint.path} answered ${answer.status} ${answer.code}`);
      return answer.body;
    }

    return { send, call };
  }

  return { exchange, caller, faults, tally };
}
