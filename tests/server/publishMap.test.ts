import { setTimeout as sleep } from 'node:timers/promises';

import { Client } from 'pg';

import { local, signIn, statusOf } from '../support/http';
import { issueCode, publishVenue } from '../support/operator';
import { publishedVenue, smallVenue } from '../support/smallVenue';

test('replaces the map, in the order of the file, and leaves other locations alone', async () => {
  const [{ file, ids, row }, other] = await Promise.all([publishedVenue(), publishedVenue()]);
  const untouched = await other.row('locations');
  file.spaces = [
    { ...file.spaces[0], id: 'new' },
    { ...file.spaces[0], name: 'Renamed' },
  ];
  file.categories = file.categories.filter(({ id }) => id !== 'security');
  file.graphEdges.reverse();
  file.mapLayers = {};
  await publishVenue(file);

  expect(await ids('spaces')).toEqual(['new', 's0']);
  expect(await row('spaces', 's0')).toMatchObject({ name: 'Renamed' });
  expect(await ids('categories')).toEqual(['food', 'custom']);
  expect(await ids('graph_edges')).toEqual(['e1', 'e0']);
  expect(await ids('map_layers')).toEqual([]);
  expect(await other.row('locations')).toEqual(untouched);
});

test('the revision moves when the map changes, and not for news alone', async () => {
  const { file, row } = await publishedVenue();
  const { revision } = await row('locations');
  file.newsItems[0].title = 'Corrected';
  await publishVenue(file);
  expect((await row('locations')).revision).toBe(revision);

  file.graphEdges[1].closed = true;
  await publishVenue(file);
  expect((await row('locations')).revision).not.toBe(revision);
});

test.each([
  ['in the last table', (file) => (file.graphEdges[1].lengthM = -1)],
  ['at commit', (file) => (file.graphEdges[1].to = 'none')],
  ['on a missing list', (file) => delete file.newsItems],
])('a publish that fails %s changes nothing', async (_, spoil) => {
  const { file, rows } = await publishedVenue();
  const stored = () => Promise.all(['locations', 'spaces', 'graph_edges', 'news_items'].map(rows));
  const before = await stored();
  file.location.name = file.spaces[0].name = file.newsItems[0].title = 'Changed';
  spoil(file);

  await expect(publishVenue(file)).rejects.toThrow('Nothing was changed');
  expect(await stored()).toEqual(before);
});

test.each([
  ['locations', '', { city: 'Lyon' }],
  ['categories', 'custom', { label: 'Notices' }],
  ['buildings', 'b', { name: 'Old Hall' }],
  ['floors', 'f0', { label: 'Ground' }],
  ['map_layers', 'f0', { geojson: { type: 'FeatureCollection', features: [] } }],
  ['spaces', 's0', { name: 'Café' }],
  ['graph_nodes', 'n1', { space_id: 's1' }],
  ['graph_edges', 'e1', { closed: true }],
])('a direct edit to %s is undone only with overwrite', async (table, id, change) => {
  const { file, edit, row } = await publishedVenue();
  await edit(table, id, change);
  await expect(publishVenue(file)).rejects.toThrow(`${table}: "${id || file.location.id}"\n`);
  expect(await row(table, id)).toMatchObject(change);

  await publishVenue(file, { overwrite: true });
  expect(await row(table, id)).not.toMatchObject(change);
  await expect(publishVenue(file)).resolves.toMatchObject({ outcome: 'published' });
});

test('rows added and deleted directly count as edits', async () => {
  const { file, add, remove } = await publishedVenue();
  await remove('graph_edges', 'e0');
  await add('categories', { id: 'shops', key: 'custom', label: 'Shops' });
  await expect(publishVenue(file)).rejects.toThrow('categories: "shops"\n  graph_edges: "e0"\n');
});

test('a location restricted directly is not opened by a file that lags behind', async () => {
  const { id, file, edit } = await publishedVenue();
  await edit('locations', id, { restricted: true });
  await expect(publishVenue(file)).rejects.toThrow('--overwrite');
  for (const overwrite of [true, false]) {
    expect(await publishVenue(file, { overwrite })).toMatchObject({ keptRestricted: true });
    expect((await statusOf(id)).status).toBe(401);
  }
});

test('a file opens a location that a file restricted', async () => {
  const { id, file } = await publishedVenue({ restricted: true });
  file.location.restricted = false;
  await publishVenue(file);
  expect((await statusOf(id)).status).toBe(200);
});

test('codes and their sessions outlast a publish', async () => {
  const { id, file } = await publishedVenue({ restricted: true });
  const code = await issueCode(id);
  const { token } = (await signIn(id, code)).body;
  file.spaces[0].name = 'Renamed';
  expect(await publishVenue(file)).toMatchObject({ needsCode: false });
  expect((await statusOf(id, token)).status).toBe(200);
  expect((await signIn(id, code)).status).toBe(200);
});

test('parallel publishes of a new location all succeed, and leave one file whole', async () => {
  const { file, ids, row } = smallVenue();
  const versions = ['a', 'b', 'c', 'd', 'e', 'f'].map((name) => ({
    ...file,
    location: { ...file.location, name },
    spaces: [file.spaces[0], { ...file.spaces[1], id: name }],
    graphEdges: [{ ...file.graphEdges[0], id: name }],
  }));
  await Promise.all(versions.map((version) => publishVenue(version)));

  const { name } = await row('locations');
  expect(await ids('spaces')).toEqual(['s0', name]);
  expect(await ids('graph_edges')).toEqual([name]);
});

/** Starts `second` while `sql` is uncommitted, and commits once `second` is waiting for it. */
async function overlap(sql, values, second) {
  const database = new Client(local.databaseUrl);
  await database.connect();
  try {
    await database.query('begin');
    await database.query(sql, values);
    const result = second().catch((error) => error);
    const waiting = 'select from pg_locks where pg_backend_pid() = any (pg_blocking_pids(pid))';
    while ((await database.query(waiting)).rowCount === 0) await sleep(20);
    await database.query('commit');
    return await result;
  } finally {
    await database.end();
  }
}

test('an edit made during a publish is applied after it, and guarded from the next', async () => {
  const { file, edit, row } = await publishedVenue();
  file.graphEdges[1].lengthM = 4;
  await overlap('select publish_location($1)', [file], () =>
    edit('graph_edges', 'e1', { closed: true }),
  );
  expect(await row('graph_edges', 'e1')).toMatchObject({ length_m: 4, closed: true });
  await expect(publishVenue(file)).rejects.toThrow('graph_edges: "e1"\n');
});

test('a publish started during an edit sees it and refuses', async () => {
  const { id, file } = await publishedVenue();
  const closeAll = 'update graph_edges set closed = true where location_id = $1';
  const refusal = await overlap(closeAll, [id], () => publishVenue(file));
  expect(refusal.message).toContain('graph_edges: "e0", "e1"\n');
});
