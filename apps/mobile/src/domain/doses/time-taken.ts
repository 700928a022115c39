import {
  dueInstant,
  localDay,
  problem,
  toInstant,
  typedTime,
  type Clock,
  type Day,
  type Instant,
} from '@glomera/shared';
import { z } from 'zod';

/** A typed time that has already passed: today's if it can be, or else on `earlierDay`. */
export function typedPastTime(
  earlierDay: Day,
  clock: Clock & { timeZone: string },
): z.ZodType<Instant, string> {
  return typedTime.transform((time, context) => {
    const passed = [localDay(clock.now(), clock.timeZone), earlierDay]
      .map((day) => dueInstant(day, time, clock.timeZone))
      .find((at) => at <= toInstant(clock.now()));
    if (!passed) context.addIssue({ code: 'custom', message: problem('future_time') });
    return passed ?? z.NEVER;
  });
}
