import {
  isFerry,
  isLink,
  roadClassOf,
  speedLimitFor,
  type PickedRoad,
  type RoadFacts,
  type RoadSegment,
  type Vehicle,
} from '@wide-berth/core';
import { t } from 'i18next';

type Phrase = string | false | null | undefined;

export const dotted = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(' · ');

export const spaced = (...phrases: Phrase[]): string => phrases.filter(Boolean).join(' ');

/** `Stamford Road (A606)` */
export function roadName(road: RoadFacts): string {
  const { name, ref } = road;
  if (name && ref) return `${name} (${ref})`;
  return name ?? ref ?? t(isFerry(road) ? 'roads:class.ferry' : 'roads:unnamed');
}

/** `Mill Lane`, `the A606` or `an unnamed road` */
export const roadInSentence = ({ name, ref }: Pick<RoadFacts, 'name' | 'ref'>): string =>
  name ?? (ref ? t('roads:numbered', { ref }) : t('roads:anUnnamed'));

/** `A road · One way · 30 mph` */
export function roadTraits(road: RoadFacts, vehicle: Vehicle): string {
  const mph = speedLimitFor(road, vehicle);
  const layout =
    (road.roundabout && 'roundabout') ||
    (isLink(road) && 'link') ||
    (road.dualCarriageway && 'dual') ||
    (road.oneWay && 'oneWay');
  return dotted(
    t(`roads:class.${roadClassOf(road)}`),
    layout && t(`roads:trait.${layout}`),
    road.access && t(`roads:trait.${road.access}`),
    road.toll && t('roads:trait.toll'),
    mph !== null && t('roads:trait.speed', { mph }),
  );
}

export const pickRoad = (road: RoadSegment): PickedRoad => ({
  osmWayId: road.osmWayId,
  label: roadName(road),
  geometry: road.geometry,
});
