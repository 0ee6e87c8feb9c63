import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Visible text of the app, leaving out screens behind and what is only announced. */
export const shown = (page, text, options = {}) =>
  page.locator('#root').getByText(text, options).filter({ visible: true });

/** What screen readers were told in the last few seconds. */
export const announced = (page) => page.getByRole('log');

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

/** Follows a link as a new visitor, who first answers the consent screen. */
export async function openLink(page, query, consent = 'Decline') {
  await page.goto(`/go?${new URLSearchParams(query)}`);
  await button(page, consent).click();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(grave.map(({ id, nodes }) => [id, nodes.map((node) => node.html)])).toEqual([]);
}
