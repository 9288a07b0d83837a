/** Precedes each word of a search key, so that a substring search finds word prefixes only. */
export const WORD_START = '_';

/** The letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'a',
  ø: 'o',
  œ: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
};

/** Maps the spellings of a name to one ASCII key: `München` and `muenchen` to `_munchen`. */
export function foldSearchKey(name: string): string {
  return `${WORD_START}${name}`
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z0-9]/g, letter => BASE_LETTERS[letter] ?? WORD_START)
    .replace(/([aou])e/g, '$1')
    .replace(/aa/g, 'a')
    .replace(/_(?:(?:st|ste|sint)(?=_)|sainte?(?=_|$))/g, '_sankt')
    .replace(/_+/g, WORD_START)
    .replace(/_$/, '');
}
