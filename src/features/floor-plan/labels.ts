import type { PlanePoint } from '@/features/geometry/plane';
import { LABEL_TEXT, marks, type Mark, type Tone } from '@/theme/plan';
import type { Category, EdgeKind } from '@/types/venue';

import { textWidth } from './lettering';
import { overlap, within, type Bounds } from './shapes';

export type PlanSymbol = Category | EdgeKind | 'entrance' | 'landmark' | 'place' | 'finish';

/** One way to draw a label, in a box of screen points that is centred across its place. */
export interface Form {
  mark: Mark;
  lines: string[];
  width: number;
  height: number;
  /** From the top of the box down to the place. */
  anchorY: number;
  /** The coarsest resolution at which it shows. */
  showsFrom: number;
}

export interface Candidate {
  key: string;
  at: PlanePoint;
  /** Lower ranks are placed first. */
  rank: number;
  tone: Tone;
  symbol: PlanSymbol | null;
  /** Fullest first. */
  forms: Form[];
  /** What a tap on it selects, or the floor that it opens. */
  spaceId?: string;
  floorId?: string;
}

export interface PlacedLabel {
  candidate: Candidate;
  form: Form;
  /** The ground that it covers. */
  box: Bounds;
}

const HALO = 2;
/** Screen points kept free round a label. Connectors keep more, or they would carpet a station. */
const CLEARANCE: Partial<Record<Mark, number>> = { tile: 12, badge: 6 };
const LEAST_CLEARANCE = 2;

export function formOf(mark: Mark, lines: string[] = [], showsFrom = Infinity): Form {
  const { width, height, anchorY } = marks[mark];
  const across = lines.reduce((widest, line) => Math.max(widest, textWidth(line) + 2 * HALO), 0);
  if (mark === 'sign') return { mark, lines, showsFrom, width: width + across, height, anchorY };
  const down = lines.length * LABEL_TEXT.lineHeight;
  return {
    mark,
    lines,
    showsFrom,
    width: Math.max(width, across),
    height: height + down,
    anchorY: mark === 'none' ? Math.round(down / 2) : anchorY,
  };
}

function boxOf({ x, y }: PlanePoint, form: Form, resolution: number): Bounds {
  const half = (form.width / 2) * resolution;
  const maxY = y + form.anchorY * resolution;
  return { minX: x - half, maxX: x + half, minY: maxY - form.height * resolution, maxY };
}

/** The start and the position are points with no text, and show whatever lies near them. */
export const isPoint = ({ mark }: Form): boolean => mark === 'start' || mark === 'dot';

/** Gives each candidate in `view`, in order, the fullest of its forms that touches no other. */
export function placeLabels(
  candidates: readonly Candidate[],
  view: Bounds,
  resolution: number,
  most: number,
): PlacedLabel[] {
  const placed: PlacedLabel[] = [];
  for (const candidate of candidates) {
    if (placed.length === most) break;
    if (!within(view, candidate.at)) continue;
    for (const form of candidate.forms) {
      if (resolution > form.showsFrom) continue;
      const box = boxOf(candidate.at, form, resolution);
      const clearance = (CLEARANCE[form.mark] ?? LEAST_CLEARANCE) * resolution;
      if (!isPoint(form) && placed.some((other) => overlap(box, other.box, clearance))) continue;
      placed.push({ candidate, form, box });
      break;
    }
  }
  return placed;
}
