import { at, makeVenue, rectangle } from './makeVenue';
import { operatorClient, publishVenue, removeVenue, uniqueId } from './operator';

const made = [];
afterAll(() => Promise.all(made.map(removeVenue)));

/**
 * A location of the test's own, with something in every list, and its operator's direct access
 * to it. It is removed after the test file.
 */
export function smallVenue(location = {}) {
  const id = location.id ?? uniqueId('server');
  made.push(id);
  const file = makeVenue({
    location: { ...location, id },
    mapLayers: {
      f0: { type: 'FeatureCollection', features: [rectangle('room', 0, 0, 4, 4, 's0')] },
    },
    spaces: [{ categoryId: 'food' }, { categoryId: 'security' }],
    graphNodes: [{ spaceId: 's0' }, { point: at(5, 0) }, { point: at(5, 0), floorId: 'f1' }],
    graphEdges: [
      { from: 'n0', to: 'n1' },
      { from: 'n1', to: 'n2', kind: 'lift' },
    ],
    newsItems: [{}],
  });
  const from = (table) => operatorClient().from(table);
  const own = (table, rowId) =>
    table === 'locations' ? { id } : { location_id: id, ...(rowId && { id: rowId }) };
  const select = (table, rowId) => from(table).select().match(own(table, rowId));
  const run = async (query) => (await query.throwOnError()).data;

  return {
    id,
    file,
    rows: (table) => run(select(table)),
    row: (table, rowId) => run(select(table, rowId).maybeSingle()),
    ids: async (table) => (await run(select(table).order('ordinal'))).map((row) => row.id),
    add: (table, row) => run(from(table).insert({ location_id: id, ...row })),
    edit: (table, rowId, change) => run(from(table).update(change).match(own(table, rowId))),
    remove: (table, rowId) => run(from(table).delete().match(own(table, rowId))),
  };
}

export async function publishedVenue(location) {
  const venue = smallVenue(location);
  await publishVenue(venue.file);
  return venue;
}
