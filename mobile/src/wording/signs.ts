import {
  formatLength,
  formatLimit,
  formatMargin,
  formatWeight,
  isWrittenImperial,
  sizeOf,
  spareUnder,
  type MeasuredLimit,
  type RoadBan,
  type SignScope,
  type Units,
  type Vehicle,
} from '@wide-berth/core';
import { t } from 'i18next';

import { spaced } from './roadNames';
import { weeklyHours } from './weeklyHours';

/** Whatever is compared with a sign is given in the sign's own unit. */
export const unitsOn = (limit: MeasuredLimit): Units =>
  isWrittenImperial(limit.signed) ? 'imperial' : 'metric';

/** `Height limit 11'6" (3.5 m)` */
export const limitName = (limit: MeasuredLimit): string =>
  `${t(`roads:limit.${limit.dimension}`)} ${formatLimit(limit)}`;

/** `No HGVs over 7.5 t` */
export function banName({ appliesTo, overWeightT }: RoadBan): string {
  const group = t(`roads:group.${appliesTo ?? 'all'}`);
  return overWeightT === undefined
    ? t('roads:ban', { group })
    : t('roads:banOver', { group, weight: formatWeight(overWeightT) });
}

/** `20 cm spare` or `3 in too high` */
export function clearance(limit: MeasuredLimit, vehicle: Vehicle): string {
  const spare = spareUnder(limit, vehicle);
  const margin = formatMargin(limit.dimension, spare, unitsOn(limit));
  return spare < 0 ? t(`roads:over.${limit.dimension}`, { margin }) : t('roads:spare', { margin });
}

export function vehicleSizeAgainst(limit: MeasuredLimit, vehicle: Vehicle): string {
  const size = sizeOf(vehicle, limit.dimension) ?? 0;
  return limit.dimension === 'weight'
    ? formatWeight(size)
    : formatLength(size, unitsOn(limit), 'up');
}

/** The plate under a sign, as short sentences. Empty when it binds everyone, always. */
export const signPlate = ({ appliesTo, direction, at, hours, exceptAccess }: SignScope): string =>
  spaced(
    appliesTo && t('roads:scope.group', { group: t(`roads:group.${appliesTo}`) }),
    direction && t('roads:scope.direction'),
    at && t('roads:scope.point'),
    hours && `${weeklyHours(hours)}.`,
    exceptAccess && t('roads:scope.exceptAccess'),
  );

/** A ban's name already says whom it addresses. */
export const banPlate = (ban: RoadBan): string => signPlate({ ...ban, appliesTo: undefined });
