import fc from 'fast-check';

import { openingWeek } from './openingHours';

const span = (day, open, close) => ({ day, open, close });
/** In the week from Sunday 10 January 2027, on a Paris clock. */
const weekAt = (hours, day, time) =>
  openingWeek(hours, 'Europe/Paris', new Date(`2027-01-${10 + day}T${time}+01:00`));

test.each([
  ['Europe/Paris', '2027-01-11T16:30Z', true],
  ['Europe/Paris', '2027-07-12T16:30Z', false],
  ['Asia/Tokyo', '2027-01-11T16:30Z', false],
  ['Asia/Tokyo', '2027-01-10T23:00Z', true],
  ['Asia/Kathmandu', '2027-01-11T02:14Z', false],
  ['Asia/Kathmandu', '2027-01-11T02:15Z', true],
])('Monday 08:00–18:00 in %s at %s is open: %s', (timezone, instant, open) => {
  expect(openingWeek([span(1, '08:00', '18:00')], timezone, new Date(instant)).open).toBe(open);
});

test('a lunch break is closed, and both spans are listed in order', () => {
  const [morning, afternoon] = [span(2, '09:00', '12:00'), span(2, '13:30', '17:00')];
  const { open, days } = weekAt([afternoon, morning], 2, '12:45');
  expect(open).toBe(false);
  expect(days.filter(({ today }) => today)).toEqual([
    { day: 2, today: true, spans: [morning, afternoon] },
  ]);
});

test('weekday hours are closed on Sunday', () => {
  const hours = [1, 2, 3, 4, 5].map((day) => span(day, '08:00', '18:00'));
  expect(weekAt(hours, 0, '12:00').open).toBe(false);
});

test.each([
  [span(5, '20:00', '01:00'), 6, '00:30', true],
  [span(5, '20:00', '01:00'), 5, '00:30', false],
  [span(6, '20:00', '01:00'), 0, '00:30', true],
  [span(1, '08:00', '18:00'), 1, '08:00', true],
  [span(1, '08:00', '18:00'), 1, '17:59:59', true],
  [span(1, '08:00', '18:00'), 1, '18:00', false],
  [span(1, '08:00', '24:00'), 1, '23:59', true],
  [span(1, '08:00', '24:00'), 2, '00:00', false],
  [span(1, '08:00', '00:00'), 1, '23:59', true],
  [span(1, '00:00', '24:00'), 1, '00:00', true],
  [span(1, '09:00', '09:00'), 1, '03:00', true],
  [span(1, '09:00', '09:00'), 2, '03:00', false],
])('%j on day %i at %s is open: %s', (hours, day, time, open) => {
  expect(weekAt([hours], day, time).open).toBe(open);
});

test.each([
  ['2027-03-28T00:59Z', true],
  ['2027-03-28T01:00Z', false],
  ['2027-10-31T00:45Z', false],
  ['2027-10-31T01:15Z', true],
])('a night that ends at 02:30 follows the clocks as they change: %s', (instant, open) => {
  const hours = [span(6, '22:00', '02:30')];
  expect(openingWeek(hours, 'Europe/Paris', new Date(instant)).open).toBe(open);
});

test('agrees with walking the clock from each opening to its close', () => {
  const time = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
  const stretch = fc.tuple(fc.nat(167), fc.integer({ min: 1, max: 23 }));
  fc.assert(
    fc.property(fc.array(stretch), fc.nat(167), (stretches, now) => {
      const hours = stretches.map(([from, length]) =>
        span(Math.floor(from / 24), time(from), time(from + length)),
      );
      const openHours = stretches.flatMap(([from, length]) =>
        Array.from({ length }, (_, step) => (from + step) % 168),
      );
      expect(weekAt(hours, Math.floor(now / 24), time(now)).open).toBe(openHours.includes(now));
    }),
    { seed: 8, numRuns: 300 },
  );
});

test('a zone that the phone lacks gives the hours with no status and no today', () => {
  const hours = [span(1, '08:00', '18:00')];
  const { open, days } = openingWeek(hours, 'Europe/Newtown', new Date('2027-01-11T12:00Z'));
  expect(open).toBeNull();
  expect(days[0]).toEqual({ day: 1, today: false, spans: hours });
});
