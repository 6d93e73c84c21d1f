/** In order. `C` stands for "ch", so that the rules for c and h leave it alone. */
const soundAlikes: readonly (readonly [RegExp, string])[] = [
  [/[cs]h/g, 'C'],
  [/h/g, ''],
  [/ll/g, 'y'],
  [/v/g, 'b'],
  [/z|c(?=[ei])/g, 's'],
  [/qu?|c/g, 'k'],
  [/g(?=[ei])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
  [/n(?=[bp])/g, 'm'],
  [/x(?=[tp])/g, 's'],
  // A double r is another sound: "careta" is no "carreta".
  [/([^r])\1+/g, '$1'],
];

/** Short words are mostly initials, where every letter counts: PVC, WC, HSS. */
const isInitials = (word: string) => /\d|^[^aeiouy]+$|^.{1,2}$|^(.)\1+$|^tees?$/.test(word);

/** One spelling for all those that sound the same in Mexico. Takes a folded word. */
export function soundOf(word: string): string {
  return isInitials(word) ? word : soundAlikes.reduce((sound, [from, to]) => sound.replace(from, to), word);
}

/** What a word is indexed under: its sound, less the ending that tells singular from plural. */
export const termOf = (word: string) => soundOf(word).replace(/^(.{3,}?)[es]+$/, '$1');

/** "negra" for "negro", "reflector" for "reflectora". */
export function otherGender(term: string): string | undefined {
  if (term.length < 4) return undefined;
  if (term.endsWith('ora')) return term.slice(0, -1);
  if (term.endsWith('or')) return `${term}a`;
  if (term.endsWith('a')) return `${term.slice(0, -1)}o`;
  return term.endsWith('o') ? `${term.slice(0, -1)}a` : undefined;
}
