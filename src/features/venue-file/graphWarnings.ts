import { groundFloor, groupBy, spacesById } from '@/features/venue-index/lookups';
import { isBarrier } from '@/features/wayfinding/graph/costs';
import type { GraphEdge, GraphNode, VenueMap } from '@/types/venue';

import { problemWith, quote, type Problem } from './problem';

type Link = [from: string, to: string];
type Links = Map<string, Link[]>;

function linksOf(edges: GraphEdge[], direction: 'forward' | 'backward' | 'either'): Links {
  const links: Link[] = [];
  for (const { from, to, oneWay, closed } of edges) {
    if (closed) continue;
    if (!oneWay || direction !== 'backward') links.push([from, to]);
    if (!oneWay || direction !== 'forward') links.push([to, from]);
  }
  return groupBy(links, ([from]) => from);
}

function flood(links: Links, starts: GraphNode[]): Set<string> {
  const reached = new Set(starts.map(({ id }) => id));
  for (const id of reached) for (const [, to] of links.get(id) ?? []) reached.add(to);
  return reached;
}

/** The graph's separate parts, largest first. */
function partsOf(map: VenueMap): GraphNode[][] {
  const links = linksOf(map.graphEdges, 'either');
  const partOf = new Map<string, string>();
  for (const node of map.graphNodes) {
    if (!partOf.has(node.id)) for (const id of flood(links, [node])) partOf.set(id, node.id);
  }
  const parts = groupBy(map.graphNodes, ({ id }) => partOf.get(id));
  return [...parts.values()].sort((a, b) => b.length - a.length);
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
  const served = new Set(map.graphNodes.map(({ spaceId }) => spaceId));
  return map.spaces
    .filter(({ id }) => !served.has(id))
    .map(({ id }) =>
      problemWith('spaces', id, 'is off the graph: it has no node, so no route leads to it'),
    );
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

function oneWayTraps(map: VenueMap, main: GraphNode[]): Problem[] {
  const missed = (direction: 'forward' | 'backward'): GraphNode[] => {
    const reached = flood(linksOf(map.graphEdges, direction), waysIn(map, main));
    return main.filter(({ id }) => !reached.has(id));
  };
  return [
    ...aboutPart(missed('forward'), 'is cut off by one-way edges, with no way in'),
    ...aboutPart(missed('backward'), 'is cut off by one-way edges, with no way out'),
  ];
}

function floorsBehindSteps(map: VenueMap): Problem[] {
  const links = linksOf(
    map.graphEdges.filter((edge) => !isBarrier(edge)),
    'forward',
  );
  const stepFreeWaysIn = waysIn(map, map.graphNodes).filter(
    ({ spaceId }) => spacesById(map).get(spaceId ?? '')?.accessible !== false,
  );
  const reached = flood(links, stepFreeWaysIn);
  return [...groupBy(map.graphNodes, ({ floorId }) => floorId)]
    .filter(([, nodes]) => !nodes.some(({ id }) => reached.has(id)))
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
