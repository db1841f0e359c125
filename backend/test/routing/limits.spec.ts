import { distanceM } from '@wide-berth/core';
import { MIDWEEK_NOON_MS } from '@wide-berth/dev/support/samplePlan';

import { CAR, CARAVAN, HGV, MOTORHOME, sketch } from '../sketch';
import {
  codesOf,
  hazardsOn,
  LANE,
  offersShortCut,
  onlyWayMap,
  PRIMARY,
  refusal,
  shortCutMap,
  takesShortCut,
  waysOf,
} from './support';

const HOUR_MS = 3_600_000;
const LORRY = { ...HGV, weightT: 18 };
const VAN = { ...MOTORHOME, kind: 'van' as const };

describe('limits and bans', () => {
  it.each([
    [{ caravan: 'no' }, CARAVAN, MOTORHOME],
    [{ caravans: 'no' }, CARAVAN, CAR],
    [{ trailer: 'no' }, { ...CAR, towing: true }, HGV],
    [{ motorhome: 'no' }, MOTORHOME, CARAVAN],
    [{ hgv: 'no' }, HGV, CARAVAN],
    [{ goods: 'no' }, VAN, MOTORHOME],
    [{ maxweight: '3.5' }, { ...CARAVAN, weightT: 3.51 }, CARAVAN],
    [{ maxweightrating: '3' }, MOTORHOME, CAR],
    [{ 'maxweightrating:hgv': '7.5' }, LORRY, { ...MOTORHOME, weightT: 8 }],
    [{ maxwidth: '2' }, CARAVAN, CAR],
    [{ maxlength: '10' }, { ...CARAVAN, lengthM: 12 }, { ...CARAVAN, lengthM: 9 }],
  ])('keeps only those whom %j binds off the road', async (tags, barred, allowed) => {
    expect(await offersShortCut(tags, { vehicle: barred })).toBe(false);
    expect(await takesShortCut(tags, { vehicle: allowed })).toBe(true);
    expect((await onlyWayMap(tags)).route('A', 'D', { vehicle: barred }).verdict).toBe('blocked');
  });

  it('counts a limit on a node only if the trip passes it', async () => {
    const map = await onlyWayMap({}, { maxheight: '1.9' });
    expect(map.route('A', 'D', { vehicle: CARAVAN }).verdict).toBe('blocked');
    const short = map.plan('A', 'x', { vehicle: CARAVAN });
    expect([short.candidates[0].verdict, short.notices]).toEqual(['ok', []]);
  });

  it('comes at a destination from the side away from a low bridge', async () => {
    const map = await shortCutMap({}, { maxheight: '1.9' });
    const route = map.route('D', 'x', { vehicle: CARAVAN });
    expect(route).toMatchObject({ verdict: 'ok', ways: ['CD', 'BEFC', 'BMC'] });
  });

  it('bars only the direction that a limit is signed for', async () => {
    const map = await shortCutMap({ 'maxheight:forward': '3.9', 'maxheight:backward': '4.3' });
    const vehicle = { ...HGV, heightM: 4.1 };
    expect(map.route('A', 'D', { vehicle }).ways[1]).toBe('BEFC');
    expect(map.route('D', 'A', { vehicle }).ways[1]).toBe('BMC');
  });

  it.each([
    ['at noon', 0, true],
    ['at 23:00', 11 * HOUR_MS, false],
    ['for a trip that runs past 22:00', 10 * HOUR_MS - 30_000, false],
    ['at 21:30 UTC in summer', 182 * 24 * HOUR_MS + 9.5 * HOUR_MS, false],
  ])('applies a night limit by UK time: %s', async (_, afterNoonMs, open) => {
    const tags = { 'maxweight:conditional': '7.5 @ (22:00-07:00)' };
    const startMs = MIDWEEK_NOON_MS + afterNoonMs;
    expect(await offersShortCut(tags, { vehicle: LORRY, startMs })).toBe(open);
  });

  it('applies a limit whose condition cannot be read', async () => {
    const tags = { 'maxweight:conditional': '7.5 @ (market days)' };
    expect(await offersShortCut(tags, { vehicle: LORRY })).toBe(false);
  });
});

describe('access', () => {
  it('lets the most specific key win', async () => {
    expect(await takesShortCut({ access: 'no', motor_vehicle: 'yes' }, {})).toBe(true);
    expect(await offersShortCut({ access: 'no' }, {})).toBe(false);
  });

  it.each(['private', 'customers'])(
    'uses a drive for %s only to arrive or leave',
    async (access) => {
      const map = await shortCutMap({ access });
      expect(waysOf(map.plan('A', 'D'))).toEqual(['AB BEFC CD']);
      expect(map.route('A', 'M').segments[1]).toMatchObject({ forAccess: true });
      expect(map.route('M', 'D').ways).toEqual(['BMC', 'CD']);
    },
  );

  it('passes through an unsigned driveway only when nothing else connects', async () => {
    const driveway = { highway: 'service', service: 'driveway' };
    expect(await offersShortCut(driveway, {})).toBe(false);
    const route = (await onlyWayMap(driveway)).route('A', 'D');
    expect(route).toMatchObject({ ways: ['AB', 'BMC', 'CD'], verdict: 'caution' });
  });

  it('refuses to pass through private land even when nothing else joins two main roads', async () => {
    const map = await sketch('A---B-C---D', {
      cellM: 1000,
      ways: { AB: PRIMARY, BC: { highway: 'service', access: 'private' }, CD: PRIMARY },
    });
    expect(() => map.plan('A', 'D')).toThrow(refusal('no_route'));
  });

  const ZONE_TAGS = [
    { maxweight: '7.5', 'maxweight:conditional': 'none @ destination' },
    { hgv: 'destination' },
    { maxwidth: `7'6"`, 'maxwidth:conditional': 'none @ destination' },
  ];

  it.each(ZONE_TAGS)('enters %j only to stop inside it, and says why', async (tags) => {
    const map = await shortCutMap(tags);
    const vehicle = LORRY;
    expect(waysOf(map.plan('A', 'D', { vehicle }))).toEqual(['AB BEFC CD']);
    const stopping = map.route('A', 'M', { vehicle });
    expect([stopping.verdict, hazardsOn(stopping, vehicle)]).toEqual(['ok', ['access_only']]);
  });

  describe.each(ZONE_TAGS)('through %j as the only way between two main roads', (tags) => {
    const zone = { ...PRIMARY, ...tags };
    const createMap = () =>
      sketch('A--------B-C--D-----E', {
        cellM: 1000,
        ways: { AB: PRIMARY, BC: zone, CD: PRIMARY, DE: PRIMARY },
      });

    it.each([
      ['A', 'D'],
      ['D', 'A'],
    ])('is allowed from %s to %s, with an end 3 km beyond it', async (from, to) => {
      const route = (await createMap()).route(from, to, { vehicle: LORRY });
      expect([route.verdict, hazardsOn(route, LORRY)]).toEqual(['ok', ['access_only']]);
    });

    it('is Blocked with both ends 9 km from it', async () => {
      expect((await createMap()).route('A', 'E', { vehicle: LORRY }).verdict).toBe('blocked');
    });
  });

  it('enters a zone for access rather than break a weight limit', async () => {
    const map = await sketch(
      `
      A-B--C-D
        E--F`,
      {
        ways: {
          AB: PRIMARY,
          BC: { ...PRIMARY, maxweight: '7.5' },
          BEFC: { ...PRIMARY, hgv: 'destination' },
          CD: PRIMARY,
        },
      },
    );
    expect(map.route('A', 'D', { vehicle: LORRY })).toMatchObject({
      ways: ['AB', 'BEFC', 'CD'],
      verdict: 'ok',
    });
  });

  it('names a zone near the destination as the reason for a detour', async () => {
    const map = await shortCutMap({ hgv: 'destination' });
    expect(codesOf(map.plan('A', 'D', { vehicle: LORRY }))).toEqual(['direct_route_barred']);
  });

  it('counts a zone of several ways, and an unsigned lane that only it leads to, as access', async () => {
    const zone = { ...LANE, hgv: 'destination' };
    const map = await sketch('A--B--C--D--E', {
      ways: { AB: PRIMARY, BC: zone, CD: zone, DE: LANE },
    });
    expect(map.route('A', 'E', { vehicle: LORRY }).restrictedCount).toBe(0);
  });

  it('never waives a physical limit', async () => {
    const tags = { 'maxwidth:physical': '2.2', 'maxwidth:conditional': 'none @ destination' };
    expect((await shortCutMap(tags)).route('A', 'M', { vehicle: LORRY }).verdict).toBe('blocked');
  });

  it.each([
    [{ barrier: 'bollard' }, false],
    [{ barrier: 'bus_trap' }, false],
    [{ barrier: 'gate', access: 'private' }, false],
    [{ barrier: 'cattle_grid' }, true],
    [{ barrier: 'toll_booth' }, true],
    [{ barrier: 'gate' }, true],
  ])('passes %j: %s', async (node, passes) => {
    expect(await offersShortCut({}, {}, node)).toBe(passes);
  });

  it('lets only low vehicles under a height barrier', async () => {
    const node = { barrier: 'height_restrictor', maxheight: '2.1' };
    expect(await takesShortCut({}, { vehicle: CAR }, node)).toBe(true);
    expect(await offersShortCut({}, { vehicle: { ...VAN, heightM: 2.9 } }, node)).toBe(false);
  });
});

describe('when the way is barred', () => {
  it('breaks a weight limit rather than a height limit, and names the obstacle', async () => {
    const map = await sketch(
      `
      A-B--C-D
        E--F`,
      {
        ways: {
          AB: PRIMARY,
          BC: { ...PRIMARY, maxheight: '3.5' },
          BEFC: { ...PRIMARY, maxweight: '7.5', name: 'Old Bridge' },
          CD: PRIMARY,
        },
      },
    );
    const plan = map.plan('A', 'D', { vehicle: HGV });
    expect(waysOf(plan)).toEqual(['AB BEFC CD']);
    expect(plan.notices[0]).toMatchObject({
      code: 'no_legal_route',
      obstacles: [{ name: 'Old Bridge', limit: { dimension: 'weight', value: 7.5 } }],
    });
  });

  it('does not move a destination to the near side of an obstacle', async () => {
    const map = await sketch('A----B-C-D', {
      cellM: 10,
      ways: { AB: PRIMARY, BC: { ...LANE, maxheight: '3' }, CD: LANE },
    });
    const { verdict, geometry } = map.route('A', 'D', { vehicle: HGV });
    expect(verdict).toBe('blocked');
    expect(distanceM(geometry.at(-1)!, map.point('D'))).toBeLessThan(1);
  });

  it.each([MOTORHOME, HGV])("names what bars a $kind from a small car's route", async (vehicle) => {
    const map = await shortCutMap({}, { maxheight: `9'9"` });
    const [lon, lat] = map.point('M').map((degrees) => expect.closeTo(degrees, 5));
    expect(map.plan('A', 'D', { vehicle }).notices).toMatchObject([
      {
        code: 'direct_route_barred',
        osmWayId: map.wayId('BMC'),
        obstacle: { lat, lon, limit: { signed: `9'9"` } },
      },
    ]);
  });

  it("shows a small car's route as a simplified line", async () => {
    const map = await shortCutMap({}, { maxheight: `9'9"` });
    const expectedLine = [...'ABCD'].map((node) =>
      map.point(node).map((degrees) => expect.closeTo(degrees, 5)),
    );
    const { notices } = map.plan('A', 'D', { vehicle: HGV });
    expect(notices).toMatchObject([{ code: 'direct_route_barred', geometry: expectedLine }]);
  });

  it('gives no notice to a vehicle that fits the direct route', async () => {
    const map = await shortCutMap({}, { maxheight: `9'9"` });
    expect(codesOf(map.plan('A', 'D', { vehicle: CAR }))).toEqual([]);
  });
});
