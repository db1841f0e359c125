import { buildTrafficSnapshot } from '@wide-berth/router';

import { CARAVAN, type Sketch, sketch } from '../sketch';
import { LANE, onlyWayMap, PRIMARY, shortCutMap, waysOf } from './support';

/** Speeds by pairs of nodes, such as `{ BM: 5 }`. */
const feed = (map: Sketch, kmh: Record<string, number>) =>
  buildTrafficSnapshot(map.graph, {
    fromNodes: Float64Array.from(Object.keys(kmh), ([from]) => map.nodeId(from)),
    toNodes: Float64Array.from(Object.keys(kmh), ([, to]) => map.nodeId(to)),
    kmh: Float32Array.from(Object.values(kmh)),
  });

describe('traffic', () => {
  it('changes which route is found, in the jammed direction alone', async () => {
    const map = await shortCutMap({});
    const traffic = feed(map, { BM: 2 });
    expect(map.route('A', 'D', { traffic }).ways[1]).toBe('BEFC');
    expect(map.route('D', 'A', { traffic }).ways[1]).toBe('BMC');
  });

  it('adds its delay to the segment and the traffic time, and not to the free-flow time', async () => {
    const map = await onlyWayMap({});
    const route = map.route('A', 'D', { traffic: feed(map, { BM: 3.6, MC: 3.6 }) });
    const { durationS, delayS = 0, lengthM } = route.segments[1];
    expect(durationS + delayS).toBeCloseTo(lengthM, 0);
    expect(route.durationS).toBe(map.route('A', 'D').durationS);
    expect(route.trafficDurationS).toBeCloseTo(route.durationS + delayS);
  });

  it('never makes a road quicker than its free-flow time', async () => {
    const map = await onlyWayMap({});
    const route = map.route('A', 'D', { traffic: feed(map, { AB: 200, BM: 200, MC: 200 }) });
    expect(route.trafficDurationS).toBe(route.durationS);
  });

  it('gives no time for a route that the feed does not cover', async () => {
    const map = await shortCutMap({});
    const traffic = feed(map, { EF: 30, AD: 30 });
    expect(traffic.matchedRows).toBe(1);
    expect(map.route('A', 'D', { traffic }).trafficDurationS).toBeNull();
  });

  it('reports a closure on an included road, though there is a way round', async () => {
    const map = await shortCutMap({});
    const { notices } = map.plan('A', 'D', { traffic: feed(map, { MC: 0 }), include: ['BMC'] });
    expect(notices).toContainEqual({ code: 'road_closed', osmWayId: map.wayId('BMC') });
  });

  it('ignores a closure of the opposite direction of an included road', async () => {
    const map = await shortCutMap({});
    const { notices } = map.plan('A', 'D', { traffic: feed(map, { CM: 0 }), include: ['BMC'] });
    expect(notices).toEqual([]);
  });

  it('says so when a closed road is the only way', async () => {
    const map = await onlyWayMap({});
    const { notices } = map.plan('A', 'D', { traffic: feed(map, { MC: 0 }) });
    expect(notices).toEqual([{ code: 'road_closed', osmWayId: map.wayId('BMC') }]);
  });
});

describe.each([
  ['an unknown lane', LANE],
  ['single track', { ...PRIMARY, lanes: '1' }],
])('with %s just beside the main road', (_, lane) => {
  const town = () =>
    sketch(`  LM\nA-BC-D${'\n'.repeat(200)}  EF`, {
      cellM: 100,
      ways: { AB: PRIMARY, BC: PRIMARY, CD: PRIMARY, BLMC: lane, BEFC: PRIMARY },
    });

  it.each([
    ['a short jam', 1, 'BC'],
    ['a standstill', 0.05, 'BEFC'],
    ['a closure', 0, 'BEFC'],
  ])('%s never pushes the widest route into it', async (_, kmh, widest) => {
    const map = await town();
    const plan = map.plan('A', 'D', { vehicle: CARAVAN, traffic: feed(map, { BC: kmh }) });
    expect(waysOf(plan)).toEqual([`AB ${widest} CD`, 'AB BLMC CD']);
  });
});
