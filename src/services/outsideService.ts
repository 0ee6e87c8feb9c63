import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** Each call rejects when the device has no app for the job. */
const opened = (opening: Promise<unknown>): Promise<boolean> =>
  opening.then(
    () => true,
    () => false,
  );

/** Opens a link made by `contactLinks`: a page in the in-app browser, else the dialler or mail. */
export function openOutside(link: string): Promise<boolean> {
  if (!link.startsWith('http')) return opened(Linking.openURL(link));
  // On the web, the page could otherwise steer the app's tab and learn where its visitor came from.
  return opened(openBrowserAsync(link, { windowFeatures: { noopener: true, noreferrer: true } }));
}

export function openSystemSettings(): Promise<boolean> {
  return opened(Linking.openSettings());
}
