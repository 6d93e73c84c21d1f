import { localTime } from './store-time';

/** `day` counts from Sunday, 0. A day with a midday break has two entries, and a closed day has none. */
export type OpeningHours = readonly { day: number; open: string; close: string }[];

export type OpeningStatus =
  | { open: true; closesAt: string }
  | { open: false; next: { inDays: number; day: number; at: string } | null };

export function openingStatus(hours: OpeningHours, instant: number, timeZone: string): OpeningStatus {
  const { weekday, time } = localTime(instant, timeZone);
  const current = hours.find(({ day, open, close }) => day === weekday && open <= time && time < close);
  if (current) return { open: true, closesAt: current.close };
  const [next = null] = hours
    .map(({ day, open }) => ({
      inDays: day === weekday && open <= time ? 7 : (day - weekday + 7) % 7,
      day,
      at: open,
    }))
    .sort((a, b) => a.inDays - b.inDays || a.at.localeCompare(b.at));
  return { open: false, next };
}
