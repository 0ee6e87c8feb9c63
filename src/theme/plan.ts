import { palette } from './tokens';

export const GROUND = '#F2F1ED';

const WALL = '#B9B4A9';

/** `ink` colours icons and names, and keeps a contrast of 4.5 on every fill. None is orange. */
export const tones = {
  food: { fill: '#FAEFCB', ink: '#7D5700' },
  reception: { fill: '#D9EFEF', ink: '#0B6668' },
  restrooms: { fill: '#E7E2F7', ink: '#5F45B0' },
  meeting_rooms: { fill: '#DFEAF6', ink: '#2D5D8F' },
  common_areas: { fill: '#E0EFD8', ink: '#33692B' },
  practical_services: { fill: '#F5E2EE', ink: '#963870' },
  security: { fill: '#F8E0DF', ink: '#A82E33' },
  custom: { fill: '#EFE6DA', ink: '#6F563A' },
  plain: { fill: '#EEEBE4', ink: '#4A4842' },
  connector: { fill: '#DFE4EA', ink: '#505C6D' },
  entrance: { fill: '#EEEBE4', ink: '#15693F' },
  accent: { fill: '#FFE0CE', ink: '#A63A0C' },
} as const;

export type Tone = keyof typeof tones;

/** Widths are screen points at every zoom. */
export interface Paint {
  fill: string;
  stroke: string;
  width: number;
}

export const roomPaint = (tone: Tone): Paint => ({
  fill: tones[tone].fill,
  stroke: WALL,
  width: 1,
});

export const paints = {
  /** Hides the platform's own map, which only Android can turn off. */
  backdrop: { fill: GROUND, stroke: GROUND, width: 1 },
  context: { fill: '#E7E5DF', stroke: '#D6D3CB', width: 1 },
  /** Half of its stroke shows round `floor`, so that outlines which touch share one outer wall. */
  shell: { fill: palette.surface, stroke: '#8F8A7F', width: 3 },
  floor: { fill: palette.surface, stroke: palette.surface, width: 0.5 },
  corridor: { fill: palette.surface, stroke: '#D9D5CC', width: 1 },
  obstacle: { fill: '#E4E1D9', stroke: WALL, width: 1 },
  marked: { fill: 'rgba(252, 90, 3, 0.12)', stroke: palette.accent, width: 1.25 },
  selected: { fill: 'rgba(252, 90, 3, 0.18)', stroke: palette.accent, width: 2 },
  accuracy: { fill: 'rgba(37, 99, 235, 0.1)', stroke: 'rgba(37, 99, 235, 0.35)', width: 1 },
} satisfies Record<string, Paint>;

export interface Pen {
  colour: string;
  width: number;
  dash?: [number, number];
}

export const pens = {
  casing: { colour: palette.surface, width: 12 },
  walked: { colour: '#858B96', width: 4, dash: [6, 5] },
  coming: { colour: '#FD9459', width: 5 },
  current: { colour: palette.accent, width: 9 },
  arrow: { colour: palette.surface, width: 2 },
} satisfies Record<string, Pen>;

export const LABEL_TEXT = { fontSize: 11, lineHeight: 13 } as const;

/** What stands above a label's text. `anchorY` is how far below its top the marked point lies. */
export const marks = {
  none: { width: 0, height: 0, anchorY: 0 },
  /** Stairs, a lift, an escalator or a ramp. */
  tile: { width: 20, height: 20, anchorY: 10 },
  badge: { width: 24, height: 24, anchorY: 12 },
  /** A space of the chosen category. */
  match: { width: 30, height: 30, anchorY: 15 },
  /** The selected space, or the end of the route. */
  pin: { width: 36, height: 48, anchorY: 41 },
  /** Where the route leaves or joins the floor. Its text is inside it. */
  sign: { width: 38, height: 34, anchorY: 34 },
  start: { width: 20, height: 20, anchorY: 10 },
  dot: { width: 22, height: 22, anchorY: 11 },
} as const;

export type Mark = keyof typeof marks;
