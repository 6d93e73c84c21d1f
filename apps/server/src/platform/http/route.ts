import type { Readable } from 'node:stream';
import {
  defaultMaxBytes,
  type Endpoint,
  fieldCodes,
  type Output,
  type Parsed,
  rateOf,
  ratePerMinute,
} from '@ferreteria/contract';
import { may, type Role } from '@ferreteria/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Changes } from '../changes';
import { Refusal } from '../refusal';

export type CustomerCaller = { id: string; sessionId: string };
/** `branchId` is set for a clerk, who works that branch alone. */
export type StaffCaller = { id: string; name: string; role: Role; branchId: string | null };
export type KeyCaller = { id: string; name: string };

/** Each names who is calling, or throws a `Refusal`. */
export type Guards = {
  customer(request: FastifyRequest): Promise<CustomerCaller>;
  staff(request: FastifyRequest): Promise<StaffCaller>;
  apiKey(request: FastifyRequest): Promise<KeyCaller>;
};

export type Download = {
  contentType: string;
  bytes: Buffer | string | Readable;
  /** Makes it an attachment. */
  filename?: string;
  /** For public files whose address changes with their content. */
  immutable?: boolean;
};

type Caller<A> = A extends 'guest'
  ? unknown
  : A extends 'customer'
    ? { customer: CustomerCaller }
    : A extends 'apiKey'
      ? { apiKey: KeyCaller }
      : { staff: StaffCaller };

type Call<E extends Endpoint> = Parsed<E> &
  Caller<E['access']> &
  (E extends { upload: true } ? { bytes: Buffer } : unknown) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type Answer<E extends Endpoint> = E extends { download: true } ? Download : Output<E>;
type Handler<E extends Endpoint> = E extends { download: true } | { response: unknown }
  ? (call: Call<E>) => Answer<E> | Promise<Answer<E>>
  : (call: Call<E>) => Promise<void>;

export type Http = {
  /** Serves an endpoint of the contract, which says who may call it, how often and with what. */
  route<E extends Endpoint>(endpoint: E, handler: Handler<E>): void;
  /** For pages and for the demo's gateway, which are outside the contract. */
  app: FastifyInstance;
};

export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.slice(0, 50);
  const message = issues
    .slice(0, 5)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join('; ');
  throw new Refusal('invalid_request', { message, fields: fieldCodes(issues) });
}

async function identify(guards: Guards, { access }: Endpoint, request: FastifyRequest) {
  if (access === 'guest') return {};
  if (access === 'customer') return { customer: await guards.customer(request) };
  if (access === 'apiKey') return { apiKey: await guards.apiKey(request) };
  const staff = await guards.staff(request);
  if (!may(staff.role, access)) throw new Refusal('forbidden');
  return { staff };
}

function sendFile(reply: FastifyReply, { contentType, bytes, filename, immutable }: Download) {
  reply.type(contentType).header('content-security-policy', "default-src 'none'; sandbox");
  if (filename)
    reply.header('content-disposition', `attachment; filename="${filename.replace(/[^\w.-]+/g, '_')}"`);
  if (immutable) reply.header('cache-control', 'public, max-age=31536000, immutable');
  return reply.send(bytes);
}

export function createHttp(app: FastifyInstance, guards: Guards, changes: Changes): Http {
  const callers = new WeakMap<FastifyRequest, object>();

  function add(scope: FastifyInstance, endpoint: Endpoint, handler: (call: object) => unknown) {
    const { method, response, download, upload } = endpoint;
    const rate = rateOf(endpoint);
    const parts = (['params', 'query', 'headers', 'body'] as const).flatMap((part) => {
      const schema = endpoint[part];
      return schema ? [{ part, schema }] : [];
    });
    // Compiled on first use, which keeps it out of start-up.
    let shape: z.ZodType | undefined;
    scope.route({
      method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBytes ?? defaultMaxBytes,
      config: { rateLimit: { max: ratePerMinute[rate], timeWindow: 60_000 } },
      // Runs after the rate limit and before the body is read: strangers learn nothing from validation.
      preParsing:
        endpoint.access === 'guest'
          ? []
          : async (request) => {
              callers.set(request, await identify(guards, endpoint, request));
            },
      async handler(request, reply) {
        const call: Record<string, unknown> = { request, reply, ...callers.get(request) };
        for (const { part, schema } of parts) call[part] = parseInput(schema, request[part]);
        if (upload) call.bytes = request.body ?? Buffer.alloc(0);
        reply.code(response || download ? (endpoint.statuses?.[0] ?? 200) : 204);

        const answer = await handler(call);
        // Whoever made a change sees it in their next request.
        if (method !== 'GET' && rate !== 'read') await changes.catchUp();
        if (download) return sendFile(reply, answer as Download);
        // Parsing drops whatever the contract does not name, so a handler cannot leak a column.
        shape ??= response && z.compile(response);
        return reply.send(shape?.parse(answer));
      },
    });
  }

  return {
    app,
    route(endpoint, typedHandler) {
      // The contract's schemas and the guards build the very call that the handler's type describes.
      const handler = typedHandler as (call: object) => unknown;
      if (!endpoint.upload) return add(app, endpoint, handler);
      app.register(async (scope) => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
        add(scope, endpoint, handler);
      });
    },
  };
}
