import { button, openTab } from './visitor';

/** The picker's row for a location made by `publishCorridor`. */
export const hallRow = (page, id) => page.getByRole('button', { name: `Hall ${id},` });

export const floorPlan = (page) => page.getByRole('img', { name: /^Plan of / });

export const codeField = (page) => page.getByRole('textbox', { name: 'Access code' });

export async function openPicker(page) {
  await page.goto('/');
  await button(page, 'Decline').click();
}

export async function changeLocation(page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Change location' }).click();
}

export async function enterCode(page, code) {
  await codeField(page).fill(code);
  await button(page, 'Sign in').click();
}
