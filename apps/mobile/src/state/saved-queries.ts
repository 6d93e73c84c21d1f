import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import { freshSeconds } from '@/api/caches';
import type { State } from './reducer';

type Queries = State['publicCache']['queries'];

const maxPagesKept = 5;
const paged = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

function firstPages(data: unknown): unknown {
  const list = paged.safeParse(data).data;
  return list
    ? { pages: list.pages.slice(0, maxPagesKept), pageParams: list.pageParams.slice(0, maxPagesKept) }
    : data;
}

/** The newest answers that fit in `maxChars`, as JSON. Those without arguments, which Home needs, go first. */
export function packQueries(queries: Queries, maxChars: number): string {
  const answered = Object.entries(queries)
    .flatMap(([key, query]) => (query?.data === undefined ? [] : [{ key, query }]))
    .sort(
      (a, b) =>
        Number(b.query.originalArgs === undefined) - Number(a.query.originalArgs === undefined) ||
        (b.query.fulfilledTimeStamp ?? 0) - (a.query.fulfilledTimeStamp ?? 0),
    );
  const kept: string[] = [];
  let room = maxChars - 2;
  for (const { key, query } of answered) {
    const entry = { ...query, data: firstPages(query.data), status: QueryStatus.fulfilled, error: undefined };
    const json = `${JSON.stringify(key)}:${JSON.stringify(entry)}`;
    if (json.length >= room) continue;
    room -= json.length + 1;
    kept.push(json);
  }
  return `{${kept.join(',')}}`;
}

const entryShape = z.object({ endpointName: z.string(), fulfilledTimeStamp: z.number() });

/** The contract checked each answer when it arrived. Each is marked stale, so that showing it asks again. */
export const savedQueries = z.record(
  z.string(),
  z
    .custom<Queries[string] & { status: QueryStatus.fulfilled }>(
      (entry) => entryShape.safeParse(entry).success,
    )
    .transform((entry) => ({
      ...entry,
      fulfilledTimeStamp: Math.min(entry.fulfilledTimeStamp, Date.now() - freshSeconds * 1000),
    })),
);
