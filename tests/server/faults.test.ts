import { publishCorridor, removeCorridors } from '../support/corridorVenue';
import { launch } from '../support/phone';

const NODES = 2100;

let id, otherId, before, oldContent;

const userData = (app) => [app.usePreferencesStore.getState(), app.useReadingListStore.getState()];
const roomName = async (app, locationId = id) => (await app.shown(locationId)).map.spaces[1].name;

// Each test starts from a device that holds the old copy, while the server has a newer one.
beforeAll(async () => {
  id = await publishCorridor({ nodes: NODES });
  otherId = await publishCorridor({ room: 'Other Room' });
  const app = await launch();
  await app.contact(id);
  app.saveNews(id, (await app.shown(id)).news[0]);
  app.usePreferencesStore.setState({ accessibleDefault: true, analyticsConsent: 'denied' });
  before = app;
  oldContent = await (await app.restart()).shown(id);
  await publishCorridor({ nodes: NODES, room: 'New Library' }, id);
});
afterAll(removeCorridors);

async function expectNothingLost(app) {
  expect((await app.shown(id)).map).toEqual(oldContent.map);
  const restarted = await app.restart();
  const { map, news } = await restarted.shown(id);
  expect(map).toEqual(oldContent.map);
  expect(news).toHaveLength(1);
  expect(userData(restarted)).toEqual(userData(before));
}

test('a connection cut at any page loses nothing', async () => {
  const whole = await before.restart();
  expect(await whole.contact(id)).toBeNull();
  expect(whole.requests.length).toBeGreaterThan(12);

  for (let allowed = 0; allowed < whole.requests.length; allowed++) {
    const app = await before.restart();
    app.network = ({ pass }) =>
      app.requests.length > allowed ? Promise.reject(new TypeError('Failed to fetch')) : pass();
    expect(await app.contact(id)).toBe('unreachable');
    await expectNothingLost(app);
  }
});

describe('a download that was cut', () => {
  async function cutAtSecondEdgePage(locationId) {
    const app = await launch();
    let edgePages = 0;
    app.network = ({ name, pass }) =>
      name === 'graph_edges' && ++edgePages === 2 ? Promise.reject(new TypeError('Cut')) : pass();
    expect(await app.contact(locationId)).toBe('unreachable');
    app.requests.length = 0;
    return app;
  }

  test('carries on from the page where it stopped', async () => {
    const app = await cutAtSecondEdgePage(id);
    expect(await app.contact(id)).toBeNull();
    expect(app.requests.filter(({ name }) => name === 'graph_edges')).toHaveLength(2);
    expect((await app.shown(id)).map.graphEdges).toEqual(oldContent.map.graphEdges);
  });

  test('keeps no page from before a later publish', async () => {
    const cutId = await publishCorridor({ nodes: 1100 });
    const app = await cutAtSecondEdgePage(cutId);
    await publishCorridor({ nodes: 2001 }, cutId);
    expect(await app.contact(cutId)).toBeNull();
    const lengths = (await app.shown(cutId)).map.graphEdges.map(({ lengthM }) => lengthM);
    expect(lengths).toEqual(Array(2000).fill(0.02));
  });
});

test.each([
  [
    'a request that hangs',
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  ],
  [
    "a body that never ends and ignores the abort, as in Expo's fetch on Android,",
    () => Object.assign(new Response(), { text: () => new Promise(() => {}) }),
  ],
])('%s is given up after 10 s, once, and loses nothing', async (_, network) => {
  const app = await before.restart();
  await app.shown(id);
  app.network = network;
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const contact = app.contact(id);
  await jest.advanceTimersByTimeAsync(9_999);
  const abortedEarly = app.requests[0].signal.aborted;
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();

  expect(abortedEarly).toBe(false);
  expect(await contact).toBe('unreachable');
  expect(app.requests).toHaveLength(1);
  await expectNothingLost(app);
});

const portal = (status) => () =>
  new Response('<html>Accept our terms</html>', {
    status,
    headers: { 'content-type': 'text/html' },
  });

describe.each([
  ['a 500', () => Response.json({ message: 'Internal error' }, { status: 500 })],
  ["a captive portal's page", portal(200)],
  ["a captive portal's 401", portal(401)],
  ["a gateway's 401", () => Response.json({ message: 'Invalid API key' }, { status: 401 })],
  ['an empty list', () => Response.json([])],
  ['an empty body', () => new Response('')],
  ['half an answer', () => new Response('[{"id":"n0","ordi')],
])('%s', (_, answer) => {
  test.each(['location_status', 'graph_edges', 'map_layers'])(
    'in place of %s and the news loses nothing',
    async (faulty) => {
      const app = await before.restart();
      app.network = ({ name, pass }) => ([faulty, 'news_items'].includes(name) ? answer() : pass());
      expect(await app.contact(id)).toBe('server');
      expect((await app.shown(id)).news).toEqual(oldContent.news);
      await expectNothingLost(app);
    },
  );
});

describe('a publish during the download', () => {
  async function overtaken(times) {
    const racedId = await publishCorridor();
    const app = await before.restart();
    await app.contact(racedId);
    await publishCorridor({ room: 'Draft 0' }, racedId);
    let publishes = 0;
    app.network = async ({ name, pass }) => {
      if (name === 'graph_edges' && publishes++ < times) {
        await publishCorridor({ nodes: 3 + publishes, room: `Draft ${publishes}` }, racedId);
      }
      return pass();
    };
    const failure = await app.contact(racedId);
    const restarted = await app.restart();
    expect(userData(restarted)).toEqual(userData(before));
    const { spaces, graphNodes, graphEdges } = (await restarted.shown(racedId)).map;
    return [failure, spaces[1].name, graphNodes.length, graphEdges.length];
  }

  test('starts it again, and gives the new map unmixed', async () => {
    expect(await overtaken(1)).toEqual([null, 'Draft 1', 4, 3]);
  });

  test('leaves the old copy if it happens every time', async () => {
    expect(await overtaken(Infinity)).toEqual(['server', 'Old Library', 3, 2]);
  });
});

test('an app killed at any write has the old copy or the new one, whole', async () => {
  const rooms = new Set();
  for (let writes = 0, killed = true; killed; writes++) {
    const app = await before.restart();
    app.storage.writesLeft = writes;
    await app.contact(id);
    killed = app.storage.killed;

    const restarted = await app.restart();
    const { map, news } = await restarted.shown(id);
    rooms.add(map.spaces[1].name);
    expect(map.graphEdges).toEqual(oldContent.map.graphEdges);
    expect(news).toHaveLength(1);
    expect(userData(restarted)).toEqual(userData(before));
  }
  expect([...rooms]).toEqual(['Old Library', 'New Library']);
});

test('with a full store the new map works, the user is told once, and the old copy stays', async () => {
  const app = await before.restart();
  app.storage.capacity = app.storage.used + 500;
  expect(await app.contact(id)).toBeNull();
  expect(await roomName(app)).toBe('New Library');
  expect(app.notices()).toEqual([expect.stringContaining('could not be kept for offline use')]);
  app.dismissNotice();
  await app.contact(id);
  expect(app.notices()).toEqual([]);
  await expectNothingLost(await app.restart());
});

test.each([
  ['a changed letter', 'indoor.chunk.', (text) => text.replace(/[a-y]/, 'z')],
  ['a chunk cut short', 'indoor.chunk.', (text) => text.slice(0, 20)],
  ['a missing chunk', 'indoor.chunk.', () => null],
  ['a broken record', 'indoor.copy.', (text) => text.slice(0, 20)],
  ['an unknown format', 'indoor.copy.', (text) => text.replace('Version":1', 'Version":2')],
])('a copy with %s is fetched again and harms nothing else', async (_, prefix, damage) => {
  const first = await before.restart();
  await first.contact(id);
  const { rows } = first.storage;
  const keys = first.storage.keys(prefix);
  await first.contact(otherId);
  for (const key of keys) {
    const damaged = damage(rows.get(key));
    if (damaged === null) rows.delete(key);
    else rows.set(key, damaged);
  }

  const app = await first.restart();
  expect(await app.shown(id)).toEqual({ map: null, news: null });
  expect(await app.contact(id)).toBeNull();
  const restarted = await app.restart();
  expect(await roomName(restarted)).toBe('New Library');
  expect(await roomName(restarted, otherId)).toBe('Other Room');
  expect(userData(restarted)).toEqual(userData(before));
});
