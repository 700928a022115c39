import { localDay, MINUTE_MS, type Clock, type Day } from '@glomera/shared';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useProvided } from './use-provided';

type ZonedClock = Clock & { timeZone: string };

const ClockContext = createContext<ZonedClock | null>(null);
const NowContext = createContext<number | null>(null);
const TodayContext = createContext<Day | null>(null);

interface Props {
  clock: Clock;
  timeZone: string;
  children: ReactNode;
}

export function ClockProvider({ clock, timeZone, children }: Props): ReactNode {
  const [now, setNow] = useState(() => clock.now());
  const zoned = useMemo(() => ({ now: () => clock.now(), timeZone }), [clock, timeZone]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      clearTimeout(timer);
      setNow(clock.now());
      timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
    }
    tick();
    const resumes = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      resumes.remove();
    };
  }, [clock]);

  return (
    <ClockContext value={zoned}>
      <TodayContext value={localDay(now, timeZone)}>
        <NowContext value={now}>{children}</NowContext>
      </TodayContext>
    </ClockContext>
  );
}

/** For handlers, which need the moment of the tap and not of the last render. */
export function useClock(): ZonedClock {
  return useProvided(ClockContext);
}

/** Epoch milliseconds, renewed on each minute and when the app resumes. */
export function useNow(): number {
  return useProvided(NowContext);
}

export function useToday(): Day {
  return useProvided(TodayContext);
}
