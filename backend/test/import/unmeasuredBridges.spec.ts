import { routeHazards } from '@wide-berth/core';
import { MIDWEEK_NOON_MS } from '@wide-berth/dev/support/samplePlan';

import type { Tags } from '../../src/import/osm';
import { CAR, HGV, sketch } from '../sketch';
import type { Legend } from '../sketch/drawing';
import { readDrawing } from './support';

const CROSSING = `
         CE         G
         ||         |
    A----+M---------+---B
         ||         |
         DF         H`;
const LANE = { highway: 'tertiary' };
const RAIL = { railway: 'rail' };
const RAIL_BRIDGE = { ...RAIL, bridge: 'yes', layer: '1' };
const TUNNEL = { tunnel: 'yes', layer: '-1' };

async function bridgesOver(road: Tags, others: Legend['ways'], nodes?: Legend['nodes']) {
  const { ways, drawing } = await readDrawing(CROSSING, {
    ways: { AMB: { ...LANE, ...road }, ...others },
    nodes,
  });
  const { features = [] } = ways.find((way) => way.road.osmWayId === drawing.wayId('AMB'))!.road;
  return features.filter(({ kind }) => kind === 'unmeasured_bridge');
}

it.each([
  ['railway', {}, RAIL_BRIDGE],
  ['railway', {}, { ...RAIL, bridge: 'viaduct' }],
  ['railway', {}, { highway: 'cycleway', railway: 'abandoned', bridge: 'yes' }],
  ['railway', TUNNEL, RAIL],
  ['railway', { layer: '-1' }, RAIL],
  ['railway', { bridge: 'yes', layer: '1' }, { ...RAIL_BRIDGE, layer: '2' }],
  ['railway', { 'maxheight:signed': 'no' }, RAIL_BRIDGE],
  ['road', {}, { highway: 'motorway', bridge: 'yes', layer: '1' }],
  ['road', TUNNEL, { highway: 'trunk' }],
  ['aqueduct', {}, { waterway: 'canal', bridge: 'aqueduct', layer: '1' }],
  ['aqueduct', TUNNEL, { waterway: 'canal' }],
])('finds a %s over %j, mapped as %j', async (under, road, above) => {
  expect(await bridgesOver(road, { CD: above })).toMatchObject([
    { under, at: { offsetM: expect.closeTo(100, 0) } },
  ]);
});

it.each([
  [{ maxheight: `14'6"` }, RAIL_BRIDGE],
  [{ maxheight: 'default' }, RAIL_BRIDGE],
  [{ highway: 'trunk' }, RAIL_BRIDGE],
  [{ highway: 'motorway_link' }, RAIL_BRIDGE],
  [{ bridge: 'yes', layer: '1' }, RAIL],
  [{ bridge: 'yes', layer: '2' }, RAIL_BRIDGE],
  [{}, { ...RAIL, ...TUNNEL }],
  [TUNNEL, { ...RAIL, tunnel: 'yes', layer: '-3' }],
  [{}, { ...RAIL, bridge: 'no' }],
  [{}, { railway: 'razed', bridge: 'yes' }],
])('finds nothing on %j crossed by %j', async (road, above) => {
  expect(await bridgesOver(road, { CD: above })).toEqual([]);
});

it('takes a bridge that shares a node with the road for a junction', async () => {
  expect(await bridgesOver({}, { EM: { ...LANE, bridge: 'yes', layer: '1' } })).toEqual([]);
});

it('finds a building, from its outline or from the road’s own tags', async () => {
  const building = [{ under: 'building' }];
  expect(await bridgesOver({}, { CEFDC: { building: 'yes', layer: '1' } })).toMatchObject(building);
  expect(await bridgesOver({ tunnel: 'building_passage' }, {})).toMatchObject(building);
  expect(await bridgesOver({}, { CEFDC: { building: 'yes' } })).toEqual([]);
});

it('counts tracks side by side as one bridge, and lets a height on a node measure only its own', async () => {
  const tracks = { CD: RAIL_BRIDGE, EF: RAIL_BRIDGE, GH: RAIL_BRIDGE };
  const offsets = async (nodes?: Legend['nodes']) =>
    (await bridgesOver({}, tracks, nodes)).map(({ at }) => Math.round(at!.offsetM));
  expect(await offsets()).toEqual([100, 320]);
  expect(await offsets({ M: { maxheight: '4.5' } })).toEqual([320]);
});

it('warns a lorry, and not a car, without changing the verdict', async () => {
  const map = await sketch(CROSSING, { ways: { AMB: { highway: 'primary' }, CD: RAIL_BRIDGE } });
  const route = map.route('A', 'B', { vehicle: HGV });
  expect(route.verdict).toBe('ok');
  expect(routeHazards(route, HGV, MIDWEEK_NOON_MS)).toMatchObject([
    { kind: 'unmeasured_bridge', under: 'railway' },
  ]);
  expect(routeHazards(route, CAR, MIDWEEK_NOON_MS)).toEqual([]);
});
