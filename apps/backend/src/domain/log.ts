/** Takes fixed words only, so that nothing a user typed can reach a log. */
export abstract class Log {
  abstract failure(what: string, error?: unknown): void;
}
