import { minuteMs } from '@ferreteria/domain';
import type { Db } from './database/connect';
import type { Log } from './log';

/** `subjects` is null when anything under the topic may have changed. */
type Listener = (subjects: string[] | null) => void | Promise<void>;

const pollMs = 200;
/** Longer than any transaction lasts. */
const gapLifeMs = 5 * minuteMs;
export const changeLifeMs = 15 * minuteMs;

/** Tells every process, once `db`'s transaction commits, what it should read again. */
export async function recordChange(db: Db, topic: string, subjects: readonly string[] | null) {
  if (subjects?.length === 0) return;
  await db
    .insertInto('changes')
    .values({ topic, subjects: JSON.stringify(subjects), at: Date.now() })
    .execute();
}

export type Changes = Awaited<ReturnType<typeof followChanges>>;

export async function followChanges(db: Db, log: Log) {
  const listeners: { topic: string; listener: Listener; missed: boolean }[] = [];
  // MySQL hands out ids at insert and shows them at commit, so an id that was skipped may yet appear.
  const gaps = new Map<number, number>();
  const recent = (
    await db.selectFrom('changes').select('id').orderBy('id', 'desc').limit(1000).execute()
  ).reverse();
  let cursor = recent[0]?.id ?? 0;
  let readAt = performance.now();

  function see(id: number) {
    gaps.delete(id);
    for (let skipped = Math.max(cursor + 1, id - 1000); skipped < id; skipped++)
      gaps.set(skipped, performance.now());
    cursor = Math.max(cursor, id);
  }
  for (const { id } of recent) see(id);

  async function read() {
    const rows = await db
      .selectFrom('changes')
      .select(['id', 'topic', 'subjects'])
      .where((eb) =>
        eb.or([eb('id', '>', cursor), ...(gaps.size > 0 ? [eb('id', 'in', [...gaps.keys()])] : [])]),
      )
      .orderBy('id')
      .execute();
    const outOfTouch = performance.now() - readAt > gapLifeMs;
    readAt = performance.now();
    for (const { id } of rows) see(id);
    for (const [id, since] of gaps) if (readAt - since > gapLifeMs) gaps.delete(id);

    await Promise.all(
      listeners
        .map(async (entry) => {
          const lists = rows
            .filter((row) => row.topic === entry.topic)
            .map((row): string[] | null => JSON.parse(row.subjects));
          const everything = outOfTouch || entry.missed || lists.includes(null);
          if (!everything && lists.length === 0) return;
          entry.missed = true;
          await entry.listener(everything ? null : [...new Set(lists.flatMap((list) => list ?? []))]);
          entry.missed = false;
        })
        .map((told) => told.catch((err: unknown) => log.warn({ err }, 'a change will be read again'))),
    );
  }

  let current = Promise.resolve();
  let queued: Promise<void> | undefined;
  let stopped = false;

  /** Resolves once listeners have heard of everything committed before the call. Callers share one read. */
  function catchUp(): Promise<void> {
    queued ??= current.then(() => {
      queued = undefined;
      if (stopped) return;
      current = read().catch((err: unknown) => log.debug({ err }, 'changes could not be read'));
      return current;
    });
    return queued;
  }

  const timer = setInterval(catchUp, pollMs).unref();

  return {
    catchUp,
    /** Writes wait for listeners, so one with long work starts it and returns. */
    listen(topic: string, listener: Listener) {
      listeners.push({ topic, listener, missed: false });
    },
    async stop() {
      stopped = true;
      clearInterval(timer);
      await current;
    },
  };
}
