import { useEffect, useState } from 'react';

const TICK_MS = 5000;

/** The time, kept fresh so that the arrival time slips while the vehicle stands still. */
export function useClock(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
