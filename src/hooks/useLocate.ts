import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { floorName } from '@/features/journey/endpoints';
import { knownFloorId, placeDot, type Dot } from '@/features/positioning/dot';
import { announce } from '@/services/announce';
import { ask, notify } from '@/stores/noticeStore';
import { stateFloor, updateAccess, usePositionStore } from '@/stores/positionStore';

import { useVenueMap } from './useVenueMap';

/** The first fixes of a watch are coarse, so they get time to sharpen. */
const PATIENCE_MS = 8000;

interface Locator {
  seeking: boolean;
  locate: () => Promise<void>;
}

/** Gets what the dot lacks (permission, a floor, a fix), or tells the visitor why it cannot. */
export function useLocate(shownFloorId: string, onLocated: (dot: Dot) => void): Locator {
  const { t } = useTranslation();
  const map = useVenueMap();
  const [seeking, setSeeking] = useState(false);

  function settle(lastTry: boolean): void {
    const dot = placeDot(map, usePositionStore.getState(), Date.now());
    const waits = !dot.ok && !lastTry && dot.failure !== 'elsewhere';
    setSeeking(waits);
    if (dot.ok) {
      announce(t('journey.locate.found', { floor: floorName(map, dot.value.floorId, t) }));
      onLocated(dot.value);
    } else if (!waits && dot.failure !== 'noFloor') notify(t(`journey.locate.${dot.failure}`));
  }

  const tryAgain = useEffectEvent(settle);
  useEffect(() => {
    if (!seeking) return undefined;
    const unsubscribe = usePositionStore.subscribe(() => tryAgain(false));
    const timer = setTimeout(() => tryAgain(true), PATIENCE_MS);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [seeking]);

  async function locate(): Promise<void> {
    // Asking a browser again would wait for a fix before answering.
    const granted = usePositionStore.getState().permission === 'granted';
    if (!granted && (await updateAccess('ask')).permission !== 'granted') return;
    const floorId = knownFloorId(map, usePositionStore.getState().statedFloor, Date.now());
    if (floorId === shownFloorId) return settle(false);

    const answer = (label: string, statedId: string) => ({
      label,
      onPress() {
        stateFloor(map.location.id, statedId);
        settle(false);
      },
    });
    const answers = [answer(t('journey.locate.thisFloor'), shownFloorId)];
    if (floorId !== null) {
      answers.push(
        answer(t('journey.locate.stillOn', { floor: floorName(map, floorId, t) }), floorId),
      );
    }
    ask({
      title: t('journey.locate.whichFloor'),
      body: t('journey.locate.whyFloor', { floor: floorName(map, shownFloorId, t) }),
      answers,
    });
  }

  return { seeking, locate };
}
