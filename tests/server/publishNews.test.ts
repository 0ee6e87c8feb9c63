import { publishVenue } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

const notice = { id: 'direct', category_id: 'custom', type: 'important', title: 'Shut', body: '' };

let venue, file;
beforeEach(async () => {
  venue = await publishedVenue();
  file = venue.file;
});
const stored = () => venue.row('news_items', 'news0');

test("adds and updates the file's news", async () => {
  const [item] = file.newsItems;
  file.newsItems = [
    { ...item, title: 'Corrected', withdrawn: true },
    { ...item, id: 'added' },
  ];
  await publishVenue(file);
  expect(await venue.ids('news_items')).toEqual(['news0', 'added']);
  expect(await stored()).toMatchObject({ title: 'Corrected', withdrawn: true });
});

test.each([false, true])(
  'keeps other news and its categories (overwrite: %s)',
  async (overwrite) => {
    await venue.add('categories', { id: 'works', key: 'custom', label: 'Works' });
    await venue.add('news_items', { ...notice, category_id: 'works' });
    file.newsItems = [];
    file.categories = file.categories.filter(({ id }) => id !== 'custom');
    await publishVenue(file, { overwrite });
    await venue.edit('categories', 'works', { label: 'Building works' });
    await publishVenue(file, { overwrite });

    expect(await venue.ids('news_items')).toEqual(['news0', 'direct']);
    expect(await venue.row('categories', 'custom')).toMatchObject({ label: 'Custom' });
    expect(await venue.row('categories', 'works')).toMatchObject({ label: 'Building works' });
  },
);

test.each([false, true])(
  'a direct withdrawal and correction stay (overwrite: %s)',
  async (overwrite) => {
    await venue.edit('news_items', 'news0', { withdrawn: true, body: 'From the database' });
    await publishVenue(file, { overwrite });
    file.newsItems[0].title = 'From the file';
    await publishVenue(file, { overwrite });
    expect(await stored()).toMatchObject({
      withdrawn: true,
      body: 'From the database',
      title: 'From the file',
    });
  },
);

test('a field changed on both sides needs overwrite', async () => {
  await venue.edit('news_items', 'news0', { title: 'From the database', withdrawn: true });
  file.newsItems[0].title = 'From the file';
  await expect(publishVenue(file)).rejects.toThrow('news_items: "news0"');
  expect(await stored()).toMatchObject({ title: 'From the database' });

  await publishVenue(file, { overwrite: true });
  expect(await stored()).toMatchObject({ title: 'From the file', withdrawn: true });
});

test('the same change on both sides is no clash, however its time is written', async () => {
  await venue.edit('news_items', 'news0', { event_start: '2027-03-01T10:00:00+01:00' });
  file.newsItems[0].eventStart = '2027-03-01T09:00:00.000Z';
  await expect(publishVenue(file)).resolves.toMatchObject({ outcome: 'published' });
});

test('an item deleted directly comes back only when changed in the file, with overwrite', async () => {
  await venue.remove('news_items', 'news0');
  await publishVenue(file, { overwrite: true });
  expect(await stored()).toBeNull();

  file.newsItems[0].title = 'Back';
  await expect(publishVenue(file)).rejects.toThrow('news_items: "news0"');
  await publishVenue(file, { overwrite: true });
  expect(await stored()).toMatchObject({ title: 'Back', body: 'Body 0' });
});

test('a new item does not replace one written directly under the same id', async () => {
  await venue.add('news_items', notice);
  file.newsItems.push({ ...file.newsItems[0], id: notice.id });
  await expect(publishVenue(file)).rejects.toThrow('news_items: "direct"');
});

test('news whose space is removed stays, without its place', async () => {
  const item = { ...file.newsItems[0], spaceId: 's1' };
  await publishVenue({ ...file, newsItems: [item] });
  await venue.add('news_items', { ...notice, space_id: 's0' });

  const published = await publishVenue({ ...file, spaces: [file.spaces[0]], newsItems: [] });
  expect(published.unlinkedNews).toEqual(['news0']);
  expect(await stored()).toMatchObject({ title: 'News 0', space_id: null });
  expect(await venue.row('news_items', 'direct')).toMatchObject({ space_id: 's0' });

  await publishVenue({ ...file, newsItems: [item] });
  expect(await stored()).toMatchObject({ space_id: 's1' });
});
