export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

const formats = new Map<string, Intl.DateTimeFormat>();

/** The wall clock in a zone, as if it were UTC. It reads `format`'s digits: Hermes has only part of Intl. */
function wallClock(instant: number, timeZone: string): Date {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formats.set(timeZone, format);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] =
    format.format(instant).match(/\d+/g)?.map(Number) ?? [];
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** `date` is YYYY-MM-DD, `time` is HH:mm and `weekday` counts from Sunday, 0. */
export function localTime(instant: number, timeZone: string) {
  const wall = wallClock(instant, timeZone);
  const iso = wall.toISOString();
  return { date: iso.slice(0, 10), time: iso.slice(11, 16), weekday: wall.getUTCDay() };
}

/** The instant at which a zone's clocks show that date and time. */
export function instantOf(date: string, time: string, timeZone: string): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const correct = (guess: number) => guess + wall - wallClock(guess, timeZone).getTime();
  // The second pass settles days on which the offset changes.
  return correct(correct(wall));
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);
}

/** The instants at which a month, written YYYY-MM, and the next one start in a zone. */
export function monthSpan(month: string, timeZone: string) {
  const start = (date: string) => instantOf(`${date.slice(0, 7)}-01`, '00:00', timeZone);
  return { from: start(month), until: start(addDays(`${month}-01`, 31)) };
}
