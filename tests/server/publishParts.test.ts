import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { call } from '../../scripts/venue/connection';
import { PART_CHARACTERS, splitForUpload } from '../../scripts/venue/uploadParts';
import { local } from '../support/http';
import { operatorClient, publishVenue } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

const database = new Client(local.databaseUrl);
beforeAll(() => database.connect());
afterAll(() => database.end());

let venue, large;
beforeEach(async () => {
  venue = await publishedVenue();
  const profile = { description: 'x'.repeat(PART_CHARACTERS) };
  const spaces = ['s0', 'b', 'a'].map((id) => ({ ...venue.file.spaces[0], id, profile }));
  large = { ...venue.file, spaces };
});

const onOwnParts = async (statement) =>
  (await database.query(`${statement} where location_id = $1`, [venue.id])).rowCount;
const partsHeld = () => onOwnParts('select from private.upload_parts');
afterEach(() => onOwnParts('delete from private.upload_parts'));

test('a list sent in parts keeps its order, and the same file again keeps the revision', async () => {
  expect(splitForUpload(large).parts).toHaveLength(2);
  await publishVenue(large);
  const location = await venue.row('locations');
  await publishVenue(large);
  expect(await venue.ids('spaces')).toEqual(['s0', 'b', 'a']);
  expect(await venue.row('locations')).toEqual(location);
  expect(await partsHeld()).toBe(0);
});

test('a refused publish leaves no parts', async () => {
  await venue.edit('graph_edges', 'e1', { closed: true });
  await expect(publishVenue(large)).rejects.toThrow('--overwrite');
  expect(await partsHeld()).toBe(0);
});

test("a failed publish's parts reach no map, and a later upload clears them", async () => {
  const location = await venue.row('locations');
  await expect(publishVenue({ ...large, floors: [] })).rejects.toThrow('Nothing was changed');
  await publishVenue(venue.file);
  expect(await venue.ids('spaces')).toEqual(['s0', 's1']);
  expect(await venue.row('locations')).toEqual(location);

  const age = "update private.upload_parts set sent_at = now() - interval '25 hours'";
  expect(await onOwnParts(age)).toBe(2);
  await publishVenue(large);
  expect(await partsHeld()).toBe(0);
});

test('a missing part is not taken for a shorter list', async () => {
  const args = { venue: splitForUpload(large).head, parts: [randomUUID()] };
  await expect(call(operatorClient(), 'publish_location', args)).rejects.toThrow('is missing');
  expect(await venue.ids('spaces')).toEqual(['s0', 's1']);
});
