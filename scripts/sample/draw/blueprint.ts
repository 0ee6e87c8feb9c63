import type { Category, NewsItem, Profile, Space, Venue } from '@/types/venue';

/** Metres east and north of the location's origin. */
export type XY = [x: number, y: number];

export type Room = Partial<Omit<Space, 'floorId' | 'point' | 'profile'>> & {
  name: string;
  /** Its share of the bay, beside the other rooms' shares. The default is 1. */
  size?: number;
  /** It also has a door to the room before it in the bay. */
  adjoins?: boolean;
};

/** Fills a bay in place of rooms, and joins the floors that have it. An escalator only goes up. */
export type Shaft = 'stairs' | 'lift' | 'escalator';

/** A strip of rooms beside one straight run of a corridor. With no `from` or `to`, it meets the bend. */
export type Bay = [
  run: number,
  side: 'left' | 'right',
  depth: number,
  along?: { from?: number; to?: number },
];

export interface Corridor {
  /** The centre line. It is a loop if it ends where it began. */
  path: XY[];
  width: number;
  bays?: Record<string, Bay>;
  ramp?: boolean;
}

export interface FloorPlan {
  /** By bay name. A floor has the runs of corridor whose bays it fills. */
  bays: Record<string, Room[] | Shaft>;
  /** Corridors with no rooms, such as a bridge. */
  passages?: Corridor[];
  /** Rectangles that nobody can walk through, from south-west to north-east. */
  obstacles?: { from: XY; to: XY }[];
  /** Spaces with no walls, joined to the nearest corridor. */
  spots?: (Room & { at: XY })[];
  /** Floors the inside of an anticlockwise loop, which is otherwise a void. */
  court?: Room & { inside: Corridor };
}

export interface BuildingPlan {
  id: string;
  name: string;
  /** Starts each door code: "M-" gives M-204. */
  codePrefix: string;
  corridors: Corridor[];
  /** From Level 0 up. */
  floors: FloorPlan[];
}

export interface Blueprint {
  location: Venue;
  categories: Pick<Category, 'id' | 'key' | 'label'>[];
  buildings: BuildingPlan[];
  /** Doors where the corridors of two buildings meet. */
  links?: { between: [string, string]; level: number; at: XY }[];
  /** By space id. */
  profiles?: Record<string, Partial<Profile>>;
  news?: (Omit<NewsItem, 'eventStart' | 'spaceId' | 'withdrawn'> & Partial<NewsItem>)[];
  /** Adds nodes along the corridors, as a survey does. */
  waypointEveryM?: number;
}
