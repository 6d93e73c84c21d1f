import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { Command, InvalidArgumentError, Option } from 'commander';
import { bundleServer } from '../scripts/bundle-server';
import { type Engine, startCluster } from './cluster';
import { type Plan, runDay } from './day';
import { removing, type Safeguard, safeguards } from './safeguards';

const engines: Engine[] = ['mysql', 'sqlite'];
const shownProblems = 3;

function count(typed: string) {
  if (!/^[1-9]\d{0,4}$/.test(typed)) throw new InvalidArgumentError('Give a number from 1 to 99999.');
  return Number(typed);
}

const { short, database, without, ...given } = new Command('npm run stress --')
  .description('A day of trade on loopback, with failing providers and killed servers')
  .option('--short', '300 orders and 3 kills, in place of 10,000 and 50')
  .option('--seed <text>', "decides every actor's choices", '1')
  .option('--orders <count>', 'orders to place on each database', count)
  .option('--minutes <count>', 'stop trading after this long, even if short of the orders', count)
  .option('--kills <count>', 'times to kill a server', count)
  .addOption(new Option('--database <name>', 'run on this one only').choices(engines))
  .addOption(
    new Option('--without <safeguard>', 'take it out of a copy of the server; the run should fail').choices(
      Object.keys(safeguards),
    ),
  )
  .parse()
  .opts<{
    short?: true;
    seed: string;
    orders?: number;
    kills?: number;
    minutes?: number;
    database?: Engine;
    without?: Safeguard;
  }>();
const plan: Plan = {
  ...(short ? { orders: 300, kills: 3, minutes: 10 } : { orders: 10_000, kills: 50, minutes: 60 }),
  ...given,
};

async function holdsOn(engine: Engine, program: string): Promise<boolean> {
  console.log(
    `\n${engine}: ${plan.orders} orders, ${plan.kills} kills, seed ${plan.seed}${without ? `, without ${without}` : ''}`,
  );
  const folder = mkdtempSync(join(tmpdir(), 'ferreteria-stress-'));
  const cluster = await startCluster({ engine, program, folder, seed: plan.seed });
  const { figures, findings } = await runDay(cluster, plan).finally(cluster.stop);

  console.log(
    Object.entries(figures)
      .map(([name, figure]) => `${name} ${figure.toLocaleString('en')}`)
      .join(' · '),
  );
  for (const [guarantee, problems] of Object.entries(findings)) {
    console.log(
      problems.length === 0 ? `  ok      ${guarantee}` : `  FAILED  ${guarantee} (${problems.length})`,
    );
    for (const problem of problems.slice(0, shownProblems)) console.log(`            ${problem}`);
  }
  const held = Object.values(findings).every((problems) => problems.length === 0);
  if (held) rmSync(folder, { recursive: true });
  else console.log(`The servers' log is in ${folder}`);
  return held;
}

// Under node_modules, where the bundle finds its native dependencies.
const cache = resolve('node_modules/.cache');
mkdirSync(cache, { recursive: true });
const outdir = mkdtempSync(join(cache, 'stress-'));
try {
  await bundleServer(outdir, { entry: 'stress/server.ts', plugins: without ? [removing(without)] : [] });
  for (const engine of database ? [database] : engines) {
    if (!(await holdsOn(engine, join(outdir, 'server.js')))) process.exitCode = 1;
  }
} finally {
  rmSync(outdir, { recursive: true });
}
