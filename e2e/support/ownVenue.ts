import { test as base } from '@playwright/test';

import { contentVenue } from '../../tests/support/contentVenue';
import { publishVenue, removeVenue, uniqueId } from '../../tests/support/operator';

/** Gives a test the id of a published `contentVenue` that it alone uses. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
  location: async ({}, provide) => {
    const id = uniqueId('content');
    await publishVenue(contentVenue(id));
    await provide(id);
    await removeVenue(id);
  },
});
