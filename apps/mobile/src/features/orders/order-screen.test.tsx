import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { shareFile } from '@/device/share-file';
import { signIn } from '@/state/session';
import { fakeServer, noSignal } from '@/testing/fake-server';
import { renderScreens, startStore } from '@/testing/render';
import { anOrder, aSession } from '@/testing/samples';
import { OrderScreen } from './order-screen';
import { orderHeard } from './orders';

jest.mock('@/device/share-file', () => ({ shareFile: jest.fn() }));

const event = (seq, state) => ({
  seq,
  state,
  kind: 'state',
  at: '2026-01-05T18:00:00.000Z',
  note: null,
  amountCents: null,
});
const show = (store) => renderScreens({ 'orders/[id]': OrderScreen }, { store, url: '/orders/o1' });

async function signedIn() {
  const store = await startStore();
  await store.dispatch(signIn(aSession()));
  return store;
}

test('a voucher opens and is shared with no signal, after a restart, though the cache is gone', async () => {
  const unpaid = { state: 'awaiting_payment', payment: 'cash_voucher', paymentStatus: 'awaiting_cash' };
  (await signedIn()).dispatch(
    orderHeard(
      anOrder({ ...unpaid, voucherRef: '930012345678', voucherExpiresAt: '2026-01-08T18:00:00.000Z' }),
    ),
  );
  await startStore();
  AsyncStorage.getItem
    .mockImplementationOnce(AsyncStorage.getItem.getMockImplementation())
    .mockResolvedValueOnce(null);
  const store = await startStore();
  expect(store.getState().privateCache.queries).toEqual({});
  fakeServer({ 'GET /api/orders/o1': noSignal, 'GET /api/orders/o1/events': noSignal });
  jest.spyOn(Share, 'share').mockResolvedValue({});

  await show(store);
  fireEvent.press(screen.getByText('Compartir ficha'));

  expect(screen.getByText('9300 1234 5678')).toBeOnTheScreen();
  expect(screen.getByText('Vence: 8 ene 2026, 12:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Código de barras de la ficha')).toBeOnTheScreen();
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringMatching(/\$378\.00.*930012345678/) });
});

test('when waiting requests fail it polls every 20 s, and two events of one second both show', async () => {
  const paid = anOrder({ events: [event(1, 'paid')] });
  const ready = anOrder({
    state: 'ready_for_pickup',
    events: [...paid.events, event(2, 'preparing'), event(3, 'ready_for_pickup')],
  });
  fakeServer({
    'GET /api/orders/o1': paid,
    'GET /api/orders/o1/events': ({ query }) =>
      query.wait === 'true' ? noSignal : { events: ready.events.slice(Number(query.since)), order: ready },
  });
  await show(await signedIn());

  await act(() => jest.advanceTimersByTimeAsync(19_000));
  expect(screen.getByTestId('order-state')).toHaveTextContent('Pagado');
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(screen.getByTestId('order-state')).toHaveTextContent('Listo para recoger');
  expect(screen.getAllByTestId('step-done')).toHaveLength(3);
});

test("an issued invoice is fetched by a fresh signed link and handed to the phone's share sheet", async () => {
  const taxData = {
    rfc: 'EKU9003173C9',
    legalName: 'PRUEBA',
    taxRegime: '601',
    postalCode: '27000',
    cfdiUse: 'G03',
  };
  const invoice = { status: 'issued', reason: null, taxData };
  const bytes = new ArrayBuffer(3);
  fakeServer({
    'GET /api/orders/o1': anOrder({ invoice }),
    'GET /api/orders/o1/invoice': {
      ...invoice,
      orderId: 'o1',
      pdfUrl: '/api/invoice-files?token=a',
      xmlUrl: '/api/invoice-files?token=b%2Bc',
    },
    'GET /api/invoice-files': ({ query }) => (query.token === 'b+c' ? bytes : noSignal),
  });
  await show(await signedIn());

  const download = await screen.findByText('Descargar XML');
  await act(async () => fireEvent.press(download));

  expect(shareFile).toHaveBeenCalledWith({ name: 'factura-1001.xml', mimeType: 'application/xml', bytes });
});
