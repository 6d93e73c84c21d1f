import { readFile } from 'node:fs/promises';
import type { Plugin } from 'esbuild';

/** What `--without` takes out of the bundled copy of the server, to show that the run notices. */
export const safeguards = {
  'stock-lock': { file: /stock[\\/]ledger\.ts$/, code: '.forUpdate()', instead: '' },
  'order-lock': { file: /orders[\\/]records\.ts$/, code: '.forUpdate()', instead: '' },
  'charge-key': {
    file: /checkout[\\/]index\.ts$/,
    code: /\.charge\(\{\s*attemptId,/,
    instead: '.charge({ attemptId: crypto.randomUUID(),',
  },
  'verdict-once': {
    file: /verdicts[\\/]record\.ts$/,
    code: "if (payment.status === 'paid')",
    instead: 'if (false)',
  },
};
export type Safeguard = keyof typeof safeguards;

export function removing(name: Safeguard): Plugin {
  const { file, code, instead } = safeguards[name];
  return {
    name,
    setup(build) {
      let removed = false;
      build.onLoad({ filter: file }, async ({ path }) => {
        const source = await readFile(path, 'utf8');
        const contents = source.replace(code, instead);
        removed ||= contents !== source;
        return { contents, loader: 'ts' };
      });
      build.onEnd(() => (removed ? undefined : { errors: [{ text: `The code of ${name} was not found` }] }));
    },
  };
}
