import type { LonLat, RoadFacts, RoutesResponse } from '@wide-berth/core';
import { planBetween } from '@wide-berth/dev/support/samplePlan';
import { MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { plainRoad } from '../../test/randomMap';
import { GraphBuilder, openGraph, Planner } from '..';

const TOWN_SIDE = 32;
const LOW_BRIDGE_ID = 100_001;
const LOWER_BRIDGE_ID = 100_002;

const getPosition = ([x, y]: number[]): LonLat => [-1 + x * 0.002, 52 + y * 0.001];

/** Two grid towns, joined only under a 3 m bridge in the north and a 2.6 m one in the south. */
function buildTwinTowns() {
  const builder = new GraphBuilder();
  let wayCount = 0;
  const addWay = (cells: number[][], id = ++wayCount, facts: Partial<RoadFacts> = {}) =>
    builder.addWay({
      road: plainRoad(id, facts),
      nodeIds: cells.map(([x, y]) => 1 + x * TOWN_SIDE + y),
      geometry: cells.map(getPosition),
    });
  const eastwards = (x: number, y: number) => [x, x + 1].map((column) => [column, y]);
  const northwards = (x: number, y: number) => [y, y + 1].map((row) => [x, row]);

  for (let x = 0; x < 2 * TOWN_SIDE; x++) {
    for (let y = 0; y < TOWN_SIDE; y++) {
      if ((x + 1) % TOWN_SIDE > 0) addWay(eastwards(x, y));
      if (y + 1 < TOWN_SIDE) addWay(northwards(x, y));
    }
  }
  addWay(eastwards(TOWN_SIDE - 1, TOWN_SIDE - 2), LOW_BRIDGE_ID, { maxHeightM: 3 });
  addWay(eastwards(TOWN_SIDE - 1, 1), LOWER_BRIDGE_ID, { maxHeightM: 2.6 });
  return openGraph(builder.finish().sections);
}

it('sends every candidate into a large walled district past the least harmful obstacle', () => {
  const plan = planBetween(getPosition([1, 1]), getPosition([2 * TOWN_SIDE - 2, 1]));
  const json = new Planner(buildTwinTowns()).plan(
    { plan, vehicle: MOTORHOME },
    { startMs: 0, geometry: 'polyline6' },
  );
  const { notices }: RoutesResponse<string> = JSON.parse(Buffer.from(json).toString());

  expect(notices[0]).toMatchObject({
    code: 'no_legal_route',
    obstacles: [{ osmWayId: String(LOW_BRIDGE_ID) }],
  });
});
