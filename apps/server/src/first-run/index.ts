import type { Http, Platform } from '../platform';

export function registerFirstRun(_http: Http, _deps: Platform) {}

export async function firstRunLink(_platform: Platform): Promise<string | undefined> {
  return undefined;
}
