import { join } from 'node:path';

import { decodeRoutes, judgeRoute, roadClassOf } from '@wide-berth/core';
import { MIDWEEK_NOON_MS, planBetween } from '@wide-berth/dev/support/samplePlan';
import { CARAVAN } from '@wide-berth/dev/support/sampleVehicles';
import { seededRandom } from '@wide-berth/dev/support/seededRandom';
import { buildTrafficSnapshot, openGraph, Planner, PlanRefusal } from '@wide-berth/router';

import { graphFromSources, openOsmFile } from '../../src';

const TRIP_COUNT = 100;
const JAM_KMH = 0.5;
const MINOR_CLASSES = ['unclassified', 'residential', 'living_street', 'service', 'track'];

/** Builds a snapshot with one speed on every segment of the way, in both directions. */
function buildWaySnapshot(graph, osmWayId, kmh) {
  const nodePairs = [];
  graph.edgeWay.forEach((way, edge) => {
    if (graph.wayOsmId[way] !== Number(osmWayId)) return;
    for (let point = graph.edgeFirstPoint[edge]; point < graph.edgeLastPoint[edge]; point++) {
      const [from, to] = graph.pointNodeId.subarray(point, point + 2);
      nodePairs.push([from, to], [to, from]);
    }
  });
  return buildTrafficSnapshot(graph, {
    fromNodes: Float64Array.from(nodePairs, ([from]) => from),
    toNodes: Float64Array.from(nodePairs, ([, to]) => to),
    kmh: new Float32Array(nodePairs.length).fill(kmh),
  });
}

const getLaneWayIds = ({ segments, statuses }) =>
  segments
    .filter(
      (segment, index) =>
        statuses[index] !== 'clear' &&
        (segment.singleTrack || MINOR_CLASSES.includes(roadClassOf(segment))),
    )
    .map(({ osmWayId }) => osmWayId);

describe.each(['rutland-2022', 'newport-2023', 'west-cornwall-2022-roads'])('%s', (extract) => {
  let graph;
  let planner;
  const trips = [];

  function planWidestRoute(plan, traffic = null) {
    const options = { startMs: MIDWEEK_NOON_MS, geometry: 'polyline6', traffic };
    const json = planner.plan({ plan, vehicle: CARAVAN }, options);
    const [widest] = decodeRoutes(JSON.parse(Buffer.from(json).toString())).candidates;
    return judgeRoute(widest, CARAVAN, MIDWEEK_NOON_MS);
  }

  beforeAll(async () => {
    const file = await openOsmFile(join(process.env.REAL_DATA_DIR, 'maps', `${extract}.osm.pbf`));
    graph = openGraph(await graphFromSources([file]));
    planner = new Planner(graph);
    const random = seededRandom('diversions');
    const pickRoadPoint = () => {
      const point = graph.edgeFirstPoint[Math.floor(random() * graph.edgeFirstPoint.length)];
      return [0, 1].map((axis) => graph.pointCoordinates[2 * point + axis] / 1e6);
    };
    while (trips.length < TRIP_COUNT) {
      const plan = planBetween(pickRoadPoint(), pickRoadPoint());
      try {
        const route = planWidestRoute(plan);
        const middleWayId = route.segments[Math.floor(route.segments.length / 2)].osmWayId;
        trips.push({ plan, freeFlowRoute: route, middleWayId });
      } catch (error) {
        if (!(error instanceof PlanRefusal)) throw error;
      }
    }
  });

  it('keeps the widest route off new lanes when a way on it is jammed', () => {
    for (const { plan, freeFlowRoute, middleWayId } of trips) {
      const route = planWidestRoute(plan, buildWaySnapshot(graph, middleWayId, JAM_KMH));
      expect(getLaneWayIds(freeFlowRoute)).toEqual(expect.arrayContaining(getLaneWayIds(route)));
    }
  });

  it('diverts the widest route around a jam on at least a fifth of the trips', () => {
    const divertedTrips = trips.filter(({ plan, middleWayId }) => {
      const route = planWidestRoute(plan, buildWaySnapshot(graph, middleWayId, JAM_KMH));
      return route.segments.every(({ osmWayId }) => osmWayId !== middleWayId);
    });
    expect(divertedTrips.length).toBeGreaterThanOrEqual(TRIP_COUNT / 5);
  });
});
