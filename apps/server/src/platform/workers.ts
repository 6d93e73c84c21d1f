import { Worker, type WorkerOptions } from 'node:worker_threads';
import { runsFromSource } from './installation';

/** Starts `NAME.worker.ts`, which sits beside the calling file. The build gives each such file its own bundle. */
export function startWorker(callerUrl: string, name: string, options: WorkerOptions = {}): Worker {
  if (!runsFromSource) return new Worker(new URL(`./${name}.worker.js`, callerUrl), options);
  const source = JSON.stringify(new URL(`./${name}.worker.ts`, callerUrl).href);
  return new Worker(`import('tsx/esm/api').then((tsx) => (tsx.register(), import(${source})))`, {
    ...options,
    eval: true,
  });
}
