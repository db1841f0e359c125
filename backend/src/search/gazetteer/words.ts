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

/** Equal for most spellings by ear, such as "edinbrough" and "edinburgh". */
export function soundOf(word: string): string {
  const spoken = word
    .replace(/(ough|urgh)$/, (ending) => (ending === 'urgh' ? 'r' : ''))
    .replace(/ph|(?<=[oa]u)gh(?!t)/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c(?!h)|q/g, 'k');
  return (spoken.slice(0, 1) + spoken.slice(1).replace(/[aeiouyw]|(?<![cst])h/g, '')).replace(
    /(.)\1+/g,
    '$1',
  );
}
