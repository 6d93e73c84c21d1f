import type { Lexicon } from './lexicon';
import { isFiller, plainText, tokensOf } from './tokens';
import { tradeWords } from './trade-words';
import { numberTerm, sizeTerm } from './units';

/** `means` lists the catalog's words for `phrase`, likeliest first, separated by commas. */
export type Synonym = { phrase: string; means: string };
export type Thesaurus = ReadonlyMap<string, readonly (readonly string[])[]>;

/** From a phrase's terms, joined by spaces, to the terms of each meaning. Staff's meanings come first. */
export function createThesaurus(lexicon: Lexicon, taught: readonly Synonym[]): Thesaurus {
  const termsOf = (phrase: string, keepsUnits = false) =>
    tokensOf(plainText(phrase)).flatMap((token) => {
      if (typeof token === 'object')
        return keepsUnits && token.unit ? sizeTerm(token) : numberTerm(token.value);
      return isFiller(token) ? [] : lexicon.learn(token);
    });

  const thesaurus = new Map<string, string[][]>();
  for (const { phrase, means } of [...taught, ...tradeWords]) {
    const key = termsOf(phrase).join(' ');
    const meanings = means
      .split(',')
      .map((meaning) => termsOf(meaning, true))
      .filter((terms) => terms.length > 0);
    if (key) thesaurus.set(key, [...(thesaurus.get(key) ?? []), ...meanings]);
  }
  return thesaurus;
}
