import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Refusal } from '@/services/accessService';
import {
  dropEndedLocks,
  noteRestricted,
  redeemCode,
  useAccessStore,
  useSessionStore,
} from '@/stores/accessStore';

import { enterVenue } from './entering';

interface Unlock {
  submit: (code: string) => void;
  busy: boolean;
  refusal: Exclude<Refusal['error'], 'locked' | 'not_restricted'> | null;
  clearRefusal: () => void;
  /** Epoch milliseconds, while the form is locked. */
  lockedUntil: number | undefined;
  /** The user is here because their session expired or was refused. */
  ended: boolean;
}

export function useUnlock(locationId: string): Unlock {
  const lockedUntil = useAccessStore(
    ({ locks }) => locks.find((lock) => lock.locationId === locationId)?.until,
  );
  useEffect(() => {
    if (!lockedUntil) return undefined;
    dropEndedLocks();
    const timer = setInterval(dropEndedLocks, 1000);
    return () => clearInterval(timer);
  }, [lockedUntil]);

  const { mutate, data, isPending, reset } = useMutation({
    mutationFn: (code: string) => redeemCode(locationId, code),
    gcTime: 0,
  });

  const onSuccess = (refusal: Refusal['error'] | null): void => {
    if (refusal === 'not_restricted') noteRestricted(locationId, false);
    if (refusal === null || refusal === 'not_restricted') enterVenue(locationId);
  };

  return {
    submit: (code) => {
      if (!isPending && !lockedUntil) mutate(code, { onSuccess });
    },
    busy: isPending,
    refusal: !data || data === 'locked' || data === 'not_restricted' ? null : data,
    clearRefusal: () => {
      if (!isPending) reset();
    },
    lockedUntil,
    ended: useSessionStore(({ lostIds }) => lostIds.includes(locationId)),
  };
}
