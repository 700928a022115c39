/** Resolves when `work` ends, however it ends, or when the time is up. The work carries on. */
export function waitAtMost(ms: number, work: Promise<unknown> | undefined): Promise<void> {
  return new Promise((proceed) => {
    const timer = setTimeout(proceed, ms);
    void Promise.allSettled([work]).then(() => {
      clearTimeout(timer);
      proceed();
    });
  });
}
