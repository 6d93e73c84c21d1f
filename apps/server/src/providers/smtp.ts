import { isLoopback } from '../platform';
import type { Mailer } from '../senders';
import { onFirstUse } from './on-first-use';

const timeoutMs = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(url);
  const local = isLoopback(hostname);
  const connect = onFirstUse(async () => {
    const { createTransport } = (await import('nodemailer')).default;
    return createTransport({
      host: hostname,
      port: Number(port) || undefined,
      secure: protocol === 'smtps:',
      // Mail carries reset links, so it never leaves this machine in the clear.
      requireTLS: !local,
      ignoreTLS: local,
      auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: 4 * timeoutMs,
    });
  });
  return {
    async send({ to, subject, text }) {
      await (await connect()).sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
