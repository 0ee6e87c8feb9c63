import { Client } from 'pg';

import {
  claimsOf,
  invoke,
  local,
  readTable,
  request,
  signIn,
  signToken,
  statusOf,
  tokenFor,
} from '../support/http';
import { issueCode } from '../support/operator';
import { publishedVenue } from '../support/smallVenue';

const PICKER_COLUMNS = ['id', 'name', 'type', 'city', 'restricted'];
const DENIED = '42501';

let relations, functions, secret, open;
const tokens = { no: undefined };

/** Everything that the API exposes, so that an object added later is tried too. */
async function readCatalogue() {
  const database = new Client(local.databaseUrl);
  await database.connect();
  ({ rows: relations } = await database.query(`
    select relname as name, has_table_privilege('anon', oid, 'select') as readable, array(
      select attname::text from pg_attribute where attrelid = oid and attnum > 0 and not attisdropped
    ) as columns
    from pg_class where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm', 'f')`));
  ({ rows: functions } = await database.query(`
    select proname as name, coalesce(proargnames[1:pronargs], '{}') as args
    from pg_proc where pronamespace = 'public'::regnamespace`));
  await database.end();
}

beforeAll(async () => {
  await readCatalogue();
  open = await publishedVenue();
  secret = await publishedVenue({ restricted: true });
  tokens["another location's"] = await tokenFor((await publishedVenue({ restricted: true })).id);
  tokens['a revoked'] = await tokenFor(secret.id);
  await issueCode(secret.id, { revokeEarlier: true });
  tokens['its own'] = await tokenFor(secret.id);
  const claims = claimsOf(tokens['its own']);
  tokens['an expired'] = signToken({ ...claims, exp: Math.floor(Date.now() / 1000) - 120 });
  tokens['a forged'] = signToken(claims, 'another-secret-that-is-also-32-characters-long');

  await signIn(secret.id, 'WRONG-CODE');
  await invoke('analytics-ingest', {
    installId: crypto.randomUUID(),
    name: 'location_opened',
    locationId: secret.id,
    at: new Date().toISOString(),
  });
});

const beyondPicker = () => relations.filter(({ name }) => name !== 'locations');

test('every table holds a row of the restricted location, and its token reads the content', async () => {
  expect(beyondPicker().length).toBeGreaterThanOrEqual(11);
  for (const { name, readable } of beyondPicker()) {
    const rows = await secret.rows(name);
    expect([name, rows.length > 0]).toEqual([name, true]);
    const { body } = await readTable(name, secret.id, tokens['its own']);
    expect(body).toEqual(
      readable ? expect.arrayContaining(rows) : expect.objectContaining({ code: DENIED }),
    );
  }
});

test('a token made like the expired and forged ones, but sound, is accepted', async () => {
  expect((await statusOf(secret.id, signToken(claimsOf(tokens['its own'])))).status).toBe(200);
});

describe.each([
  ['no', true],
  ["another location's", true],
  ['a revoked', true],
  ['an expired', false],
  ['a forged', false],
])('with %s token', (kind, reachesDatabase) => {
  const refused = { code: expect.stringMatching(reachesDatabase ? /^(42501|PT401)$/ : /^PGRST30/) };

  test('no table or view yields a row of a restricted location', async () => {
    for (const { name, readable } of beyondPicker()) {
      expect({ name, ...(await readTable(name, secret.id, tokens[kind])) }).toMatchObject(
        readable && reachesDatabase ? { name, status: 200, body: [] } : { name, body: refused },
      );
    }
  });

  test('no function yields anything of it', async () => {
    expect(functions.map(({ name }) => name)).toContain('location_status');
    for (const { name, args } of functions) {
      const body = Object.fromEntries(
        args.map((arg) => [arg, arg === 'location_id' ? secret.id : null]),
      );
      const answer = await request(`rest/v1/rpc/${name}`, { body, token: tokens[kind] });
      expect([name, answer.body]).toMatchObject([name, refused]);
    }
  });

  test('no column beyond the picker row can be selected, filtered on or sorted by', async () => {
    const { columns } = relations.find(({ name }) => name === 'locations');
    const hidden = columns.filter((column) => !PICKER_COLUMNS.includes(column));
    expect(hidden).toContain('timezone');
    const queries = hidden.flatMap((column) => [
      `select=${column}`,
      `select=id&${column}=not.is.null`,
      `select=id&order=${column}`,
    ]);
    for (const query of ['select=*', ...queries]) {
      const answer = await request(`rest/v1/locations?${query}`, { token: tokens[kind] });
      expect([query, answer.body]).toMatchObject([query, refused]);
    }
  });
});

test.each(['no', 'a revoked'])(
  'with %s token, the picker and open locations work',
  async (kind) => {
    const path = `rest/v1/locations?id=eq.${secret.id}&select=${PICKER_COLUMNS}`;
    expect((await request(path, { token: tokens[kind] })).body).toEqual([
      { id: secret.id, name: 'Test Campus', type: 'campus', city: 'Paris', restricted: true },
    ]);
    expect((await readTable('spaces', open.id, tokens[kind])).body).toHaveLength(2);
  },
);

test.each(['no', 'its own'])("with %s token, the app's key can write nothing", async (kind) => {
  const attempts = [
    ...relations.flatMap(({ name }) => {
      const key = name === 'locations' ? 'id' : 'location_id';
      const body = { [key]: secret.id };
      const path = `${name}?${key}=eq.${secret.id}`;
      return [
        ['POST', name, body],
        ['PATCH', path, body],
        ['DELETE', path],
      ];
    }),
    ...functions
      .filter(({ name }) => name !== 'location_status')
      .map(({ name, args }) => [
        'POST',
        `rpc/${name}`,
        Object.fromEntries(args.map((arg) => [arg, null])),
      ]),
  ];
  for (const [method, path, body] of attempts) {
    const answer = await request(`rest/v1/${path}`, { method, body, token: tokens[kind] });
    expect([method, path, answer.body.code]).toEqual([method, path, DENIED]);
  }
});
