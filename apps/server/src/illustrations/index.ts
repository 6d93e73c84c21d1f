import { fold } from '@ferreteria/domain';
import { palettes, subjects } from './subjects';

export const defaultIllustration = 'tools';

const subjectByWord = new Map(
  Object.entries(subjects).flatMap(([name, [, , words]]) =>
    words
      .split(' ')
      .flatMap((word) => [word, `${word}s`, `${word}es`].map((form): [string, string] => [form, name])),
  ),
);

/** A name says what the thing is early on, and later only what it is for or made of. */
const wordsConsidered = 5;

/** The illustration for a product's or a category's name, if its words call for one. */
export function illustrationFor(name: string): string | undefined {
  const words = fold(name).split(/[^a-z]+/, wordsConsidered);
  const [first, second] = words.flatMap((word) => subjectByWord.get(word) ?? []);
  // "Llave" and "cinta" are several things, and the next word tells which.
  const vague = first === 'wrench' || first === 'tape';
  return vague && second && /^(pipe-wrench|tap|valve|tape-measure|shower|sink|hose)$/.test(second)
    ? second
    : first;
}

export function drawIllustration(name: string): string | undefined {
  const subject = Object.hasOwn(subjects, name) ? subjects[name] : undefined;
  if (!subject) return undefined;
  const [glyph, palette] = subject;
  const [background, halo, ink] = palettes[palette];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="320" height="320" viewBox="0 0 40 40"><rect width="40" height="40" fill="${background}"/><circle cx="20" cy="20" r="16" fill="${halo}"/><path transform="translate(8.6 8.8)" fill="${ink}" opacity=".18" d="${glyph}"/><path transform="translate(8 8)" fill="${ink}" d="${glyph}"/></svg>`;
}
