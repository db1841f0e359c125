import type { Tags } from '../osm/elements';
import { readAccessLevel } from './accessLevels';
import { isCarFerry } from './ferry';
import { isUnpaved } from './surface';
import { isYes } from './values';

const ROAD =
  /^((motorway|trunk|primary|secondary|tertiary|unclassified|residential)(_link)?|living_street|service|road|ford)$/;

/** Most tracks cross fields. One is a road only if it is surfaced or said to take motor vehicles. */
function isDrivableTrack(tags: Tags): boolean {
  const level = readAccessLevel(
    tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access ?? '',
  );
  return (
    level === 'open' ||
    level === 'destination' ||
    tags.service === 'driveway' ||
    tags.tracktype === 'grade1' ||
    !isUnpaved(tags)
  );
}

/** The way's `highwayClass`, or null if it is no road for motor vehicles. */
export function readRoadClass(tags: Tags): string | null {
  const { highway } = tags;
  if (tags.route !== undefined && isCarFerry(tags)) return 'ferry';
  if (highway === undefined) return null;
  if (!(highway === 'track' ? isDrivableTrack(tags) : ROAD.test(highway))) return null;
  const unusable =
    isYes(tags.area) ||
    isYes(tags.impassable) ||
    tags.smoothness === 'impassable' ||
    tags.service === 'emergency_access' ||
    tags.service === 'bus' ||
    // With no timetable, either direction might be the wrong one.
    (tags.oneway === 'reversible' && tags['oneway:conditional'] === undefined);
  return unusable ? null : highway;
}

export const isRoad = (tags: Tags): boolean => readRoadClass(tags) !== null;
