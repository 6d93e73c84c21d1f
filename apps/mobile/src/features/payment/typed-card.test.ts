import { fieldCodes } from '@ferreteria/contract';
import { formatCardNumber, formatExpiry, typedCard } from './typed-card';

const card = { number: '4242 4242 4242 4242', expiry: '08/29', cvc: '123' };

test.each(['0829', '08/29', '8/29', '08/2029', '082029', '08 / 29', '08-29'])(
  'an expiry typed as %s is August 2029',
  (typed) => {
    const parsed = typedCard.parse({
      ...card,
      number: formatCardNumber('4242-4242 42424242'),
      expiry: formatExpiry(typed),
    });

    expect(parsed).toEqual({ number: '4242424242424242', expMonth: 8, expYear: 2029, cvc: '123' });
  },
);

test.each([
  [{ number: '4242 4242 4242 4241' }, { number: 'card_number_invalid' }],
  [{ number: '378282246310005' }, { number: 'card_brand_unsupported' }],
  [
    { expiry: '13/29', cvc: '1' },
    { expiry: 'expiry_invalid', cvc: 'cvc_invalid' },
  ],
])('%j is refused under its field', (typed, errors) => {
  expect(fieldCodes(typedCard.safeParse({ ...card, ...typed }).error.issues)).toEqual(errors);
});
