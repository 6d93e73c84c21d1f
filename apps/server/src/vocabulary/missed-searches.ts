import { dayMs, fold } from '@ferreteria/domain';
import { sql } from 'kysely';
import { type Platform, transact } from '../platform';

const flushMs = 10_000;
const maxWaiting = 500;
const maxKept = 5000;
const keptMs = 90 * dayMs;

/** Counts searches in memory and writes them together, so that searching never waits for the database. */
export function missRecorder({ db, clock, log }: Platform) {
  const waiting = new Map<string, number>();

  async function write() {
    const now = clock.now();
    // In key order, as every process locks them.
    const rows = [...waiting.keys()]
      .sort()
      .map((phrase) => ({ phrase, count: waiting.get(phrase) ?? 0, lastAt: now }));
    waiting.clear();
    if (rows.length === 0) return;
    await transact(db, async (tx) => {
      await tx
        .insertInto('missed_searches')
        .values(rows)
        .onConflict((conflict) =>
          conflict.column('phrase').doUpdateSet({
            count: sql`${sql.ref('missed_searches.count')} + ${sql.ref('excluded.count')}`,
            lastAt: now,
          }),
        )
        .execute();
      await tx
        .deleteFrom('missed_searches')
        .where('lastAt', '<', now - keptMs)
        .execute();
      const surplus = await tx
        .selectFrom('missed_searches')
        .select('phrase')
        .orderBy('count', 'desc')
        .orderBy('lastAt', 'desc')
        .limit(maxWaiting)
        .offset(maxKept)
        .execute();
      if (surplus.length > 0)
        await tx
          .deleteFrom('missed_searches')
          .where(
            'phrase',
            'in',
            surplus.map(({ phrase }) => phrase),
          )
          .execute();
    });
  }

  const flush = () => write().catch((err) => log.warn({ err }, 'missed searches could not be saved'));
  const timer = setInterval(flush, flushMs).unref();

  return {
    flush,
    record(query: string) {
      const phrase = fold(query);
      // An e-mail address or a long number may be somebody's own, typed in the wrong box.
      if (phrase.length < 3 || phrase.length > 80 || /@|(?:\d[ -]?){10}/.test(phrase)) return;
      if (waiting.size < maxWaiting || waiting.has(phrase))
        waiting.set(phrase, (waiting.get(phrase) ?? 0) + 1);
    },
    async stop() {
      clearInterval(timer);
      await flush();
    },
  };
}
