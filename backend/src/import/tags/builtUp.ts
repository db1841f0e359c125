import type { Tags } from '../osm/elements';
import { isPresent } from './values';

const TOWN_SPEED_MPH = 30;
const OPEN_ROAD_MPH = 50;
const TOWN_FRONTAGE = /^(residential|commercial|retail|mixed|industrial)$/;
const PAVEMENT = /both|left|right|yes|separate/;

/** Whether the tags show a town street. With no evidence, a road counts as a rural lane. */
export function isBuiltUp(tags: Tags, speedLimitMph: number | null): boolean {
  if (speedLimitMph !== null && speedLimitMph >= OPEN_ROAD_MPH) return false;
  if (tags.highway === 'residential' || tags.highway === 'living_street') return true;
  const pavement =
    tags.sidewalk ?? tags['sidewalk:both'] ?? tags['sidewalk:left'] ?? tags['sidewalk:right'];
  return (
    isPresent(tags.lit) ||
    (pavement !== undefined && PAVEMENT.test(pavement)) ||
    (tags.abutters !== undefined && TOWN_FRONTAGE.test(tags.abutters)) ||
    // Hamlets on unlit lanes have 30 limits too.
    (speedLimitMph !== null && speedLimitMph <= TOWN_SPEED_MPH && tags.lit === undefined)
  );
}
