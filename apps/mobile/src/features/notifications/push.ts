import { api } from '@ferreteria/contract';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { request } from '@/api/request';
import { i18n } from '@/i18n';

export type PushOutcome = 'registered' | 'blocked' | 'unavailable';

/** Gives the server this phone's token, prompting for permission only with `ask`. Never throws. */
export async function registerPush(
  { ask }: { ask: boolean },
  devicePushToken?: Notifications.DevicePushToken,
): Promise<PushOutcome> {
  try {
    // Android shows neither the prompt nor a notification until the channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('orders', {
        name: i18n.t('notifications.channel'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (!granted) return 'blocked';
    const projectId = Constants.expoConfig?.extra?.eas?.projectId;
    const { data: token } = await Notifications.getExpoPushTokenAsync({ projectId, devicePushToken });
    await request(api.savePushToken, { body: { token } });
    return 'registered';
  } catch {
    // Expo Go on Android has no push, and a weak signal is tried again at the next start.
    return 'unavailable';
  }
}

/** Shows pushes, opens tapped ones and follows the token. Stopping clears the customer's from the tray. */
export function listenToPush(onOpen: (url: unknown) => void): () => void {
  const shown = {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  };
  Notifications.setNotificationHandler({ handleNotification: async () => shown });
  const open = (response: Notifications.NotificationResponse | null) => {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.content.data?.url);
  };
  // A tap that started the app came before there was a listener.
  open(Notifications.getLastNotificationResponse());
  const subscriptions = [Notifications.addNotificationResponseReceivedListener(open)];
  try {
    subscriptions.push(
      Notifications.addPushTokenListener((token) => void registerPush({ ask: false }, token)),
    );
  } catch {
    // Expo Go on Android, again.
  }
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    Notifications.setNotificationHandler(null);
    void Notifications.dismissAllNotificationsAsync();
  };
}
