import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { json, serveOnLoopback } from '../loopback';

/** Stripe's form encoding, with its bracketed names left flat: `metadata[attemptId]`. */
export type Form = Record<string, string | undefined>;
/** Keyed like `POST /v1/payment_intents/:id/confirm`. `takes` names the parameters that the route knows. */
export type Routes = Record<string, { takes: string[]; answer(form: Form, id: string): unknown }>;
type Reply = { status: number; body: string };

export class StripeSaysNo extends Error {
  constructor(
    readonly code: string,
    readonly status = 400,
    readonly type = 'invalid_request_error',
  ) {
    super(code);
  }
}

export function existing<T>(object: T | undefined): T {
  if (!object) throw new StripeSaysNo('resource_missing', 404);
  return object;
}

/** Newest first, a page at a time. */
export function listOf<T extends { id: string }>(all: T[], form: Form) {
  const newest = all.toReversed();
  const start = newest.findIndex(({ id }) => id === form.starting_after) + 1;
  const end = start + Number(form.limit ?? 10);
  return { object: 'list', data: newest.slice(start, end), has_more: end < newest.length };
}

function replyOf(work: () => unknown): Reply {
  try {
    return { status: 200, body: JSON.stringify(work()) };
  } catch (error) {
    if (!(error instanceof StripeSaysNo)) throw error;
    const { status, type, code, message } = error;
    return { status, body: JSON.stringify({ error: { type, code, message } }) };
  }
}

const refusal = (...no: ConstructorParameters<typeof StripeSaysNo>) =>
  replyOf(() => {
    throw new StripeSaysNo(...no);
  });

/** Serves routes on loopback with Stripe's authentication, parameter checks and idempotency. */
export async function serveStripe(secretKey: string, routes: Routes) {
  const remembered = new Map<string, { request: string; reply: Reply }>();
  let losing: RegExp | null = null;

  function answer(method: string, url: URL, body: string): Reply {
    const [, version, resource, id = '', ...action] = url.pathname.split('/');
    const route = routes[`${method} /${[version, resource, ...(id ? [':id'] : []), ...action].join('/')}`];
    if (!route) return refusal('url_invalid', 404);
    const form: Form = Object.fromEntries(method === 'GET' ? url.searchParams : new URLSearchParams(body));
    const known = [...route.takes, 'expand'];
    if (Object.keys(form).some((name) => !known.includes(name.replace(/\[.*/, ''))))
      return refusal('parameter_unknown');
    return replyOf(() => route.answer(form, id));
  }

  function answerOnce(key: string | undefined, method: string, url: URL, body: string): Reply {
    if (!key) return answer(method, url, body);
    const request = `${url.pathname} ${body}`;
    const first = remembered.get(key) ?? { request, reply: answer(method, url, body) };
    remembered.set(key, first);
    return first.request === request ? first.reply : refusal('key_reused', 400, 'idempotency_error');
  }

  const server = await serveOnLoopback(async (request, response) => {
    const { method = 'GET', headers } = request;
    const url = new URL(request.url ?? '/', 'http://127.0.0.1');
    const body = await text(request);
    const reply =
      headers.authorization === `Bearer ${secretKey}`
        ? answerOnce(headers['idempotency-key']?.toString(), method, url, body)
        : refusal('api_key_invalid', 401);
    if (losing?.test(`${method} ${url.pathname}`)) request.socket.destroy();
    else response.writeHead(reply.status, json).end(reply.body);
  });
  onTestFinished(server.stop);

  return {
    url: server.url,
    /** Matching requests take effect, and then the connection drops. Null mends it. */
    loseReplies(to: RegExp | null) {
      losing = to;
    },
    /** As Stripe may after 24 hours. */
    forgetKeys: () => remembered.clear(),
  };
}
