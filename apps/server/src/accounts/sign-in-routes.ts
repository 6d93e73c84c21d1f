import { api } from '@ferreteria/contract';
import { forgiveTries, hashPassword, redeemToken } from '../credentials';
import { type Http, Refusal, refuseDuplicate, transact } from '../platform';
import { changeCustomer, createCustomer, findCustomer } from './customers';
import { type AccountDeps, requestReset, requireCode, requirePassword, sendCode } from './proofs';
import { endSessionsOf, refreshSession, signOut, startSession } from './sessions';

export function registerSignIn({ route }: Http, deps: AccountDeps) {
  const { db, clock } = deps;

  route(api.register, async ({ body: { password, ...fields } }) => {
    const passwordHash = await hashPassword(password);
    return transact(db, async (tx) =>
      startSession(deps, tx, await createCustomer(tx, { ...fields, passwordHash }, clock.now())),
    ).catch(refuseDuplicate('email_taken', 'email'));
  });

  route(api.login, async ({ body, request }) => {
    const customer = await requirePassword(deps, body.email, body.password, request.ip);
    return transact(db, (tx) => startSession(deps, tx, customer));
  });

  route(api.requestCode, ({ body, request }) =>
    sendCode(deps, body.phone, body.language ?? 'es', request.ip),
  );

  route(api.loginWithCode, async ({ body: { code, ...fields }, request }) => {
    await requireCode(deps, fields.phone, code, request.ip);
    return transact(db, async (tx) =>
      startSession(
        deps,
        tx,
        (await findCustomer(tx, 'phone', fields.phone)) ?? (await createCustomer(tx, fields, clock.now())),
      ),
    );
  });

  route(api.requestReset, ({ body, request }) => requestReset(deps, body.email, request.ip));

  route(api.resetPassword, async ({ body }) => {
    const customer = await findCustomer(db, 'id', (await redeemToken(deps, body.token)) ?? '');
    if (!customer?.email) throw new Refusal('reset_token_invalid');
    // Whoever registered an address without confirming it may not be its owner, so their phone must stop working too.
    const change = {
      passwordHash: await hashPassword(body.password),
      emailConfirmed: 1 as const,
      phone: customer.emailConfirmed ? customer.phone : null,
    };
    await forgiveTries(deps, customer.email);
    return transact(db, async (tx) => {
      await changeCustomer(tx, customer.id, change);
      await endSessionsOf(tx, customer.id);
      return startSession(deps, tx, { ...customer, ...change });
    });
  });

  route(api.refresh, ({ body }) => refreshSession(deps, body.refreshToken));
  route(api.logout, ({ body }) => signOut(deps, body.refreshToken));
}
