import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const cli = fileURLToPath(new URL('../cli.ts', import.meta.url));

/** Starts `ferreteria` as a process of its own. */
export function startCommand(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', cli, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      child.emit('output');
    });
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });

  async function printed(pattern: RegExp): Promise<RegExpExecArray> {
    const gaveUp = ended.then(() => true);
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match;
      if (await Promise.race([once(child, 'output').then(() => false), gaveUp]))
        throw new Error(`It ended without printing ${pattern}:\n${output}`);
    }
  }

  return { child, ended, printed };
}

export const runCommand = (args: string[], env: Record<string, string>) => startCommand(args, env).ended;
