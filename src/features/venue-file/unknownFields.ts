import { isRecord, problemAt, quote, type Problem } from './problem';

interface Sighting {
  path: PropertyKey[];
  name: string;
  meant: string | undefined;
  count: number;
}

const fold = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, '');

/** What reading `data` into `venue` left behind: one warning for each field, however often it occurs. */
export function unknownFields(data: unknown, venue: unknown): Problem[] {
  const sightings = new Map<string, Sighting>();
  const path: PropertyKey[] = [];

  function note(name: string, known: string[]): void {
    const key = JSON.stringify([known, name]);
    const meant = known.find((field) => fold(field) === fold(name));
    const sighting = sightings.get(key) ?? { path: [...path], name, meant, count: 0 };
    sighting.count++;
    sightings.set(key, sighting);
  }

  function descend(key: PropertyKey, given: unknown, kept: unknown): void {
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
  return Array.from(sightings.values(), ({ path, name, meant, count }) => {
    const others = count > 1 ? `, here and in ${count - 1} more` : '';
    const hint = meant ? `; did you mean ${quote(meant)}?` : '';
    return problemAt(
      data,
      path,
      `has the unknown field ${quote(name)}, which is ignored${others}${hint}`,
    );
  });
}
