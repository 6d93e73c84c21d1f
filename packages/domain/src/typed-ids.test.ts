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
