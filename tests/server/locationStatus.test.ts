import { readTable, statusOf, tokenFor } from '../support/http';
import { publishVenue, removeVenue } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

test('gives the revision, the location and the size of each list', async () => {
  const { id, file } = await publishedVenue({ attribution: '© Test' });
  expect((await statusOf(id)).body).toEqual({
    state: 'ok',
    revision: expect.any(String),
    updatedAt: expect.any(String),
    location: file.location,
    counts: {
      categories: 3,
      buildings: 1,
      floors: 3,
      mapLayers: 1,
      spaces: 2,
      graphNodes: 3,
      graphEdges: 2,
      newsItems: 1,
    },
  });
});

test('a deleted location is gone, and comes back with a revision that no phone holds', async () => {
  const { id, file, rows } = await publishedVenue();
  const { revision } = (await statusOf(id)).body;
  await removeVenue(id);
  expect(await statusOf(id)).toEqual({ status: 200, body: { state: 'gone' } });
  expect(await rows('graph_edges')).toEqual([]);

  await publishVenue(file);
  const { body } = await statusOf(id);
  expect(body.counts.newsItems).toBe(1);
  expect(body.revision).not.toBe(revision);
});

test('a location that became restricted answers 401 at once', async () => {
  const { id, edit } = await publishedVenue();
  await edit('locations', id, { restricted: true });
  expect(await statusOf(id)).toMatchObject({ status: 401, body: { code: 'PT401' } });
});

test.each([
  ['withdrawn', { withdrawn: true }],
  ['not yet published', { published_at: new Date(Date.now() + 3_600_000) }],
])('news that is %s is neither read nor counted, even when signed in', async (_, change) => {
  for (const restricted of [false, true]) {
    const { id, edit } = await publishedVenue({ restricted });
    const token = restricted ? await tokenFor(id) : undefined;
    expect((await readTable('news_items', id, token)).body).toHaveLength(1);

    await edit('news_items', 'news0', change);
    expect((await readTable('news_items', id, token)).body).toEqual([]);
    expect((await statusOf(id, token)).body.counts.newsItems).toBe(0);
  }
});
