/** A name as it is searched and sorted: case, accents and the dots of «ё» don't matter. */
export function searchKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A name matches if its key holds each of these, in any order. */
export function searchWords(typed: string): string[] {
  return searchKey(typed)
    .split(/[\s,]+/)
    .filter(Boolean);
}

export function nameMatcher(typed: string): (name: string) => boolean {
  const words = searchWords(typed);
  return (name) => words.every((word) => searchKey(name).includes(word));
}
