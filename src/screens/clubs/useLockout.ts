import { useEffect, useState } from 'react';

/** Counts down the wait that the server imposes after too many wrong codes. */
export function useLockout() {
  const [endsAt, setEndsAt] = useState(0);
  const [now, setNow] = useState(() => Date.now());
  const isLocked = now < endsAt;

  useEffect(() => {
    if (!isLocked) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isLocked]);

  return {
    isLocked,
    remainingMinutes: Math.ceil((endsAt - now) / 60_000),
    startLockout(durationSec: number) {
      const startedAt = Date.now();
      setNow(startedAt);
      setEndsAt(startedAt + durationSec * 1000);
    },
  };
}
