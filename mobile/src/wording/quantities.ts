import { formatDuration, roundDistance, type Burden, type Units } from '@wide-berth/core';
import { t } from 'i18next';

/** `3.1 miles`, for use in a sentence. */
export function distanceInWords(metres: number, units: Units): string {
  const { value, unit } = roundDistance(metres, units);
  return t(`routes:distance.${unit}`, { count: value });
}

export const minutesInWords = (minutes: number): string =>
  minutes < 60 ? t('routes:minutes', { count: minutes }) : formatDuration(minutes * 60);

/** `3.1 miles of single track` */
export const burdenInWords = ({ road, metres }: Burden, units: Units): string =>
  t(`routes:burden.${road}`, { distance: distanceInWords(metres, units) });
