import { adminApi } from '@ferreteria/contract/admin';
import { audit } from '../audit';
import { hashPassword } from '../credentials';
import {
  found,
  type Http,
  type Platform,
  Refusal,
  refuseDuplicate,
  requireVersion,
  transact,
} from '../platform';
import { registerStaffAuth } from './auth-routes';
import { addStaff, columnsOf, memberOf, readOwners } from './members';
import { endSessionsOf } from './sessions';

export { firstRunLink } from './auth-routes';
export { addStaff, readOwners, resetOwner } from './members';
export { staffGuard } from './sessions';

export function registerStaff(http: Http, platform: Platform) {
  const { route } = http;
  const { db, clock } = platform;
  registerStaffAuth(http, platform);

  route(adminApi.listStaff, async () => ({
    items: (await db.selectFrom('staff').selectAll().orderBy('name').execute()).map(memberOf),
  }));

  route(adminApi.createStaff, async ({ body, staff }) => {
    const passwordHash = await hashPassword(body.password);
    return transact(db, async (tx) => {
      const after = await addStaff(tx, body, passwordHash);
      await audit(tx, { by: staff, action: 'staff.create', subject: after.email, after, now: clock.now() });
      return after;
    });
  });

  route(adminApi.updateStaff, async ({ params: { id }, body, staff }) => {
    const passwordHash = body.password && (await hashPassword(body.password));
    return transact(db, async (tx) => {
      // Locking everyone keeps two owners from disabling each other at once.
      const everyone = await tx.selectFrom('staff').selectAll().orderBy('id').forUpdate().execute();
      const before = requireVersion(found(everyone.find((member) => member.id === id)), body);
      const row = {
        ...before,
        ...columnsOf(body),
        passwordHash: passwordHash || before.passwordHash,
        version: before.version + 1,
      };
      await tx
        .updateTable('staff')
        .set(row)
        .where('id', '=', id)
        .execute()
        .catch(refuseDuplicate('email_taken', 'email'));
      if (!(await readOwners(tx)).some(({ active }) => active)) throw new Refusal('last_owner');
      if (passwordHash || !body.active) await endSessionsOf(tx, id);
      const after = memberOf(row);
      await audit(tx, {
        by: staff,
        action: 'staff.update',
        subject: after.email,
        before: memberOf(before),
        after: { ...after, ...(passwordHash && { passwordReset: true }) },
        now: clock.now(),
      });
      return after;
    });
  });
}
