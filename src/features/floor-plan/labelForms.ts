import { LABEL_TEXT, marks, type Mark } from '@/theme/plan';

import { textWidth } from './lettering';

/** Where the text lies, seen from the place that it names. */
export type Side = 'below' | 'right' | 'left' | 'above';

/** One way to draw a label, in a box of screen points. */
export interface Form {
  mark: Mark;
  lines: string[];
  side: Side;
  width: number;
  height: number;
  /** From the top left of the box to the place. */
  anchorX: number;
  anchorY: number;
  /** The coarsest resolution at which it shows. */
  showsFrom: number;
}

const HALO = 2;
/** How near the end of a sign its tail may stand. */
const TAIL_INSET = 16;

/** Even, so that a centred label lies on whole points. */
function widthOf(lines: string[]): number {
  const widest = lines.reduce((most, line) => Math.max(most, textWidth(line) + 2 * HALO), 0);
  return 2 * Math.ceil(widest / 2);
}

/** A mark with its text below it. */
export function formOf(mark: Mark, lines: string[] = [], showsFrom = Infinity): Form {
  const width = Math.max(marks[mark].width, widthOf(lines));
  const down = lines.length * LABEL_TEXT.lineHeight;
  return {
    mark,
    lines,
    side: 'below',
    width,
    height: marks[mark].height + down,
    anchorX: width / 2,
    anchorY: mark === 'none' ? Math.round(down / 2) : marks[mark].anchorY,
    showsFrom,
  };
}

/** A round or square mark with its text on each side in turn. */
export function formsAround(mark: Mark, lines: string[], showsFrom = Infinity): Form[] {
  const below = formOf(mark, lines, showsFrom);
  const radius = marks[mark].width / 2;
  const width = 2 * radius + widthOf(lines);
  const anchorY = Math.max(radius, Math.ceil((lines.length * LABEL_TEXT.lineHeight) / 2));
  const beside = { ...below, width, height: 2 * anchorY, anchorY };
  return [
    below,
    { ...beside, side: 'right', anchorX: radius },
    { ...beside, side: 'left', anchorX: width - radius },
    { ...below, side: 'above', anchorY: below.height - radius },
  ];
}

/** A sign above its place or hanging under it, with its tail at the middle or at either end. */
export function signForms(lines: string[]): Form[] {
  const { height } = marks.sign;
  const width = marks.sign.width + widthOf(lines);
  const sign = { mark: 'sign', lines, width, height, showsFrom: Infinity } as const;
  return [width / 2, TAIL_INSET, width - TAIL_INSET].flatMap((anchorX): Form[] => [
    { ...sign, anchorX, side: 'above', anchorY: height },
    { ...sign, anchorX, side: 'below', anchorY: 0 },
  ]);
}

/** The start and the position are points with no text, and show whatever lies near them. */
export const isPoint = ({ mark }: Form): boolean => mark === 'start' || mark === 'dot';
