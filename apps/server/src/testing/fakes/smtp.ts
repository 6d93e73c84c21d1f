import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

const login = { username: 'tienda@example.com', password: 'p@ss/word' };

/** A real SMTP server that asks for a password and keeps what it is sent. */
export async function startSmtpServer() {
  const received: { to: string[]; subject?: string; text?: string }[] = [];
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onAuth({ username, password }, _session, done) {
      if (username === login.username && password === login.password) done(null, { user: username });
      else done(new Error('Invalid login'));
    },
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      received.push({ to: envelope.rcptTo.map(({ address }) => address), subject, text });
      done();
    },
  });
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  onTestFinished(() => server.close());

  const { port } = server.server.address() as AddressInfo;
  const SMTP_URL = `smtp://${encodeURIComponent(login.username)}:${encodeURIComponent(login.password)}@127.0.0.1:${port}`;
  return { env: { SMTP_URL, MAIL_FROM: `Tienda <${login.username}>` }, received };
}
