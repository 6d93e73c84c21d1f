import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { fakeServer } from '@/testing/fake-server';
import { renderScreens } from '@/testing/render';
import { aBranch } from '@/testing/samples';
import { BranchesScreen } from './branches-screen';
import { NearestBranch } from './nearest-branch';

jest.mock('./branch-map', () => ({ BranchMap: () => null }));
jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(),
}));

const lerdo = aBranch({ id: 'lerdo', name: 'Lerdo', town: 'Lerdo', lat: 25.53, lng: -103.52 });
const inOrder = () => screen.getAllByText(/^(Centro|Lerdo)$/).map(({ props }) => props.children);

async function openBranches(granted) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  await renderScreens({ index: BranchesScreen });
}

beforeEach(() => {
  fakeServer({ 'GET /api/branches': [lerdo, aBranch()] });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 25.54, longitude: -103.44 } });
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
});

test('with the location allowed, the nearest branch comes first', async () => {
  await openBranches(true);

  await screen.findByText('1.0 km');
  expect(inOrder()).toEqual(['Centro', 'Lerdo']);
});

test("with it denied, the list stays by town, and asking again opens the phone's settings", async () => {
  await openBranches(false);

  await screen.findByText(/Sin permiso de ubicación/);
  expect(inOrder()).toEqual(['Lerdo', 'Centro']);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText('Usar mi ubicación'));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test('with location services off, the list says so', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  await openBranches(true);

  expect(await screen.findByText(/No pudimos ubicarte/)).toBeOnTheScreen();
});

test("directions and calls go to the phone's own apps", async () => {
  await openBranches(false);
  fireEvent.press(await screen.findByText('Centro'));

  fireEvent.press(screen.getByText('Cómo llegar'));
  fireEvent.press(screen.getByText('Llamar'));

  const directions = {
    ios: 'https://maps.apple.com/?daddr=25.54,-103.45',
    android: 'geo:25.54,-103.45?q=25.54,-103.45',
  };
  expect(Linking.openURL.mock.calls.flat()).toEqual([directions[Platform.OS], 'tel:+528710000000']);
});

test("Home's card never prompts for the location", async () => {
  await renderScreens({ index: NearestBranch });

  expect(screen.getByText('Sucursal más cercana')).toBeOnTheScreen();
  expect(Location.getForegroundPermissionsAsync).toHaveBeenCalled();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});
