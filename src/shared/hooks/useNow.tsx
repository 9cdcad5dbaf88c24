import { getDayPart, toWallClock, type Day, type WallClock } from '@guidetally/domain/calendar';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { usePorts, useRequiredContext } from './useServices';

const CLOCK_POLL_MS = 5000;

const NowContext = createContext<WallClock | null>(null);
const TodayContext = createContext<Day | null>(null);

/** Provides the wall-clock minute, which follows the passing of time and a change of zone. */
export function ClockProvider({ children }: PropsWithChildren) {
  const { getNow, subscribeToForeground } = usePorts();
  const [now, setNow] = useState(() => toWallClock(getNow()));

  useEffect(() => {
    const readClock = () => setNow(toWallClock(getNow()));
    const timer = setInterval(readClock, CLOCK_POLL_MS);
    const unsubscribe = subscribeToForeground(readClock);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [getNow, subscribeToForeground]);

  return (
    <NowContext value={now}>
      <TodayContext value={getDayPart(now)}>{children}</TodayContext>
    </NowContext>
  );
}

export const useNow = () => useRequiredContext(NowContext, 'NowContext');
export const useToday = () => useRequiredContext(TodayContext, 'TodayContext');
