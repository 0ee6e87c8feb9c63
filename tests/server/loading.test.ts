import { VENUE_LIMITS } from '@/constants/limits';
import { readVenue } from '@/features/venue-file/readVenue';

import campus from '../../assets/sample/campus.json';
import { publishCorridor, removeCorridors } from '../support/corridorVenue';
import { operatorClient, removeVenue, uniqueId } from '../support/operator';
import { launch } from '../support/phone';

afterAll(removeCorridors);

const edit = (table, locationId, fields) =>
  operatorClient().from(table).update(fields).eq('location_id', locationId).throwOnError();

test('a loaded location equals the file that was published', async () => {
  const { venue } = readVenue(campus).value;
  const app = await launch();
  expect(await app.contact('sample-campus')).toBeNull();
  expect((await app.shown('sample-campus')).map).toEqual({ ...venue, newsItems: [] });
});

test.each([1000, 300])('over 1,000 nodes load whole with the row cap at %i', async (cap) => {
  const id = await publishCorridor({ nodes: 2001 });
  const app = await launch();
  app.network = async ({ name, pass }) =>
    name === 'location_status'
      ? pass()
      : Response.json((await (await pass()).json()).slice(0, cap));
  expect(await app.contact(id)).toBeNull();
  const { map } = await app.shown(id);
  expect(map.graphNodes.map((node) => node.id)).toEqual(
    Array.from({ length: 2001 }, (_, n) => `n${n}`),
  );
  expect(map.graphEdges).toHaveLength(2000);
});

test('points with many decimals are the same in the download and in its copy', async () => {
  const id = await publishCorridor();
  const app = await launch();
  await app.contact(id);
  const { spaces, graphNodes } = (await app.shown(id)).map;
  expect((await (await app.restart()).shown(id)).map).toMatchObject({ spaces, graphNodes });
});

test('an id stays text in every query and storage key', async () => {
  const id = await publishCorridor({}, uniqueId(`a/b?c=d&e, "f" (g).%20 é`));
  const app = await launch();
  expect(await app.contact(id)).toBeNull();
  expect((await app.fetchListings()).value).toContainEqual(expect.objectContaining({ id }));
  expect((await (await app.restart()).shown(id)).map.location.id).toBe(id);
});

test('a location opens on a phone that lacks its time zone', async () => {
  const app = await launch();
  const formats = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid time zone');
  });
  expect(await app.contact('sample-campus').finally(() => formats.mockRestore())).toBeNull();
  expect((await app.shown('sample-campus')).map.location.timezone).toBe('Europe/London');
});

test('a malformed profile or news row costs only itself', async () => {
  const id = await publishCorridor();
  await edit('spaces', id, { profile: { hours: 'all day' } });
  const added = { location_id: id, category_id: 'custom', type: 'news', title: 'Sound', body: '' };
  await operatorClient().from('news_items').insert(added).throwOnError();
  const app = await launch();
  app.network = async ({ name, pass }) => {
    if (name !== 'news_items') return pass();
    const rows = await (await pass()).json();
    return Response.json(rows.map((row) => (row.id === 'notice' ? { ...row, type: 7 } : row)));
  };
  expect(await app.contact(id)).toBeNull();
  const { map, news } = await app.shown(id);
  expect(map.spaces.map(({ name }) => name)).toEqual(['Main Door', 'Old Library']);
  expect(news.map(({ title }) => title)).toEqual(['Sound']);
});

test.each(['spaces', 'graphNodes', 'graphEdges'])(
  'one too many %s is refused at once',
  async (list) => {
    const app = await launch();
    app.network = async ({ pass }) => {
      const status = await (await pass()).json();
      return Response.json({
        ...status,
        counts: { ...status.counts, [list]: VENUE_LIMITS[list] + 1 },
      });
    };
    expect(await app.contact('sample-campus')).toBe('tooLarge');
    expect(app.requests).toHaveLength(1);
  },
);

test.each([
  ['a malformed edge', { kind: 'teleport' }],
  ['an edge to nowhere', { to: 'missing' }],
])('a map with %s is refused', async (_, fault) => {
  const id = await publishCorridor();
  const app = await launch();
  app.network = async ({ name, pass }) =>
    name === 'graph_edges'
      ? Response.json((await (await pass()).json()).map((row) => ({ ...row, ...fault })))
      : pass();
  expect(await app.contact(id)).toBe('invalid');
  expect(await app.listCopies()).toEqual([]);
});

describe('a location that was loaded before', () => {
  let id, app;
  beforeEach(async () => {
    id = await publishCorridor();
    app = await launch();
    await app.contact(id);
    app = await app.restart();
  });

  test('opens with no request, however old its copy is', async () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2099-01-01'));
    const { map, news } = await app.shown(id).finally(() => now.mockRestore());
    expect([map.spaces[1].name, news[0].title]).toEqual(['Old Library', 'Old Library reopens']);
    expect(app.requests).toEqual([]);
  });

  test('costs one status call and its news while unchanged, and keeps its indexes', async () => {
    const { map } = await app.shown(id);
    await app.contact(id);
    expect(app.requests.map(({ name }) => name)).toEqual(['location_status', 'news_items']);
    expect((await app.shown(id)).map).toBe(map);
  });

  test('takes a new publish on the next contact, and leaves no old chunks', async () => {
    const chunks = app.storage.keys('indoor.chunk.').length;
    await publishCorridor({ room: 'New Library' }, id);
    await app.contact(id);
    expect((await app.shown(id)).map.spaces[1].name).toBe('New Library');
    expect((await (await app.restart()).shown(id)).map.spaces[1].name).toBe('New Library');
    expect(app.storage.keys('indoor.chunk.')).toHaveLength(chunks);
  });

  test('keeps news that comes before the map that replaces an evicted copy', async () => {
    await app.shown(id);
    await app.removeCopy(id);
    await publishCorridor({ room: 'New Library', nodes: 2001 }, id);
    await app.contact(id);
    const { news } = await (await app.restart()).shown(id);
    expect(news).toMatchObject([{ title: 'New Library reopens' }]);
  });

  test('loses its last news item on the next contact after it is withdrawn', async () => {
    await edit('news_items', id, { withdrawn: true });
    expect(await app.contact(id)).toBeNull();
    expect((await app.shown(id)).news).toEqual([]);
    expect((await (await app.restart()).shown(id)).news).toEqual([]);
  });

  test('leaves the device on the next contact after it is deleted', async () => {
    await removeVenue(id);
    expect(await app.contact(id)).toBe('gone');
    expect(await app.shown(id)).toEqual({ map: null, news: null });
    expect(app.storage.keys('indoor.c')).toEqual([]);
  });

  test.each([
    ['is deleted', () => removeVenue(id)],
    ['becomes restricted', () => publishCorridor({ restricted: true }, id)],
  ])('leaves the device unopened when the picker learns that it %s', async (_, change) => {
    await change();
    await app.checkCopiesAgainst((await app.fetchListings()).value);
    expect(await app.listCopies()).toEqual([]);
  });

  test("stays when it is missing from the picker's list but not gone", async () => {
    await app.checkCopiesAgainst([]);
    expect(await app.listCopies()).toHaveLength(1);
  });

  test('needs sign-in on the next contact after it becomes restricted', async () => {
    await publishCorridor({ restricted: true }, id);
    await app.contact(id);
    expect(app.useAccessStore.getState().restrictedIds).toEqual([id]);
    expect(await app.shown(id)).toEqual({ map: null, news: null });
    expect(app.storage.keys('indoor.c')).toEqual([]);
  });
});
