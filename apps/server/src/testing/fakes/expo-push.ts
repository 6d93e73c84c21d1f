import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import type { ExpoPushMessage, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import { json, serveOnLoopback } from './loopback';

const notRegistered = {
  status: 'error',
  message: 'not a registered recipient',
  details: { error: 'DeviceNotRegistered' },
} as const;

/** Expo's push service. The caller stops it. */
export async function startFakeExpoPush() {
  const received: ExpoPushMessage[] = [];
  const tokensByTicket = new Map<string, string>();
  /** An uninstalled app shows first in a receipt; from then on Expo refuses its token at once. */
  const uninstalled = new Set<string>();
  const knownGone = new Set<string>();

  function ticketFor(message: ExpoPushMessage): ExpoPushTicket {
    if (knownGone.has(String(message.to))) return notRegistered;
    const id = randomUUID();
    tokensByTicket.set(id, String(message.to));
    received.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(token: string): ExpoPushReceipt {
    if (!uninstalled.has(token)) return { status: 'ok' };
    knownGone.add(token);
    return notRegistered;
  }

  const server = await serveOnLoopback(async (request, response) => {
    const bytes = await buffer(request);
    const body = JSON.parse(
      (request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes).toString(),
    );
    const answer = (status: number, reply: object) =>
      response.writeHead(status, json).end(JSON.stringify(reply));
    if (request.url === '/--/api/v2/push/send' && body.length <= 100)
      return answer(200, { data: body.map(ticketFor) });
    if (request.url === '/--/api/v2/push/getReceipts' && body.ids.length <= 1000) {
      const asked = [...tokensByTicket].filter(([id]) => body.ids.includes(id));
      return answer(200, { data: Object.fromEntries(asked.map(([id, token]) => [id, receiptFor(token)])) });
    }
    answer(400, {
      errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS', message: 'too many, or an unknown path' }],
    });
  });

  return {
    ...server,
    env: { EXPO_PUSH: 'true', EXPO_PUSH_URL: server.url },
    received,
    uninstall: (token: string) => void uninstalled.add(token),
  };
}
