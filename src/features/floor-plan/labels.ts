import type { PlanePoint } from '@/features/geometry/plane';
import type { Mark, Tone } from '@/theme/plan';
import type { Category, EdgeKind } from '@/types/venue';

import { isPoint, type Form } from './labelForms';
import { boundsOf, cornersOf, crosses, overlap, within, type Bounds } from './shapes';

export type PlanSymbol = Category | EdgeKind | 'entrance' | 'landmark' | 'place' | 'finish';

export interface Candidate {
  key: string;
  at: PlanePoint;
  /** Lower ranks are placed first. Those under 1 were asked for, and show even under a control. */
  rank: number;
  tone: Tone;
  symbol: PlanSymbol | null;
  /** Fullest first. */
  forms: Form[];
  /** Its last form, a bare icon, takes its place before any name does. */
  essential?: boolean;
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

/** What labels keep clear of besides each other, on the ground. */
export interface Clutter {
  /** No label is cut by its edge. */
  screen: Bounds;
  controls: Bounds[];
  route: PlanePoint[][];
}

/** Screen points between two marks of a kind, which would otherwise carpet a station. */
const SPACING: Partial<Record<Mark, number>> = { tile: 10, badge: 5 };
const LEAST_SPACING = 2;

function boxOf({ x, y }: PlanePoint, form: Form, resolution: number): Bounds {
  const minX = x - form.anchorX * resolution;
  const maxY = y + form.anchorY * resolution;
  return {
    minX,
    maxX: minX + form.width * resolution,
    minY: maxY - form.height * resolution,
    maxY,
  };
}

const isWhole = (box: Bounds, { screen, controls }: Clutter): boolean =>
  (!overlap(box, screen) || cornersOf(box).every((corner) => within(screen, corner))) &&
  !controls.some((control) => overlap(box, control));

/** A sign that must lie on the route hides a straight stretch sooner than a turn. */
function sortByTurnsHidden(signs: PlacedLabel[], { route }: Clutter, resolution: number): void {
  const turns = route.flat().map((turn) => boundsOf([turn]));
  const hidden = new Map(
    signs.map((sign) => [
      sign,
      turns.filter((turn) => overlap(sign.box, turn, -resolution)).length,
    ]),
  );
  signs.sort((one, other) => hidden.get(one)! - hidden.get(other)!);
}

/** Gives each candidate in `view`, in order, the fullest of its forms that touches nothing else. */
export function placeLabels(
  candidates: readonly Candidate[],
  view: Bounds,
  resolution: number,
  most: number,
  clutter: Clutter = { screen: view, controls: [], route: [] },
): PlacedLabel[] {
  const placed: PlacedLabel[] = [];
  const isFree = ({ candidate, form, box }: PlacedLabel): boolean =>
    isPoint(form) ||
    !placed.some((other) => {
      // The nearest match is the one most likely to touch the visitor's own mark.
      if (form.mark === 'match' && isPoint(other.form)) return false;
      const alike = form.mark === other.form.mark && form.lines.length === 0;
      const spacing = (alike && SPACING[form.mark]) || LEAST_SPACING;
      return other.candidate !== candidate && overlap(box, other.box, spacing * resolution);
    });
  const isSeen = (label: PlacedLabel): boolean => isWhole(label.box, clutter) && isFree(label);
  const isClear = (label: PlacedLabel): boolean =>
    isSeen(label) && !clutter.route.some((line) => crosses(line, label.box));

  function place(candidate: Candidate, forms: Form[]): void {
    const earlier = candidate.essential
      ? placed.findIndex((its) => its.candidate === candidate)
      : -1;
    if (earlier < 0 && placed.length >= most) return;
    const options = forms
      .filter(({ showsFrom }) => resolution <= showsFrom)
      .map((form) => ({ candidate, form, box: boxOf(candidate.at, form, resolution) }));
    if (forms[0]?.mark === 'sign') sortByTurnsHidden(options, clutter, resolution);
    const label =
      options.find(isClear) ??
      (candidate.rank < 1 || candidate.tone === 'accent'
        ? (options.find(isSeen) ?? options.find(isFree))
        : options.find((option) => option.form.lines.length === 0 && isSeen(option)));
    if (label) placed[earlier < 0 ? placed.length : earlier] = label;
  }

  const inView = candidates.filter(({ at }) => within(view, at));
  for (const candidate of inView) {
    if (candidate.rank < 1) place(candidate, candidate.forms);
    else if (candidate.essential) place(candidate, candidate.forms.slice(-1));
  }
  for (const candidate of inView) if (candidate.rank >= 1) place(candidate, candidate.forms);
  return placed;
}
