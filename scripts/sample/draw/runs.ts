import type { Bay, Corridor, XY } from './blueprint';

/** One straight stretch of a corridor. Distances are `along` it and to the `left` of its centre. */
export interface Run {
  corridor: Corridor;
  length: number;
  at(along: number, left?: number): XY;
  /** How far along it is nearest to the point. */
  nearest(point: XY): number;
  /** Where a wall at that offset starts and ends, mitred with the runs before and after. */
  extent(left: number): [start: number, end: number];
}

export const distance = (a: XY, b: XY): number => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const neighbours = <T>(items: T[]): [T, T][] =>
  items.slice(1).map((item, index) => [items[index]!, item]);

export function centreOf(corners: XY[]): XY {
  const mean = (axis: 0 | 1): number =>
    corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  return [mean(0), mean(1)];
}

export function runsOf(corridor: Corridor): Run[] {
  const lines = neighbours(corridor.path);
  const headings = lines.map(([a, b]) => Math.atan2(b[1] - a[1], b[0] - a[0]));
  const isLoop = distance(corridor.path[0]!, corridor.path.at(-1)!) === 0;
  const mitreBefore = (index: number): number => {
    if (!isLoop && index % lines.length === 0) return 0;
    return Math.tan((headings[index % lines.length]! - headings.at(index - 1)!) / 2);
  };

  return lines.map(([start, end], index) => {
    const [x, y] = start;
    const length = distance(start, end);
    const dx = (end[0] - x) / length;
    const dy = (end[1] - y) / length;
    return {
      corridor,
      length,
      at: (along, left = 0) => [x + dx * along - dy * left, y + dy * along + dx * left],
      nearest: (point) => Math.min(length, Math.max(0, (point[0] - x) * dx + (point[1] - y) * dy)),
      extent: (left) => [left * mitreBefore(index), length - left * mitreBefore(index + 1)],
    };
  });
}

/** The four corners between two offsets, anticlockwise. An end that is not given is mitred. */
export function strip(run: Run, offsets: [number, number], from?: number, to?: number): XY[] {
  const wall = (left: number): XY[] => {
    const [start, end] = run.extent(left);
    return [run.at(from ?? start, left), run.at(to ?? end, left)];
  };
  return [...wall(Math.min(...offsets)), ...wall(Math.max(...offsets)).reverse()];
}

/** Moves each side of an anticlockwise ring inwards, or outwards if `metres` is negative. */
export const inset = (ring: XY[], metres: number): XY[] =>
  runsOf({ path: [...ring, ring[0]!], width: 0 }).map((run) =>
    run.at(run.extent(metres)[0], metres),
  );

export interface Cell {
  corners: XY[];
  /** Each door's place along the run, and the point just inside it. */
  doors: { along: number; inside: XY }[];
}

const TWO_DOORS_FROM_M = 15;
const DOORSTEP_M = 1.5;

/** Divides a bay into one cell for each share. */
export function divide(
  run: Run,
  [, side, depth, { from, to } = {}]: Bay,
  shares: number[],
): Cell[] {
  const offset = (metres: number): number =>
    (side === 'left' ? 1 : -1) * (run.corridor.width / 2 + metres);
  const walls: [number, number] = [offset(0), offset(depth)];
  const start = from ?? Math.max(0, run.extent(offset(depth))[0]);
  const end = to ?? Math.min(run.length, run.extent(offset(depth))[1]);
  const metresPerShare = (end - start) / shares.reduce((sum, share) => sum + share, 0);

  let next = start;
  return shares.map((share, index) => {
    const begins = next;
    const width = share * metresPerShare;
    next += width;
    return {
      corners: strip(
        run,
        walls,
        index === 0 ? from : begins,
        index === shares.length - 1 ? to : next,
      ),
      doors: (width < TWO_DOORS_FROM_M ? [0.5] : [0.2, 0.8]).map((part) => {
        const along = begins + width * part;
        return { along, inside: run.at(along, offset(Math.min(DOORSTEP_M, depth / 2))) };
      }),
    };
  });
}
