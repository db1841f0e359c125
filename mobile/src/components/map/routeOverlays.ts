import {
  distanceM,
  toLonLat,
  type LonLat,
  type PlannedRoute,
  type RouteBriefing,
  type RouteCandidate,
  type RoutePlan,
  type RouteSegment,
  type RouteSpan,
} from '@wide-berth/core';

import type { LimitSign, MapOverlays, TrafficLine } from '../../services/map';
import { getVerdictSignFace, hazardSymbol, signFace } from '../signs/signMarks';

const DRAWN_GAP_M = 10;
/** A road is slow or queuing when traffic adds this share of its free-flow time. */
const SLOW_SHARE = 0.25;
const QUEUING_SHARE = 1.5;

export const NO_ROUTE_OVERLAYS = {
  flagged: [],
  traffic: [],
  gaps: [],
  signs: [],
  hazards: [],
  cameras: [],
  passingPlaces: [],
} as const satisfies Partial<MapOverlays>;

export const lineOf = (
  { geometry, segments }: PlannedRoute,
  first: number,
  last = first,
): LonLat[] => geometry.slice(segments[first].range[0], segments[last].range[1] + 1);

export interface EndGap {
  end: 'start' | 'end';
  line: [LonLat, LonLat];
  lengthM: number;
}

/** Between each pin and the road where the route really starts or ends. */
export function endGaps({ geometry }: PlannedRoute, plan: RoutePlan): EndGap[] {
  const gap = (end: EndGap['end'], ...line: EndGap['line']): EndGap => ({
    end,
    line,
    lengthM: distanceM(...line),
  });
  return [
    gap('start', [plan.originLon, plan.originLat], geometry[0]),
    gap('end', geometry[geometry.length - 1], [plan.destLon, plan.destLat]),
  ];
}

function trafficLevel({ delayS = 0, durationS }: RouteSegment): TrafficLine['level'] | null {
  if (delayS > durationS * QUEUING_SHARE) return 'queuing';
  return delayS > durationS * SLOW_SHARE ? 'slow' : null;
}

function signsAlong(route: PlannedRoute, { stretches, tightest }: RouteBriefing): LimitSign[] {
  const place = (span: RouteSpan): Pick<LimitSign, 'osmWayId' | 'at'> => ({
    osmWayId: route.segments[span.firstSegment].osmWayId,
    at: toLonLat(span),
  });
  return [
    ...stretches
      .filter(({ status }) => status === 'restricted')
      .map(({ verdict, ...span }) => ({
        ...place(span),
        ...getVerdictSignFace(verdict),
        breached: true,
      })),
    ...Object.values(tightest)
      .filter(({ source, spare }) => source === 'access' || (source === 'sign' && spare >= 0))
      .map((point) => ({ ...place(point), ...signFace(point.limit), breached: false })),
  ];
}

/** All that is drawn on and beside a route's line. */
export function routeOverlays(
  route: RouteCandidate,
  briefing: RouteBriefing,
  plan: RoutePlan,
): Pick<MapOverlays, keyof typeof NO_ROUTE_OVERLAYS> {
  return {
    flagged: route.segments.flatMap(({ osmWayId }, index) => {
      const status = route.statuses[index];
      return status && status !== 'clear'
        ? { osmWayId, status, geometry: lineOf(route, index) }
        : [];
    }),
    traffic: route.segments.flatMap((segment, index) => {
      const level = trafficLevel(segment);
      return level ? { level, geometry: lineOf(route, index) } : [];
    }),
    gaps: endGaps(route, plan)
      .filter(({ lengthM }) => lengthM > DRAWN_GAP_M)
      .map(({ line }) => line),
    signs: signsAlong(route, briefing),
    hazards: briefing.hazards.map((hazard) => ({
      at: toLonLat(hazard),
      symbol: hazardSymbol(hazard),
      osmWayId: route.segments[hazard.firstSegment].osmWayId,
    })),
    cameras: route.cameras.map((camera) => ({ at: toLonLat(camera) })),
    passingPlaces: route.passingPlaces.map(toLonLat),
  };
}
