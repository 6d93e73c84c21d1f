import { fileURLToPath } from 'node:url';
import manifest from '../../../../package.json';

export const version = manifest.version;

/** False in the bundle, whose files all sit directly in `dist`. */
export const runsFromSource = import.meta.url.endsWith('.ts');

export const distDir = fileURLToPath(new URL(runsFromSource ? '../../../../dist' : '.', import.meta.url));
