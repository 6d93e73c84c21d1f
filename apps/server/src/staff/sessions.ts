import { hourMs } from '@ferreteria/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { digest, newToken } from '../credentials';
import { type Db, type Guards, type Platform, Refusal } from '../platform';

const cookieName = 'staff_session';
const cookiePath = '/api/admin';
const shiftMs = 12 * hourMs;

export function sessionHash(platform: Platform, request: FastifyRequest): string {
  return digest(platform, request.server.parseCookie(request.headers.cookie ?? '')[cookieName] ?? '');
}

/** Browsers say where a request comes from, and another site's page must not act with a clerk's cookie. */
export function requireOwnSite({ publicUrl }: Platform, { method, headers, host }: FastifyRequest) {
  if (method === 'GET' || method === 'HEAD') return;
  const site = headers['sec-fetch-site'];
  const own = site
    ? site === 'same-origin'
    : [undefined, publicUrl, `http://${host}`].includes(headers.origin);
  if (!own) throw new Refusal('forbidden', { message: 'the request came from another site' });
}

export async function startSession(platform: Platform, reply: FastifyReply, staffId: string) {
  const token = newToken();
  const now = platform.clock.now();
  await platform.db.deleteFrom('staff_sessions').where('expiresAt', '<', now).execute();
  await platform.db
    .insertInto('staff_sessions')
    .values({ hash: digest(platform, token), staffId, expiresAt: now + shiftMs })
    .execute();
  setCookie(platform, reply, token, shiftMs);
}

function setCookie({ publicUrl }: Platform, reply: FastifyReply, token: string, lifeMs: number) {
  const options = {
    path: cookiePath,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    maxAge: lifeMs / 1000,
  } as const;
  reply.header('set-cookie', reply.server.serializeCookie(cookieName, token, options));
}

export async function endSession(platform: Platform, request: FastifyRequest, reply: FastifyReply) {
  await platform.db.deleteFrom('staff_sessions').where('hash', '=', sessionHash(platform, request)).execute();
  setCookie(platform, reply, '', 0);
}

export async function endSessionsOf(db: Db, staffId: string, exceptHash = '') {
  await db
    .deleteFrom('staff_sessions')
    .where('staffId', '=', staffId)
    .where('hash', '!=', exceptHash)
    .execute();
}

export function staffGuard(platform: Platform): Guards['staff'] {
  return async (request) => {
    const member = await platform.db
      .selectFrom('staff_sessions')
      .innerJoin('staff', 'staff.id', 'staffId')
      .select(['id', 'name', 'role', 'branchId'])
      .where('hash', '=', sessionHash(platform, request))
      .where('expiresAt', '>', platform.clock.now())
      .where('active', '=', 1)
      .executeTakeFirst();
    if (!member) throw new Refusal('unauthorized');
    requireOwnSite(platform, request);
    return member;
  };
}
