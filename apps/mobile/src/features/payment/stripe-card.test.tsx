import { createPaymentMethod } from '@stripe/stripe-react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { fakeServer } from '@/testing/fake-server';
import { renderScreens } from '@/testing/render';
import StripeCard from './stripe-card';

jest.mock('@stripe/stripe-react-native', () => ({
  StripeProvider: ({ children }) => children,
  CardField: require('react-native').View,
  createPaymentMethod: jest.fn(),
}));

test("Stripe's field gives a payment method only once complete, and shows Stripe's refusals", async () => {
  fakeServer({});
  const ref = createRef();
  await renderScreens({ index: () => <StripeCard ref={ref} publishableKey="pk_test_1" /> });
  const tokenize = () => act(() => ref.current.tokenize());

  expect(await tokenize()).toBeUndefined();
  expect(screen.getByText('Completa los datos de la tarjeta')).toBeOnTheScreen();
  expect(createPaymentMethod).not.toHaveBeenCalled();

  fireEvent(screen.getByLabelText('Datos de la tarjeta'), 'cardChange', { complete: true });
  createPaymentMethod.mockResolvedValueOnce({
    error: { code: 'Failed', localizedMessage: 'Tarjeta vencida' },
  });
  expect(await tokenize()).toBeUndefined();
  expect(screen.getByText('Tarjeta vencida')).toBeOnTheScreen();

  createPaymentMethod.mockResolvedValueOnce({ paymentMethod: { id: 'pm_1', Card: { funding: 'credit' } } });
  expect(await tokenize()).toEqual({ token: 'pm_1', funding: 'credit' });
});
