/** Trims `text`, and replaces each run of whitespace inside it with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
