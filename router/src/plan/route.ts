import type { Rankable } from '@wide-berth/core';

import { type Price, Zone } from '../cost/price';
import type { TripPrices } from '../cost/TripPrices';
import { continuesRun } from '../describe';
import type { RoadGraph } from '../graph/layout';
import { wayOf } from '../graph/read';
import { delayOn, FULL_COVERAGE, type TrafficSnapshot } from '../traffic/snapshot';
import { flagAccess } from './access';
import type { CostedCourse } from './course';
import { joinsAtM, leavesAtM, type Path, PathFlag } from './path';

/** A timed path, with the figures that the device will rank it by. */
export interface Route extends Path, CostedCourse, Rankable {
  lengthM: number;
  /** The cost of its narrow and unknown roads, before any preference scales it. */
  exposureS: number;
  /** For the part driven of each arc. */
  prices: Price[];
}

/** With no delay to report, a feed must cover this much of a route to vouch for its time. */
const LEAST_COVERED_SHARE = 0.1;

export const breaksSign = (
  { prices, flags }: Pick<Route, 'prices' | 'flags'>,
  at: number,
): boolean =>
  prices[at].breaks ||
  ((prices[at].zones & Zone.signed) !== 0 && !(flags[at] & PathFlag.forAccess));

function countSegments(
  graph: RoadGraph,
  route: Pick<Route, 'arcs' | 'prices' | 'flags'>,
): Pick<Route, 'restrictedCount' | 'narrowCount' | 'unknownCount'> {
  const { arcs, prices } = route;
  const counts = { restrictedCount: 0, narrowCount: 0, unknownCount: 0 };
  let restricted = false;
  for (let at = 0; at < arcs.length; at++) {
    restricted ||= breaksSign(route, at);
    if (!restricted && prices[at].widthStatus === 'clear') continue;
    if (at + 1 < arcs.length && continuesRun(graph, arcs[at], arcs[at + 1])) continue;
    if (restricted) counts.restrictedCount++;
    else if (prices[at].widthStatus === 'narrow') counts.narrowCount++;
    else if (prices[at].widthStatus === 'unknown') counts.unknownCount++;
    restricted = false;
  }
  return counts;
}

export function timeCourse(
  course: CostedCourse,
  tripPrices: TripPrices,
  traffic: TrafficSnapshot | null,
  excludedWays: ReadonlySet<number>,
): Route {
  const { graph, tariff } = tripPrices;
  const { arcs, startM, endM, cost } = course;
  const prices: Price[] = [];
  const seconds = new Float64Array(arcs.length);
  const delays = traffic && new Float64Array(arcs.length);
  const flags = new Uint8Array(arcs.length);
  let lengthM = 0;
  let exposureS = 0;
  let coveredM = 0;
  let durationS = 0;
  let delayS = 0;

  for (let at = 0; at < arcs.length; at++) {
    const arc = arcs[at];
    const fromM = joinsAtM(course, at);
    const toM = leavesAtM(graph, course, at);
    const share = (toM - fromM) / (graph.edgeLengthM[arc >> 1] || 1);
    const price = tripPrices.partPrice(arc, fromM, toM);
    const wholeS = tariff.arcSeconds(arc, price);
    prices.push(price);
    seconds[at] = share * wholeS + (at > 0 ? tariff.turnSeconds(arcs[at - 1], arc) : 0);
    lengthM += toM - fromM;
    exposureS += (toM - fromM) * price.exposurePerM;
    durationS += seconds[at];
    if (delays) {
      delayS += delays[at] = share * delayOn(traffic, arc, wholeS);
      coveredM += ((toM - fromM) * traffic.arcCoverage[arc]) / FULL_COVERAGE;
    }
    if (price.breaks || price.hazardous || price.widthStatus === 'narrow') {
      flags[at] = PathFlag.warning;
    }
    if (excludedWays.size > 0 && excludedWays.has(wayOf(graph, arc)))
      flags[at] |= PathFlag.excluded;
  }
  flagAccess(graph, course, prices, flags);

  const covered = delayS > 0 || coveredM > LEAST_COVERED_SHARE * lengthM;
  return {
    arcs,
    startM,
    endM,
    cost,
    prices,
    seconds,
    flags,
    lengthM,
    exposureS,
    durationS,
    delays: covered ? delays : null,
    trafficDurationS: covered ? durationS + delayS : null,
    ...countSegments(graph, { arcs, prices, flags }),
  };
}
