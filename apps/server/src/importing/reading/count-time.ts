import { dayMs, fold, instantOf, minuteMs } from '@ferreteria/domain';
import { Bad, type Reading } from './cells';

const months = [
  'ene|jan',
  'feb',
  'mar',
  'abr|apr',
  'may',
  'jun',
  'jul',
  'ago|aug',
  'sep',
  'oct',
  'nov',
  'dic|dec',
];

/** A date's two readings, day first and month first, are at least 27 days apart, so only one can be this recent. */
const recentMs = 25 * dayMs;
const clockSlackMs = 10 * minuteMs;

const two = (n: number) => String(n).padStart(2, '0');

function isoDate(year: number, month: number, day: number): string[] {
  const date = `${year < 100 ? 2000 + year : year}-${two(month)}-${two(day)}`;
  return new Date(date).toJSON()?.startsWith(date) ? [date] : [];
}

function datesMeant(text: string): string[] {
  const words = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .split(/[\s/.,-]+/)
    .filter((word) => word && !/^del?$/.test(word));
  if (words.length !== 3) return [];
  const month = months.findIndex((names) => words.some((word) => new RegExp(`^(${names})`).test(word))) + 1;
  const [a = 0, b = 0, c = 0] = words.filter((word) => /^\d+$/.test(word)).map(Number);
  if (month) return a > 31 ? isoDate(a, month, b) : isoDate(b, month, a);
  return a > 31 ? isoDate(a, b, c) : [...new Set([...isoDate(c, b, a), ...isoDate(c, a, b)])];
}

const timePattern =
  /[t ](\d{1,2}):(\d\d)(?::(\d\d)(\.\d+)?)? ?(?:([ap])\.? ?m\.?|hrs?\.?)? ?(z|utc|[+-]\d\d:?\d\d)?$/;

/** When a count was taken. A date alone means its first minute, which can only understate stock. */
export function readCountTime(written: string, timeZone: string, now: number): Reading<number> {
  const text = fold(written.slice(0, 80));
  if (text === '') return undefined;
  const [clock = '', hours = '0', minutes = '00', seconds = '0', fraction = '', half, offset] =
    timePattern.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (Number(hours) > 23 || Number(minutes) > 59) return new Bad('not_a_date');
  const time = `${two(hour)}:${minutes}`;
  const instants = datesMeant(text.slice(0, text.length - clock.length)).map(
    (date) =>
      (offset
        ? Date.parse(`${date}T${time}${offset.replace(/z|utc/, 'Z')}`)
        : instantOf(date, time, timeZone)) + Math.round(Number(seconds + fraction) * 1000),
  );
  const [instant] =
    instants.length > 1 ? instants.filter((at) => at > now - recentMs && at < now + dayMs) : instants;
  if (instant === undefined || Number.isNaN(instant)) return new Bad('not_a_date');
  return instant > now + clockSlackMs ? new Bad('future_date') : Math.min(instant, now);
}
