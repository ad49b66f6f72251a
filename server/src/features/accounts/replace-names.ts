const WORD_CHARACTERS = String.raw`\p{L}\p{M}\p{N}`;
const WORD = new RegExp(`[${WORD_CHARACTERS}]+`, 'gu');

/** Replaces each of `fullNames` in `text`, in any letter case and with any punctuation between its words. */
export function replaceNames(text: string, fullNames: string[], replacement: string): string {
  // Longest first, so that "Ana Lee" does not match the start of "Ana Lee-Ortiz".
  const namePatterns = fullNames
    .toSorted((first, second) => second.length - first.length)
    .flatMap((fullName) => fullName.match(WORD)?.join(`[^${WORD_CHARACTERS}]+`) ?? []);
  if (namePatterns.length === 0) return text;

  const pattern = `(?<![${WORD_CHARACTERS}])(?:${namePatterns.join('|')})(?![${WORD_CHARACTERS}])`;
  return text.replace(new RegExp(pattern, 'giu'), replacement);
}
