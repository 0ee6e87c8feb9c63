import type { PlanePoint } from '@/features/geometry/plane';

import { between, distance } from './vectors';

const CELL_M = 12;
const COLUMNS = 1 << 15;
/** Longer than any wall or path: a mistyped coordinate must not cost a continent of cells. */
const LONGEST_SEGMENT_M = 3000;

function cellsAlong(a: PlanePoint, b: PlanePoint, margin: number): number[] {
  const length = distance(a, b);
  if (length > LONGEST_SEGMENT_M) return [];
  if (length > 4 * CELL_M) {
    const middle = between(a, b, 0.5);
    return cellsAlong(a, middle, margin).concat(cellsAlong(middle, b, margin));
  }
  const cells: number[] = [];
  const right = (Math.max(a.x, b.x) + margin) / CELL_M;
  const top = (Math.max(a.y, b.y) + margin) / CELL_M;
  const bottom = Math.floor((Math.min(a.y, b.y) - margin) / CELL_M);
  for (let x = Math.floor((Math.min(a.x, b.x) - margin) / CELL_M); x <= right; x++) {
    for (let y = bottom; y <= top; y++) cells.push(y * COLUMNS + x);
  }
  return cells;
}

/** Finds what lies near a segment without looking at the whole floor. */
export class Grid<T> {
  private readonly cells = new Map<number, T[]>();

  add(item: T, a: PlanePoint, b: PlanePoint = a): void {
    for (const key of cellsAlong(a, b, 0)) {
      const cell = this.cells.get(key);
      if (cell) cell.push(item);
      else this.cells.set(key, [item]);
    }
  }

  /** Everything within `margin` metres of the segment, and some that lie a little further. */
  near(a: PlanePoint, b: PlanePoint, margin: number): T[] {
    const found = new Set<T>();
    for (const key of cellsAlong(a, b, margin)) {
      this.cells.get(key)?.forEach((item) => found.add(item));
    }
    return Array.from(found);
  }
}
