import { useElements, useStripe } from '@stripe/react-stripe-js';
import { loadStripe } from '@stripe/stripe-js/pure';
import { act, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { fakeServer } from '@/testing/fake-server';
import { renderScreens } from '@/testing/render';
import StripeCard from './stripe-card.web';

jest.mock('@stripe/stripe-js/pure', () => ({ loadStripe: jest.fn(async () => null) }));
jest.mock('@stripe/react-stripe-js', () => ({
  Elements: ({ children }) => children,
  CardElement: () => null,
  useStripe: jest.fn(),
  useElements: jest.fn(),
}));

async function openField(stripe) {
  fakeServer({});
  useStripe.mockReturnValue(stripe);
  useElements.mockReturnValue(stripe && { getElement: () => 'the field' });
  const ref = createRef();
  await renderScreens({ index: () => <StripeCard ref={ref} publishableKey="pk_test_1" /> });
  return () => act(() => ref.current.tokenize());
}

test("on the web, Stripe's field shows its refusal and then gives a payment method", async () => {
  const createPaymentMethod = jest
    .fn()
    .mockResolvedValueOnce({ error: { message: 'El número está incompleto.' } })
    .mockResolvedValueOnce({ paymentMethod: { id: 'pm_1', card: { funding: 'debit' } } });
  const tokenize = await openField({ createPaymentMethod });

  expect(await tokenize()).toBeUndefined();
  expect(screen.getByText('El número está incompleto.')).toBeOnTheScreen();
  expect(await tokenize()).toEqual({ token: 'pm_1', funding: 'debit' });
  expect(createPaymentMethod).toHaveBeenCalledWith({ type: 'card', card: 'the field' });
  expect(loadStripe).toHaveBeenCalledWith('pk_test_1', { locale: 'es-419' });
});

test("while Stripe's script has not loaded, nothing is paid and the field says so", async () => {
  const tokenize = await openField(null);

  expect(await tokenize()).toBeUndefined();
  expect(screen.getByText('Algo salió mal, intenta de nuevo')).toBeOnTheScreen();
});
