import { api } from '@ferreteria/contract';
import { forgetTokensOf, hashChangedPassword } from '../credentials';
import { flag, found, type Http, refuseDuplicate, transact } from '../platform';
import { type Customer, changeCustomer, findCustomer, userOf } from './customers';
import { type AccountDeps, requireCode, sendCode } from './proofs';
import { endSessionsOf, savePushToken } from './sessions';

export function registerProfile({ route }: Http, deps: AccountDeps) {
  const { db } = deps;
  const read = async (id: string) => found(await findCustomer(db, 'id', id));

  async function change(id: string, fields: Partial<Customer>) {
    await changeCustomer(db, id, fields);
    return userOf(await read(id));
  }

  route(api.getMe, async ({ customer }) => userOf(await read(customer.id)));

  route(api.updateMe, ({ customer, body: { notifications, ...fields } }) =>
    change(customer.id, {
      ...fields,
      notifications: notifications === undefined ? undefined : flag(notifications),
    }),
  );

  route(api.changePassword, async ({ customer, body, request }) => {
    const { email, passwordHash: current } = await read(customer.id);
    const passwordHash = await hashChangedPassword(deps, email ?? customer.id, request.ip, current, body);
    await transact(db, async (tx) => {
      await changeCustomer(tx, customer.id, { passwordHash });
      await endSessionsOf(tx, customer.id, customer.sessionId);
      await forgetTokensOf(tx, customer.id);
    });
  });

  route(api.addPhone, async ({ customer, body: { phone, code }, request }) => {
    await requireCode(deps, phone, code, request.ip);
    return change(customer.id, { phone }).catch(refuseDuplicate('phone_taken', 'phone'));
  });

  route(api.requestEmailCode, async ({ customer, body, request }) =>
    sendCode(deps, body.email, (await read(customer.id)).language, request.ip),
  );

  route(api.confirmEmail, async ({ customer, body: { email, code }, request }) => {
    await requireCode(deps, email, code, request.ip);
    await forgetTokensOf(db, customer.id);
    return change(customer.id, { email, emailConfirmed: 1 }).catch(refuseDuplicate('email_taken', 'email'));
  });

  route(api.savePushToken, ({ customer, body }) => savePushToken(deps, customer.sessionId, body.token));
}
