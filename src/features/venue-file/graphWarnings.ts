import { groundFloor, groupBy, spacesById } from '@/features/venue-index/lookups';
import { isBarrier } from '@/features/wayfinding/graph/costs';
import type { GraphNode, VenueMap } from '@/types/venue';

import { flood, type Passable } from './flood';
import { problemWith, quote, type Problem } from './problem';

/** The graph's separate parts, largest first. */
function partsOf(map: VenueMap): GraphNode[][] {
  const parts: GraphNode[][] = [];
  const left = new Set(map.graphNodes);
  for (const node of left) {
    const part = flood(map, [node], () => true);
    for (const member of part) left.delete(member);
    parts.push(part);
  }
  return parts.sort((a, b) => b.length - a.length);
}

function aboutPart(part: GraphNode[], cause: string): Problem[] {
  if (!part[0]) return [];
  const spaces = [...new Set(part.flatMap(({ spaceId }) => spaceId ?? []))];
  const more = spaces.length > 10 ? ` and ${spaces.length - 10} more` : '';
  const message = [
    cause,
    part.length > 1 ? ` (${part.length} nodes in all)` : '',
    spaces.length > 0 ? `; spaces there: ${spaces.slice(0, 10).map(quote).join(', ')}${more}` : '',
  ].join('');
  return [problemWith('graphNodes', part[0].id, message)];
}

function spacesOffGraph(map: VenueMap): Problem[] {
  const doorsOf = groupBy(map.graphNodes, ({ spaceId }) => spaceId);
  return map.spaces.flatMap(({ id, floorId }) => {
    const doors = doorsOf.get(id);
    if (doors?.some((door) => door.floorId === floorId)) return [];
    const cause = doors
      ? `has no node on its floor ${quote(floorId)}, so routes to it end on another`
      : 'is off the graph: it has no node, so no route leads to it';
    return problemWith('spaces', id, cause);
  });
}

/** Where visitors come in: the entrances or, with none marked, the default building's ground floor. */
function waysIn(map: VenueMap, nodes: GraphNode[]): GraphNode[] {
  const entrances = nodes.filter(
    ({ spaceId }) => spaceId && spacesById(map).get(spaceId)?.isEntrance,
  );
  if (entrances.length > 0) return entrances;
  const groundId = groundFloor(map, map.location.defaultBuildingId)?.id;
  const onGround = nodes.filter(({ floorId }) => floorId === groundId);
  return onGround.length > 0 ? onGround : nodes.slice(0, 1);
}

const withTheFlow: Passable = ({ oneWay }, isForward) => isForward || !oneWay;
const againstTheFlow: Passable = ({ oneWay }, isForward) => !isForward || !oneWay;

function oneWayTraps(map: VenueMap, main: GraphNode[]): Problem[] {
  const missed = (passable: Passable): GraphNode[] => {
    const reached = new Set(flood(map, waysIn(map, main), passable));
    return main.filter((node) => !reached.has(node));
  };
  return [
    ...aboutPart(missed(withTheFlow), 'is cut off by one-way edges, with no way in'),
    ...aboutPart(missed(againstTheFlow), 'is cut off by one-way edges, with no way out'),
  ];
}

function floorsBehindSteps(map: VenueMap): Problem[] {
  const starts = waysIn(map, map.graphNodes).filter(({ spaceId }) => {
    const space = spacesById(map).get(spaceId ?? '');
    return !(space?.isEntrance && space.accessible === false);
  });
  const reached = new Set(
    flood(map, starts, (edge, isForward) => withTheFlow(edge, isForward) && !isBarrier(edge)),
  );
  return [...groupBy(map.graphNodes, ({ floorId }) => floorId)]
    .filter(([, nodes]) => !nodes.some((node) => reached.has(node)))
    .map(([floorId]) => problemWith('floors', floorId, 'has no step-free way in'));
}

/** Places that a visitor could look for and get no route to, or no step-free one. */
export function graphWarnings(map: VenueMap): Problem[] {
  const [main = [], ...others] = partsOf(map);
  return [
    ...spacesOffGraph(map),
    ...others.flatMap((part) => aboutPart(part, 'is cut off from the rest of the graph')),
    ...oneWayTraps(map, main),
    ...floorsBehindSteps(map),
  ];
}
