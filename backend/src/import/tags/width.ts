import type { SingleTrackEvidence } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { readMeasure } from './measures';
import { memoise } from './memoise';
import { isNo, isPresent, isYes, listOf } from './values';

const MOST_LANES = 12;
const RANGE_DASH = /(?<=\d)\s*(?:-|–|to)\s*(?=\d)/;
const ROUGHLY = /^(~|<|c\.|ca\.?|approx\.?|about)\s*/i;
const PASSING_PLACES_AS_EVIDENCE = 2;

/** A range such as `3-4` gives its narrow end. */
const readBreadth = (text: string | undefined): number | null =>
  text === undefined ? null : readMeasure(text.replace(RANGE_DASH, ';'), 'carriageway');

/** The physical width. A legal `maxwidth` never fills it in. */
export const readWidth = (tags: Tags): number | null =>
  readBreadth(tags['width:carriageway']) ?? readBreadth(tags.width);

export function readEstimatedWidth({ est_width, width }: Tags): number | null {
  const estimate = est_width ?? (width && ROUGHLY.test(width) ? width : undefined);
  return readBreadth(estimate?.replace(ROUGHLY, ''));
}

const readLaneCount = memoise((text: string): number | undefined => {
  const fewest = Math.min(...listOf(text).map((count) => Number(count.replace(',', '.'))));
  return fewest >= 1 && fewest <= MOST_LANES ? fewest : undefined;
});

export const readLanes = ({ lanes }: Tags): number | undefined =>
  lanes === undefined ? undefined : readLaneCount(lanes);

export const isUnmarked = (tags: Tags, lanes = 0): boolean =>
  isNo(tags.lane_markings) || (lanes > 1 && lanes < 2);

/** For a two-way road that is not a link. */
export function readSingleTrack(
  tags: Tags,
  lanes: number | undefined,
  passingPlaceCount: number,
): SingleTrackEvidence | undefined {
  if (lanes === 1) return 'one_lane';
  if (isYes(tags.narrow) || tags.width === 'narrow') return 'marked_narrow';
  if (tags.oneway === 'alternating') return 'alternating';
  const hasPassingPlaces =
    isPresent(tags.passing_places) || passingPlaceCount >= PASSING_PLACES_AS_EVIDENCE;
  return hasPassingPlaces && (lanes ?? 0) < 2 ? 'passing_places' : undefined;
}
