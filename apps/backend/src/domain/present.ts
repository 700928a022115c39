/** Drops the parts that a condition left out. */
export function present<T>(...parts: (T | false | null | undefined | '')[]): T[] {
  return parts.filter((part): part is T => Boolean(part));
}
