/**
 * A location as a series of small slices: a head, then the plans, spaces, nodes and edges. Each can
 * be written between two frames, and read without the others.
 */
import type { VenueMap } from '@/types/venue';

import { runsOf } from './columns';
import * as lists from './packLists';

const SLICE_ROWS = 1000;

type LongList = 'spaces' | 'graphNodes' | 'graphEdges';

interface Head extends Omit<VenueMap, 'mapLayers' | LongList> {
  layerRefs: string[];
  /** How many slices each list takes. */
  lengths: Record<LongList, number>;
}

export function* packMap(map: VenueMap): Generator<unknown> {
  const { location, categories, buildings, floors, mapLayers } = map;
  const spaces = runsOf(map.spaces, SLICE_ROWS);
  const nodes = runsOf(map.graphNodes, SLICE_ROWS);
  const edges = runsOf(map.graphEdges, SLICE_ROWS);
  const layerRefs = Object.keys(mapLayers);
  const lengths = { spaces: spaces.length, graphNodes: nodes.length, graphEdges: edges.length };
  yield { location, categories, buildings, floors, layerRefs, lengths } satisfies Head;

  for (const ref of layerRefs) yield lists.packLayer(mapLayers[ref]!);
  for (const run of spaces) yield lists.packSpaces(run);
  const nodeRows = new Map<string, number>();
  for (const run of nodes) {
    for (const { id } of run) nodeRows.set(id, nodeRows.size);
    yield lists.packNodes(run);
  }
  for (const run of edges) yield lists.packEdges(run, nodeRows);
}

function onFirstUse(holder: object, field: string, unpack: () => object): void {
  let value: object | undefined;
  Object.defineProperty(holder, field, { enumerable: true, get: () => (value ??= unpack()) });
}

/** The first map needs neither the graph nor most plans, so they are unpacked when first read. */
export function unpackMap(slices: (() => unknown)[]): VenueMap {
  let taken = 0;
  const take = (count: number) => slices.slice(taken, (taken += count)) as (<T>() => T)[];

  const { layerRefs, lengths, ...shortLists } = take(1)[0]!<Head>();
  const mapLayers = {};
  take(layerRefs.length).forEach((read, layer) =>
    onFirstUse(mapLayers, layerRefs[layer]!, () => lists.unpackLayer(read())),
  );
  const spaces = take(lengths.spaces).flatMap((read) => lists.unpackSpaces(read()));
  const map = { ...shortLists, mapLayers, spaces } as VenueMap;

  const [nodes, edges] = [take(lengths.graphNodes), take(lengths.graphEdges)];
  onFirstUse(map, 'graphNodes', () => nodes.flatMap((read) => lists.unpackNodes(read())));
  onFirstUse(map, 'graphEdges', () =>
    edges.flatMap((read) => lists.unpackEdges(read(), map.graphNodes)),
  );
  return map;
}
