import type { VenueFile } from '@/types/venue';

/** Small enough for any project to parse, large enough that a surveyed building is one request. */
export const PART_CHARACTERS = 1_000_000;

/** The arguments of the database's `upload_part`. */
interface UploadPart {
  location_id: string;
  list: string;
  items_before: number;
  items: object;
}

/** Consecutive runs of items, each about one part long. There is always a first. */
function runsOf<T>(items: T[]): { start: number; run: T[] }[] {
  const starts = [0];
  let characters = 0;
  items.forEach((item, index) => {
    if (characters >= PART_CHARACTERS) {
      starts.push(index);
      characters = 0;
    }
    characters += JSON.stringify(item).length;
  });
  return starts.map((start, index) => ({ start, run: items.slice(start, starts[index + 1]) }));
}

/** The venue with its long lists cut short, and the parts that continue them. */
export function splitForUpload(venue: VenueFile): { head: VenueFile; parts: UploadPart[] } {
  const parts: UploadPart[] = [];
  function cut<T, L extends object>(list: keyof VenueFile, items: T[], pack: (run: T[]) => L): L {
    const [first, ...rest] = runsOf(items);
    for (const { start, run } of rest) {
      parts.push({ location_id: venue.location.id, list, items_before: start, items: pack(run) });
    }
    return pack(first!.run);
  }
  const head = {
    ...venue,
    mapLayers: cut('mapLayers', Object.entries(venue.mapLayers), (run) => Object.fromEntries(run)),
    spaces: cut('spaces', venue.spaces, (run) => run),
    graphNodes: cut('graphNodes', venue.graphNodes, (run) => run),
    graphEdges: cut('graphEdges', venue.graphEdges, (run) => run),
  };
  return { head, parts };
}
