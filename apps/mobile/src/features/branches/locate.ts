import * as Location from 'expo-location';
import type { AppDispatch } from '@/state/store';
import { located, type Whereabouts } from '@/state/visit';

const recentMs = 10 * 60_000;

async function whereabouts(ask: boolean): Promise<Whereabouts> {
  const permission = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return { status: ask || permission.status === 'denied' ? 'denied' : 'unknown' };
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: recentMs })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low }));
  return { status: 'located', position: { lat: coords.latitude, lng: coords.longitude } };
}

/** Finds the customer, prompting for permission only with `ask`. The position never leaves the device. */
export const locate =
  ({ ask }: { ask: boolean }) =>
  async (dispatch: AppDispatch) => {
    const found = await whereabouts(ask).catch((): Whereabouts => ({ status: 'unavailable' }));
    if (ask || found.status === 'located') dispatch(located(found));
    return found;
  };
