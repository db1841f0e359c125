import {
  decodeRoutes,
  judgeRoutes,
  type PlannedRoute,
  type PlanNotice,
  type RouteCandidate,
  type RoutePlan,
  type Vehicle,
} from '@wide-berth/core';
import { MIDWEEK_NOON_MS, planBetween } from '@wide-berth/dev/support/samplePlan';
import { CAR } from '@wide-berth/dev/support/sampleVehicles';
import {
  type GeometryForm,
  type Graph,
  openGraph,
  Planner,
  type TrafficSnapshot,
} from '@wide-berth/router';

import { graphFromElements } from '../../src/import/graphFromElements';
import { Drawing, type Legend } from './drawing';

export { CAR, CARAVAN, HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

export interface TripOptions extends Partial<RoutePlan> {
  vehicle?: Vehicle;
  /** Ways by their letters. */
  include?: string[];
  exclude?: string[];
  startMs?: number;
  traffic?: TrafficSnapshot;
  geometry?: GeometryForm;
}

/** A candidate as the device judges it, with the letters of the way under each segment. */
export type SketchRoute = RouteCandidate & { ways: string[] };

export class Sketch extends Drawing {
  private readonly planner: Planner;

  constructor(
    picture: string,
    legend: Legend,
    readonly graph: Graph,
  ) {
    super(picture, legend);
    this.planner = new Planner(graph);
  }

  /** Plans between two lettered points, which need not be on a road. Candidates come ranked. */
  plan(
    from: string,
    to: string,
    options: TripOptions = {},
  ): { candidates: SketchRoute[]; notices: PlanNotice[] } {
    const { vehicle = CAR, startMs = MIDWEEK_NOON_MS, geometry = 'coordinates', ...trip } = options;
    const { include = [], exclude = [], traffic, ...overrides } = trip;
    const plan = planBetween(this.point(from), this.point(to), {
      includeWayIds: include.map((name) => this.wayId(name)),
      excludeWayIds: exclude.map((name) => this.wayId(name)),
      ...overrides,
    });
    const json = this.planner.plan({ plan, vehicle }, { startMs, traffic, geometry });
    const reply = JSON.parse(Buffer.from(json).toString());
    const { candidates, notices } = geometry === 'polyline6' ? decodeRoutes(reply) : reply;
    const ranked = judgeRoutes(candidates, vehicle, startMs, plan.avoidNarrow);
    return { candidates: ranked.map((route) => ({ ...route, ways: this.waysOf(route) })), notices };
  }

  /** The first-ranked candidate. */
  route(from: string, to: string, options?: TripOptions): SketchRoute {
    return this.plan(from, to, options).candidates[0];
  }

  private waysOf({ segments }: PlannedRoute): string[] {
    return segments.map(({ osmWayId }) => this.wayName(osmWayId));
  }
}

/**
 * A small map drawn as text, read by the real tag parsers and built into a real graph.
 *
 *     const map = await sketch(`A---B---C`, { ways: { ABC: { highway: 'primary' } } });
 *     expect(map.route('A', 'C').ways).toEqual(['ABC']);
 */
export async function sketch(picture: string, legend: Legend): Promise<Sketch> {
  const sections = await graphFromElements(new Drawing(picture, legend).elements());
  return new Sketch(picture, legend, openGraph(sections));
}
