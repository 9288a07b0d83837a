export const MAX_NAME_LENGTH = 40;

export type NameError = 'empty' | 'tooLong';

/** Trims `text` and checks that it has 1 to `MAX_NAME_LENGTH` code points. */
export function parseLocationName(
  text: string,
): { name: string } | { error: NameError } {
  const name = text.trim();
  if (name === '') {
    return { error: 'empty' };
  }
  return Array.from(name).length > MAX_NAME_LENGTH
    ? { error: 'tooLong' }
    : { name };
}
