const WORD_PATTERN = /[a-zà-ž]+/g;

/** In English, German, French, Spanish, Portuguese, Italian, Dutch, Swedish, Danish and Norwegian. */
const WORDS_BY_LETTER = {
  n: ['north', 'nord', 'norte', 'noord', 'norr'],
  s: ['south', 'süd', 'sud', 'sur', 'sul', 'zuid', 'syd'],
  e: ['east', 'ost', 'est', 'este', 'leste', 'oost', 'öst', 'øst', 'ö', 'ø'],
  w: ['west', 'ouest', 'oeste', 'ovest', 'väst', 'vest'],
};

const LETTER_BY_WORD = new Map(
  Object.entries(WORDS_BY_LETTER).flatMap(([letter, words]) =>
    words.map(word => [word, letter]),
  ),
);

/** The words for north and south that belong only to languages in which `O` means west. */
const ROMANCE_WORDS = ['norte', 'sud', 'sur', 'sul'];

/** Replaces each direction word with `n`, `s`, `e` or `w`. */
export function abbreviateDirections(lowerCaseText: string): string {
  return lowerCaseText.replace(
    WORD_PATTERN,
    word => LETTER_BY_WORD.get(word) ?? word,
  );
}

export function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** True if `text` has the letter `O`, and another word suggests that it is not the German east. */
export function hasAmbiguousDirection(text: string): boolean {
  const words = listWords(text);
  return (
    words.includes('o') && words.some(word => ROMANCE_WORDS.includes(word))
  );
}
