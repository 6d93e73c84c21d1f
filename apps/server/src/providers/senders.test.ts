import { api } from '@ferreteria/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../platform';
import { openStore } from '../testing';
import { startFakeExpoPush } from '../testing/fakes/expo-push';
import { startSmtpServer } from '../testing/fakes/smtp';
import { landline, startFakeTwilio } from '../testing/fakes/twilio';
import { expoPush } from './expo-push';
import { smtpMailer } from './smtp';

test('a code sent through Twilio signs the customer in, and stays out of the log', async () => {
  const twilio = await startFakeTwilio();
  const { guest, logs } = await openStore({ demo: false, env: twilio.env });
  const phone = '+52 1 871 555 0199';

  await guest.call(api.requestCode, { body: { phone } });

  expect(twilio.received).toMatchObject([{ to: '+528715550199' }]);
  const [code] = twilio.received[0].body.match(/\d{6}/);
  expect(
    await guest.call(api.loginWithCode, { body: { phone, code, name: 'Cliente de prueba' } }),
  ).toHaveProperty('accessToken');
  expect(logs.join()).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a landline is the customer’s mistake, and a refused account is the store’s', async () => {
  const { env } = await startFakeTwilio();
  const working = await openStore({ demo: false, env });
  const revoked = await openStore({ demo: false, env: { ...env, TWILIO_AUTH_TOKEN: 'revoked' } });

  expect(
    (await working.guest.send(api.requestCode, { body: { phone: landline } })).body.error.fields,
  ).toEqual({ phone: 'phone_invalid' });
  expect((await revoked.guest.send(api.requestCode, { body: { phone: '8715550199' } })).code).toBe(
    'unavailable',
  );
});

test('a password is reset with the link that came by SMTP', async () => {
  const smtp = await startSmtpServer();
  const store = await openStore({ demo: false, env: smtp.env });
  const { email } = (await store.customer()).user;

  await store.guest.call(api.requestReset, { body: { email } });
  await store.runJobs();

  expect(smtp.received).toMatchObject([{ to: [email] }]);
  const [, token] = smtp.received[0].text.match(/reset-password\?token=(\S+)/);
  await store.guest.call(api.resetPassword, { body: { token, password: 'otra-clave-larga' } });
  expect((await store.guest.send(api.login, { body: { email, password: 'otra-clave-larga' } })).status).toBe(
    200,
  );
});

test('a line break in a subject adds no recipient, and a wrong password is a failure', async () => {
  const { env, received } = await startSmtpServer();
  const message = { to: 'cliente@example.com', subject: 'Ferretería\r\nBcc: otro@example.com', text: 'Año' };

  await smtpMailer(env.SMTP_URL, env.MAIL_FROM).send(message);

  expect(received).toMatchObject([{ to: [message.to], text: 'Año\n' }]);
  await expect(smtpMailer(env.SMTP_URL.replace('word', ''), env.MAIL_FROM).send(message)).rejects.toThrow(
    /login/i,
  );
});

test('pushes go in chunks, and a token is found dead by its receipt or its ticket', async () => {
  const expo = await startFakeExpoPush();
  onTestFinished(expo.stop);
  const push = expoPush({ url: expo.url }, createLog('silent'));
  const to = (token: string) => ({
    token,
    title: 'Pedido 1',
    body: 'Pagado',
    data: { url: '/orders/1', orderId: '1' },
  });
  const tokens = Array.from({ length: 350 }, (_, place) => `ExponentPushToken[${place}]`);
  expo.uninstall(tokens[320]);

  const { dead, tickets } = await push.send([...tokens, 'not a token'].map(to));

  expect(dead).toEqual(['not a token']);
  expect(expo.received.map(({ to }) => to)).toEqual(tokens);
  expect(expo.received[0]).toMatchObject({ channelId: 'orders', data: { url: '/orders/1' } });
  expect(await push.deadTickets(tickets.map(({ id }) => id))).toEqual([tickets[320].id]);
  expect(await push.send([to(tokens[320])])).toEqual({ dead: [tokens[320]], tickets: [] });
});
