import type { Session } from '@ferreteria/contract';
import { dayMs, minuteMs } from '@ferreteria/domain';
import { jwtVerify, SignJWT } from 'jose';
import { digest, newToken } from '../credentials';
import { type Db, type Guards, newId, type Platform, Refusal, transact } from '../platform';
import { type Customer, findCustomer, userOf } from './customers';

const claims = { issuer: 'ferreteria', audience: 'ferreteria-app' };
const accessLifeMs = 15 * minuteMs;
const idleLifeMs = 180 * dayMs;
/** Time for a retry that was already on its way when its token was superseded. */
const reuseGraceMs = minuteMs;

async function issueTokens(
  platform: Platform,
  tx: Db,
  customer: Customer,
  sessionId: string,
  parentHash: string | null,
): Promise<Session> {
  const refreshToken = newToken();
  await tx
    .insertInto('refresh_tokens')
    .values({ hash: digest(platform, refreshToken), sessionId, parentHash, supersededAt: null })
    .execute();
  const accessToken = await new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(customer.id)
    .setIssuer(claims.issuer)
    .setAudience(claims.audience)
    .setExpirationTime(new Date(platform.clock.now() + accessLifeMs))
    .sign(platform.secret);
  return { accessToken, refreshToken, user: userOf(customer) };
}

export async function startSession(platform: Platform, tx: Db, customer: Customer) {
  const id = newId();
  await tx
    .insertInto('sessions')
    .values({ id, customerId: customer.id, pushToken: null, usedAt: platform.clock.now() })
    .execute();
  return issueTokens(platform, tx, customer, id, null);
}

async function endSessions(tx: Db, sessions: readonly { id: string }[]) {
  const ids = sessions.map(({ id }) => id);
  if (ids.length === 0) return;
  await tx.deleteFrom('sessions').where('id', 'in', ids).execute();
  await tx.deleteFrom('refresh_tokens').where('sessionId', 'in', ids).execute();
}

export async function endSessionsOf(tx: Db, customerId: string, exceptId = '') {
  await endSessions(
    tx,
    await tx
      .selectFrom('sessions')
      .select('id')
      .where('customerId', '=', customerId)
      .where('id', '!=', exceptId)
      .execute(),
  );
}

export async function endIdleSessions({ db, clock }: Platform) {
  await endSessions(
    db,
    await db
      .selectFrom('sessions')
      .select('id')
      .where('usedAt', '<', clock.now() - idleLifeMs)
      .limit(5000)
      .execute(),
  );
  await db
    .deleteFrom('refresh_tokens')
    .where('supersededAt', '<', clock.now() - 30 * dayMs)
    .execute();
}

const findToken = (db: Db, hash: string) =>
  db.selectFrom('refresh_tokens').selectAll().where('hash', '=', hash).executeTakeFirst();

export async function signOut(platform: Platform, refreshToken: string) {
  const token = await findToken(platform.db, digest(platform, refreshToken));
  if (token) await transact(platform.db, (tx) => endSessions(tx, [{ id: token.sessionId }]));
}

/** A token works until its successor is used, so a lost reply costs nothing. Later use means that it was stolen. */
export async function refreshSession(platform: Platform, refreshToken: string): Promise<Session> {
  const hash = digest(platform, refreshToken);
  const now = platform.clock.now();
  const refreshed = await transact(platform.db, async (tx) => {
    const sessionId = (await findToken(tx, hash))?.sessionId ?? '';
    const session = await tx
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirst();
    const token = await findToken(tx, hash);
    const customer = session && (await findCustomer(tx, 'id', session.customerId));
    if (!token || !customer) return undefined;
    if (token.supersededAt !== null && now - token.supersededAt > reuseGraceMs)
      return void (await endSessions(tx, [session]));
    if (token.supersededAt === null) {
      await tx
        .updateTable('refresh_tokens')
        .set({ supersededAt: now })
        .where('sessionId', '=', sessionId)
        .where('supersededAt', 'is', null)
        .where('hash', '!=', hash)
        .where((eb) => eb.or([eb('parentHash', 'is', null), eb('parentHash', '!=', hash)]))
        .execute();
    }
    await tx.updateTable('sessions').set({ usedAt: now }).where('id', '=', sessionId).execute();
    return issueTokens(platform, tx, customer, sessionId, hash);
  });
  if (!refreshed) throw new Refusal('unauthorized');
  return refreshed;
}

/** A phone's token belongs to whoever signed in on it last. */
export function savePushToken({ db }: Platform, sessionId: string, pushToken: string) {
  return transact(db, async (tx) => {
    await dropPushTokens(tx, [pushToken]);
    await tx.updateTable('sessions').set({ pushToken }).where('id', '=', sessionId).execute();
  });
}

export async function dropPushTokens(db: Db, tokens: readonly string[]) {
  if (tokens.length > 0)
    await db.updateTable('sessions').set({ pushToken: null }).where('pushToken', 'in', tokens).execute();
}

export function customerGuard({ db, clock, secret }: Platform): Guards['customer'] {
  const key = crypto.subtle.importKey(
    'raw',
    Uint8Array.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['verify'],
  );
  return async ({ headers }) => {
    const token = headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const verified = await jwtVerify(token, await key, {
      ...claims,
      algorithms: ['HS256'],
      currentDate: new Date(clock.now()),
    }).catch(() => undefined);
    const session =
      verified &&
      (await db
        .selectFrom('sessions')
        .select(['id', 'customerId'])
        .where('id', '=', String(verified.payload.sid))
        .executeTakeFirst());
    if (!session) throw new Refusal('unauthorized');
    return { id: session.customerId, sessionId: session.id };
  };
}
