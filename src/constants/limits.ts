/** The most items that one location may hold in each list. */
export const VENUE_LIMITS = {
  categories: 200,
  buildings: 500,
  floors: 2_000,
  mapLayers: 2_000,
  spaces: 30_000,
  graphNodes: 150_000,
  graphEdges: 200_000,
  newsItems: 5_000,
} as const;

export const MAX_SHAPES_PER_LAYER = 30_000;
export const MAX_ID_LENGTH = 200;
export const MAX_FILE_MEGABYTES = 200;
