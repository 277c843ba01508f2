const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['’]/g;

/** Removes case, accents and apostrophes. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase();
}

/** Returns a test for normalized text that contains every word of query. */
export function createSearchMatcher(
  query: string,
): (normalizedText: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/);
  return normalizedText => words.every(word => normalizedText.includes(word));
}
