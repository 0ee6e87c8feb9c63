import { createInstance } from 'i18next';

import { common } from './en/common';
import { content } from './en/content';
import { directions } from './en/directions';
import { finder } from './en/finder';
import { journey } from './en/journey';
import { map } from './en/map';
import { preferences } from './en/preferences';
import { venues } from './en/venues';

const translation = { common, content, directions, finder, journey, map, preferences, venues };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** Shared by the screens (through react-i18next), the pure code and the `venue` command. */
export const translator = createInstance();

void translator.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Text is drawn by React or printed, never parsed as HTML.
  interpolation: { escapeValue: false },
});
