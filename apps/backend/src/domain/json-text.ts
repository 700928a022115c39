/** A `T` that is already serialised, and goes into a reply without being parsed. */
export class JsonText<T> {
  declare private readonly value: T;

  /** Kept apart, because joining long strings copies them into memory that is slow to free. */
  constructor(readonly parts: readonly string[]) {}

  toBytes(): Buffer {
    const length = this.parts.reduce((sum, part) => sum + Buffer.byteLength(part), 0);
    const bytes = Buffer.allocUnsafe(length);
    let offset = 0;
    for (const part of this.parts) offset += bytes.write(part, offset);
    return bytes;
  }
}

/** A template whose values are JSON already. Nothing is escaped. */
export function jsonText<T>(
  literals: TemplateStringsArray,
  ...values: (JsonText<unknown> | string | number)[]
): JsonText<T> {
  const parts = literals.flatMap((literal, index) => {
    const value = values[index] ?? '';
    return [literal, ...(value instanceof JsonText ? value.parts : [String(value)])];
  });
  return new JsonText(parts);
}

/** An array, from runs of items that are JSON already and have commas between them. */
export function jsonArray<T>(runs: readonly string[]): JsonText<T[]> {
  return new JsonText(['[', ...runs.flatMap((run) => [',', run]).slice(1), ']']);
}
