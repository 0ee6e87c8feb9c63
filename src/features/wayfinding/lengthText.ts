import type { TFunction } from 'i18next';

import { walkingMinutes } from './walkingMinutes';

/** Nothing reads "0 m". */
export const wholeMetres = (metres: number): number => Math.max(1, Math.round(metres));

export const metresText = (metres: number, t: TFunction): string =>
  t('common.metres', { metres: wholeMetres(metres) });

export const minutesText = (metres: number, t: TFunction): string =>
  t('common.minutes', { minutes: Math.max(1, walkingMinutes(metres)) });

export const distanceAndTime = (metres: number, t: TFunction): string =>
  t('journey.pair', { first: metresText(metres, t), second: minutesText(metres, t) });
