import { translator } from '@/i18n/translator';

import { listingFinder } from './listingFinder';

const listings = [
  { id: 'ten', name: 'Hall 10', city: 'Köln', type: 'venue' },
  { id: 'two', name: 'Hall 2', city: 'Köln', type: 'venue' },
  { id: 'mary', name: 'St. Mary’s', city: 'Saint-Étienne', type: 'school' },
  { id: 'station', name: '新宿駅', city: '', type: 'public_building' },
];

test.each([
  ['', ['mary', 'two', 'ten', 'station']],
  ['  KOLN  hall ', ['two', 'ten']],
  ["st mary's", ['mary']],
  ['marys', ['mary']],
  ['saint etienne', ['mary']],
  ['saint-etienne', ['mary']],
  ['school', ['mary']],
  ['新宿', ['station']],
  ['hall paris', []],
])('"%s" lists %j, with the kept location first', (query, ids) => {
  const find = listingFinder(listings, new Set(['mary']), translator.t);
  expect(find(query).map(({ id }) => id)).toEqual(ids);
});
