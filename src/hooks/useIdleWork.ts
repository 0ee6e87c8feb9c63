import { useEffect } from 'react';

import type { Steps } from '@/features/venue-index/inSteps';

/** Half a frame. */
const SLICE_MS = 8;

/** Starts `work` after `delayMs` and does it in slices, with touches and frames in between. */
export function useIdleWork(work: () => Steps<unknown>, delayMs: number): void {
  useEffect(() => {
    const steps = work();
    let timer = setTimeout(function slice() {
      const end = performance.now() + SLICE_MS;
      do {
        if (steps.next().done) return;
      } while (performance.now() < end);
      timer = setTimeout(slice, 0);
    }, delayMs);
    return () => clearTimeout(timer);
  }, [work, delayMs]);
}
