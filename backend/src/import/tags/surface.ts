import type { Tags } from '../osm/elements';

const LOOSE_SURFACE =
  /unpaved|gravel|compacted|dirt|earth|ground|grass(?!_paver)|mud|sand|pebble|rock/;
const ROUGH_GRADE = /^grade[2-5]$/;

/** A track counts as unpaved unless it is mapped otherwise. */
export function isUnpaved({ surface, tracktype, highway }: Tags): boolean {
  if (surface !== undefined) return LOOSE_SURFACE.test(surface);
  return tracktype === undefined ? highway === 'track' : ROUGH_GRADE.test(tracktype);
}
