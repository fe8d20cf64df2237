import { useEffect, useState } from 'react';

/** The value once it has stayed the same for a while. Until the first has, `initial`. */
export function useSettled<T>(value: T, delayMs: number, initial: T = value): T {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
