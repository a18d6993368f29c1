import { useEffect, useState } from 'react';

/** Returns the whole seconds left until `deadlineMs`, and re-renders every second until that is 0. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    let timer = setTimeout(function updateTime() {
      setNowMs(Date.now());
      if (Date.now() < deadlineMs) timer = setTimeout(updateTime, 1_000);
    });
    return () => clearTimeout(timer);
  }, [deadlineMs]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / 1_000));
}
