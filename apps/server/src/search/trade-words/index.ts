import { building } from './building';
import { english } from './english';
import { shorthand } from './shorthand';
import { tools } from './tools';
import { utilities } from './utilities';

/**
 * One entry a line. `a = b = c` are names of one thing. `a, b > c, d` says that whoever types a or b wants c, or
 * else d, and not the other way round. A phrase that is listed among its own meanings ranks in that place.
 * Accents, plurals and words such as "de" and "para" make no difference.
 */
function entriesOf(line: string) {
  const [typed = '', means] = line.split('>');
  if (means) return typed.split(',').map((phrase) => ({ phrase, means }));
  const names = line.split('=');
  return names.map((phrase) => ({ phrase, means: names.filter((name) => name !== phrase).join(',') }));
}

export const tradeWords = [tools, utilities, building, shorthand, english].flatMap((aisle) =>
  aisle.trim().split('\n').flatMap(entriesOf),
);
