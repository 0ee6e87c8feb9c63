import { randomBytes } from 'node:crypto';
import * as z from 'zod/mini';

import { generateCampus } from '../../scripts/sample/generateCampus';
import { LimitedStorage } from '../support/LimitedStorage';
import { makeVenue } from '../support/makeVenue';
import { launch } from '../support/phone';

/** Random text does not compress, so its copy takes about that much room. */
const heavyVenue = (id, megabytes) =>
  makeVenue({
    location: { id },
    spaces: [{ name: randomBytes(megabytes * 750_000).toString('base64') }],
  });

const keep = (app, map, revision = 'r') => app.keepMap({ map, revision, updatedAt: Date.now() });
const keptIds = async (app) => (await app.listCopies()).map(({ id }) => id).sort();

describe('offline copies', () => {
  test('a campus of 20,000 spaces is kept, replaced and read back', async () => {
    const campus = generateCampus({ spaces: 20_000, seed: 1 });
    const app = await launch();
    expect(await keep(app, campus, 'first')).toBe(true);
    expect(await keep(app, campus, 'second')).toBe(true);
    const { map, revision } = await (await app.restart()).readMapCopy(campus.location.id);
    expect(revision).toBe('second');
    expect(map.spaces).toHaveLength(campus.spaces.length);
    expect(map.graphEdges.at(-1)).toEqual(campus.graphEdges.at(-1));
  });

  test('the least recently used location makes room', async () => {
    const app = await launch();
    for (const id of ['a', 'b', 'c']) await keep(app, heavyVenue(id, 1.4));
    await app.touchCopy('a');
    expect(await keep(app, heavyVenue('d', 2.2))).toBe(true);
    expect(await keptIds(app)).toEqual(['a', 'c', 'd']);
    expect((await app.readMapCopy('d')).map.spaces[0].name).toHaveLength(2_200_000);
  });

  test('a location that could never fit evicts nothing', async () => {
    const app = await launch();
    await keep(app, heavyVenue('small', 0.1));
    expect(await keep(app, heavyVenue('huge', 6))).toBe(false);
    expect(await keptIds(app)).toEqual(['small']);
  });

  test('a copy may fill the store, and a replacement that cannot lie beside it evicts nothing', async () => {
    const app = await launch();
    await keep(app, heavyVenue('small', 0.1));
    expect(await keep(app, heavyVenue('large', 4.5), 'first')).toBe(true);
    expect(await keep(app, heavyVenue('large', 1), 'second')).toBe(false);
    const items = heavyVenue('large', 1).spaces;
    expect(await app.keepNews('large', { items, updatedAt: Date.now() })).toBe(false);
    expect(await keptIds(app)).toEqual(['large', 'small']);
    expect((await app.readMapCopy('large')).revision).toBe('first');
  });

  test('copies give way to saved news, and come back when there is room', async () => {
    const app = await launch();
    await app.contact('sample-campus');
    app.storage.capacity = app.storage.used;
    app.saveNews('sample-campus', { id: 'notice', title: 'Kept' });
    await app.settle();
    expect(app.storage.rows.get('indoor.readingList')).toContain('Kept');
    expect([await keptIds(app), app.notices()]).toEqual([[], []]);

    app.storage.capacity *= 2;
    await app.contact('sample-campus');
    expect(await keptIds(app)).toEqual(['sample-campus']);
  });
});

describe('a device store', () => {
  const KEY = 'indoor.notes';
  const UNSAVED = [expect.stringContaining('could not be saved')];
  const row = (state, version = 1) => JSON.stringify({ state, version });
  const storageWith = (text) => new LimitedStorage([[KEY, text]]);
  const notesIn = (app) =>
    app.createDeviceStore(
      'notes',
      z.object({ on: z.boolean(), rows: z.array(z.string()) }),
      () => ({
        on: false,
        rows: [],
      }),
    );

  test('has its state at once when it is made after launch, and writes a version', async () => {
    const app = await launch(storageWith(row({ on: true, rows: ['a'] })));
    const notes = notesIn(app);
    expect(notes.getState()).toEqual({ on: true, rows: ['a'] });
    notes.setState({ on: false });
    await app.settle();
    expect(app.storage.rows.get(KEY)).toBe(row({ on: false, rows: ['a'] }));
  });

  test('loses only its damaged field and row', async () => {
    const app = await launch(storageWith(row({ on: 'yes', rows: ['a', 7, 'c'] })));
    expect(notesIn(app).getState()).toEqual({ on: false, rows: ['a', 'c'] });
  });

  test('starts afresh when its text is not JSON', async () => {
    const app = await launch(storageWith('{"sta'));
    notesIn(app).setState({ on: true });
    expect(notesIn(await app.restart()).getState()).toEqual({ on: true, rows: [] });
  });

  test.each([
    ['it could not be read', 1, (storage) => storage.unreadable.add(KEY), 'b'],
    ['a newer release wrote it', 2, () => {}, 'b'],
    ['the store is full', 1, (storage) => (storage.capacity = storage.used), 'longer'],
    ['Android could not read the new row', 1, () => {}, 'é'.repeat(1_100_000)],
  ])('keeps what is stored and says so when %s', async (_, version, spoil, added) => {
    const text = row({ on: true, rows: ['a'] }, version);
    const storage = storageWith(text);
    spoil(storage);
    const app = await launch(storage);
    notesIn(app).setState({ rows: [added] });
    await app.settle();
    expect(storage.rows.get(KEY)).toBe(text);
    expect(app.notices()).toEqual(UNSAVED);
  });
});
