import { judgeRoutes, type RoutesResponse } from '@wide-berth/core';
import { pick, seededRandom } from '@wide-berth/dev/support/seededRandom';

import { randomMap } from '../../test/randomMap';
import { randomTrip } from '../../test/randomTrip';
import { Planner, type PlanOptions } from './Planner';
import { PlanRefusal } from './refusal';

const SEEDS = Array.from({ length: 30 }, (_, seed) => seed);
const OPTIONS: PlanOptions = { startMs: 0, geometry: 'coordinates' };

function planOrNull(
  planner: Planner,
  { traffic, ...request }: ReturnType<typeof randomTrip>,
): RoutesResponse | null {
  try {
    return JSON.parse(Buffer.from(planner.plan(request, { ...OPTIONS, traffic })).toString());
  } catch (error) {
    if (error instanceof PlanRefusal) return null;
    throw error;
  }
}

it.each(SEEDS)('gives plans that the device judges as the router did, on random map %i', (seed) => {
  const random = seededRandom(`plans ${seed}`);
  const map = randomMap(random, 4 + (seed % 10));
  const planner = new Planner(map.graph);
  expect.hasAssertions();

  for (let count = 0; count < 15; count++) {
    const trip = randomTrip(random, map);
    const included = Array.from({ length: count % 3 }, () => pick(random, map.ways).road.osmWayId);
    trip.plan.includeWayIds = included;
    const reply = planOrNull(planner, trip);
    if (!reply) continue;

    const { candidates, notices } = reply;
    const lines = candidates.map(({ segments }) => JSON.stringify(segments));
    expect([1, 2, 3]).toContain(candidates.length);
    expect(new Set(lines).size).toBe(candidates.length);

    const noLegalRoute = notices.some(({ code }) => code === 'no_legal_route');
    const dropped = notices.flatMap((each) =>
      each.code === 'include_dropped' ? each.osmWayId : [],
    );
    for (const route of judgeRoutes(candidates, trip.vehicle, OPTIONS.startMs, true)) {
      const driven = route.segments.map(({ osmWayId }) => osmWayId);
      expect(route.verdict === 'blocked').toBe(noLegalRoute);
      expect([...driven, ...dropped]).toEqual(expect.arrayContaining(included));
      expect(route.trafficDurationS ?? Infinity).toBeGreaterThanOrEqual(route.durationS);
    }
  }
});

it('gives the same answer whatever it planned or abandoned before', () => {
  const random = seededRandom('history');
  const map = randomMap(random, 12);
  const used = new Planner(map.graph);
  for (let count = 0; count < 30; count++) {
    const checkpoint = () => {
      throw new Error('The client has gone');
    };
    expect(() => used.plan(randomTrip(random, map), { ...OPTIONS, checkpoint })).toThrow(
      'has gone',
    );
    const trip = randomTrip(random, map);
    expect(planOrNull(used, trip)).toEqual(planOrNull(new Planner(map.graph), trip));
  }
});
