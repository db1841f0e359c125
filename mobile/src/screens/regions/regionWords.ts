import { boxSize, METRES_PER_MILE, type Bbox, type Units } from '@wide-berth/core';
import { t } from 'i18next';
import prettyBytes from 'pretty-bytes';

import type { Region, RegionFault } from '../../store/regions/slice';

export const wholeMiles = (km: number): number =>
  Math.max(1, Math.round((km * 1000) / METRES_PER_MILE));

export function extentWords(bbox: Bbox, units: Units): string {
  const { widthKm, heightKm } = boxSize(bbox);
  return t(`regions:extent.${units}`, {
    widthKm: Math.max(1, Math.round(widthKm)),
    heightKm: Math.max(1, Math.round(heightKm)),
    widthMi: wholeMiles(widthKm),
    heightMi: wholeMiles(heightKm),
  });
}

export function statusWords({ status, progress }: Region, online: boolean): string {
  if (status === 'queued' && !online) return t('regions:status.waiting');
  if (status === 'downloading' && progress === 1) return t('regions:status.checking');
  return t(`regions:status.${status}`, { percent: Math.floor(progress * 100) });
}

export function faultWords({ cause, neededBytes = 0 }: RegionFault, hasCopy: boolean): string {
  if (cause === 'damaged' || cause === 'newer_format') return t(`regions:faults.${cause}`);
  const reason =
    cause === 'storage'
      ? t('regions:faults.storage', { needed: prettyBytes(neededBytes) })
      : `${t(`failure.${cause}.title`)}. ${t(`failure.${cause}.message`)}`;
  return hasCopy ? `${reason} ${t('regions:faults.oldCopy')}` : reason;
}

/** The place's name, numbered if another region has it already. */
export function suggestName(placeName: string | null, taken: readonly { name: string }[]): string {
  for (let number = 1; ; number++) {
    const suffix = number > 1 ? ` ${number}` : '';
    const name = placeName === null ? t('regions:name.fallback', { number }) : placeName + suffix;
    if (taken.every((region) => region.name !== name)) return name;
  }
}
