import { setTimeout as sleep } from 'node:timers/promises';
import { dayMs } from '@ferreteria/domain';
import { localGateway } from '../apps/server/src/demo';
import { checkIntegrity } from '../apps/server/src/integrity';
import { createLog, type Db, openExistingPlatform, readConfig } from '../apps/server/src/platform';
import { isUnreachable } from '../apps/server/src/platform/database/failures';
import { auditDay } from './audit';
import type { Cluster } from './cluster';
import { type Day, rush, visit } from './customers';
import { type Dice, diceOf } from './dice';
import { openShop } from './opening';
import { importStaples, workOrder } from './staff';
import { createWire } from './wire';

export type Plan = { seed: string; orders: number; kills: number; minutes: number };

const shoppers = 24;
const clerks = 6;
const ordersPerRush = 50;
const killsPerDatabaseRestart = 5;

/** What the jobs have yet to finish. Recurring ones never end. */
async function unfinishedWork(db: Db): Promise<string[]> {
  const jobs = await db
    .selectFrom('jobs')
    .select(['id', 'lastError'])
    .where('id', 'not like', '%:recurring')
    .execute();
  const payments = await db.selectFrom('payments').select('orderId').where('open', '=', 1).execute();
  const refunds = await db.selectFrom('refunds').select('orderId').where('state', '=', 'pending').execute();
  return [
    ...jobs.map(({ id, lastError }) => `The job ${id} is left: ${lastError ?? 'it has not failed'}.`),
    ...payments.map(({ orderId }) => `The payment of order ${orderId} is still open.`),
    ...refunds.map(({ orderId }) => `A refund of order ${orderId} was not sent.`),
  ];
}

/** Closes past every deadline, then lets the jobs run for as long as they make headway. */
async function settle(cluster: Cluster, db: Db) {
  await cluster.closeFor(20 * dayMs);
  let left = await unfinishedWork(db);
  for (let idleSeconds = 0; left.length > 0 && idleSeconds < 60; idleSeconds++) {
    await sleep(1000);
    const now = await unfinishedWork(db);
    if (now.length < left.length) idleSeconds = 0;
    left = now;
  }
  return left;
}

async function trade(cluster: Cluster, day: Day, plan: Plan, check: () => Promise<unknown>) {
  const closesAt = Date.now() + plan.minutes * 60_000;
  const done = { imports: 0, rushes: 0 };
  let failed = false;
  const busy = () =>
    !failed &&
    Date.now() < closesAt &&
    (day.placed.size < plan.orders || cluster.troubles.kills < plan.kills);

  async function actor(name: string, act: (dice: Dice, key: string) => Promise<unknown>) {
    const dice = diceOf(`${plan.seed} ${name}`);
    for (let turn = 0; busy(); turn++) {
      await act(dice, `${name}-${turn}`).catch((error: unknown) => {
        failed = true;
        day.wire.faults.add(`The ${name} gave up: ${error}`);
      });
    }
  }
  const crowd = (count: number, name: string, act: Parameters<typeof actor>[1]) =>
    Array.from({ length: count }, (_, index) => actor(`${name}${index}`, act));

  await Promise.all([
    ...crowd(shoppers, 'shopper', (dice, key) => visit(day, dice, key)),
    ...crowd(clerks, 'clerk', (dice) => {
      const id = day.atCounter.pop();
      return id ? workOrder(day, dice, id) : sleep(50);
    }),
    actor('rush', (dice, key) => {
      const scarce = day.shop.scarce.slice(done.rushes * 2, done.rushes * 2 + 2);
      if (scarce.length === 0 || day.placed.size < done.rushes * ordersPerRush) return sleep(50);
      done.rushes++;
      return rush(day, dice, key, scarce);
    }),
    actor('importer', async (dice) => {
      if (await importStaples(day, dice)) done.imports++;
      await sleep(2000);
    }),
    actor('checker', () => check().then(() => sleep(5000))),
    actor('saboteur', async (dice) => {
      const { kills } = cluster.troubles;
      await sleep(dice.between(50, 500));
      if (day.placed.size < ((kills + 0.5) * plan.orders) / plan.kills) return;
      if (kills % killsPerDatabaseRestart === 1) await cluster.restartDatabase();
      await cluster.killServer(dice.pick(cluster.nodes));
    }),
  ]);
  return done;
}

/** A day of trade, then its figures and, for each guarantee, what broke it. */
export async function runDay(cluster: Cluster, plan: Plan) {
  const wire = createWire(cluster, plan.seed);
  const shop = await openShop(wire, 2 * Math.ceil(plan.orders / ordersPerRush));
  const day: Day = { wire, shop, receipts: [], placed: new Set(), atCounter: [] };
  const platform = await openExistingPlatform(readConfig(cluster.env), true, { log: createLog('silent') });
  const unbalanced = new Set<string>();
  async function check() {
    for (const problem of await checkIntegrity({ db: platform.db, gateway: localGateway(platform) }))
      unbalanced.add(problem);
  }

  try {
    const startedAt = Date.now();
    const done = await trade(cluster, day, plan, () =>
      check().catch((error: unknown) => (isUnreachable(error) ? undefined : Promise.reject(error))),
    );
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    const unfinished = await settle(cluster, platform.db);
    await check();
    const { figures, findings } = await auditDay(platform.db, day, cluster.sentFile);
    const { kills, databaseRestarts, crashes } = cluster.troubles;
    const complete = day.placed.size >= plan.orders && kills >= plan.kills && done.imports > 0;
    return {
      figures: {
        orders: day.placed.size,
        seconds,
        kills,
        'database restarts': databaseRestarts,
        ...done,
        ...wire.tally,
        ...figures,
      },
      findings: {
        ...findings,
        'stock and money add up, with no charge doubled or orphaned': [...unbalanced],
        'every job finished': unfinished,
        'no request failed and no server crashed': [
          ...wire.faults,
          ...(crashes > 0 ? [`Servers ended by themselves: ${crashes}.`] : []),
        ],
        'the day ran in full': complete ? [] : ['It ended short of its orders, kills or imports.'],
      },
    };
  } finally {
    await platform.close();
  }
}
