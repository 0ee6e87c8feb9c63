import type { Plane, PlanePoint } from '@/features/geometry/plane';
import { pens, type Pen } from '@/theme/plan';
import type { RouteStep } from '@/types/route';

import { within, type Bounds } from './shapes';

export interface ShownRoute {
  steps: RouteStep[];
  /** -1 in a preview, and the number of steps on arrival. */
  currentIndex: number;
}

/** Lines of one style, which a renderer may draw as one path. */
export interface Stroke {
  key: keyof typeof pens;
  pen: Pen;
  lines: PlanePoint[][];
}

const ARROW = { spacing: 44, size: 2.6, most: 40 };

const strokeOf = (key: Stroke['key'], lines: PlanePoint[][]): Stroke[] =>
  lines.length > 0 ? [{ key, pen: pens[key], lines }] : [];

/** The unbroken stretches of `steps` that start or end on the floor. */
function linesOn(floorId: string, steps: RouteStep[], { project }: Plane): PlanePoint[][] {
  const lines: PlanePoint[][] = [];
  let line: PlanePoint[] | null = null;
  for (const { path } of steps) {
    for (let index = 1; index < path.length; index += 1) {
      const from = path[index - 1]!;
      const to = path[index]!;
      if (from.floorId !== floorId && to.floorId !== floorId) line = null;
      else if (from.point.lat !== to.point.lat || from.point.lon !== to.point.lon) {
        if (!line) lines.push((line = [project(from.point)]));
        line.push(project(to.point));
      }
    }
  }
  return lines;
}

/** Bottom first. A preview draws the whole route as current. */
export function routeStrokes(route: ShownRoute, floorId: string, plane: Plane): Stroke[] {
  const { steps, currentIndex } = route;
  const [from, to] = currentIndex < 0 ? [0, steps.length] : [currentIndex, currentIndex + 1];
  const part = (key: Stroke['key'], start: number, end?: number): Stroke[] =>
    strokeOf(key, linesOn(floorId, steps.slice(start, end), plane));
  return [
    ...part('walked', 0, from),
    ...part('casing', from),
    ...part('coming', to),
    ...part('current', from, to),
  ];
}

/** Chevrons along the current part of the route, evenly spaced on the screen. */
export function arrowStrokes(strokes: Stroke[], view: Bounds, resolution: number): Stroke[] {
  const spacing = ARROW.spacing * resolution;
  const size = ARROW.size * resolution;
  const arrows: PlanePoint[][] = [];
  for (const line of strokes.find(({ key }) => key === 'current')?.lines ?? []) {
    let ahead = spacing / 2;
    for (let index = 1; index < line.length; index += 1) {
      const from = line[index - 1]!;
      const to = line[index]!;
      const length = Math.hypot(to.x - from.x, to.y - from.y);
      const east = (to.x - from.x) / length;
      const north = (to.y - from.y) / length;
      const offset = (along: number, aside: number): PlanePoint => ({
        x: from.x + east * along - north * aside,
        y: from.y + north * along + east * aside,
      });
      for (; ahead < length; ahead += spacing) {
        const tip = offset(ahead + size / 2, 0);
        if (!within(view, tip)) continue;
        arrows.push([offset(ahead - size / 2, size), tip, offset(ahead - size / 2, -size)]);
      }
      ahead -= length;
    }
  }
  return strokeOf('arrow', arrows.slice(0, ARROW.most));
}
