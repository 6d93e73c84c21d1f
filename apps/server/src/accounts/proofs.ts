import type { Language } from '@ferreteria/contract';
import { hourMs, minuteMs } from '@ferreteria/domain';
import { z } from 'zod';
import {
  countSend,
  keepSecret,
  newCode,
  newToken,
  redeemCode,
  throttledTry,
  tryPassword,
} from '../credentials';
import { enqueue, type Platform, Refusal } from '../platform';
import type { Senders } from '../senders';
import { readSettings } from '../store';
import { findCustomer } from './customers';

export type AccountDeps = Platform & Senders;

const codeLifeMs = 10 * minuteMs;

// The code's text has no accents, which would cut an SMS to 70 characters.
const wording = {
  es: {
    code: (store: string, code: string) =>
      `${code} es tu clave de ${store}. Vence en 10 minutos. No la compartas.`,
    codeSubject: 'Confirma tu correo',
    resetSubject: 'Restablece tu contraseña',
    reset: (link: string) =>
      `Para elegir una contraseña nueva abre este enlace, que sirve una vez durante una hora:\n\n${link}\n\nSi no lo pediste, ignora este correo.`,
  },
  en: {
    code: (store: string, code: string) =>
      `${code} is your ${store} code. It expires in 10 minutes. Do not share it.`,
    codeSubject: 'Confirm your e-mail',
    resetSubject: 'Reset your password',
    reset: (link: string) =>
      `To choose a new password open this link, which works once within an hour:\n\n${link}\n\nIf you did not ask for it, ignore this e-mail.`,
  },
};

/** Sends a code to a phone or, if the recipient holds an @, to an e-mail address. */
export async function sendCode(deps: AccountDeps, recipient: string, language: Language, address: string) {
  const byMail = recipient.includes('@');
  if (!(byMail ? deps.mailer : deps.sms)) throw new Refusal('method_not_offered');
  await countSend(deps, recipient, address);
  const code = newCode();
  await keepSecret(deps, recipient, code, codeLifeMs);
  const text = wording[language].code((await readSettings(deps.db)).name, code);
  try {
    await (byMail
      ? deps.mailer?.send({ to: recipient, subject: wording[language].codeSubject, text })
      : deps.sms?.send({ phone: recipient, text }));
  } catch (err) {
    if (err instanceof Refusal) throw err;
    deps.log.warn({ err }, 'a code could not be sent');
    throw new Refusal('unavailable');
  }
}

export async function requireCode(platform: Platform, recipient: string, code: string, address: string) {
  const right = await throttledTry(platform, `code ${recipient}`, address, () =>
    redeemCode(platform, recipient, code),
  );
  if (!right) throw new Refusal('code_invalid', { fields: { code: 'code_invalid' } });
}

export async function requirePassword(platform: Platform, email: string, password: string, address: string) {
  const customer = await findCustomer(platform.db, 'email', email);
  if (!(await tryPassword(platform, email, address, customer?.passwordHash, password)) || !customer)
    throw new Refusal('wrong_credentials');
  return customer;
}

export const resetJob = { kind: 'password-reset', payload: z.object({ customerId: z.string() }) };

/** A job is added whether or not the account exists, so neither the answer nor its timing tells. */
export async function requestReset(deps: AccountDeps, email: string, address: string) {
  if (!deps.mailer) throw new Refusal('method_not_offered');
  await countSend(deps, email, address);
  const customer = await findCustomer(deps.db, 'email', email);
  await enqueue(deps.db, resetJob, { customerId: customer?.id ?? '' }, { now: deps.clock.now() });
}

export async function sendResetLink(deps: AccountDeps, customerId: string) {
  const customer = await findCustomer(deps.db, 'id', customerId);
  if (!customer?.email) return;
  const token = newToken();
  await keepSecret(deps, `reset ${customerId}`, token, hourMs, customerId);
  const words = wording[customer.language];
  await deps.mailer?.send({
    to: customer.email,
    subject: words.resetSubject,
    text: words.reset(`${deps.publicUrl}/reset-password?token=${token}`),
  });
}
