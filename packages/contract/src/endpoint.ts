import type { Permission } from '@ferreteria/domain';
import type { z } from 'zod';

/** Who may call: anyone, a signed-in customer, the point of sale's key, or staff with a permission. */
export type Access = 'guest' | 'customer' | 'apiKey' | Permission;

/** Requests a minute to one route from one address. Carriers put many phones behind each address. */
export const ratePerMinute = { read: 6000, write: 600, costly: 120, credentials: 120 } as const;

export const defaultMaxBytes = 64 * 1024;

export type Endpoint = {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  summary: string;
  access: Access;
  /** `read` for GET and `write` for the rest, unless given. */
  rate?: keyof typeof ratePerMinute;
  maxBytes?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  headers?: z.ZodType;
  body?: z.ZodType;
  /** The request's body is a file's bytes, under any content type. */
  upload?: true;
  /** Without `response` or `download` the answer is 204. */
  response?: z.ZodType;
  /** The answer is a file. */
  download?: true;
  /** The statuses that carry `response`, the usual one first; 200 unless given. */
  statuses?: readonly [number, ...number[]];
};

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function rateOf({ rate, method }: Endpoint) {
  return rate ?? (method === 'GET' ? 'read' : 'write');
}

type Part = 'params' | 'query' | 'headers' | 'body';

/** What a client sends. */
export type Input<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** The same after validation, as the server sees it. */
export type Parsed<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type Output<E extends Endpoint> = E extends { response: infer R } ? z.output<R> : undefined;

type Values = Readonly<Record<string, unknown>>;

/** The path with its parameters filled in and its query string. */
export function urlOf(
  target: Pick<Endpoint, 'path'>,
  { params, query }: { params?: Values; query?: Values } = {},
) {
  const path = target.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params?.[name])),
  );
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
