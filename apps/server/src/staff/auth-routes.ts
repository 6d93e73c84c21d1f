import { adminApi } from '@ferreteria/contract/admin';
import { dayMs } from '@ferreteria/domain';
import { audit } from '../audit';
import {
  hashChangedPassword,
  hashPassword,
  keepSecret,
  newToken,
  redeemToken,
  tryPassword,
} from '../credentials';
import { type Http, type Platform, Refusal, transact } from '../platform';
import { addStaff, readOwners, throttleName } from './members';
import { endSession, endSessionsOf, requireOwnSite, sessionHash, startSession } from './sessions';

const firstOwner = 'first owner';

/** While the store has no owner, each start makes a new link and voids the last. */
export async function firstRunLink(platform: Platform): Promise<string | undefined> {
  if ((await readOwners(platform.db)).length > 0) return undefined;
  const token = newToken();
  await keepSecret(platform, firstOwner, token, dayMs, firstOwner);
  return `${platform.publicUrl}/admin/setup?token=${token}`;
}

export function registerStaffAuth({ route }: Http, platform: Platform) {
  const { db, clock } = platform;

  route(adminApi.login, async ({ body, request, reply }) => {
    requireOwnSite(platform, request);
    const member = await db
      .selectFrom('staff')
      .selectAll()
      .where('email', '=', body.email)
      .where('active', '=', 1)
      .executeTakeFirst();
    if (
      !(await tryPassword(
        platform,
        throttleName(body.email),
        request.ip,
        member?.passwordHash,
        body.password,
      )) ||
      !member
    )
      throw new Refusal('wrong_credentials');
    await startSession(platform, reply, member.id);
    return member;
  });

  route(adminApi.logout, ({ request, reply }) => endSession(platform, request, reply));

  route(adminApi.createOwner, async ({ body, reply }) => {
    if ((await redeemToken(platform, body.token)) !== firstOwner) throw new Refusal('setup_token_invalid');
    const owner = await addStaff(
      db,
      { ...body, role: 'owner', branchId: null, active: true },
      await hashPassword(body.password),
    );
    await audit(db, {
      by: owner,
      action: 'staff.create',
      subject: owner.email,
      after: owner,
      now: clock.now(),
    });
    await startSession(platform, reply, owner.id);
    return owner;
  });

  route(adminApi.getMe, ({ staff }) => staff);

  route(adminApi.changePassword, async ({ staff, body, request }) => {
    const { email, passwordHash: current } = await db
      .selectFrom('staff')
      .selectAll()
      .where('id', '=', staff.id)
      .executeTakeFirstOrThrow();
    const passwordHash = await hashChangedPassword(platform, throttleName(email), request.ip, current, body);
    await transact(db, async (tx) => {
      await tx.updateTable('staff').set({ passwordHash }).where('id', '=', staff.id).execute();
      await endSessionsOf(tx, staff.id, sessionHash(platform, request));
      await audit(tx, { by: staff, action: 'staff.password', subject: email, now: clock.now() });
    });
  });
}
