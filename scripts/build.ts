// Builds what is missing or stale into dist/. Name parts (server, admin, web) to build only those.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { bundleServer } from './bundle-server';
import { runQuietly } from './shell';

function filesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !/^(\.|node_modules$|dist$)|\.test\.|\.tsbuildinfo$/.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name)));
}

async function buildSite(workspace: string, output: string) {
  await runQuietly(`npm run build -w ${workspace}`);
  await Promise.all(
    filesIn(output)
      .filter((file) => /\.(js|css|html|svg|json|ttf)$/.test(file))
      .map(async (file) => {
        const bytes = await readFile(file);
        await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
        await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      }),
  );
}

const parts = [
  {
    name: 'server',
    title: 'the server',
    source: 'apps/server',
    output: 'dist/cli.js',
    make: () => bundleServer('dist'),
  },
  {
    name: 'admin',
    title: 'the back office',
    source: 'apps/admin',
    output: 'dist/admin/index.html',
    make: () => buildSite('apps/admin', 'dist/admin'),
  },
  {
    name: 'web',
    title: 'the app',
    source: 'apps/mobile',
    output: 'dist/web/index.html',
    make: () => buildSite('apps/mobile', 'dist/web'),
  },
];

const stamps = 'node_modules/.cache/ferreteria';

async function buildIfStale({ name, title, source, output, make }: (typeof parts)[number]) {
  const hash = createHash('sha256');
  for (const file of [
    'package.json',
    'package-lock.json',
    ...[source, 'packages', 'scripts'].flatMap(filesIn),
  ]) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const stamp = join(stamps, name);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.log(`Building ${title}…`);
  const started = performance.now();
  writeFileSync(stamp, '');
  await make();
  writeFileSync(stamp, fingerprint);
  console.log(`Built ${title} in ${Math.ceil((performance.now() - started) / 1000)} s`);
}

const wanted = process.argv.slice(2);
mkdirSync(stamps, { recursive: true });
await Promise.all(parts.filter(({ name }) => wanted.length === 0 || wanted.includes(name)).map(buildIfStale));
