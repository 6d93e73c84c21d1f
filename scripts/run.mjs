// Installs the dependencies if they are missing or stale, then runs scripts/NAME.ts. Plain JavaScript,
// because on a fresh clone nothing can run TypeScript yet.
import { spawnSync } from 'node:child_process';
import { existsSync, statSync } from 'node:fs';

const [name] = process.argv.splice(2, 1);
const modifiedAt = (path) => (existsSync(path) ? statSync(path).mtimeMs : 0);

function npm(...args) {
  const { status } = spawnSync(`npm ${args.join(' ')}`, { stdio: 'inherit', shell: true });
  if (status !== 0) process.exit(status ?? 1);
}

// `prepare` is how a package or an install from git gets built. A plain install in the checkout needs no build.
const { npm_lifecycle_event: event, npm_command: command, INIT_CWD: calledFrom = '' } = process.env;
if (event === 'prepare' && !/^(pack|publish)$/.test(command) && calledFrom.startsWith(process.cwd()))
  process.exit(0);

if (modifiedAt('node_modules/.package-lock.json') < modifiedAt('package-lock.json') - 5000) {
  console.log('Installing dependencies; the first time takes a few minutes…');
  npm(existsSync('node_modules') ? 'install' : 'ci', '--include=dev');
}
if (spawnSync(process.execPath, ['-e', "new (require('better-sqlite3'))(':memory:')"]).status !== 0) {
  console.log(`Compiling SQLite for Node.js ${process.version}…`);
  npm('rebuild', 'better-sqlite3');
}

Object.assign(process.env, { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' });
(await import('tsx/esm/api')).register();
await import(`./${name}.ts`);
