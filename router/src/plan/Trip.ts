import type { Preference } from '../cost/bounds';
import { LAST_RESORT } from '../cost/lastResorts';
import { Zone } from '../cost/price';
import type { TripPrices } from '../cost/TripPrices';
import { type Surcharges, Weighting } from '../cost/Weighting';
import type { Graph } from '../graph/graph';
import { ArcFlag, type RoadGraph } from '../graph/layout';
import { edgeOf } from '../graph/read';
import type { LegSearch } from '../search/LegSearch';
import { isClosed, type TrafficSnapshot } from '../traffic/snapshot';
import { type CostedCourse, findCourse, type Itinerary } from './course';
import { isOpenMainRoad, type Route, timeCourse } from './route';

/** How many private short cuts are struck out, one search after another, before giving up. */
const MAX_TRESPASSES = 4;

/** Private roads used from one main road to another. Those that lead to a ferry are its terminal. */
function trespassedEdges(graph: RoadGraph, { arcs, prices, cost }: Route): number[] {
  if (cost < LAST_RESORT.accessZone) return [];
  const trespassed: number[] = [];
  let sinceMainRoad: number[] | null = null;
  arcs.forEach((arc, at) => {
    if (graph.arcFlags[arc] & ArcFlag.ferry) sinceMainRoad = null;
    else if (prices[at].zones & Zone.private) sinceMainRoad?.push(edgeOf(arc));
    else if (isOpenMainRoad(graph, arc, prices[at])) {
      trespassed.push(...(sinceMainRoad ?? []));
      sinceMainRoad = [];
    }
  });
  return trespassed;
}

/** One request's view of the map, and the searches made in it. */
export class Trip {
  private readonly forbiddenEdges = new Set<number>();

  constructor(
    readonly graph: Graph,
    readonly search: LegSearch,
    readonly prices: TripPrices,
    readonly traffic: TrafficSnapshot | null,
    readonly excludedWays: ReadonlySet<number>,
  ) {}

  weighting(preference: Preference, changes?: Surcharges): Weighting {
    const { traffic, excludedWays, forbiddenEdges } = this;
    return new Weighting(this.prices, preference, {
      traffic,
      excludedWays,
      forbiddenEdges,
      ...changes,
    });
  }

  time(course: CostedCourse): Route {
    return timeCourse(course, this.prices, this.traffic, this.excludedWays);
  }

  route(preference: Preference, itinerary: Itinerary, changes?: Surcharges): Route | null {
    for (let attempt = 0; attempt <= MAX_TRESPASSES; attempt++) {
      const course = findCourse(this.search, this.weighting(preference, changes), itinerary);
      if (!course) break;
      const route = this.time(course);
      const trespassed = trespassedEdges(this.graph, route);
      if (trespassed.length === 0) return route;
      for (const edge of trespassed) this.forbiddenEdges.add(edge);
    }
    return null;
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
