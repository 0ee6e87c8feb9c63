import { expect } from '@playwright/test';

import { openLink } from './visitor';

export const labels = (page) => page.getByTestId(/^plan-label-/).filter({ visible: true });

export const label = (page, text) =>
  labels(page).filter({ has: page.getByText(new RegExp(`^${text}(\\s+[A-Z]-\\d+)?$`)) });

export async function openMap(page, query = {}) {
  await openLink(page, { location: 'sample-campus', ...query });
  await expect(labels(page).first()).toBeVisible();
}

/** The shown floor's outline on the screen, once it has held still for some frames. */
export const outline = (page) =>
  page.getByTestId('plan-floor').evaluate(async (path) => {
    const read = () => {
      const { x, y, width, height } = path.getBBox();
      const { a: scale, e, f } = path.getScreenCTM();
      return { x: x * scale + e, y: y * scale + f, width: width * scale, height: height * scale };
    };
    for (let still = 0, last = ''; still < 15; last = JSON.stringify(read())) {
      await new Promise(requestAnimationFrame);
      still = JSON.stringify(read()) === last ? still + 1 : 0;
    }
    return read();
  });

/** The plan grew by a factor between `least` and `most`, and the place under `finger` stayed. */
export function expectZoom(before, after, finger, least, most) {
  const factor = after.width / before.width;
  expect(factor).toBeGreaterThan(least);
  expect(factor).toBeLessThan(most);
  const drift = ['x', 'y'].map(
    (axis) => after[axis] + (finger[axis] - before[axis]) * factor - finger[axis],
  );
  expect(Math.hypot(...drift)).toBeLessThan(12);
}

/** Moves real touches along `fingersAt(share)`, for a share from 0 to 1. */
export async function touch(page, fingersAt) {
  const session = await page.context().newCDPSession(page);
  const send = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const fingers = (share) => fingersAt(share).map((point, id) => ({ ...point, id }));
  await send('touchStart', fingers(0));
  for (let step = 1; step <= 25; step += 1) await send('touchMove', fingers(step / 25));
  await send('touchEnd', []);
}

/** Labels that overlap another, or whose text does not fit the box that was kept for it. */
export const spoiltLabels = (page) =>
  labels(page).evaluateAll((elements) => {
    const meet = (a, b) =>
      a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
    const boxes = elements.map((element) => element.getBoundingClientRect());
    const cut = (text) => text && text.scrollHeight > text.clientHeight + 6;
    return elements
      .filter(
        (element, index) =>
          cut(element.querySelector('[dir]')) ||
          boxes.some((box, other) => other !== index && meet(box, boxes[index])),
      )
      .map((element) => element.textContent);
  });
