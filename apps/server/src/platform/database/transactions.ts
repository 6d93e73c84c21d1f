import { setTimeout as sleep } from 'node:timers/promises';
import type { Db, Tx } from './connect';
import { failureCode } from './failures';

const deadlockTries = 8;

/**
 * Runs `work` again when MySQL picks it as a deadlock's victim, so it must touch nothing but `tx`.
 * Writing through the outer `db` from inside would wait for this very transaction.
 */
export async function transact<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (failureCode(error) !== 'ER_LOCK_DEADLOCK' || tries === deadlockTries) throw error;
      await sleep(Math.random() * 10 * tries);
    }
  }
}

/** Every read in `work` sees one moment, while the shop goes on selling. */
export function readSnapshot<T>(db: Db, work: (tx: Tx) => Promise<T>): Promise<T> {
  return db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
}
