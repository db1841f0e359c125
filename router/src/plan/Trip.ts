import type { Preference } from '../cost/bounds';
import { LAST_RESORT } from '../cost/lastResorts';
import { Zone } from '../cost/price';
import type { TripPrices } from '../cost/TripPrices';
import { type Surcharges, Weighting } from '../cost/Weighting';
import type { Graph } from '../graph/graph';
import { ArcFlag, type RoadGraph } from '../graph/layout';
import { edgeOf } from '../graph/read';
import type { LegSearch, SearchLimits } from '../search/LegSearch';
import { APPROXIMATE_STAGES } from '../search/stages';
import { isClosed, type TrafficSnapshot } from '../traffic/snapshot';
import { isOpenMainRoad } from './access';
import { type CostedCourse, findCourse, type Itinerary } from './course';
import { PathFlag } from './path';
import { type Route, timeCourse } from './route';

/** How many zones are struck out, one search after another, before giving up. */
const MAX_CROSSED_ZONES = 4;

/** Access-only roads used from one main road to another. Those that lead to a ferry are its port. */
function crossedEdges(graph: RoadGraph, route: Route, zone: number): number[] {
  const { arcs, prices, flags, cost } = route;
  if (cost < LAST_RESORT.accessZone) return [];
  const crossed: number[] = [];
  let sinceMainRoad: number[] | null = null;
  arcs.forEach((arc, at) => {
    if (zone === Zone.signed && flags[at] & PathFlag.forAccess) return;
    if (graph.arcFlags[arc] & ArcFlag.ferry) sinceMainRoad = null;
    else if (prices[at].zones & zone) sinceMainRoad?.push(edgeOf(arc));
    else if (isOpenMainRoad(graph, arc, prices[at])) {
      crossed.push(...(sinceMainRoad ?? []));
      sinceMainRoad = [];
    }
  });
  return crossed;
}

/** One request's view of the map, and the searches made in it. */
export class Trip {
  constructor(
    readonly graph: Graph,
    readonly search: LegSearch,
    readonly prices: TripPrices,
    readonly traffic: TrafficSnapshot | null,
    readonly excludedWays: ReadonlySet<number>,
  ) {}

  weighting(preference: Preference, changes?: Surcharges): Weighting {
    const { traffic, excludedWays } = this;
    return new Weighting(this.prices, preference, { traffic, excludedWays, ...changes });
  }

  time(course: CostedCourse): Route {
    return timeCourse(course, this.prices, this.traffic, this.excludedWays);
  }

  route(
    preference: Preference,
    itinerary: Itinerary,
    changes?: Surcharges,
    limits?: SearchLimits,
  ): Route | null {
    const crossedZoneEdges = new Set<number>();
    for (let attempt = 0; ; attempt++) {
      const weighting = this.weighting(preference, { crossedZoneEdges, ...changes });
      const course = findCourse(this.search, weighting, itinerary, limits);
      if (!course) return null;
      const route = this.time(course);
      const trespassed = crossedEdges(this.graph, route, Zone.private);
      const crossed = [...trespassed, ...crossedEdges(this.graph, route, Zone.signed)];
      if (crossed.every((edge) => crossedZoneEdges.has(edge))) return route;
      if (attempt === MAX_CROSSED_ZONES) return trespassed.length > 0 ? null : route;
      for (const edge of crossed) crossedZoneEdges.add(edge);
    }
  }

  /** Null unless it costs clearly less than `maxCost`. */
  findBalancedRoute(itinerary: Itinerary, maxCost?: number): Route | null {
    return this.route('balanced', itinerary, {}, { maxCost, stages: APPROXIMATE_STAGES });
  }

  /** Goes round jams and closures, but by no lane that it would not use on empty roads. */
  widestRoute(itinerary: Itinerary): Route | null {
    const { traffic } = this;
    const usual = this.route('widest', itinerary, { traffic: null });
    const isHeldUp = (arc: number, at: number): boolean =>
      traffic !== null && (isClosed(traffic, arc) || Boolean(usual?.delays?.[at]));
    if (!traffic || !usual?.arcs.some(isHeldUp)) return usual;
    return this.route('widest', itinerary, { toleratedEdges: new Set(usual.arcs.map(edgeOf)) });
  }
}
