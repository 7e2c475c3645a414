import { distance } from 'fastest-levenshtein';

const EXACT_SCORE = 1;
/** A lower score means a typo. */
export const PREFIX_SCORE = 0.85;
const ONE_TYPO_SCORE = 0.65;
const TYPO_IN_PREFIX_SCORE = 0.5;
const TWO_TYPOS_SCORE = 0.45;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TYPO_IN_PREFIX = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;

const SYNONYM_GROUPS = [
  ['point', 'pt'],
  ['fort', 'ft'],
  ['saint', 'st'],
  ['mount', 'mt'],
  ['harbor', 'harbour'],
  ['lighthouse', 'light'],
  ['center', 'centre'],
];

/** Other ways to type a part of a locality such as "San Francisco, CA". */
const LOCALITY_ALIASES = new Map([
  ['BC', 'British Columbia'],
  ['CA', 'California'],
  ['LA', 'Louisiana'],
  ['OR', 'Oregon'],
  ['TX', 'Texas'],
  ['WA', 'Washington'],
  ['Los Angeles', 'LA'],
  ['San Francisco', 'SF'],
]);

/** Splits text into lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Returns the words of `locality` and of its aliases. */
export function getLocalityWords(locality: string): string[] {
  return locality.split(', ').flatMap((part) => splitWords(`${part} ${LOCALITY_ALIASES.get(part) ?? ''}`));
}

/** Returns `word` and its other spellings. */
export function getSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [word];
}

/** Returns a function that scores a word against `typedWord`, from 0 (no match) to 1 (equal). */
export function createWordScorer(typedWord: string): (word: string) => number {
  const { length } = typedWord;
  // Levenshtein distance counts two swapped letters as two edits, but they are one typo.
  const transpositions = new Set(
    Array.from(typedWord.slice(1), (letter, index) =>
      [typedWord.slice(0, index), letter, typedWord[index], typedWord.slice(index + 2)].join(''),
    ),
  );
  const hasOneTypo = (word: string): boolean =>
    Math.abs(word.length - length) <= 1 && (transpositions.has(word) || distance(typedWord, word) === 1);

  return (word) => {
    if (word === typedWord) return EXACT_SCORE;
    if (word.startsWith(typedWord)) return PREFIX_SCORE;
    if (length >= MIN_LENGTH_FOR_ONE_TYPO && hasOneTypo(word)) return ONE_TYPO_SCORE;
    if (
      length >= MIN_LENGTH_FOR_TYPO_IN_PREFIX &&
      word.length > length &&
      hasOneTypo(word.slice(0, length))
    ) {
      return TYPO_IN_PREFIX_SCORE;
    }
    const canHaveTwoTypos = length >= MIN_LENGTH_FOR_TWO_TYPOS && Math.abs(word.length - length) <= 2;
    return canHaveTwoTypos && distance(typedWord, word) === 2 ? TWO_TYPOS_SCORE : 0;
  };
}
