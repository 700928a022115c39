import { setImmediate } from 'node:timers/promises';
import type { TestApi } from '@glomera/backend/test';
import type { Dice } from './dice';

interface Event {
  at: number;
  run(): unknown;
}

/** Simulated time, in which one thing happens after another, on the server or on a phone. */
export class Timeline {
  /** What happened, for reading a failure. */
  readonly story: string[] = [];
  private readonly events = new Set<Event>();

  constructor(
    readonly clock: TestApi['clock'],
    private readonly dice: Dice,
  ) {}

  tell(line: string) {
    this.story.push(`${this.clock.instant()} ${line}`);
  }

  after(ms: number, run: Event['run']) {
    const event = { at: this.clock.now() + Math.round(ms), run };
    this.events.add(event);
    return event;
  }

  async pass(ms: number) {
    const end = this.clock.now() + ms;
    for (;;) {
      const [next] = [...this.events].sort((one, other) => one.at - other.at);
      if (!next || next.at > end) return this.clock.advance(end - this.clock.now());
      this.events.delete(next);
      this.clock.advance(Math.max(0, next.at - this.clock.now()));
      await next.run();
    }
  }

  /**
   * Runs the app's code on this timeline's timers and dice, until all of it waits for the network
   * or a timer. It waits for nothing else, so no code of the server runs meanwhile.
   */
  async onPhone<T>(work: () => T): Promise<Awaited<T>> {
    await setImmediate();
    const [real, { random }] = [{ setTimeout, setInterval, clearTimeout, clearInterval }, Math];
    Object.assign(globalThis, this.timers);
    Math.random = this.dice.fraction;
    const result = Promise.resolve().then(work);
    result.catch(() => undefined);
    await new Promise((resolve) => process.nextTick(resolve));
    Object.assign(globalThis, real);
    Math.random = random;
    return await result;
  }

  private readonly timers = {
    setTimeout: (callback, ms = 0) => this.after(ms, () => this.onPhone(() => void callback())),
    setInterval: (callback, ms) => {
      const event = this.after(ms, () => {
        this.events.add(Object.assign(event, { at: this.clock.now() + ms }));
        return this.onPhone(() => void callback());
      });
      return event;
    },
    clearTimeout: (event) => this.events.delete(event),
    clearInterval: (event) => this.events.delete(event),
  };
}
