import type { ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { batchesOf, type Log } from '../platform';
import type { PushSender } from '../senders';
import { onFirstUse } from './on-first-use';

const timeoutMs = 15_000;

export function expoPush({ accessToken, url }: { accessToken?: string; url?: string }, log: Log): PushSender {
  const connect = onFirstUse(async () => {
    const [{ Expo }, { default: undici }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
    // The SDK has neither a time-out nor a setting for its address.
    const httpAgent = new undici.Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs }).compose(
      (dispatch) => (options, handler) =>
        dispatch(url ? { ...options, origin: new URL(url).origin } : options, handler),
    );
    return { expo: new Expo({ accessToken, httpAgent }), Expo };
  });

  /** Any other failure is the store's to put right, such as expired push credentials. */
  function isGone(outcome: ExpoPushTicket | ExpoPushReceipt): boolean {
    if (outcome.status === 'ok') return false;
    const reason = outcome.details?.error;
    if (reason !== 'DeviceNotRegistered') log.warn({ reason }, 'Expo could not deliver a push');
    return reason === 'DeviceNotRegistered';
  }

  return {
    async send(pushes) {
      const { expo, Expo } = await connect();
      const dead = pushes.map(({ token }) => token).filter((token): boolean => !Expo.isExpoPushToken(token));
      const tickets: { id: string; token: string }[] = [];
      for (const chunk of batchesOf(
        pushes.filter(({ token }) => !dead.includes(token)),
        Expo.pushNotificationChunkSizeLimit,
      )) {
        const answers = await expo.sendPushNotificationsAsync(
          chunk.map(({ token, ...message }) => ({
            ...message,
            to: token,
            channelId: 'orders',
            sound: 'default',
            priority: 'high',
          })),
        );
        for (const [place, { token }] of chunk.entries()) {
          const answer = answers[place];
          if (answer?.status === 'ok') tickets.push({ id: answer.id, token });
          else if (answer && isGone(answer)) dead.push(token);
        }
      }
      return { dead, tickets };
    },
    async deadTickets(ids) {
      const { expo } = await connect();
      const dead: string[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds([...ids])) {
        const receipts = Object.entries(await expo.getPushNotificationReceiptsAsync(chunk));
        dead.push(...receipts.flatMap(([id, receipt]) => (isGone(receipt) ? id : [])));
      }
      return dead;
    },
  };
}
