const SOFT_HYPHEN = '\u00ad';

/** A shorter word fits a card's line, also at 200% text. */
const LONG_WORD = /[А-Яа-яЁё]{14,}/g;
/** The fewest letters on either side of a hyphen. */
const MIN_FRAGMENT_LENGTH = 4;

const VOWEL = '[аеёиоуыэюя]';
const CONSONANT = '[бвгджзклмнпрстфхцчшщ]';
/** Two consonants that start a syllable together, as in «ги-дро». */
const ONSET_CLUSTER = '[бгдкптфх][лр]';
const CODA = `й|${CONSONANT}[ьъ]|(?!${ONSET_CLUSTER})${CONSONANT}`;
const SYLLABLE_END = new RegExp(`${VOWEL}(?:${CODA})?(?=${CONSONANT}+${VOWEL})`, 'gi');

function hyphenateWord(word: string): string {
  return word.replace(SYLLABLE_END, (match: string, index: number) => {
    const breakIndex = index + match.length;
    const fragmentLength = Math.min(breakIndex, word.length - breakIndex);
    return fragmentLength < MIN_FRAGMENT_LENGTH ? match : match + SOFT_HYPHEN;
  });
}

/**
 * Inserts soft hyphens between the syllables of long Russian words in `text`.
 * React Native has no automatic hyphenation on iOS, and breaks an overlong word at any letter.
 */
export function hyphenateLongWords(text: string): string {
  return text.replace(LONG_WORD, hyphenateWord);
}
