import {
  type LonLat,
  offsetsAlong,
  type RoadFacts,
  type RoadLimit,
  toLatLon,
} from '@wide-berth/core';
import { pick } from '@wide-berth/dev/support/seededRandom';

import { GraphBuilder, type GraphWay, openGraph, type TurnRestriction } from '../src';

type Random = () => number;

const CLASSES = ['trunk', 'primary', 'secondary', 'tertiary', 'unclassified', 'residential'];
const STEPS = [
  [1, 0],
  [0, 1],
  [-1, 0],
  [0, -1],
];

export const plainRoad = (id: number, facts: Partial<RoadFacts> = {}): RoadFacts => ({
  osmWayId: String(id),
  name: null,
  highwayClass: 'primary',
  widthM: null,
  maxWidthM: null,
  maxHeightM: null,
  maxWeightT: null,
  speedLimitMph: null,
  fetchedAt: '2026-01-01T00:00:00.000Z',
  ...facts,
});

function randomFacts(random: Random, line: LonLat[]): Partial<RoadFacts> {
  const maybe = <T>(chance: number, ...values: T[]) =>
    random() < chance ? pick(random, values) : undefined;
  const at = { ...toLatLon(line[1]), offsetM: offsetsAlong(line)[1] };
  const limit: RoadLimit = {
    ...pick(random, [
      { dimension: 'height', value: pick(random, [2, 3.5, 4.1]) },
      { dimension: 'width', value: pick(random, [2, 2.4]) },
      { dimension: 'weight', value: pick(random, [3, 7.5, 18, 40]) },
    ] as const),
    signed: '',
    at: maybe(0.3, at),
    direction: maybe(0.2, 'forward' as const),
    exceptAccess: maybe(0.4, true as const),
  };
  return {
    highwayClass: maybe(0.04, 'motorway', 'ferry') ?? pick(random, CLASSES),
    nation: pick(random, ['england', 'scotland'] as const),
    oneWay: maybe(0.2, 'forward' as const, 'backward' as const),
    speedLimitMph: maybe(0.4, 20, 30, 60, 70) ?? null,
    hgvSpeedLimitMph: maybe(0.05, 20, 50),
    widthM: maybe(0.12, 2, 3, 4.5, 5.5) ?? null,
    singleTrack: maybe(0.1, 'one_lane' as const),
    access: maybe(0.05, 'private' as const),
    toll: maybe(0.03, true as const),
    limits: maybe(0.15, [limit]),
    bans: maybe(0.03, [{ appliesTo: 'hgv' as const }], [{ appliesTo: 'trailer' as const }]),
    features: maybe<RoadFacts['features']>(
      0.1,
      [{ kind: 'steep' }],
      [{ kind: 'unmeasured_bridge', under: 'railway', at }],
    ),
  };
}

/** Bans and forced turns along ways that meet end to end. */
function randomRestriction(random: Random, ways: GraphWay[]): TurnRestriction {
  const chain = [pick(random, ways)];
  const nodeId = chain[0].nodeIds.at(-1)!;
  for (let end = nodeId, left = pick(random, [1, 1, 2, 3]); left > 0; left--) {
    const next = pick(
      random,
      ways.filter(({ nodeIds }) => nodeIds[0] === end || nodeIds.at(-1) === end),
    );
    chain.push(next);
    end = next.nodeIds[0] === end ? next.nodeIds.at(-1)! : next.nodeIds[0];
  }
  const [fromWayId, ...rest] = chain.map(({ road }) => Number(road.osmWayId));
  const toWayId = rest.pop()!;
  return {
    kind: random() < 0.75 ? 'no' : 'only',
    fromWayId,
    via: rest.length > 0 ? { wayIds: rest } : { nodeId },
    toWayId,
    appliesTo: random() < 0.2 ? 'hgv' : undefined,
  };
}

/** Random walks over a crooked grid, which give loops, dead ends, parallel roads and islands. */
export function randomMap(random: Random, side: number) {
  const positions = Array.from({ length: side * side }, (_, node): LonLat => [
    -1 + ((node % side) + 0.8 * random()) * 0.004,
    52 + (Math.floor(node / side) + 0.8 * random()) * 0.0025,
  ]);
  const wayCount = Math.ceil(side * side * (0.5 + 0.6 * random()));
  const ways = Array.from({ length: wayCount }, (_, index): GraphWay => {
    const nodeIds = [Math.floor(random() * positions.length)];
    for (const length = pick(random, [2, 2, 3, 4, 5]); nodeIds.length < length;) {
      const [east, north] = pick(random, STEPS);
      const x = (nodeIds.at(-1)! % side) + east;
      const y = Math.floor(nodeIds.at(-1)! / side) + north;
      if (x >= 0 && y >= 0 && x < side && y < side) nodeIds.push(y * side + x);
    }
    const geometry = nodeIds.map((node) => positions[node]);
    return { road: plainRoad(index + 1, randomFacts(random, geometry)), nodeIds, geometry };
  });
  const restrictions = Array.from({ length: wayCount >> 1 }, () => randomRestriction(random, ways));

  const builder = new GraphBuilder();
  for (const way of ways) builder.addWay(way);
  for (const restriction of restrictions) builder.addRestriction(restriction);
  return { graph: openGraph(builder.finish().sections), ways, restrictions };
}

export type RandomMap = ReturnType<typeof randomMap>;
