/** A `T` that is already serialised, and goes into a reply without being parsed. */
export class JsonText<T> {
  declare private readonly value: T;

  constructor(readonly text: string) {}
}
