import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openingStatus } from './opening-hours';
import { addDays, hourMs, instantOf, localTime } from './store-time';

const zone = 'America/Monterrey';
const monday = '2027-01-04';
const withLunchBreak = [
  { day: 1, open: '16:00', close: '19:00' },
  { day: 1, open: '08:00', close: '14:00' },
];

test.each([
  ['07:59', { open: false, next: { inDays: 0, day: 1, at: '08:00' } }],
  ['08:00', { open: true, closesAt: '14:00' }],
  ['14:00', { open: false, next: { inDays: 0, day: 1, at: '16:00' } }],
  ['18:59', { open: true, closesAt: '19:00' }],
  ['19:00', { open: false, next: { inDays: 7, day: 1, at: '08:00' } }],
])('a branch that opens only on Mondays, with a lunch break, at %s', (time, status) => {
  expect(openingStatus(withLunchBreak, instantOf(monday, time, zone), zone)).toEqual(status);
});

test('a branch with no hours never opens', () => {
  expect(openingStatus([], Date.parse(monday), zone)).toEqual({ open: false, next: null });
});

test('a closed branch opens when it says, and no sooner', () => {
  const span = fc.record({
    day: fc.nat(6),
    open: fc.constantFrom('00:00', '08:00', '12:00'),
    close: fc.constantFrom('13:00', '20:00', '23:59'),
  });
  fc.assert(
    fc.property(fc.array(span, { minLength: 1, maxLength: 7 }), fc.nat(7 * 24), (hours, hour) => {
      const now = instantOf(monday, '00:00', zone) + hour * hourMs;
      const status = openingStatus(hours, now, zone);
      fc.pre(!status.open);
      const opensAt = instantOf(addDays(localTime(now, zone).date, status.next.inDays), status.next.at, zone);
      let firstOpen = now;
      while (!openingStatus(hours, firstOpen, zone).open) firstOpen += hourMs;
      expect(opensAt).toBe(firstOpen);
    }),
  );
});
