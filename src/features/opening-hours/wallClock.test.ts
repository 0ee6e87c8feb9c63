import fc from 'fast-check';

import { wallClock } from './wallClock';

const zone = fc.constantFrom('UTC', 'Europe/Paris', 'America/St_Johns', 'Pacific/Chatham');
const between = (min, max) =>
  fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });

test('agrees with Intl', () => {
  fc.assert(
    fc.property(between('2000', '2040'), zone, (instant, timeZone) => {
      const shown = instant.toLocaleString('sv', { timeZone }).replace(' ', 'T');
      expect(wallClock(instant, timeZone).toISOString().slice(0, 19)).toBe(shown);
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('the date that other systems write for "none" is still a date', () => {
  expect(wallClock(new Date('0001-01-01T00:00Z'), 'America/New_York').getTime()).not.toBeNaN();
});
