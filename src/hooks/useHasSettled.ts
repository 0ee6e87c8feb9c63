import { useEffect, useState } from 'react';

/** Whether `value` has stayed the same for `delayMs`. */
export function useHasSettled(value: string, delayMs: number): boolean {
  const [settled, settle] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => settle(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled === value;
}
