import { findSpaces } from '@/features/space-finder/findSpaces';
import { resultMaker } from '@/features/space-finder/spaceResult';
import { translator } from '@/i18n/translator';

import { makeVenue } from './makeVenue';

/** A venue whose spaces may be given by name alone. */
export const venueOf = (spaces, parts = {}) =>
  makeVenue({
    ...parts,
    spaces: spaces.map((space) => (typeof space === 'string' ? { name: space } : space)),
  });

const find = (map, query, request) => findSpaces(map, { query, ...request }, translator.t);

export const namesFound = (map, query, request = {}) =>
  find(map, query, request).map(({ name }) => name);
export const idsFound = (map, query, request = {}) => find(map, query, request).map(({ id }) => id);
export const rowsFound = (map, query, request = {}) =>
  find(map, query, request).map(resultMaker(map, { query, ...request }, translator.t));
