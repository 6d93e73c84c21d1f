import { adminApi } from '@ferreteria/contract/admin';
import { fold } from '@ferreteria/domain';
import { audit } from '../audit';
import type { Catalog } from '../catalog';
import {
  found,
  type Http,
  isoTime,
  newId,
  type Platform,
  readPage,
  recordChange,
  transact,
} from '../platform';
import { missRecorder } from './missed-searches';

export function registerVocabulary({ route, app }: Http, deps: Platform & { catalog: Catalog }) {
  const { db, clock, catalog } = deps;
  const misses = missRecorder(deps);
  catalog.onMiss(misses.record);
  app.addHook('onClose', misses.stop);

  route(adminApi.listMissedSearches, async ({ query }) => {
    await misses.flush();
    const all = db
      .selectFrom('missed_searches')
      .selectAll()
      .orderBy('count', 'desc')
      .orderBy('lastAt', 'desc')
      .orderBy('phrase');
    const { rows, total } = await readPage(db, all, query.page);
    return { total, items: rows.map((row) => ({ ...row, lastAt: isoTime(row.lastAt) })) };
  });

  route(adminApi.listSynonyms, async ({ query }) => {
    const { rows, total } = await readPage(
      db,
      db.selectFrom('synonyms').selectAll().orderBy('phrase').orderBy('id'),
      query.page,
    );
    return { total, items: rows };
  });

  route(adminApi.createSynonym, async ({ body: { phrase, means }, staff }) => {
    const id = newId();
    await misses.flush();
    await transact(db, async (tx) => {
      // Teaching a phrase again corrects it.
      await tx.deleteFrom('synonyms').where('phrase', '=', phrase.toLowerCase()).execute();
      await tx.insertInto('synonyms').values({ id, phrase: phrase.toLowerCase(), means }).execute();
      await tx.deleteFrom('missed_searches').where('phrase', '=', fold(phrase)).execute();
      await audit(tx, {
        by: staff,
        action: 'synonym.create',
        subject: phrase,
        after: { means },
        now: clock.now(),
      });
      await recordChange(tx, 'catalog', null);
    });
    return { id };
  });

  route(adminApi.deleteSynonym, ({ params, staff }) =>
    transact(db, async (tx) => {
      const { phrase, means } = found(
        await tx.selectFrom('synonyms').selectAll().where('id', '=', params.id).executeTakeFirst(),
      );
      await tx.deleteFrom('synonyms').where('id', '=', params.id).execute();
      await audit(tx, {
        by: staff,
        action: 'synonym.delete',
        subject: phrase,
        before: { means },
        now: clock.now(),
      });
      await recordChange(tx, 'catalog', null);
    }),
  );
}
