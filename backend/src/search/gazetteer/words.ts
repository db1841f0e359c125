export const MAX_WORDS = 12;

const WORD = /[\p{L}\p{N}]{1,30}/gu;
const ACCENTS_AND_APOSTROPHES = /[\p{M}'’‘ʼ`]/gu;

/**
 * The one spelling in which names are indexed and asked for: lower case, with no accents or
 * punctuation. Nothing in a word means anything to SQL or to a text-search query.
 */
export const allWordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replaceAll('&', ' and ')
    .match(WORD) ?? [];

export const wordsOf = (text: string): string[] => allWordsOf(text).slice(0, MAX_WORDS);

/** Equal for "Sea View", "Seaview" and "sea-view". */
export const nameKeyOf = (name: string): string => wordsOf(name).join('');
