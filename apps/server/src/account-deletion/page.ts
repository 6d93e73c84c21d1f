import { api, type Language } from '@ferreteria/contract';
import { parsePhone } from '@ferreteria/domain';
import { findCustomer, requireCode, requirePassword, sendCode } from '../accounts';
import { type Http, type Platform, parseInput, Refusal } from '../platform';
import type { Senders } from '../senders';
import { deleteAccount } from './delete-account';

const wording = {
  es: {
    title: 'Eliminar mi cuenta',
    other: '<a href="?lang=en">English</a>',
    what: 'Se borran de inmediato tus direcciones, tarjetas, datos fiscales y listas. Tus pedidos se conservan sin tus datos; los que siguen abiertos, hasta que terminen. La ley fiscal nos obliga a guardar las facturas ya emitidas. No se puede deshacer.',
    email: 'Correo',
    password: 'Contraseña',
    phone: 'Celular',
    code: 'Código',
    send: 'Enviarme un código',
    remove: 'Eliminar mi cuenta',
    sent: 'Te enviamos un código por SMS.',
    done: 'Tu cuenta se eliminó.',
    wrong: 'Esos datos no coinciden. Revísalos e intenta de nuevo.',
    later: 'No se pudo por ahora. Intenta en unos minutos.',
  },
  en: {
    title: 'Delete my account',
    other: '<a href="?lang=es">Español</a>',
    what: 'Your addresses, cards, tax profiles and lists are erased at once. Your orders are kept without your data; those still open keep it until they end. Tax law makes us keep invoices already issued. This cannot be undone.',
    email: 'E-mail',
    password: 'Password',
    phone: 'Mobile number',
    code: 'Code',
    send: 'Text me a code',
    remove: 'Delete my account',
    sent: 'We texted you a code.',
    done: 'Your account was deleted.',
    wrong: 'Those details do not match. Check them and try again.',
    later: 'That did not work for now. Try again in a few minutes.',
  },
};

type Outcome = {
  notice?: 'sent' | 'done' | 'wrong' | 'later' /** Ten digits, so it is safe in markup. */;
  phone?: string;
};

const style = `body{font:1rem/1.5 system-ui;max-width:28rem;margin:2rem auto;padding:0 1rem}form{margin:1.5rem 0;padding-top:1rem;border-top:1px solid #8888}
input,button{display:block;box-sizing:border-box;width:100%;min-height:3rem;margin:.25rem 0 1rem;padding:0 .75rem;font:inherit}button{background:#b3261e;color:#fff;border:0;border-radius:.5rem}`;

function page(language: Language, offersPhone: boolean, { notice, phone }: Outcome) {
  const words = wording[language];
  const field = (name: 'email' | 'password' | 'phone' | 'code', attributes: string) =>
    `<label>${words[name]}<input name="${name}" ${attributes} required></label>`;
  const form = (fields: string, action: string) =>
    `<form method="post">${fields}<button>${action}</button></form>`;
  const byPassword = form(
    field('email', 'type="email" autocomplete="email"') +
      field('password', 'type="password" autocomplete="current-password"'),
    words.remove,
  );
  const byPhone = phone
    ? form(
        `<input type="hidden" name="phone" value="${phone}">${field('code', 'inputmode="numeric" autocomplete="one-time-code"')}`,
        words.remove,
      )
    : form(field('phone', 'type="tel" autocomplete="tel"'), words.send);
  const forms =
    notice === 'done' ? '' : `<p>${words.what}</p>${phone ? '' : byPassword}${offersPhone ? byPhone : ''}`;
  return `<!doctype html><html lang="${language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="light dark">
<title>${words.title}</title><style>${style}</style><main><h1>${words.title}</h1>${notice ? `<p role="status"><strong>${words[notice]}</strong></p>` : ''}${forms}${words.other}</main></html>`;
}

/** A plain page, because the app stores ask for a way to delete an account without the app. */
export async function registerDeletionPage({ app }: Http, deps: Platform & Senders) {
  async function submit(form: Record<string, string>, language: Language, address: string): Promise<Outcome> {
    const phone = parsePhone(form.phone ?? '') ?? undefined;
    try {
      if (phone && !form.code)
        return await sendCode(deps, phone, language, address).then(() => ({
          notice: 'sent' as const,
          phone,
        }));
      if (phone) await requireCode(deps, phone, parseInput(api.addPhone.body, form).code, address);
      const login = phone ? undefined : parseInput(api.login.body, form);
      const customer = login
        ? await requirePassword(deps, login.email, login.password, address)
        : await findCustomer(deps.db, 'phone', phone ?? '');
      if (customer) await deleteAccount(deps, customer.id);
      return { notice: customer ? 'done' : 'wrong' };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { notice: ['too_many_tries', 'unavailable'].includes(error.code) ? 'later' : 'wrong', phone };
    }
  }

  await app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
      done(null, Object.fromEntries(new URLSearchParams(body))),
    );
    scope.route<{ Querystring: { lang?: string }; Body: Record<string, string> | undefined }>({
      method: ['GET', 'POST'],
      url: '/delete-account',
      async handler({ query, body, ip }, reply) {
        const language = query.lang === 'en' ? 'en' : 'es';
        const outcome = body ? await submit(body, language, ip) : {};
        reply
          .type('text/html; charset=utf-8')
          .header(
            'content-security-policy',
            "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
          );
        return page(language, deps.sms !== null, outcome);
      },
    });
  });
}
