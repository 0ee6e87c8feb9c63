import { palette } from './tokens';

export const GROUND = '#ECEEF0';

const WALL = '#ADA698';

/** For whatever lies over the plan. The ring keeps a white control apart from a white corridor. */
export const FLOATING = {
  backgroundColor: palette.surface,
  boxShadow: '0 0 0 1px rgba(17, 17, 17, 0.08), 0 2px 6px rgba(17, 17, 17, 0.12)',
} as const;

/** The strip along the bottom that holds the location's attribution. */
export const CREDIT_HEIGHT = 24;

/** `ink` colours names, with a contrast of 4.5 on every fill; `badge` lies under a white icon. */
export const tones = {
  food: { fill: '#FCEFC4', badge: '#BA8400', ink: '#7D5700' },
  reception: { fill: '#D6F0EE', badge: '#119497', ink: '#0B6668' },
  restrooms: { fill: '#E7E1FA', badge: '#7D5FE0', ink: '#5F45B0' },
  meeting_rooms: { fill: '#DDEAF8', badge: '#4A84BF', ink: '#2D5D8F' },
  common_areas: { fill: '#E0F0D6', badge: '#4C9A41', ink: '#33692B' },
  practical_services: { fill: '#F8E7F0', badge: '#C4619B', ink: '#963870' },
  security: { fill: '#FAE0DF', badge: '#D6454B', ink: '#A82E33' },
  custom: { fill: '#F1E3CF', badge: '#9A774F', ink: '#6F563A' },
  plain: { fill: '#F6F1E7', badge: '#77736A', ink: '#4A4842' },
  connector: { fill: '#DCE3EC', badge: '#505C6D', ink: '#505C6D' },
  entrance: { fill: '#F6F1E7', badge: '#178A50', ink: '#15693F' },
  accent: { fill: '#FFE0CE', badge: palette.accent, ink: '#A63A0C' },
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
  context: { fill: '#DFE2E6', stroke: '#C3C9D0', width: 1 },
  /** Half of its stroke shows round `floor`, so that outlines which touch share one outer wall. */
  shell: { fill: palette.surface, stroke: '#858075', width: 3.5 },
  floor: { fill: palette.surface, stroke: palette.surface, width: 0.5 },
  corridor: { fill: palette.surface, stroke: '#E4E0D8', width: 1 },
  obstacle: { fill: '#E6E0D4', stroke: WALL, width: 1 },
  marked: { fill: 'rgba(255, 224, 206, 0.85)', stroke: palette.accent, width: 1.25 },
  selected: { fill: 'rgba(255, 218, 196, 0.85)', stroke: palette.accent, width: 2 },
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
  badge: { width: 22, height: 22, anchorY: 11 },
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
