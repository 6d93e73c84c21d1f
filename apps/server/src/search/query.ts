import type { Lexicon } from './lexicon';
import { withSizesInFigures } from './number-words';
import { measureWords, setWords } from './packaging';
import type { Postings } from './postings';
import { otherGender } from './spelling';
import type { Thesaurus } from './thesaurus';
import { isFiller, plainText, type Token, tokensOf } from './tokens';
import { conversionsOf, nominalTwinsOf, numberTerm, pairTerm, type Size, sizeTerm } from './units';

/** One way to understand some typed words: terms that a product must all hold, and how far-fetched that is. */
export type Reading = {
  terms: readonly string[];
  cost: number;
  /** A stand-in for the typed noun, which means nothing further on in a name. */
  isNoun?: boolean;
};
/** One demand of a search, met by any of its readings. The `subject` names what is wanted; an `optional` one only ranks. */
export type Clause = { kind: 'subject' | 'word' | 'size' | 'optional'; readings: Reading[] };

export type Language = {
  lexicon: Lexicon;
  thesaurus: Thesaurus;
  postings: Postings;
  brands: ReadonlySet<string>;
};

const maxTokens = 16;
const longestPhrase = 5;
const maxGuesses = 12;
const meaningCost = 0.8;
const rankCost = (rank: number) => Math.min(rank, 4) * 2;

const reading = (term: string, cost: number): Reading => ({ terms: [term], cost });

function sizeReadings(size: Size): Reading[] {
  const { value, unit } = size;
  const as = (unit: string, cost: number) => reading(sizeTerm({ value, unit }), cost);
  if (!unit)
    return [
      as('in', 0),
      as('', 0.2),
      as('cal', 0),
      reading(numberTerm(value), Number.isInteger(value) ? 0.5 : 2),
    ];
  return [
    ...conversionsOf(size).map((same) => reading(sizeTerm(same), 0)),
    as('', 1.5),
    ...nominalTwinsOf(size).map((twin) => reading(sizeTerm(twin), 6)),
  ];
}

function meaningsOf({ thesaurus, postings }: Language, terms: readonly string[], cost: number): Reading[] {
  const phrase = terms.join(' ');
  const meanings = (thesaurus.get(phrase) ?? []).map((terms, rank) => ({
    terms,
    cost: cost + meaningCost + rankCost(rank),
    isNoun: terms.length === 1 && postings.thingCount(terms.join()) * 4 > postings.count(terms.join()),
  }));
  const isLiteral = (meaning: Reading) => meaning.terms.join(' ') === phrase;
  // A phrase listed among its own meanings takes that place: a bare "codo" is first a "codo 90".
  const rank = Math.max(meanings.findIndex(isLiteral), 0);
  return [
    { terms, cost: cost + rankCost(rank) + (rank && meaningCost) },
    ...meanings.filter((meaning) => !isLiteral(meaning)),
  ];
}

const isKnown = ({ postings, thesaurus }: Language, term: string) =>
  postings.count(term) > 0 || thesaurus.has(term);

/** The guesses that name the most products cost the least. */
function guessed(language: Language, terms: readonly string[], cost: number): Reading[] {
  const { postings } = language;
  const weight = (term: string) => postings.thingCount(term) * 4 + postings.count(term);
  return terms
    .toSorted((a, b) => weight(b) - weight(a))
    .slice(0, maxGuesses)
    .flatMap((term, rank) => meaningsOf(language, [term], cost + Math.min(rank, 3)));
}

/** "llaveperico" as two words, "wd40" as a word and a number. */
function splitReadings(language: Language, word: string): Reading[] {
  const [, letters, digits] = /^([a-z]+)(\d+)$/.exec(word) ?? [];
  if (letters) return [{ terms: [language.lexicon.termOf(letters), numberTerm(Number(digits))], cost: 0 }];
  for (let at = 3; at <= word.length - 3 && word.length < 30; at++) {
    const terms = [word.slice(0, at), word.slice(at).replace(/^rr/, 'r')].map(language.lexicon.termOf);
    if (terms.every((term) => isKnown(language, term))) return meaningsOf(language, terms, 1);
  }
  return [];
}

function wordReadings(language: Language, word: string, isLast: boolean): Reading[] {
  const { lexicon, postings, thesaurus } = language;
  const term = lexicon.termOf(word);
  const readings = meaningsOf(language, [term], 0);
  const shortened = lexicon.abbreviations(word).filter((short) => postings.count(short) > 0);
  readings.push(...shortened.map((short) => ({ ...reading(short, 1), isNoun: true })));
  const other = otherGender(term);
  // Adjectives agree with their noun; a noun of the other gender is another thing, as "mango" and "manga".
  const agrees =
    other && (other.startsWith(term) || term.startsWith(other) || postings.thingCount(term) === 0);
  if (agrees && isKnown(language, other))
    readings.push(...meaningsOf(language, [other], postings.thingCount(other) > 0 ? 4 : 0.3));

  if (isKnown(language, term)) {
    if (!isLast || thesaurus.has(term) || word.length < 3) return readings;
    // A rare word may be the start of a common one.
    const common = lexicon
      .completions(word)
      .filter((longer) => postings.count(longer) > 3 * postings.count(term));
    return [...readings, ...guessed(language, common, 4)];
  }
  if (agrees && isKnown(language, other)) return readings;
  const completions = word.length > 2 || isLast ? lexicon.completions(word) : [];
  if (completions.length > 0) return [...readings, ...guessed(language, completions, 1)];
  const corrections = /\d/.test(word) ? [] : lexicon.corrections(word);
  return [
    ...readings,
    ...(corrections.length > 0 ? guessed(language, corrections, 1) : splitReadings(language, word)),
  ];
}

/** The longest run of tokens that the vocabulary knows as a phrase, or the catalog as one word. */
function phraseAt(language: Language, tokens: readonly Token[]) {
  const { lexicon, thesaurus } = language;
  const terms = tokens.map((token) =>
    typeof token === 'string' ? lexicon.termOf(token) : numberTerm(token.value),
  );
  for (let length = tokens.length; length > 1; length--) {
    const phrase = terms.slice(0, length);
    const readings = thesaurus.has(phrase.join(' ')) ? meaningsOf(language, phrase, 0) : [];
    const [first, second] = tokens;
    if (length === 2 && typeof first === 'string' && second !== undefined) {
      const joined = lexicon.termOf(
        first +
          (typeof second === 'string'
            ? second.replace(/(?<=^)r(?!r)/, /[aeio]$/.test(first) ? 'rr' : 'r')
            : second.value),
      );
      const isOwnWord = joined !== terms[0] && isKnown(language, joined);
      if (isOwnWord) readings.push({ terms: phrase, cost: 0 }, ...meaningsOf(language, [joined], 0));
    }
    if (readings.length === 0) continue;
    const agreeing = otherGender(phrase.at(-1) ?? '');
    if (agreeing) readings.push({ terms: [...phrase.slice(0, -1), agreeing], cost: 0.3 });
    return { length, readings };
  }
  return undefined;
}

/** Puts a slip right before phrases are looked for, so that "cinta de medri" is still a tape measure. */
function withSlipMended(language: Language, token: Token): Token {
  const { lexicon } = language;
  if (typeof token === 'object' || /\d/.test(token) || lexicon.knows(lexicon.termOf(token))) return token;
  const [only, rival] = lexicon.completions(token).length > 0 ? [] : lexicon.corrections(token);
  return only && !rival ? lexicon.wordOf(only) : token;
}

export function clausesOf(language: Language, query: string): Clause[] {
  const typed = tokensOf(withSizesInFigures(plainText(query))).slice(0, maxTokens);
  const meant = typed.filter((token) => typeof token === 'object' || !isFiller(token));
  const unmended = meant.length > 0 ? meant : typed;
  const tokens = unmended.map((token) => withSlipMended(language, token));
  const clauses: Clause[] = [];
  let hasSubject = false;

  for (let at = 0; at < tokens.length; ) {
    const token = tokens[at] ?? '';
    const phraseIn = (run: Token[]) => phraseAt(language, run.slice(at, at + longestPhrase));
    const phrase =
      phraseIn(unmended) ??
      (tokens.some((token, at) => token !== unmended[at]) ? phraseIn(tokens) : undefined);
    at += phrase?.length ?? 1;
    if (typeof token === 'object') {
      clauses.push({ kind: 'size', readings: phrase?.readings ?? sizeReadings(token) });
      const next = tokens[at];
      if (typeof next === 'object')
        clauses.push({ kind: 'optional', readings: [reading(pairTerm(token, next), -3)] });
      continue;
    }
    const readings = phrase?.readings ?? wordReadings(language, token, at === tokens.length);
    const wraps = !phrase && !hasSubject && tokens.slice(at).some((later) => typeof later === 'string');
    const isBrand = language.brands.has(
      readings.find(({ terms }) => terms.every(language.postings.count))?.terms.join(' ') ?? '-',
    );
    if (wraps && measureWords.has(token))
      clauses.push({ kind: 'optional', readings: [reading(language.lexicon.termOf(token), -1)] });
    else if (hasSubject || isBrand || (wraps && setWords.has(token)))
      clauses.push({ kind: 'word', readings });
    else {
      clauses.push({ kind: 'subject', readings });
      hasSubject = true;
    }
  }
  return clauses;
}
