import { oneOf } from './fields';
import { isRecord } from './problem';

const words = (list: string): string[] => list.split(/\s+/);

const ID_FIELDS = new Set(
  words('id defaultBuildingId buildingId mapLayerRef floorId categoryId spaceId from to'),
);

const ONE_LINE_FIELDS = new Set(words('name city label code landmark title'));

const fieldName = oneOf([
  ...ID_FIELDS,
  ...words(`formatVersion location categories buildings floors mapLayers spaces graphNodes
    graphEdges newsItems locationId name type city restricted timezone attribution key label icon
    sortOrder level features properties kind geometry coordinates landmark point lat lon isLandmark
    profile code aliases accessible isEntrance hours day open close description facilities
    accessibility phone email instructions links url lengthM crossFloor oneWay closed title body
    publishedAt eventStart withdrawn`),
]);

function tidy(value: unknown, field: string): unknown {
  if (typeof value === 'string') {
    if (ID_FIELDS.has(field)) return value.trim();
    return ONE_LINE_FIELDS.has(field) ? value.replace(/\s+/g, ' ') : value;
  }
  if (field === 'coordinates') return value;
  if (Array.isArray(value)) return value.map((item) => tidy(item, ''));
  if (!isRecord(value)) return value;

  const keysAreIds = field === 'mapLayers';
  const names = Object.keys(value);
  let changed = false;
  const entries = names.map((typed, index): [string, unknown] => {
    const meant = (keysAreIds ? typed.trim() : fieldName.read(typed)) ?? typed;
    // A second spelling of one field keeps its name, and so is reported as unknown.
    const name = meant === typed || names.includes(meant) ? typed : meant;
    names[index] = name;
    const item = tidy(value[typed], keysAreIds ? '' : name);
    changed ||= name !== typed || item !== value[typed];
    return [name, item];
  });
  return changed ? Object.fromEntries(entries) : value;
}

/**
 * Undoes slips that only a file has: spaces round an id, a line break in a name, and `one_way` or
 * `Closed` for a field's name. Ignoring such a field would send visitors the wrong way.
 */
export const tidyFile = (data: unknown): unknown => tidy(data, '');
