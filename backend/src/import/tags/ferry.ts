import type { Tags } from '../osm/elements';
import { readAccessLevel } from './accessLevels';

const ROAD_FERRY = /^(trunk|primary|secondary|tertiary|unclassified)$/;
const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const ISO_OR_WORDS = /^(?:pt)?(?:(\d+(?:\.\d+)?)\s*h[a-z]*)?\s*(?:(\d+)\s*(?:m[a-z]*)?)?$/;

/** Most ferries carry only people, so one must say that it takes vehicles. */
export function isCarFerry(tags: Tags): boolean {
  if (tags.route !== 'ferry' && tags.route !== 'shuttle_train') return false;
  const level = readAccessLevel(
    tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.hgv ?? '',
  );
  return level === undefined ? ROAD_FERRY.test(tags.ferry ?? '') : level !== 'closed';
}

/** Seconds from `00:10`, `1:30:00`, `45`, `45 min` or `PT1H30M`. */
export function readDurationS(text = ''): number | undefined {
  const tidied = text.trim().toLowerCase();
  const [, hours = 0, minutes = 0, seconds = 0] =
    CLOCK.exec(tidied) ?? ISO_OR_WORDS.exec(tidied) ?? [];
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds) || undefined;
}
