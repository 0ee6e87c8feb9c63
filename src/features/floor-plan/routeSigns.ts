import type { TFunction } from 'i18next';

import { buildingName, floorsById } from '@/features/venue-index/lookups';
import type { FloorPoint, RouteStep } from '@/types/route';
import type { EdgeKind, VenueMap } from '@/types/venue';

import { venuePlane } from './floorShapes';
import { signForms } from './labelForms';
import type { Candidate } from './labels';
import { wrapText } from './lettering';

const SIGN_WIDTH = 140;

/** One ride or climb, however many floors it passes, or one way into another building. */
interface Passage {
  kind: EdgeKind;
  stops: FloorPoint[];
}

function passagesOf(steps: RouteStep[]): Passage[] {
  const passages: Passage[] = [];
  let open: Passage | null = null;
  for (const { kind, path, floorChange } of steps) {
    const crossing = path.findIndex(({ floorId }) => floorId !== path[0]!.floorId);
    if (crossing < 0) open = null;
    else if (floorChange && open?.kind === kind) open.stops.push(path[crossing]!);
    else {
      const passage: Passage = { kind, stops: path.slice(crossing - 1, crossing + 1) };
      passages.push(passage);
      open = floorChange ? passage : null;
    }
  }
  return passages;
}

/** Signs where the route leaves the floor, naming where it leads, then where it joins the floor. */
export function routeSigns(
  map: VenueMap,
  steps: RouteStep[],
  floorId: string,
  t: TFunction,
): Candidate[] {
  const floors = floorsById(map);
  const nameOf = (stop: FloorPoint): string => {
    const { buildingId, label } = floors.get(stop.floorId)!;
    const elsewhere = buildingId !== floors.get(floorId)!.buildingId;
    return elsewhere ? buildingName(map, stop.floorId) : label;
  };
  return passagesOf(steps)
    .flatMap(({ kind, stops }, index): Candidate[] => {
      const here = stops.find((stop) => stop.floorId === floorId);
      if (!here) return [];
      const last = stops[stops.length - 1]!;
      const arrives = here === last;
      const text = arrives
        ? t('map.signFrom', { place: nameOf(stops[0]!) })
        : t('map.signTo', { place: nameOf(last) });
      return [
        {
          key: `sign:${index}`,
          at: venuePlane(map).project(here.point),
          rank: arrives ? 0.5 : 0,
          tone: arrives ? 'connector' : 'accent',
          symbol: kind,
          forms: signForms(wrapText(text, 1, SIGN_WIDTH)),
        },
      ];
    })
    .sort((a, b) => a.rank - b.rank);
}
