import { expect } from '@playwright/test';

import { closing, removing } from '../tests/support/tower';
import { untilKept } from './support/connection';
import {
  accessibleMode,
  drawn,
  expectFloor,
  expectStep,
  instruction,
  listSteps,
  tap,
  test,
} from './support/journey';
import { announced, button, expectAccessible, openLink, shown } from './support/visitor';

const location = 'sample-campus';
const UPSTAIRS = { from: 'gate', to: 'studio' };

async function setOff(page, nexts = 0) {
  await tap(page, 'Show route');
  for (let taken = 0; taken < nexts; taken++) await tap(page, 'Next');
}

test('acceptance check 4', async ({ page, tower }) => {
  await tower.open(UPSTAIRS);
  await expect(accessibleMode(page)).not.toBeChecked();
  await setOff(page);
  await expectStep(page, '1 of 4');
  await expectFloor(page, 'Level 0');
  for (const [control, floor] of [
    ['Next', 'Level 1'],
    ['Next', 'Level 2'],
    ['Previous', 'Level 1'],
  ]) {
    await tap(page, control);
    await expect(instruction(page, `Take stairs to ${floor}`)).toBeVisible();
    await expectFloor(page, floor);
  }
  await expectAccessible(page);
});

test('acceptance check 5', async ({ page, tower }) => {
  await tower.open(UPSTAIRS);
  await accessibleMode(page).click();
  await setOff(page);
  const steps = (await listSteps(page)).join('\n');
  expect(steps).toContain('Take lift to Level 2');
  expect(steps).not.toMatch(/Take (the )?stairs|Not step-free/);
});

test('acceptance check 6', async ({ page }) => {
  await openLink(page, { location, from: 'main-entrance', to: 'observatory' });
  await accessibleMode(page).click();
  await setOff(page);
  await expect(announced(page)).toContainText(/could not fully avoid stairs.*Step 1 of/s);
  await expect(shown(page, 'could not fully avoid stairs')).toBeVisible();
  await expect(shown(page, 'stairs from Level 2 to Level 3')).toBeVisible();
  await expectAccessible(page);
  const marked = (await listSteps(page)).filter((step) => step.includes('Not step-free'));
  expect(marked).toEqual([expect.stringContaining('Take stairs to Level 3')]);
  await expectAccessible(page);
});

test('each step is announced with the focus on Next, up to the arrival', async ({
  page,
  tower,
}) => {
  await tower.open(UPSTAIRS);
  await setOff(page);
  for (const said of [
    /Step 2 of 4. Take stairs to Level 1.*Up/,
    'Step 3 of 4',
    'Step 4 of 4',
    'You have arrived: Studio',
  ]) {
    await expect(button(page, 'Next')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(announced(page)).toContainText(said);
  }
  await expect(instruction(page, 'You have arrived')).toBeVisible();
  await expect(button(page, 'Done')).toBeFocused();
  await expectAccessible(page);
  await tap(page, 'Done');
  await expect(button(page, 'Starting from Studio')).toBeVisible();
});

test('one tap returns from browsing, and any step can be chosen', async ({ page }) => {
  await openLink(page, { location, from: 'main-entrance', to: 'chemistry-lab' });
  await setOff(page, 1);
  for (const part of ['walked', 'current', 'coming']) {
    await expect(drawn(page, `route-${part}`).first()).toBeAttached();
  }
  await tap(page, /^Level 1, floor 3 of 3/);
  await expectFloor(page, 'Level 1, Science Building');
  await tap(page, 'Back to step');
  await expectFloor(page, 'Level 0, Main Building');
  await tap(page, (await listSteps(page)).at(-1));
  await expect(instruction(page, /Walk .* to Chemistry Lab/)).toBeVisible();
  await expectFloor(page, 'Level 1, Science Building');
});

test('on a small phone, cues below the fold are signalled and can be reached', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLink(page, { location, from: 'main-entrance', to: 'chemistry-lab' });
  await setOff(page);
  const cue = button(page, /^After \d+ m/).nth(1);
  await expect(cue).not.toBeInViewport({ ratio: 1 });
  await tap(page, 'Read on');
  await expect(cue).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Next')).toBeInViewport({ ratio: 1 });
});

test('"I\'m lost" replans to the same destination, and a dead end loses nothing', async ({
  page,
  tower,
}) => {
  await tower.open(UPSTAIRS);
  await setOff(page, 1);
  await tap(page, "I'm lost");
  await tap(page, /^Vault/);
  await expect(shown(page, 'No route between these places.')).toBeVisible();
  await tap(page, 'Back');
  await expectStep(page, '2 of 4');
  await tap(page, "I'm lost");
  await page.locator('input:visible').fill('114');
  await tap(page, /^Office/);
  await expectStep(page, '1 of 3');
  await expectFloor(page, 'Level 1');
  await expect(instruction(page, 'To Studio')).toBeVisible();
});

test('a "you are here" link on the way replans from there', async ({ page, tower }) => {
  await tower.open(UPSTAIRS);
  await setOff(page, 1);
  await page.goto(`/go?location=${tower.id}&here=office`);
  await expectStep(page, '1 of 3');
  await expectFloor(page, 'Level 1');
});

test('the step survives a reload, a relaunch and a look at the planner', async ({
  page,
  tower,
}) => {
  await tower.open(UPSTAIRS);
  await setOff(page, 2);
  await page.reload();
  await expectStep(page, '3 of 4');
  await tap(page, 'Back');
  await tap(page, 'Resume step 3');
  await page.goto('/');
  await tap(page, 'Resume route to Studio');
  await expectStep(page, '3 of 4');
  await tap(page, 'End');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(button(page, /^Resume/)).toBeHidden();
});

test('a route is recomputed when the map changes, until its destination is gone', async ({
  page,
  tower,
}) => {
  await tower.open(UPSTAIRS);
  await setOff(page, 2);
  await untilKept(page, tower.id);
  await tower.publish(closing('stairs'));
  await page.reload();
  await expect(announced(page)).toContainText('your route was updated');
  await expect(instruction(page, /to the lift/)).toBeVisible();
  await expectFloor(page, 'Level 1');

  await tower.publish(removing('studio'));
  await page.reload();
  await expect(announced(page)).toContainText('Your destination is no longer on the map.');
  await expectAccessible(page);
  await tap(page, 'End route');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
