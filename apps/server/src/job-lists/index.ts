import type { Db, Http, Platform } from '../platform';

export function registerJobLists(_http: Http, _deps: Platform) {}

export async function forgetJobLists(tx: Db, customerId: string) {
  await tx.deleteFrom('job_lists').where('customerId', '=', customerId).execute();
}
