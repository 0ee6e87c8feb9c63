import { expect } from '@playwright/test';

/**
 * Takes the browser off the network. The app's own files are still served, as they are on a phone.
 * Returns a way to reconnect, though Chromium never lets a page served like this reach a local server.
 */
export async function airplaneMode(context, baseURL) {
  await context.route(`${baseURL}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() }),
  );
  await context.setOffline(true);
  return () => context.setOffline(false);
}

/** Holds back the requests for one table or function. Returns a way to let them through. */
export async function holdBack(page, name) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(new RegExp(`/rest/v1/(rpc/)?${name}`), async (route) => {
    await released;
    await route.fallback();
  });
  return release;
}

/** All that the app has stored for good (`local`) and for the tab's life (`session`). */
export const stored = (page) =>
  page.evaluate(() => ({ local: { ...localStorage }, session: { ...sessionStorage } }));

/** Waits until the location's map and news are both on the device. */
export async function untilKept(page, locationId) {
  const record = async () => {
    const { local, session } = await stored(page);
    return { ...local, ...session }[`indoor.copy.${locationId}`] ?? '';
  };
  await expect.poll(record).toContain('"news":{');
}
