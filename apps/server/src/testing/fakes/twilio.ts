import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { json, serveOnLoopback } from './loopback';

const account = {
  TWILIO_ACCOUNT_SID: `AC${'0'.repeat(32)}`,
  TWILIO_AUTH_TOKEN: 'fake-token',
  TWILIO_FROM: '+15005550006',
};

export const landline = '8715550100';

/** Twilio's Messages resource. */
export async function startFakeTwilio() {
  const received: { to: string; body: string }[] = [];
  const credentials = `Basic ${btoa(`${account.TWILIO_ACCOUNT_SID}:${account.TWILIO_AUTH_TOKEN}`)}`;

  const server = await serveOnLoopback(async (request, response) => {
    const {
      To: to = '',
      From: from,
      Body: body,
    } = Object.fromEntries(new URLSearchParams(await text(request)));
    const refuse = (status: number, code: number) =>
      response.writeHead(status, json).end(JSON.stringify({ status, code, message: `error ${code}` }));
    if (request.headers.authorization !== credentials) return refuse(401, 20003);
    if (request.url !== `/2010-04-01/Accounts/${account.TWILIO_ACCOUNT_SID}/Messages.json`)
      return refuse(404, 20404);
    if (from !== account.TWILIO_FROM) return refuse(400, 21606);
    if (!/^\+52\d{10}$/.test(to)) return refuse(400, 21211);
    if (to.endsWith(landline)) return refuse(400, 21614);
    if (!body) return refuse(400, 21602);
    received.push({ to, body });
    response.writeHead(201, json).end(JSON.stringify({ sid: `SM${received.length}`, status: 'queued' }));
  });
  onTestFinished(server.stop);
  return { env: { ...account, TWILIO_API_URL: server.url }, received };
}
