import type { Log } from './log';

/** Lets a request wait only so long for work that goes on without it, and lets shutdown wait for that work. */
export function briefWaits(log: Log) {
  const unfinished = new Set<Promise<unknown>>();
  return {
    /** Resolves to undefined when `work` fails or takes longer than `ms`. */
    waitBriefly<T>(work: Promise<T>, ms: number): Promise<T | undefined> {
      return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(undefined), ms);
        const tracked = work
          .then(resolve, (err: unknown) => log.warn({ err }, 'a call failed; a job will follow it up'))
          .finally(() => {
            unfinished.delete(tracked);
            clearTimeout(timer);
            resolve(undefined);
          });
        unfinished.add(tracked);
      });
    },
    finish: () => Promise.all(unfinished),
  };
}
