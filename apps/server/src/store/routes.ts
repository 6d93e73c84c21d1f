import { api, type StoreInfo } from '@ferreteria/contract';
import { adminApi, checklistSteps } from '@ferreteria/contract/admin';
import { finalStates } from '@ferreteria/domain';
import { audit } from '../audit';
import { deletePicture, encodePicture, pictureUrl, savePicture } from '../pictures';
import { found, type Http, newId, type Platform, Refusal, requireVersion, transact } from '../platform';
import { readAllBranches, readBranches, saveBranch } from './branches';
import { changeSettings, readSettings } from './settings';

type Deps = Platform & {
  gateway: { forClients: StoreInfo['gateway'] } | null;
  sms: unknown;
  mailer: unknown;
  push: unknown;
};

export function registerStore({ route }: Http, deps: Deps) {
  const { db, clock } = deps;
  const sends = { sms: Boolean(deps.sms), email: Boolean(deps.mailer), push: Boolean(deps.push) };

  route(api.getStore, async () => {
    const settings = await readSettings(db);
    return {
      ...settings,
      logoUrl: settings.logoId && pictureUrl(settings.logoId, 'thumb'),
      mapTileUrl: deps.config.MAP_TILE_URL,
      gateway: deps.gateway?.forClients ?? null,
      sends,
      demo: deps.demo,
    };
  });
  route(api.listBranches, () => readBranches(db));
  route(api.getPrivacyNotice, async () => {
    const { es, en } = (await readSettings(db)).privacyNotice;
    return { es, en: en || es };
  });

  route(adminApi.getSettings, () => readSettings(db));
  route(adminApi.saveSettings, ({ body, staff }) =>
    transact(db, async (tx) => {
      const before = requireVersion(await changeSettings(tx, body), body);
      const after = await readSettings(tx);
      await audit(tx, {
        by: staff,
        action: 'settings.update',
        subject: after.name,
        before,
        after,
        now: clock.now(),
      });
      return after;
    }),
  );
  route(adminApi.saveLogo, async ({ bytes, staff }) => {
    const logo = await encodePicture(bytes, { printable: true });
    await transact(db, async (tx) => {
      await savePicture(tx, logo, clock.now());
      const { logoId, name } = await changeSettings(tx, { logoId: logo.id });
      if (logoId) await deletePicture(tx, logoId);
      await audit(tx, {
        by: staff,
        action: 'settings.update',
        subject: name,
        before: { logoId },
        after: { logoId: logo.id },
        now: clock.now(),
      });
    });
  });

  route(adminApi.listAllBranches, async () => ({ items: await readAllBranches(db) }));
  route(adminApi.createBranch, ({ body, staff }) =>
    transact(db, async (tx) => {
      const after = { ...body, id: newId(), version: 1 };
      await saveBranch(tx, after);
      await audit(tx, { by: staff, action: 'branch.create', subject: after.name, after, now: clock.now() });
      return after;
    }),
  );
  route(adminApi.updateBranch, ({ params: { id }, body, staff }) =>
    transact(db, async (tx) => {
      await tx.selectFrom('branches').select('id').where('id', '=', id).forUpdate().execute();
      const before = requireVersion(
        found((await readAllBranches(tx)).find((branch) => branch.id === id)),
        body,
      );
      const openOrders = tx
        .selectFrom('orders')
        .select('id')
        .where('branchId', '=', id)
        .where('state', 'not in', finalStates)
        .limit(1);
      if (!body.active && (await openOrders.executeTakeFirst())) throw new Refusal('branch_has_orders');
      const after = { ...body, id, version: body.version + 1 };
      await saveBranch(tx, after);
      await audit(tx, {
        by: staff,
        action: 'branch.update',
        subject: after.name,
        before,
        after,
        now: clock.now(),
      });
      return after;
    }),
  );

  route(adminApi.getChecklist, async () => {
    const settings = await readSettings(db);
    const hasRows = (table: 'branches' | 'products' | 'stock') =>
      db.selectFrom(table).selectAll().limit(1).executeTakeFirst();
    const done = {
      ...sends,
      branches: await hasRows('branches'),
      catalog: await hasRows('products'),
      stock: await hasRows('stock'),
      towns: settings.towns.length,
      rates: settings.carriers.length,
      privacy: settings.privacyNotice.es,
      payments: deps.gateway,
    };
    return { items: checklistSteps.map((step) => ({ step, done: Boolean(done[step]) })) };
  });
}
