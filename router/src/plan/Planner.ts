import { type RoutesRequest, travelTimeS, tripWindow } from '@wide-berth/core';

import { gravityOf } from '../cost/lastResorts';
import { ProfileTable } from '../cost/ProfileTable';
import { TripPrices } from '../cost/TripPrices';
import { Weighting } from '../cost/Weighting';
import { writePlan } from '../describe';
import type { Graph } from '../graph/graph';
import { waysWithId } from '../graph/read';
import { LegSearch } from '../search/LegSearch';
import type { TrafficSnapshot } from '../traffic/snapshot';
import { chooseCandidates } from './candidates';
import { getClosureNotices } from './closures';
import { costOf } from './course';
import { joinEnds } from './ends';
import { includeRoads } from './includes';
import { noticesFor } from './notices';
import type { GeometryForm } from './path';
import { pinObstacles } from './pinObstacles';
import { Plateaus } from './Plateaus';
import type { Route } from './route';
import { Trip } from './Trip';

export interface PlanOptions {
  startMs: number;
  geometry: GeometryForm;
  traffic?: TrafficSnapshot | null;
  /** Called now and then. Throw from it to abandon the plan. */
  checkpoint?: () => void;
}

/** Whether a route lasts into the hours of a sign that it was planned to ignore. */
function outlastsWindow(route: Route, prices: TripPrices, startMs: number): boolean {
  const window = tripWindow(startMs, travelTimeS(route));
  if (!prices.tightensDuring(window)) return false;
  const [planned, real] = [prices, prices.with({ window })].map((each) =>
    gravityOf(costOf(new Weighting(each, 'fastest'), route)),
  );
  return real > planned;
}

/** Plans trips on one graph. It keeps scratch memory between plans, so make one for each thread. */
export class Planner {
  private readonly profiles: ProfileTable;
  private readonly search: LegSearch;
  private readonly plateaus: Plateaus;

  constructor(private readonly graph: Graph) {
    this.profiles = new ProfileTable(graph);
    this.search = new LegSearch(graph);
    this.plateaus = new Plateaus(graph);
  }

  /** Gives a RoutesResponse as UTF-8 JSON, or throws a PlanRefusal. */
  plan(request: RoutesRequest, options: PlanOptions): Uint8Array {
    this.search.beginPlan(options.checkpoint);
    return this.planLasting(0, request, options);
  }

  /** Obeys the timed signs in force for so long after the start, and for longer if it must. */
  private planLasting(durationS: number, request: RoutesRequest, options: PlanOptions): Uint8Array {
    const { graph } = this;
    const { plan, vehicle } = request;
    const { startMs, geometry, traffic = null } = options;
    const avoid = plan.avoid ?? [];
    const window = tripWindow(startMs, durationS);
    const prices = new TripPrices(graph, this.profiles, { vehicle, window, avoid });
    const excludedWays = plan.excludeWayIds
      .filter((osmWayId) => !plan.includeWayIds.includes(osmWayId))
      .flatMap((osmWayId) => waysWithId(graph, Number(osmWayId)));
    const trip = new Trip(graph, this.search, prices, traffic, new Set(excludedWays));

    const { dropped, ...outline } = includeRoads(trip, joinEnds(trip, plan), plan.includeWayIds);
    const paths = chooseCandidates(trip, this.plateaus, pinObstacles(trip, outline));
    const late = paths.find((route) => outlastsWindow(route, prices, startMs));
    if (late) return this.planLasting(travelTimeS(late), request, options);

    const notices = [
      ...dropped,
      ...noticesFor(trip, outline.itinerary, paths, avoid, geometry),
      ...getClosureNotices(trip, plan, paths),
    ];
    return writePlan({ graph, request, view: prices, paths, notices, geometry });
  }
}
