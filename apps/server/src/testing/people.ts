import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import type { Role } from '@ferreteria/domain';
import { hashPassword } from '../credentials';
import { newId } from '../platform';
import { addStaff } from '../staff';
import type { RunningStore } from './server';
import { branch } from './shelves';

export const password = 'clavo-de-acero';

export const someAddress = {
  label: 'Casa',
  recipient: 'Cliente de prueba',
  street: 'Av. Juárez',
  extNumber: '100',
  neighborhood: 'Centro',
  postalCode: '27000',
  town: 'Torreón',
  state: 'Coahuila',
  phone: '8715550199',
};
export const someTaxData = {
  rfc: 'EKU9003173C9',
  legalName: 'EMPRESA DE PRUEBA',
  taxRegime: '601',
  postalCode: '27000',
  cfdiUse: 'G03',
};

export function peopleOf({ db, guest, client, runJobs }: RunningStore) {
  return {
    async customer(fields: { name?: string; email?: string } = {}) {
      const session = await guest.call(api.register, {
        body: { email: `${newId()}@example.com`, name: 'Cliente de prueba', password, ...fields },
      });
      const signedIn = client({ authorization: `Bearer ${session.accessToken}` });
      return {
        ...signedIn,
        ...session,
        address: (change = {}) => signedIn.call(api.createAddress, { body: { ...someAddress, ...change } }),
        taxProfile: (change = {}) =>
          signedIn.call(api.createTaxProfile, { body: { ...someTaxData, ...change } }),
        /** For after the clock has moved past the access token's life. */
        async signInAgain() {
          const { accessToken } = await guest.call(api.login, {
            body: { email: session.user.email, password },
          });
          signedIn.headers.authorization = `Bearer ${accessToken}`;
        },
      };
    },
    async staff(role: Role, { at = 'Centro' } = {}) {
      const member = await addStaff(
        db,
        { email: `${newId()}@example.com`, name: role, role, branchId: branch(at), active: true },
        await hashPassword(password),
      );
      const { headers } = await guest.send(adminApi.login, { body: { email: member.email, password } });
      return { ...client({ cookie: headers.get('set-cookie').split(';')[0] }), member };
    },
    /** Every message sent so far, oldest first. */
    async outbox() {
      await runJobs();
      return db.selectFrom('outbox').selectAll().orderBy('id').execute();
    },
  };
}
