import type { PlannedRoute } from '../model';
import { isSingleTrack, MILD_STUB_MAX_M } from './narrowness';
import { extendSpan, type RouteSpan, spanEndM, spanOf } from './routeSpans';

/** Its segments are those of the whole single-track stretch that it lies in. */
export interface PassingGap extends RouteSpan {
  /** How many passing places are mapped on that stretch. */
  mappedCount: number;
}

function singleTrackSpans(route: PlannedRoute): RouteSpan[] {
  const spans: RouteSpan[] = [];
  let startM = 0;
  route.segments.forEach((segment, index) => {
    if (isSingleTrack(segment)) {
      const span = spanOf(route, index, startM);
      const last = spans[spans.length - 1];
      if (last?.lastSegment === index - 1) extendSpan(last, span);
      else spans.push(span);
    }
    startM += segment.lengthM;
  });
  return spans.filter(({ lengthM }) => lengthM >= MILD_STUB_MAX_M);
}

/** The longest drive on single track with no mapped place to pass. Null with no single track. */
export function longestPassingGap(route: PlannedRoute): PassingGap | null {
  let longest: PassingGap | null = null;
  for (const span of singleTrackSpans(route)) {
    const endM = spanEndM(span);
    const places = route.passingPlaces.filter(({ atM }) => atM >= span.atM && atM <= endM);
    for (const [index, { atM, lat, lon }] of [span, ...places].entries()) {
      const lengthM = (places[index]?.atM ?? endM) - atM;
      if (!longest || lengthM > longest.lengthM) {
        longest = { ...span, atM, lat, lon, lengthM, mappedCount: places.length };
      }
    }
  }
  return longest;
}
