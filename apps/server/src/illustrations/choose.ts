import { fold } from '@ferreteria/domain';
import { finishes, subjects } from './subjects';

/** Makes a word and its plural the same: "llave" and "llaves", "conector" and "conectores". */
const stem = (word: string) => word.replace(/e?s?$/, '');

const byWord = (entries: ReadonlyMap<string, { words: string }>) =>
  new Map(
    [...entries].flatMap(([name, { words }]) =>
      words.split(' ').map((phrase) => [phrase.split('_').map(stem).join('_'), name] as const),
    ),
  );

const subjectByPhrase = byWord(subjects);
const finishByWord = byWord(finishes);

/** A name says what the thing is early on, and later only what it is for or made of. */
const wordsConsidered = 5;
const longestPhrase = 3;

function subjectOf(words: readonly string[]): string | undefined {
  for (let start = 0; start < Math.min(words.length, wordsConsidered); start++) {
    // A "llave" is a wrench, but a "llave de paso" is a valve.
    for (let length = longestPhrase; length > 0; length--) {
      const subject = subjectByPhrase.get(words.slice(start, start + length).join('_'));
      if (subject) return subject;
    }
  }
  return undefined;
}

/** The illustration for a product's or a category's name, if its words call for one: `hammer`, `cable.red`. */
export function illustrationFor(name: string): string | undefined {
  const words = (fold(name).match(/[a-z]+/g) ?? []).map(stem);
  const subject = subjectOf(words);
  if (!subject || !subjects.get(subject)?.usualFinish) return subject;
  // The last one shows: a "cable de cobre rojo" is red.
  const finish = words.flatMap((word) => finishByWord.get(word) ?? []).at(-1);
  return finish ? `${subject}.${finish}` : subject;
}
