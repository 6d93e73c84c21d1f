// Runs the named parts, or all but `mysql`, and ends with one line that counts every test and check.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installChromium } from './chromium';
import { startMysql } from './mysql-server';
import { succeeds } from './shell';

type Tally = { passed: number; failed: number };

const reports = mkdtempSync(join(tmpdir(), 'ferreteria-reports-'));
const report = join(reports, 'report.json');

async function check(command: string): Promise<Tally> {
  return (await succeeds(command)) ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

/** A skipped test counts as failed, and so does a runner that fails or finds nothing to run. */
async function suite(command: string, env: Record<string, string> = {}): Promise<Tally> {
  rmSync(report, { force: true });
  const ok = await succeeds(command, env);
  if (!existsSync(report)) return { passed: 0, failed: 1 };
  const { stats, numPassedTests, numTotalTests } = JSON.parse(readFileSync(report, 'utf8'));
  const passed: number = stats ? stats.expected : numPassedTests;
  const failed: number = stats ? stats.unexpected + stats.flaky + stats.skipped : numTotalTests - passed;
  return { passed, failed: Math.max(failed, ok && passed > 0 ? 0 : 1) };
}

const vitest = `vitest run --reporter=default --reporter=json --outputFile="${report}"`;
const projects = ['.', 'packages/domain', 'packages/contract', 'apps/server', 'apps/admin', 'apps/mobile'];

const parts: Record<string, () => Promise<Tally>> = {
  lint: () => check('biome ci --error-on-warnings'),
  types: () => check(projects.map((project) => `tsc -p ${project}`).join(' && ')),
  imports: () => check('depcruise apps/admin/src apps/mobile/src apps/server/src packages'),
  unused: () => check('knip'),
  server: () => suite(vitest),
  app: () => suite(`npm test -w apps/mobile -- --json --outputFile="${report}"`),
  async e2e() {
    if (!(await installChromium()) || !(await succeeds('npm run build'))) return { passed: 0, failed: 1 };
    return suite('playwright test --reporter=list,json', { PLAYWRIGHT_JSON_OUTPUT_FILE: report });
  },
  async mysql() {
    const mysql = await startMysql();
    return suite(`${vitest} apps/server`, { TEST_MYSQL_URL: mysql.url }).finally(mysql.stop);
  },
};

const wanted =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(parts).filter((name) => name !== 'mysql');
const tallies: (Tally & { name: string })[] = [];
for (const name of wanted) {
  const part = parts[name];
  if (!part) throw new Error(`There is no part "${name}". The parts are: ${Object.keys(parts).join(', ')}.`);
  console.log(`\n── ${name} ──`);
  tallies.push({ name, ...(await part()) });
}
rmSync(reports, { recursive: true });

const total = (key: keyof Tally) => tallies.reduce((sum, tally) => sum + tally[key], 0);
console.log(`\n${tallies.map(({ name, failed }) => `${name} ${failed > 0 ? 'FAILED' : 'ok'}`).join(' · ')}`);
console.log(`${total('passed')} passed, ${total('failed')} failed`);
process.exitCode = total('failed') > 0 ? 1 : 0;
