import { publishCorridor, removeCorridors } from '../support/corridorVenue';
import { LimitedStorage } from '../support/LimitedStorage';
import { operatorClient } from '../support/operator';
import { launch } from '../support/phone';

const KEY = 'indoor.preferences';
const row = (state, version = 1) => JSON.stringify({ state, version });

afterAll(removeCorridors);

/** The ids under which one more use of the app is reported. */
async function idsSentBy(app, locationId) {
  const answers = [];
  app.network = ({ pass }) => answers[answers.push(pass()) - 1];
  await app.settle();
  app.requests.length = 0;
  app.recordUsage('location_opened', locationId);
  await app.settle();
  await Promise.all(answers);
  return app.requests.map(({ body }) => JSON.parse(body).installId);
}

test('a later launch erases the events of the first', async () => {
  const id = await publishCorridor();
  const events = async () =>
    (await operatorClient().from('analytics_events').select().eq('location_id', id)).data;
  const app = await launch();
  app.setConsent(true);
  const [installId] = await idsSentBy(app, id);
  expect(await events()).toMatchObject([{ install_id: installId }]);
  expect(await (await app.restart()).eraseUsage()).toBe(true);
  expect(await events()).toEqual([]);
});

test.each([
  ['the store is full', (storage) => (storage.capacity = 0)],
  ['the settings cannot be read', (storage) => storage.unreadable.add(KEY)],
  ['a newer release wrote them', (storage) => storage.rows.set(KEY, row({}, 2))],
])('no event carries an id that is not stored because %s', async (_, spoil) => {
  const storage = new LimitedStorage([[KEY, row({})]]);
  spoil(storage);
  const app = await launch(storage);
  app.setConsent(true);
  expect(await idsSentBy(app, await publishCorridor())).toEqual([]);
});

test('the id that replaces a damaged one is used only once it is stored', async () => {
  const id = await publishCorridor();
  const damaged = row({ analyticsConsent: 'granted', installId: '?' });
  const app = await launch(new LimitedStorage([[KEY, damaged]]));
  expect(await idsSentBy(app, id)).toEqual([]);
  app.usePreferencesStore.setState({ lastLocationId: id });
  const sent = await idsSentBy(app, id);
  expect(sent).toEqual([JSON.parse(app.storage.rows.get(KEY)).state.installId]);
});

test('the id made by an erase is not used if it could not be stored', async () => {
  const app = await launch();
  app.setConsent(true);
  await app.settle();
  app.storage.capacity = 0;
  expect(await app.eraseUsage()).toBe(true);
  expect(await idsSentBy(app, await publishCorridor())).toEqual([]);
});
