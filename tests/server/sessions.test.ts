import { publishCorridor, removeCorridors } from '../support/corridorVenue';
import { LimitedStorage } from '../support/LimitedStorage';
import { issueCode } from '../support/operator';
import { launch } from '../support/phone';

const EIGHT_DAYS_MS = 8 * 24 * 3_600_000;

let id, code, app;

beforeEach(async () => {
  id = await publishCorridor({ restricted: true });
  code = await issueCode(id);
  app = await launch();
});
afterEach(() => jest.restoreAllMocks());
afterAll(removeCorridors);

test('letter case and stray spaces in a code do not matter', async () => {
  expect(await app.redeemCode(id, ` ${[...code.toLowerCase()].join(' ')}\n`)).toBeNull();
  expect(await app.contact(id)).toBeNull();
});

test.each(['', 'ABCDE', 'A'.repeat(33)])('the code "%s" costs no try', async (typed) => {
  expect(await app.redeemCode(id, typed)).toBe('length');
  expect(app.requests).toEqual([]);
});

test.each([
  ['unreachable', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['server', () => new Response('<html>', { status: 401 })],
  ['server', () => new Response('<html>')],
  ['server', () => Response.json({ message: 'Invalid JWT' }, { status: 401 })],
])('a fault on the way is "%s", not a wrong code', async (refusal, network) => {
  app.network = network;
  expect(await app.redeemCode(id, code)).toBe(refusal);
});

test('failures add up across restarts and a new installId, and the lock is remembered', async () => {
  for (let failures = 0; failures < 5; failures++) {
    expect(await app.redeemCode(id, 'WRONG-CODE')).toBe('wrong_code');
    expect(app.requests[0].body).not.toContain(app.usePreferencesStore.getState().installId);
    app.usePreferencesStore.setState({ installId: crypto.randomUUID() });
    app = await app.restart();
  }
  const [lock] = app.useAccessStore.getState().locks;
  expect((lock.until - Date.now()) / 60_000).toBeCloseTo(10, 0);
  expect(await app.redeemCode(id, code)).toBe('locked');
});

test("a refusal of the picker's check that comes after sign-in leaves the session", async () => {
  await publishCorridor({ restricted: false }, id);
  await app.contact(id);
  await publishCorridor({ restricted: true }, id);
  app.network = async ({ name, pass }) => {
    const response = await pass();
    if (name === 'location_status') await app.redeemCode(id, code);
    return response;
  };
  await app.checkCopiesAgainst([{ id, restricted: true }]);
  expect(app.tokenFor(id)).toEqual(expect.any(String));
});

describe('once signed in', () => {
  let token;
  const stored = () => [...app.storage.rows.values()].join();
  const waitEightDays = () => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + EIGHT_DAYS_MS);

  beforeEach(async () => {
    await app.redeemCode(id, code);
    token = app.tokenFor(id);
    await app.contact(id);
    app.saveNews(id, (await app.shown(id)).news[0]);
    app.rememberSpace(id, 'room');
    app.setJourney(id, { from: null, to: { kind: 'space', spaceId: 'room' }, accessible: false });
    app = await app.restart();
  });

  test('the token is in the keychain alone, and the copy opens offline', async () => {
    expect([...app.keychain.values()].join()).toContain(token);
    expect(stored()).not.toContain(token);
    expect(stored()).toContain('"room"');
    expect((await app.shown(id)).map.spaces).toHaveLength(2);
  });

  test('all that is stored carries a format version', () => {
    // A chunk's version is in the record that names it.
    const rows = [...app.storage.rows, ...app.keychain].filter(([key]) => !key.includes('.chunk.'));
    expect(rows.length).toBeGreaterThan(5);
    for (const [, text] of rows) expect(text).toMatch(/^{"formatVersion":1,|,"version":1}$/);
  });

  test('the token goes to no other location, nor to the picker', async () => {
    await app.contact('sample-campus');
    await app.contact('sample-labs');
    await app.fetchListings();
    expect(app.requests.map(({ bearer }) => bearer)).not.toContain(token);
    expect(app.tokenFor(id)).toBe(token);
  });

  test.each([
    ['sign-out', async () => app.endAccess(id)],
    [
      'a revoked code',
      async () => {
        await issueCode(id, { revokeEarlier: true });
        await app.contact(id);
      },
    ],
    [
      'a token that the server does not accept',
      async () => {
        const [session, ...others] = app.useSessionStore.getState().sessions;
        const forged = { ...session, token: token.replace(/[^.]+$/, 'A'.repeat(43)) };
        app.useSessionStore.setState({ sessions: [forged, ...others] });
        await app.contact(id);
      },
    ],
  ])('%s removes that location alone, and keeps saved news', async (_, end) => {
    const otherId = await publishCorridor({ restricted: true });
    await app.redeemCode(otherId, await issueCode(otherId));
    await app.contact(otherId);

    await end();
    await app.settle();
    expect(await app.shown(id)).toEqual({ map: null, news: null });
    expect(stored()).not.toContain('"room"');
    expect([...app.keychain.values()].join()).not.toContain(token);

    app = await app.restart();
    expect(app.useReadingListStore.getState().entries).toHaveLength(1);
    expect((await app.listCopies()).map((listing) => listing.id)).toEqual([otherId]);
    expect(await app.contact(otherId)).toBeNull();
  });

  test.each([
    ['open', async () => app.endExpiredSessions()],
    ['closed', async () => (app = await app.restart())],
  ])('expiry while the app is %s removes the content with no request', async (_, notice) => {
    waitEightDays();
    await notice();
    await app.settle();
    expect(app.storage.keys('indoor.c')).toEqual([]);
    expect(stored()).not.toContain('"room"');
    expect([app.keychain.size, app.requests.length]).toEqual([0, 0]);
    expect(app.useAccessStore.getState().restrictedIds).toEqual([id]);
    expect(app.useReadingListStore.getState().entries).toHaveLength(1);
  });

  test('a download under way at sign-out stores nothing', async () => {
    await publishCorridor({ restricted: true, room: 'New Library' }, id);
    let statusCalls = 0;
    app.network = async ({ name, pass }) => {
      const answer = Response.json(await (await pass()).json());
      if (name === 'location_status' && ++statusCalls === 2) app.endAccess(id);
      return answer;
    };
    expect(await app.contact(id)).toBe('called off');
    expect(await app.shown(id)).toEqual({ map: null, news: null });
    expect(app.storage.keys('indoor.c')).toEqual([]);
  });

  test('a location that becomes open no longer depends on its session', async () => {
    await publishCorridor({ restricted: false }, id);
    await app.contact(id);
    waitEightDays();
    const { map, news } = await (await app.restart()).shown(id);
    expect(map.spaces).toHaveLength(2);
    expect(news).toHaveLength(1);
  });

  test('a keychain that cannot be read shuts the location, and removes nothing', async () => {
    const locked = new Map([['indoor.session.0', new Error('User interaction is not allowed')]]);
    const early = await launch(new LimitedStorage(app.storage.rows), locked);
    await early.settle();
    expect(early.tokenFor(id)).toBeUndefined();
    expect(early.useAccessStore.getState().restrictedIds).toEqual([id]);
    expect(early.storage.rows).toEqual(app.storage.rows);
  });

  test('a fresh install drops the sessions that the keychain kept', async () => {
    const reinstalled = await launch(new LimitedStorage(), app.keychain);
    expect(reinstalled.tokenFor(id)).toBeUndefined();
    expect(reinstalled.keychain.size).toBe(0);
  });
});
