/** Milliseconds since the epoch, which is also how the database stores times. */
export type Clock = { now(): number };

export const systemClock: Clock = { now: Date.now };

export function isoTime(instant: number): string;
export function isoTime(instant: number | null): string | null;
export function isoTime(instant: number | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}
