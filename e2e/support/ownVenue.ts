import { test as base } from '@playwright/test';

import { contentVenue } from '../../tests/support/contentVenue';
import { publishVenue, removeVenue, uniqueId } from '../../tests/support/operator';

/** Gives each test the id of a published location that it alone uses. */
export const testWith = (venueNamed) =>
  base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
    location: async ({}, provide) => {
      const id = uniqueId('own');
      await publishVenue(venueNamed(id));
      await provide(id);
      await removeVenue(id);
    },
  });

export const test = testWith(contentVenue);
