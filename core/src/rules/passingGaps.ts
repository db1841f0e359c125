import { type LonLat, toLatLon, toLonLat } from '../geo';
import type { PlannedRoute } from '../model';
import { isSingleTrack, MILD_STUB_MAX_M } from './narrowness';
import { extendSpan, type RouteSpan, spanEndM, spanOf } from './routeSpans';

export interface PassingGap {
  lengthM: number;
  /** Each is a passing place, or where the single track begins or ends. */
  ends: [LonLat, LonLat];
  /** How many passing places are mapped on the stretch of single track that the gap lies in. */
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
    const exit = route.geometry[route.segments[span.lastSegment].range[1]];
    const stops = [span, ...places, { ...toLatLon(exit), atM: endM }];
    for (let index = 1; index < stops.length; index++) {
      const [from, to] = [stops[index - 1], stops[index]];
      const lengthM = to.atM - from.atM;
      if (!longest || lengthM > longest.lengthM) {
        longest = { lengthM, ends: [toLonLat(from), toLonLat(to)], mappedCount: places.length };
      }
    }
  }
  return longest;
}
