import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parsePhone } from './phone';
import { cleanRfc, rfcCheckDigitMatches, rfcKind } from './rfc';

test('a phone reads the same under any dialling prefix and grouping', () => {
  const prefixes = fc.constantFrom('', '+52 ', '+52 1 ', '0052', '52', '044 ', '045-', '01 ');
  fc.assert(
    fc.property(
      fc.stringMatching(/^[2-9]\d{9}$/),
      prefixes,
      fc.constantFrom(' ', '-', '.', ''),
      (phone, prefix, gap) => {
        expect(parsePhone(prefix + formatPhone(phone).replaceAll(' ', gap))).toBe(phone);
      },
    ),
  );
});

test.each(['871555012', '87155501234', '+1 415 555 0123', '871 555 O123'])(
  '%s is no Mexican phone',
  (typed) => {
    expect(parsePhone(typed)).toBeNull();
  },
);

test.each([
  ['eku-900317-3c9', 'company'],
  ['H&E951128469', 'company'],
  ['on\u0303o 120726 rx3', 'company'],
  ['CACX7605101P8', 'person'],
])('%s is the RFC of a %s, with the right check digit', (typed, kind) => {
  expect([rfcKind(cleanRfc(typed)), rfcCheckDigitMatches(cleanRfc(typed))]).toEqual([kind, true]);
});

test.each(['EKU9002313C9', 'EKU9013173C9', 'EKU9003173CZ', 'EK9003173C9'])('%s is no RFC', (rfc) => {
  expect(rfcKind(rfc)).toBeNull();
});

test('a wrong check digit is noticed, and leaves the shape valid', () => {
  expect([rfcKind('EKU9003173C8'), rfcCheckDigitMatches('EKU9003173C8')]).toEqual(['company', false]);
});

const sixDigits = (date: Date) => date.toISOString().slice(2, 10).replaceAll('-', '');
const rfcParts = fc.record({
  letters: fc.stringMatching(/^[A-ZÑ&]{3,4}$/),
  date: fc
    .date({ min: new Date('1930-01-01'), max: new Date('2029-12-31'), noInvalidDate: true })
    .map(sixDigits),
  key: fc.stringMatching(/^[A-Z\d]{2}[\dA]$/),
});

test('an RFC reads the same in any case, grouping and composition, and its letters tell its kind', () => {
  fc.assert(
    fc.property(
      rfcParts,
      fc.constantFrom('', ' ', '-', '.', ' - '),
      fc.constantFrom('NFC', 'NFD'),
      ({ letters, date, key }, gap, form) => {
        const rfc = cleanRfc(` ${[letters.toLowerCase(), date, key].join(gap)}\n`.normalize(form));
        expect([rfc, rfcKind(rfc)]).toEqual([
          letters + date + key,
          letters.length === 4 ? 'person' : 'company',
        ]);
      },
    ),
  );
});

test('an RFC is accepted only on a day that the calendar has', () => {
  const upTo = (max: number) => fc.oneof(fc.nat(99), fc.nat(max), fc.integer({ min: max - 4, max }));
  fc.assert(
    fc.property(rfcParts, fc.nat(99), upTo(13), upTo(32), ({ letters, key }, year, month, day) => {
      const days = [0, 31, year % 4 ? 28 : 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month] ?? 0;
      const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('');
      expect(rfcKind(letters + date + key) !== null).toBe(day >= 1 && day <= days);
    }),
    { numRuns: 2000 },
  );
});

test('exactly one check digit fits an RFC, and a slip in one digit of the date changes it', () => {
  const fitting = (stem: string) => [...'0123456789A'].filter((last) => rfcCheckDigitMatches(stem + last));
  fc.assert(
    fc.property(
      rfcParts,
      fc.nat(5),
      fc.integer({ min: 1, max: 9 }),
      ({ letters, date, key }, place, slip) => {
        const slipped = [...date]
          .map((digit, at) => (at === place ? (Number(digit) + slip) % 10 : digit))
          .join('');
        const right = fitting(letters + date + key.slice(0, 2));
        expect(right).toHaveLength(1);
        expect(fitting(letters + slipped + key.slice(0, 2))).not.toEqual(right);
      },
    ),
  );
});
