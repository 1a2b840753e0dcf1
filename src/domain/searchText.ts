const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Reduces text to the form in which searches compare it: no case, accents or repeated spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('’', "'")
    .replace(/\s+/g, ' ')
    .trim();
}
