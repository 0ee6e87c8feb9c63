import type { VenueMap } from '@/types/venue';

import type { Leg } from '../legs';
import { angleBetween, bearing, distance, seenFrom } from '../vectors';
import { CLOSE_M, DEGREES, SIDESTEP_M, type Corner } from './corners';
import { bearingOver, endOf, markAt, type Line } from './line';
import { nodeRoles, placeOf } from './sights';

/** How far along each way a walker compares them. */
const LOOK_M = { behind: 8, ahead: 20 };
/** Less than this is straight on. */
const LEAST_DEGREES = 15;
/** Two ways that bend within this of each other look equally straight. */
const ALIKE_DEGREES = 5;

/**
 * Adds the places where the walk parts gently from a way that looks as straight. A bend that small
 * or that round is no corner, but a walker who is told nothing there goes wrong.
 * `line` begins `skippedM` into `legs`.
 */
export function withForks(
  map: VenueMap,
  legs: readonly Leg[],
  skippedM: number,
  line: Line,
  corners: readonly Corner[],
): Corner[] {
  const all = [...corners];
  let at = -skippedM;
  let next = 0;
  legs.forEach(({ metres, toNode }, index) => {
    at += metres;
    if (toNode === undefined) return;
    while (all[next] && all[next]!.at <= at) next++;
    const from = Math.max(all[next - 1]?.at ?? 0, at - LOOK_M.behind);
    const to = Math.min(all[next]?.at ?? endOf(line).at, at + LOOK_M.ahead);
    if (at - from <= CLOSE_M || to - at <= CLOSE_M) return;
    const neighbours = nodeRoles(map).neighboursOf(toNode);
    if (neighbours.length < 3) return;

    const [mark, onward] = [markAt(line, at), markAt(line, to)];
    const heading = bearing(markAt(line, from), mark);
    const angle = angleBetween(heading, bearing(mark, onward));
    if (Math.abs(angle) < LEAST_DEGREES) return;

    const tempts = (node: number): boolean => {
      const place = placeOf(map, node);
      if (node === legs[index + 1]?.toNode || distance(mark, place) < CLOSE_M) return false;
      const way = bearing(mark, place);
      return (
        Math.abs(angleBetween(heading, way)) <
          Math.min(Math.abs(angle), DEGREES.slight) + ALIKE_DEGREES &&
        seenFrom(mark, way, onward).right * Math.sign(angle) > SIDESTEP_M.inTheOpen
      );
    };
    if (!neighbours.some(tempts)) return;
    const swing = angleBetween(heading, bearingOver(line, to - CLOSE_M, to) ?? heading);
    const size = Math.max(swing * Math.sign(angle), DEGREES.slight);
    all.splice(next, 0, { ...mark, angle: Math.sign(angle) * size });
  });
  return all;
}
