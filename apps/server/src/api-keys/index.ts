import { adminApi } from '@ferreteria/contract/admin';
import { audit } from '../audit';
import { digest, newToken } from '../credentials';
import { found, type Guards, type Http, isoTime, newId, type Platform, Refusal, transact } from '../platform';

export function apiKeyGuard(platform: Platform): Guards['apiKey'] {
  return async ({ headers }) => {
    const hash = digest(platform, headers.authorization?.replace(/^Bearer /i, '') ?? '');
    const key = await platform.db
      .selectFrom('api_keys')
      .select(['id', 'name'])
      .where('hash', '=', hash)
      .executeTakeFirst();
    if (!key) throw new Refusal('unauthorized');
    return key;
  };
}

export function registerApiKeys({ route }: Http, platform: Platform) {
  const { db, clock } = platform;

  route(adminApi.listApiKeys, async () => {
    const rows = await db.selectFrom('api_keys').selectAll().orderBy('createdAt').execute();
    return { items: rows.map((row) => ({ ...row, createdAt: isoTime(row.createdAt) })) };
  });

  route(adminApi.createApiKey, ({ body: { name }, staff }) =>
    transact(db, async (tx) => {
      const key = `fk_${newToken()}`;
      const row = { id: newId(), name, hash: digest(platform, key), createdAt: clock.now() };
      await tx.insertInto('api_keys').values(row).execute();
      await audit(tx, { by: staff, action: 'api_key.create', subject: name, now: clock.now() });
      return { ...row, key, createdAt: isoTime(row.createdAt) };
    }),
  );

  route(adminApi.deleteApiKey, ({ params, staff }) =>
    transact(db, async (tx) => {
      const { name } = found(
        await tx.selectFrom('api_keys').select('name').where('id', '=', params.id).executeTakeFirst(),
      );
      await tx.deleteFrom('api_keys').where('id', '=', params.id).execute();
      await audit(tx, { by: staff, action: 'api_key.delete', subject: name, now: clock.now() });
    }),
  );
}
