import { GROUND, paints, tones } from './plan';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const value = parseInt(hex.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const grounds = [...Object.values(tones), paints.context, paints.obstacle, { fill: GROUND }];

test.each(Object.entries(tones))('%s labels can be read on every fill', (_tone, { ink }) => {
  const contrasts = grounds.map(({ fill }) => (luminance(fill) + 0.05) / (luminance(ink) + 0.05));
  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
