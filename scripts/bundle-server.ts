import { chmodSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build, type Plugin } from 'esbuild';
import manifest from '../package.json';

const source = 'apps/server/src';

/** Everything is bundled but the root's own dependencies, which carry native code or data files. */
export async function bundleServer(
  outdir: string,
  { entry = join(source, 'cli.ts'), plugins = [] }: { entry?: string; plugins?: Plugin[] } = {},
) {
  mkdirSync(outdir, { recursive: true });
  for (const file of readdirSync(outdir)) if (/\.(js|txt)$/.test(file)) rmSync(join(outdir, file));
  const workers = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.worker.ts'),
  );
  await build({
    entryPoints: [entry, ...workers.map((file) => join(source, file))],
    plugins,
    entryNames: '[name]',
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    legalComments: 'external',
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
  });
  chmodSync(join(outdir, `${basename(entry, '.ts')}.js`), 0o755);
}
