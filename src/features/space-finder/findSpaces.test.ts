import { finish } from '@/features/venue-index/inSteps';
import { translator } from '@/i18n/translator';

import { makeVenue } from '../../../tests/support/makeVenue';
import { searchSteps } from './findSpaces';
import { tieOrder } from './visitor';

test("a newly drawn map does not make the next keystroke sort the visitor's spaces again", () => {
  const map = makeVenue({ spaces: [{ name: 'Library' }, { name: 'Café' }] });
  const visitor = { shownFloorId: 'f0' };
  const order = tieOrder(map, visitor);
  finish(searchSteps(map, translator.t));
  expect(tieOrder(map, visitor)).toBe(order);
});
