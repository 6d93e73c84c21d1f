import { hourMs, minuteMs } from '@ferreteria/domain';
import { z } from 'zod';
import type { Clock } from './clock';
import type { Db } from './database/connect';
import { transact } from './database/transactions';
import { newId } from './ids';
import { describeError, type Log } from './log';

/** Payloads hold ids, never a customer's data. */
export type JobKind<Payload> = { kind: string; payload: z.ZodType<Payload> };

/** A job that is not due yet, or not finished, names the time at which to run again. */
type Handler<Payload> = (payload: Payload) => Promise<{ againAt: number } | undefined> | Promise<void>;

const pollMs = 250;
const batchSize = 25;
/** A job whose process died runs again after this, so handlers must be safe to repeat. */
const leaseMs = 2 * minuteMs;
const backOffMs = (attempts: number) => Math.min(1000 * 4 ** (attempts - 1), hourMs);

/** Adds a job of each kind. With a `key`, a job of that kind and key that is already waiting stands, and no other is added. */
export async function enqueue<Payload>(
  db: Db,
  kinds: JobKind<Payload> | JobKind<Payload>[],
  payload: Payload,
  { now, runAt = now, key = newId() }: { now: number; runAt?: number; key?: string },
) {
  await db
    .insertInto('jobs')
    .values(
      [kinds].flat().map(({ kind }) => ({
        id: `${kind}:${key}`,
        kind,
        payload: JSON.stringify(payload),
        runAt,
        attempts: 0,
        claim: null,
        lastError: null,
        createdAt: now,
      })),
    )
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** Removes the job with that key, whose work has been done some other way. */
export async function dequeue<Payload>(db: Db, { kind }: JobKind<Payload>, key: string) {
  await db.deleteFrom('jobs').where('id', '=', `${kind}:${key}`).execute();
}

export type Jobs = ReturnType<typeof createJobs>;

export function createJobs({ db, clock, log }: { db: Db; clock: Clock; log: Log }) {
  const handlers = new Map<string, Handler<unknown>>();
  // Each kind drains by itself, so a provider that is down holds up only its own jobs.
  const draining = new Map<string, Promise<void>>();
  let timer: NodeJS.Timeout | undefined;
  let stopped = false;

  async function claimBatch(kind: string) {
    const now = clock.now();
    const due = db
      .selectFrom('jobs')
      .select(['id', 'payload', 'attempts'])
      .where('kind', '=', kind)
      .where('runAt', '<=', now);
    const ids = (await due.orderBy('runAt').limit(batchSize).execute()).map(({ id }) => id);
    if (ids.length === 0) return undefined;
    const claim = newId();
    await transact(db, (tx) =>
      tx
        .updateTable('jobs')
        .set((eb) => ({ claim, runAt: now + leaseMs, attempts: eb('attempts', '+', 1) }))
        .where('id', 'in', ids)
        .where('runAt', '<=', now)
        .execute(),
    );
    const jobs = await db
      .selectFrom('jobs')
      .select(['id', 'payload', 'attempts'])
      .where('id', 'in', ids)
      .where('claim', '=', claim)
      .execute();
    return { claim, jobs };
  }

  async function drain(kind: string, handler: Handler<unknown>) {
    while (!stopped) {
      const batch = await claimBatch(kind);
      if (!batch) return;
      const outcomes = await Promise.all(
        batch.jobs.map(async ({ id, payload, attempts }) => {
          try {
            const again = await handler(JSON.parse(payload));
            return { id, next: again ? { runAt: again.againAt, attempts: 0, lastError: null } : undefined };
          } catch (err) {
            log.warn({ err, job: id, attempts }, 'a job failed and will be tried again');
            return { id, next: { runAt: clock.now() + backOffMs(attempts), lastError: describeError(err) } };
          }
        }),
      );
      await transact(db, async (tx) => {
        const done = outcomes.filter(({ next }) => !next).map(({ id }) => id);
        if (done.length > 0) await tx.deleteFrom('jobs').where('id', 'in', done).execute();
        for (const { id, next } of outcomes) {
          if (next)
            await tx
              .updateTable('jobs')
              .set(next)
              .where('id', '=', id)
              .where('claim', '=', batch.claim)
              .execute();
        }
      });
    }
  }

  async function startDue(): Promise<number> {
    const due = await db
      .selectFrom('jobs')
      .select('kind')
      .groupBy('kind')
      .having((eb) => eb.fn.min('runAt'), '<=', clock.now())
      .execute();
    for (const { kind } of due) {
      const handler = handlers.get(kind);
      if (!handler || stopped || draining.has(kind)) continue;
      const drained = drain(kind, handler).catch((err: unknown) =>
        log.warn({ err, kind }, 'jobs could not be run'),
      );
      draining.set(
        kind,
        drained.finally(() => draining.delete(kind)),
      );
    }
    return draining.size;
  }

  function handle<Payload>(job: JobKind<Payload>, handler: Handler<Payload>) {
    handlers.set(job.kind, async (payload) => (await handler(job.payload.parse(payload))) ?? undefined);
  }

  return {
    handle,
    /** Runs `work` at that interval in one process of all. */
    async every(kind: string, intervalMs: number, work: () => Promise<unknown>) {
      const job = { kind, payload: z.null() };
      handle(job, async () => {
        await work();
        return { againAt: clock.now() + intervalMs };
      });
      await enqueue(db, job, null, { now: clock.now(), key: 'recurring' });
    },
    /** Resolves when nothing is due. */
    async runDue() {
      while ((await startDue()) > 0) await Promise.all(draining.values());
    },
    start() {
      timer = setInterval(
        () => startDue().catch((err: unknown) => log.debug({ err }, 'jobs could not be read')),
        pollMs,
      );
    },
    async stop() {
      stopped = true;
      clearInterval(timer);
      await Promise.all(draining.values());
    },
  };
}
