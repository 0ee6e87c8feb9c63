import { metresBetween, planeAround } from '@/features/geometry/plane';
import type { EdgeKind, GraphEdge, GraphNode, Point, Profile, Space } from '@/types/venue';

import type { Blueprint, Room, XY } from './blueprint';

const plane = planeAround({ lat: 52.25, lon: -1.05 });

export function toPoint([x, y]: XY): Point {
  const { lat, lon } = plane.unproject({ x, y });
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

export const EMPTY_PROFILE: Profile = {
  hours: null,
  description: null,
  facilities: [],
  accessibility: null,
  phone: null,
  email: null,
  instructions: null,
  links: [],
};

/** Collects the spaces and the graph while the floors are drawn. */
export class Sheet {
  readonly spaces: Space[] = [];
  readonly edges: GraphEdge[] = [];
  readonly nodes = new Map<string, GraphNode>();

  constructor(private readonly profiles: Blueprint['profiles']) {}

  /** The node at that place, which is made on first use. */
  node(floorId: string, at: XY, spaceId: string | null = null): GraphNode {
    // The nudge keeps two roundings of the same half-way value on one side.
    const key = [floorId, ...at.map((metres) => Math.round(metres * 10 + 1e-6))].join();
    const node = this.nodes.get(key) ?? {
      id: `n${this.nodes.size}`,
      floorId,
      point: toPoint(at),
      spaceId,
    };
    node.spaceId ??= spaceId;
    this.nodes.set(key, node);
    return node;
  }

  join(
    from: GraphNode,
    to: GraphNode,
    kind: EdgeKind = 'walk',
    rest: Partial<GraphEdge> = {},
  ): void {
    if (from === to) return;
    this.edges.push({
      id: `e${this.edges.length}`,
      from: from.id,
      to: to.id,
      lengthM: Math.ceil(metresBetween(from.point, to.point) * 100) / 100,
      kind,
      accessible: kind !== 'stairs' && kind !== 'escalator',
      crossFloor: false,
      oneWay: false,
      closed: false,
      ...rest,
    });
  }

  /** Gives the new space's id. */
  space(floorId: string, room: Room, at: XY, code: string | null = null): string {
    const id = room.id ?? (code ?? `${floorId}-${room.name}`).toLowerCase().replace(/\W+/g, '-');
    this.spaces.push({
      id,
      floorId,
      name: room.name,
      categoryId: room.categoryId ?? null,
      landmark: room.landmark ?? null,
      point: toPoint(at),
      isLandmark: room.isLandmark ?? false,
      profile: this.profiles?.[id] ? { ...EMPTY_PROFILE, ...this.profiles[id] } : null,
      code,
      aliases: room.aliases ?? [],
      accessible: room.accessible ?? null,
      isEntrance: room.isEntrance ?? false,
    });
    return id;
  }
}
