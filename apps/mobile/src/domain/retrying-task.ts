import { backoffMs } from './backoff';

/** Background work that runs one round at a time, and again with backoff until a round succeeds. */
export class RetryingTask {
  private latest: Promise<boolean> = Promise.resolve(true);
  private isWaitingToStart = false;
  private isStopped = false;
  private failures = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly work: () => Promise<void>) {}

  /** Asks for a round that starts after this call. Resolves with whether it succeeded. */
  run(): Promise<boolean> {
    if (!this.isWaitingToStart) {
      this.isWaitingToStart = true;
      this.latest = this.latest.then(() => this.round());
    }
    return this.latest;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async round(): Promise<boolean> {
    this.isWaitingToStart = false;
    clearTimeout(this.retryTimer);
    if (this.isStopped) return false;
    try {
      await this.work();
      this.failures = 0;
      return true;
    } catch {
      this.failures += 1;
      if (!this.isStopped)
        this.retryTimer = setTimeout(() => void this.run(), backoffMs(this.failures));
      return false;
    }
  }
}
