import { isRecord, problemAt, quote, type Problem } from './problem';

interface Sighting {
  path: PropertyKey[];
  name: string;
  count: number;
}

/** What reading `data` into `venue` left behind: one warning for each field, however often it occurs. */
export function unknownFields(data: unknown, venue: unknown): Problem[] {
  const sightings = new Map<string, Sighting>();
  const path: PropertyKey[] = [];

  function note(name: string, known: string[]): void {
    const key = JSON.stringify([known, name]);
    const sighting = sightings.get(key) ?? { path: [...path], name, count: 0 };
    sighting.count++;
    sightings.set(key, sighting);
  }

  function descend(key: PropertyKey, given: unknown, kept: unknown): void {
    if (typeof given !== 'object') return;
    path.push(key);
    compare(given, kept);
    path.pop();
  }

  function compare(given: unknown, kept: unknown): void {
    if (Array.isArray(given) && Array.isArray(kept)) {
      given.forEach((item, index) => descend(index, item, kept[index]));
    } else if (isRecord(given) && isRecord(kept)) {
      const known = Object.keys(kept);
      for (const name of Object.keys(given)) {
        if (known.includes(name)) descend(name, given[name], kept[name]);
        // The file implies locationId, so leaving it behind loses nothing.
        else if (name !== 'locationId') note(name, known);
      }
    }
  }

  compare(data, venue);
  return Array.from(sightings.values(), ({ path, name, count }) => {
    const others = count > 1 ? `, here and in ${count - 1} more` : '';
    return problemAt(data, path, `has the unknown field ${quote(name)}, which is ignored${others}`);
  });
}
