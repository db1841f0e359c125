import type { OverheadStructure } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { isPresent } from '../tags';

// A line that has closed leaves its bridges standing.
const RAILWAYS =
  /^(rail|light_rail|narrow_gauge|subway|tram|monorail|preserved|disused|abandoned)$/;
const ROADS =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|track|road|busway)$/;

/** What a way would be to a driver passing under it. */
export function structureOf(tags: Tags): OverheadStructure | null {
  const { railway = tags['abandoned:railway'] ?? tags['disused:railway'], highway } = tags;
  if (railway && RAILWAYS.test(railway)) return 'railway';
  if (highway && ROADS.test(highway)) return 'road';
  if (isPresent(tags.building) || isPresent(tags['building:part'])) return 'building';
  const carriesWater = tags.waterway === 'canal' || (tags.waterway && isPresent(tags.bridge));
  return carriesWater || tags.bridge === 'aqueduct' ? 'aqueduct' : null;
}

const isRaised = (tags: Tags): boolean =>
  isPresent(tags.bridge) ||
  tags.building === 'bridge' ||
  tags.building === 'roof' ||
  Number(tags['building:min_level']) > 0;

/** Orders ways from low to high, with the ground at 0. Within one layer a bridge is on top. */
export function levelOf(tags: Tags): number {
  const lift = isRaised(tags) ? 1 : isPresent(tags.tunnel) ? -1 : 0;
  const layer = tags.layer === undefined ? NaN : parseInt(tags.layer, 10);
  return (Number.isNaN(layer) ? lift : layer) + lift / 4;
}

/** The road's own tags say that it runs through a building or under a roof. */
export const isUnderBuilding = (tags: Tags): boolean =>
  tags.tunnel === 'building_passage' || isPresent(tags.covered);

/** A mapper has looked at the headroom, even if only to say that there is no sign. */
export const hasMappedHeight = (tags: Tags): boolean =>
  Object.keys(tags).some((key) => key.startsWith('maxheight') && key !== 'maxheight:signed');
