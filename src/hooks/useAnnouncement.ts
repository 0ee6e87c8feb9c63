import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { announce } from '@/services/announce';

/** Reads `text` out whenever it changes on the screen in front, once it has held for `delayMs`. */
export function useAnnouncement(text: string | null, delayMs = 0): void {
  const inFront = useIsFocused();
  useEffect(() => {
    if (!text || !inFront) return undefined;
    const timer = setTimeout(() => announce(text), delayMs);
    return () => clearTimeout(timer);
  }, [text, inFront, delayMs]);
}
