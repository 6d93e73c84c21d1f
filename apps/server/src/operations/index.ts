import { api } from '@ferreteria/contract';
import { adminApi } from '@ferreteria/contract/admin';
import { openApiDocument } from '@ferreteria/contract/openapi';
import { minuteMs } from '@ferreteria/domain';
import { audit } from '../audit';
import {
  changeLifeMs,
  found,
  type Http,
  isoTime,
  type Platform,
  readPage,
  transact,
  version,
} from '../platform';

const stuckAfterTries = 3;
const lateAfterMs = 5 * minuteMs;

export async function registerOperations({ route, app }: Http, { db, clock, jobs }: Platform) {
  const stuckJobs = db.selectFrom('jobs').where('attempts', '>=', stuckAfterTries);

  route(api.getHealth, async () => {
    const { stuck, late } = await db
      .selectFrom('jobs')
      .select((eb) => [
        eb.fn.count<number>(eb.case().when('attempts', '>=', stuckAfterTries).then(1).end()).as('stuck'),
        eb.fn
          .count<number>(
            eb
              .case()
              .when('runAt', '<', clock.now() - lateAfterMs)
              .then(1)
              .end(),
          )
          .as('late'),
      ])
      .executeTakeFirstOrThrow();
    return {
      status: stuck + late > 0 ? ('degraded' as const) : ('ok' as const),
      version,
      jobs: { stuck, late },
    };
  });

  route(adminApi.listStuckJobs, async ({ query }) => {
    const { rows, total } = await readPage(
      db,
      stuckJobs.selectAll().orderBy('createdAt').orderBy('id'),
      query.page,
    );
    return {
      total,
      items: rows.map((job) => ({
        ...job,
        createdAt: isoTime(job.createdAt),
        nextTryAt: isoTime(job.runAt),
      })),
    };
  });

  route(adminApi.retryJob, ({ params, staff }) =>
    transact(db, async (tx) => {
      const job = tx.selectFrom('jobs').select('kind').where('id', '=', params.id);
      const { kind } = found(await job.executeTakeFirst());
      await audit(tx, { by: staff, action: 'job.retry', subject: kind, now: clock.now() });
      await tx.updateTable('jobs').set({ runAt: clock.now() }).where('id', '=', params.id).execute();
    }),
  );

  let document: object | undefined;
  app.get('/api/openapi.json', async () => {
    document ??= openApiDocument(version);
    return document;
  });

  await jobs.every('forget-changes', 5 * minuteMs, () =>
    db
      .deleteFrom('changes')
      .where('at', '<', Date.now() - changeLifeMs)
      .execute(),
  );
}
