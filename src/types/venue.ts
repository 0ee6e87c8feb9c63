/**
 * A location's content after validation: every field that a file may leave out is filled in.
 * "Venue" is the specification's Location; "position" is the device's fix.
 */

export const VENUE_TYPES = ['campus', 'school', 'venue', 'public_building', 'other'] as const;
export const CATEGORY_KEYS = [
  'food',
  'reception',
  'restrooms',
  'meeting_rooms',
  'common_areas',
  'practical_services',
  'security',
  'custom',
] as const;
export const EDGE_KINDS = ['walk', 'stairs', 'lift', 'ramp', 'escalator', 'door'] as const;
export const SHAPE_KINDS = [
  'outline',
  'room',
  'corridor',
  'stairs',
  'lift',
  'escalator',
  'ramp',
  'obstacle',
] as const;
export const NEWS_TYPES = ['news', 'event', 'schedule_change', 'important'] as const;

export type VenueType = (typeof VENUE_TYPES)[number];
export type CategoryKey = (typeof CATEGORY_KEYS)[number];
export type EdgeKind = (typeof EDGE_KINDS)[number];
export type ShapeKind = (typeof SHAPE_KINDS)[number];
export type NewsType = (typeof NEWS_TYPES)[number];

export interface Point {
  lat: number;
  lon: number;
}

/** The picker row: all that is public about a restricted location. */
export interface VenueListing {
  id: string;
  name: string;
  type: VenueType;
  city: string;
  restricted: boolean;
}

export interface Venue extends VenueListing {
  defaultBuildingId: string;
  timezone: string;
  attribution: string | null;
}

export interface Category {
  id: string;
  key: CategoryKey;
  label: string;
  icon: string;
  sortOrder: number;
}

export interface Building {
  id: string;
  name: string;
}

export interface Floor {
  id: string;
  buildingId: string;
  /** Orders the floors of one building. People only ever see `label`. */
  level: number;
  label: string;
  mapLayerRef: string;
}

/** GeoJSON order: longitude, then latitude. */
export type Ring = [number, number][];

export interface PlanFeature {
  type: 'Feature';
  properties: { kind: ShapeKind; spaceId?: string | null };
  geometry:
    { type: 'Polygon'; coordinates: Ring[] } | { type: 'MultiPolygon'; coordinates: Ring[][] };
}

export interface MapLayer {
  type: 'FeatureCollection';
  features: PlanFeature[];
}

export interface OpeningSpan {
  /** 0 is Sunday. */
  day: number;
  open: string;
  close: string;
}

export interface Profile {
  hours: OpeningSpan[] | null;
  description: string | null;
  facilities: string[];
  accessibility: string | null;
  phone: string | null;
  email: string | null;
  instructions: string | null;
  links: { label: string; url: string }[];
}

export interface Space {
  id: string;
  floorId: string;
  name: string;
  categoryId: string | null;
  landmark: string | null;
  point: Point;
  isLandmark: boolean;
  profile: Profile | null;
  /** The number on the door. */
  code: string | null;
  aliases: string[];
  /** Null when the location does not say. */
  accessible: boolean | null;
  isEntrance: boolean;
}

export interface GraphNode {
  id: string;
  floorId: string;
  point: Point;
  spaceId: string | null;
}

export interface GraphEdge {
  id: string;
  from: string;
  to: string;
  lengthM: number;
  kind: EdgeKind;
  accessible: boolean;
  crossFloor: boolean;
  oneWay: boolean;
  closed: boolean;
}

export interface NewsItem {
  id: string;
  categoryId: string;
  type: NewsType;
  title: string;
  body: string;
  /** ISO 8601 with an offset, as is `eventStart`. */
  publishedAt: string;
  eventStart: string | null;
  spaceId: string | null;
  withdrawn: boolean;
}

/** Map content. Never mutated: a new revision is a new object, so indexes key on its identity. */
export interface VenueMap {
  location: Venue;
  categories: Category[];
  buildings: Building[];
  floors: Floor[];
  mapLayers: Record<string, MapLayer>;
  spaces: Space[];
  graphNodes: GraphNode[];
  graphEdges: GraphEdge[];
}

export interface VenueFile extends VenueMap {
  formatVersion: 1;
  newsItems: NewsItem[];
}
