import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { useLocalSearchParams } from 'expo-router';
import { Linking, Text } from 'react-native';
import { fakeServer } from '@/testing/fake-server';
import { renderScreens } from '@/testing/render';
import { aProduct } from '@/testing/samples';
import { ScanScreen } from './scan-screen';

jest.mock('expo-camera', () => ({
  CameraView: require('react-native').View,
  useCameraPermissions: jest.fn(),
}));

const details = {
  description: '',
  imageUrls: [],
  categoryName: '',
  code: null,
  barcode: null,
  weightGrams: null,
};
const hammer = aProduct({ ...details, noParcel: false, active: true, updatedAt: '2026-01-05T12:00:00.000Z' });
const Opened = () => <Text>Opened {useLocalSearchParams().id}</Text>;

async function openScanner(permission) {
  useCameraPermissions.mockReturnValue([permission, jest.fn()]);
  const calls = fakeServer({ 'GET /api/barcodes/7501234567893': hammer });
  await renderScreens({ index: ScanScreen, 'product/[id]': Opened });
  return () => calls.filter(({ route }) => route.includes('barcodes'));
}

const hold = (data) =>
  act(async () => {
    for (let frame = 0; frame < 5; frame++) screen.getByTestId('camera').props.onBarcodeScanned({ data });
  });

test('a code held before the camera is looked up once; an unknown one says so and scanning goes on', async () => {
  const lookUps = await openScanner({ granted: true });

  await hold('0000');
  await screen.findByText(/No vendemos nada con el código 0000/);
  await hold('0000');
  await hold('7501234567893');

  await screen.findByText('Opened hammer');
  expect(lookUps()).toHaveLength(2);
});

test('with the camera refused for good, settings are offered and a typed code still works', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner({ granted: false, canAskAgain: false });

  fireEvent.press(screen.getByText('Permitir cámara'));
  fireEvent.changeText(screen.getByLabelText('Código de barras o SKU'), '7 501234 567893');
  fireEvent.press(screen.getByText('Abrir producto'));

  await screen.findByText('Opened hammer');
  expect(Linking.openSettings).toHaveBeenCalled();
});
