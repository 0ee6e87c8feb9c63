import { metresBetween } from '@/features/geometry/plane';
import { firstWhere } from '@/features/venue-index/firstWhere';
import type { Point } from '@/types/venue';

interface Placed {
  point: Point;
}

export function southToNorth<T extends Placed>(places: readonly T[]): T[] {
  return places.slice().sort((a, b) => a.point.lat - b.point.lat);
}

/** Walks north, then south, until latitude alone puts the rest too far. Takes `southToNorth` order. */
export function nearest<T extends Placed>(
  places: readonly T[],
  point: Point,
  accept: (place: T) => boolean = () => true,
): T | undefined {
  const start = firstWhere(places, (place) => place.point.lat >= point.lat);
  let best: T | undefined;
  let bestMetres = Infinity;
  for (const step of [1, -1]) {
    for (let at = step > 0 ? start : start - 1; at >= 0 && at < places.length; at += step) {
      const place = places[at]!;
      if (metresBetween(point, { lat: place.point.lat, lon: point.lon }) >= bestMetres) break;
      const metres = metresBetween(point, place.point);
      if (metres < bestMetres && accept(place)) {
        best = place;
        bestMetres = metres;
      }
    }
  }
  return best;
}
