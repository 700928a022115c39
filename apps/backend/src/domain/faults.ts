const OUTAGE_CODE = /^(E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|\w+UNREACH)|(08|53|57)\w{3})$/;
// The driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable$/;

export type Fault = Error & { code?: unknown };

export function rootCause(error: unknown): Fault {
  if (!(error instanceof Error)) return new Error('Something other than an error was thrown');
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Whether the database was out of reach, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  const { code, message } = rootCause(error);
  return OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(message);
}
