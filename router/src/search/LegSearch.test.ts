import { tripWindow } from '@wide-berth/core';
import { pick, seededRandom } from '@wide-berth/dev/support/seededRandom';

import { dijkstraOn } from '../../test/dijkstra';
import { randomMap } from '../../test/randomMap';
import { randomTrip } from '../../test/randomTrip';
import { PREFERENCES } from '../cost/bounds';
import { ProfileTable } from '../cost/ProfileTable';
import { TripPrices } from '../cost/TripPrices';
import { Weighting } from '../cost/Weighting';
import { isOpen, tailOf, waysWithId } from '../graph/read';
import { LegSearch } from './LegSearch';
import { type Stage, STAGES } from './stages';

const SEEDS = Array.from({ length: 36 }, (_, seed) => seed);
const SEARCHES_PER_MAP = 15;
/** With no exact search around the goal, even a small map is crossed on the hierarchy's bounds. */
const BOUNDS_ALONE: Stage[] = [{ steps: 1e6, approachSteps: 0, inflation: 1 }];
const MANY_STAGES: Stage[] = [{ steps: 7, approachSteps: 2, inflation: 1, maxStalledSteps: 3 }];
const INFLATION = 1.25;
const INFLATED: Stage[] = [{ steps: 1e6, approachSteps: 2, inflation: INFLATION }];

/** Rounding grows with the last-resort costs in a sum. */
const roundingOf = (cost: number) => 1e-6 + cost * 1e-14;

function* searchesOn(seed: number, stages: readonly Stage[]) {
  const random = seededRandom(`map ${seed}`);
  const map = randomMap(random, 3 + (seed % 12));
  const { graph } = map;
  const search = new LegSearch(graph, stages);
  const dijkstra = dijkstraOn(map);
  const profiles = new ProfileTable(graph);
  const openArcs = [...graph.arcHead.keys()].filter((arc) => isOpen(graph, arc));

  for (let count = 0; count < SEARCHES_PER_MAP; count++) {
    const { plan, vehicle, traffic } = randomTrip(random, map);
    const terms = { vehicle, window: tripWindow(0, 0), avoid: plan.avoid! };
    const excludedWays = new Set(plan.excludeWayIds.flatMap((id) => waysWithId(graph, +id)));
    const prices = new TripPrices(graph, profiles, terms);
    const weighting = new Weighting(prices, pick(random, PREFERENCES), { traffic, excludedWays });
    const whole = (arc: number) => weighting.arcCost(arc, prices.tariff.priceOf(arc));
    const [start, goal] = [pick(random, openArcs), pick(random, openArcs)];

    let driven = { state: start, cost: 0 };
    const leg = search.find(weighting, [driven], [{ arcs: [goal], cost: whole(goal) }]);
    const least = dijkstra(weighting, start, goal);
    expect(leg !== null).toBe(least < Infinity);
    if (!leg) continue;

    const heads = [start, ...leg.arcs.slice(0, -1)].map((arc) => graph.arcHead[arc]);
    expect(leg.arcs.map((arc) => isOpen(graph, arc) && tailOf(graph, arc))).toEqual(heads);
    for (const arc of leg.arcs) {
      driven = weighting.turnOnto(driven, arc);
      driven.cost += whole(arc);
    }
    expect(Math.abs(driven.cost - leg.cost)).toBeLessThan(roundingOf(least));
    yield { found: leg.cost, least };
  }
}

describe.each([
  ['as shipped', STAGES],
  ['on the bounds alone', BOUNDS_ALONE],
  ['through many stages', MANY_STAGES],
])('the search %s', (_, stages) => {
  it.each(SEEDS)("matches Dijkstra's cost on random map %i", (seed) => {
    for (const { found, least } of searchesOn(seed, stages)) {
      expect(Math.abs(found - least)).toBeLessThan(roundingOf(least));
    }
  });
});

it.each(SEEDS.slice(0, 24))('stays near the least cost when inflated, on random map %i', (seed) => {
  for (const { found, least } of searchesOn(seed, INFLATED)) {
    expect(found).toBeLessThanOrEqual(least * INFLATION);
  }
});
