import { Option } from 'commander';
import { openExistingPlatform, type Platform, readConfig } from '../platform';

export const demoOption = () => new Option('--demo', 'use the demo where DATA_DIR also holds a real store');

/** Runs a command on the store that the settings lead to, which may be serving meanwhile. */
export async function withExistingStore<T>(
  { demo }: { demo?: boolean },
  work: (platform: Platform) => Promise<T>,
): Promise<T> {
  const platform = await openExistingPlatform(readConfig(process.env), demo);
  try {
    return await work(platform);
  } finally {
    await platform.close();
  }
}
