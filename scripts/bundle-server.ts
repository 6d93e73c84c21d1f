import { chmodSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build, type Metafile, type Plugin } from 'esbuild';
import manifest from '../package.json';

const source = 'apps/server/src';

/** In the bundle a lazily imported CommonJS package has only `default`, though its names work from source. */
function refuseNamedLazyImports({ inputs }: Metafile) {
  for (const [file, { imports }] of Object.entries(inputs).filter(([path]) => path.startsWith(source))) {
    for (const { kind, path, original } of imports) {
      if (kind !== 'dynamic-import' || inputs[path]?.format !== 'cjs') continue;
      const statement = readFileSync(file, 'utf8')
        .split(';')
        .find((text) => text.includes(`import('${original}')`));
      if (!statement?.includes('default'))
        throw new Error(`${file} must take the default export of ${original}`);
    }
  }
}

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
  const { metafile } = await build({
    metafile: true,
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
    // V8 keeps the source in memory. Names stay, so stack traces can be read.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'external',
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
  });
  refuseNamedLazyImports(metafile);
  chmodSync(join(outdir, `${basename(entry, '.ts')}.js`), 0o755);
}
