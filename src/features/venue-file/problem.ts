/** A fault in a location's data, worded for the operator who has to mend it. */
export interface Problem {
  /** The item at fault, such as `space "library"`. */
  item: string;
  message: string;
}

export const ITEM_NOUNS = {
  categories: 'category',
  buildings: 'building',
  floors: 'floor',
  mapLayers: 'map layer',
  spaces: 'space',
  graphNodes: 'node',
  graphEdges: 'edge',
  newsItems: 'news item',
} as const;

export type ListName = keyof typeof ITEM_NOUNS;

export const LIST_NAMES = Object.keys(ITEM_NOUNS) as ListName[];

/** A value as JSON spells it, so that stray spaces show and a message stays on one line. */
export function quote(value: unknown): string {
  const text = typeof value === 'number' ? String(value) : JSON.stringify(value);
  return text.length > 100 ? `${text.slice(0, 100)}…` : text;
}

export function problemWith(list: ListName, id: string, message: string): Problem {
  return { item: `${ITEM_NOUNS[list]} ${quote(id)}`, message };
}

export const describeProblem = ({ item, message }: Problem): string => `${item}: ${message}`;

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const spellPath = (path: PropertyKey[]): string =>
  path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');

/** Names a place in unchecked data by its item's id, which is what an operator can search for. */
export function problemAt(data: unknown, path: PropertyKey[], cause: string): Problem {
  const about = (item: string, depth: number): Problem => ({
    item,
    message: `${spellPath(path.slice(depth))} ${cause}`.trim(),
  });
  const [head, key] = path;
  if (head === 'location') return about('location', 1);
  const list = LIST_NAMES.find((name) => name === head);
  if (!list || key === undefined || !isRecord(data)) return about('file', 0);

  const items = data[list];
  if (!Array.isArray(items)) return about(`${ITEM_NOUNS[list]} ${quote(key)}`, 2);
  const id: unknown = items[Number(key)]?.id;
  return about(`${ITEM_NOUNS[list]} ${id ? quote(id) : `number ${Number(key) + 1}`}`, 2);
}
