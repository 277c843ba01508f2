const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Returns text with no line break opportunity at its spaces and hyphens. */
export function preventLineBreaks(text: string): string {
  return text
    .replaceAll(' ', NO_BREAK_SPACE)
    .replaceAll('-', `-${WORD_JOINER}`);
}
