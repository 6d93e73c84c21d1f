import SearchableMap from 'minisearch/SearchableMap';
import { soundOf, termOf } from './spelling';

const rememberedSlips = 1000;

export type Lexicon = ReturnType<typeof createLexicon>;

/** Every word of the catalog and the vocabulary, by spelling and by sound. Slips are corrected here, once a word. */
export function createLexicon() {
  const terms = new Map<string, string>();
  const words = new Map<string, string>();
  const tree = new SearchableMap<string>();
  /** A slip is looked up again with each letter typed after it, and in each line of a pasted list. */
  const corrected = new Map<string, readonly string[]>();

  function learn(word: string): string {
    const known = terms.get(word);
    if (known) return known;
    const term = termOf(word);
    terms.set(word, term);
    words.set(term, word);
    corrected.clear();
    if (!/\d/.test(word)) tree.set(word, term).set(soundOf(word), term);
    return term;
  }

  const formsOf = (word: string) => [...new Set([word, soundOf(word)])];

  function within(word: string, slips: number): string[] {
    return formsOf(word).flatMap((form) => [...tree.fuzzyGet(form, slips).values()].map(([term]) => term));
  }

  function swapped(word: string): string[] {
    return [...word].flatMap(
      (letter, at) => tree.get(word.slice(0, at) + word.charAt(at + 1) + letter + word.slice(at + 2)) ?? [],
    );
  }

  /** The nearest terms: one slip away, or two in a long word. */
  function nearest(word: string): string[] {
    if (word.length < 4 || word.length > 24) return [];
    const near = [...swapped(word), ...within(word, 1)];
    if (near.length > 0 || word.length < 8) return [...new Set(near)];
    return [...new Set(within(word, 2))].filter((term) => term[0] === soundOf(word)[0]);
  }

  return {
    learn,
    knows: (term: string) => words.has(term),
    wordOf: (term: string) => words.get(term) ?? term,
    termOf: (word: string) => terms.get(word) ?? termOf(word),
    /** Known words that are this one cut short, as a till writes "DESARM" or "REFORZ". No Spanish word ends so. */
    abbreviations(word: string): string[] {
      const found: string[] = [];
      for (let length = 4; length < Math.min(word.length, 12) - 1; length++) {
        const start = word.slice(0, length);
        const term = terms.get(start);
        if (term && /[bcfgjmptv]$|[^t]ad$|[^aeiou][lnrsz]$|iz$/.test(start)) found.push(term);
      }
      return found;
    },
    completions: (start: string) => [
      ...new Set(formsOf(start).flatMap((form) => [...tree.atPrefix(form).values()])),
    ],
    corrections(word: string): readonly string[] {
      const terms = corrected.get(word) ?? nearest(word);
      if (corrected.size >= rememberedSlips) corrected.clear();
      corrected.set(word, terms);
      return terms;
    },
  };
}
