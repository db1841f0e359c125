import type { LonLat, PlanNotice } from '@wide-berth/core';

import { gravityOf, LAST_RESORT } from '../cost/lastResorts';
import { ArcFlag, type RoadGraph } from '../graph/layout';
import { arcsAlong, isOpen, lengthOf, reversed, wayOf, waysWithId } from '../graph/read';
import type { SearchLimits } from '../search/LegSearch';
import { APPROXIMATE_STAGES } from '../search/stages';
import type { Waypoint } from './course';
import type { Outline } from './ends';
import { likelyOrders, middleOf } from './includeOrder';
import type { Trip } from './Trip';

export type IncludeDropped = Extract<PlanNotice, { code: 'include_dropped' }>;

interface Include {
  osmWayId: string;
  waypoint: Waypoint;
  position: LonLat;
}

/**
 * The middle half of a road, out to the nearest junctions. Driving that is driving along the road,
 * while asking for both its tips would often add a loop. A tip that is a dead end is left out.
 */
function heartOf(graph: RoadGraph, arcs: number[]): number[] {
  const through = arcs.filter(
    (arc) => !((graph.arcFlags[arc] | graph.arcFlags[arc ^ 1]) & ArcFlag.inward),
  );
  const usable = through.length > 0 ? through : arcs;
  const totalM = lengthOf(graph, usable);
  let endM = 0;
  return usable.filter((arc) => {
    const startM = endM;
    endM += graph.edgeLengthM[arc >> 1];
    return endM >= 0.25 * totalM && startM <= 0.75 * totalM;
  });
}

/** A trip that starts or ends part of the way along a road drives it anyway. */
function endsOn({ graph }: Trip, { itinerary }: Outline, way: number): boolean {
  const { origin, destination } = itinerary;
  return [...origin, ...destination].some(
    ({ arc, atM }) => wayOf(graph, arc) === way && atM > 0 && atM < graph.edgeLengthM[arc >> 1],
  );
}

/** Null if passing them would take a U-turn, a closed road or a breach that the trip can do without. */
function outlineThrough(
  trip: Trip,
  direct: Outline,
  includes: Include[],
  limits?: SearchLimits,
): Outline | null {
  if (includes.length === 0) return direct;
  let best: Outline | null = null;
  for (const order of likelyOrders(trip.graph, direct.fastest, includes)) {
    const itinerary = { ...direct.itinerary, waypoints: order.map(({ waypoint }) => waypoint) };
    const fastest = trip.route('fastest', itinerary, {}, limits);
    if (!fastest || gravityOf(fastest.cost) > gravityOf(direct.fastest.cost)) continue;
    if (!best || fastest.cost < best.fastest.cost) best = { itinerary, fastest };
  }
  return best;
}

/** Adds the roads that the driver picked as waypoints, dropping those that cannot be driven. */
export function includeRoads(
  trip: Trip,
  direct: Outline,
  osmWayIds: readonly string[],
): Outline & { dropped: IncludeDropped[] } {
  const { graph, prices } = trip;
  const dropped: IncludeDropped[] = [];
  const drop = (osmWayId: string, cause: IncludeDropped['cause']): [] => {
    dropped.push({ code: 'include_dropped', osmWayId, cause });
    return [];
  };
  const isUsable = (arc: number): boolean =>
    isOpen(graph, arc) && prices.tariff.priceOf(arc).penalty < LAST_RESORT.squeeze;

  const includes = [...new Set(osmWayIds)].flatMap((osmWayId): Include | [] => {
    const pieces = waysWithId(graph, Number(osmWayId));
    if (pieces.length === 0) return drop(osmWayId, 'not_on_map');
    if (pieces.some((way) => endsOn(trip, direct, way))) return [];
    const [longest] = pieces
      .map((way) => arcsAlong(graph, way))
      .sort((a, b) => lengthOf(graph, b) - lengthOf(graph, a));
    const heart = heartOf(graph, longest);
    const waypoint = [heart, reversed(heart)].filter((arcs) => arcs.every(isUsable));
    if (waypoint.length === 0) return drop(osmWayId, 'barred');
    return { osmWayId, waypoint, position: middleOf(graph, heart[heart.length >> 1]) };
  });

  const keepIfDrivable = (include: Include): Include | [] => {
    if (outlineThrough(trip, direct, [include], { stages: APPROXIMATE_STAGES })) return include;
    const forAccess = include.waypoint[0].some((arc) => prices.tariff.priceOf(arc).zones);
    return drop(include.osmWayId, forAccess ? 'barred' : 'unreachable');
  };
  // Checking the likely dead ends first usually spares a failed search through every road.
  const weighting = trip.weighting('fastest');
  const plausible = includes.flatMap((include) =>
    include.waypoint.some((arcs) => trip.search.isLikelyThroughRoad(weighting, arcs))
      ? include
      : keepIfDrivable(include),
  );
  let outline = outlineThrough(trip, direct, plausible);
  if (outline) return { ...outline, dropped };

  const kept = plausible.flatMap(keepIfDrivable);
  // Roads that can each be reached may still rule one another out, as two one-way exits do.
  while (!(outline = outlineThrough(trip, direct, kept))) drop(kept.pop()!.osmWayId, 'unreachable');
  return { ...outline, dropped };
}
