import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, hourMs, instantOf, localTime, minuteMs } from './store-time';

const zone = fc.constantFrom(
  'America/Mexico_City',
  'America/Cancun',
  'America/Hermosillo',
  'America/Tijuana',
  'America/Matamoros',
);
const minute = fc
  .integer({ min: Date.parse('2020-01-01') / minuteMs, max: Date.parse('2040-01-01') / minuteMs })
  .map((minutes) => minutes * minuteMs);

test("the store's day turns at its own midnight", () => {
  expect(localTime(Date.parse('2027-02-01T05:59:59Z'), 'America/Monterrey')).toEqual({
    date: '2027-01-31',
    time: '23:59',
    weekday: 0,
  });
  expect(localTime(Date.parse('2027-02-01T06:00:00Z'), 'America/Monterrey')).toEqual({
    date: '2027-02-01',
    time: '00:00',
    weekday: 1,
  });
});

test.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
  ['2027-06-01', 24],
])('in Tijuana %s lasts %i hours', (date, hours) => {
  const start = (day) => instantOf(day, '00:00', 'America/Tijuana');
  expect(start(addDays(date, 1)) - start(date)).toBe(hours * hourMs);
});

test('a reading of the clock leads back to an instant with that reading', () => {
  fc.assert(
    fc.property(minute, zone, (instant, timeZone) => {
      const reading = localTime(instant, timeZone);
      expect(localTime(instantOf(reading.date, reading.time, timeZone), timeZone)).toEqual(reading);
    }),
  );
});

test("every instant lies between its day's start and the next day's", () => {
  fc.assert(
    fc.property(minute, zone, (instant, timeZone) => {
      const { date } = localTime(instant, timeZone);
      expect(instantOf(date, '00:00', timeZone)).toBeLessThanOrEqual(instant);
      expect(instantOf(addDays(date, 1), '00:00', timeZone)).toBeGreaterThan(instant);
    }),
  );
});

test('days are added across months, years and leap days', () => {
  expect([addDays('2028-02-28', 1), addDays('2027-02-28', 1), addDays('2027-01-01', -1)]).toEqual([
    '2028-02-29',
    '2027-03-01',
    '2026-12-31',
  ]);
});
