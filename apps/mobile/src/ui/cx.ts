/** Joins class names. Two classes that set the same property have no defined winner. */
export function cx(...classes: (string | false | null | undefined)[]): string {
  return classes.filter(Boolean).join(' ');
}
