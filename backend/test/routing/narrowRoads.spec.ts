import { judgeRoad } from '@wide-berth/core';

import { CAR, CARAVAN, HGV, MOTORHOME, sketch } from '../sketch';
import {
  hazardsOn,
  LANE,
  offersShortCut,
  onlyWayMap,
  PRIMARY,
  takesShortCut,
  waysOf,
} from './support';

const vehicle = CARAVAN;

/** Two ways from A to D, of which the upper is a little shorter. */
const twinRoads = (upper: Record<string, string>, lower: Record<string, string>) =>
  sketch(
    `
          E--------------F
    A--B                    C--D

          G--------------H`,
    { cellM: 100, ways: { AB: PRIMARY, BEFC: upper, BGHC: lower, CD: PRIMARY } },
  );

/** The router lists the widest route first, whatever the device then ranks first. */
const widestOf = <Route extends { id: string }>({ candidates }: { candidates: Route[] }) =>
  candidates.find(({ id }) => id.endsWith('-1'))!;

describe('narrow roads', () => {
  it('offers ten minutes of single track and twenty of two lanes, ranked by the toggle', async () => {
    const map = await sketch(
      `
      A-B--------C-D
        |        |${'\n'.repeat(6)}
        E--------F`,
      {
        cellM: 1000,
        ways: {
          AB: PRIMARY,
          BC: { ...PRIMARY, lanes: '1' },
          BEFC: { ...PRIMARY, lanes: '2' },
          CD: PRIMARY,
        },
      },
    );
    const avoiding = map.plan('B', 'C', { vehicle });
    expect(waysOf(avoiding)).toEqual(['BEFC', 'BC']);
    expect(avoiding.candidates.map(({ durationS }) => Math.round(durationS / 300) * 5)).toEqual([
      20, 10,
    ]);
    expect(waysOf(map.plan('B', 'C', { vehicle, avoidNarrow: false }))).toEqual(['BC', 'BEFC']);
  });

  it.each([{ oneway: 'yes' }, { highway: 'primary_link' }, { junction: 'roundabout' }])(
    'does not take one lane with %j for single track',
    async (tags) => {
      const route = (await onlyWayMap({ lanes: '1', ...tags })).route('A', 'D', { vehicle });
      expect(route).toMatchObject({ ways: ['AB', 'BMC', 'CD'], verdict: 'ok' });
    },
  );

  it('takes passing places for single track, even on an A road', async () => {
    const map = await sketch('A--B--C--D', {
      cellM: 200,
      ways: { ABCD: { ...PRIMARY, ref: 'A897' } },
      nodes: { B: { highway: 'passing_place' }, C: { highway: 'passing_place' } },
    });
    expect(map.route('A', 'D', { vehicle }).statuses).toEqual(['narrow']);
  });

  it('stays on a primary when an untagged lane saves two minutes', async () => {
    const map = await sketch(
      `
      A-B--C-D
        |  |${'\n'.repeat(3)}
        E--F`,
      { cellM: 400, ways: { AB: PRIMARY, BC: LANE, BEFC: PRIMARY, CD: PRIMARY } },
    );
    const [widest, fastest] = map.plan('A', 'D', { vehicle }).candidates;
    expect([widest.ways[1], fastest.ways[1]]).toEqual(['BEFC', 'BC']);
    expect(Math.round((widest.durationS - fastest.durationS) / 60)).toBe(2);
  });

  it('uses a road narrower than the vehicle only when there is no other', async () => {
    expect(await offersShortCut({ width: '2.2' }, { vehicle })).toBe(false);
    expect(await offersShortCut({ width: '2.2' }, { vehicle: CAR })).toBe(true);
    const { segments } = (await onlyWayMap({ width: '2.2' })).route('A', 'D', { vehicle });
    expect(judgeRoad(segments[1], vehicle)?.reason).toBe('narrower_than_vehicle');
  });

  it.each([{ lane_markings: 'no' }, { lanes: '1.5' }])('gives %j a mild cost', async (tags) => {
    const level = await twinRoads({ ...PRIMARY, ...tags }, PRIMARY);
    expect(widestOf(level.plan('A', 'D', { vehicle })).ways[1]).toBe('BGHC');
    const worse = await twinRoads({ ...PRIMARY, ...tags }, LANE);
    const { segments } = widestOf(worse.plan('A', 'D', { vehicle }));
    expect(segments[1]).toMatchObject({ widthM: null, unmarked: true });
  });

  it.each([
    ['a town street to a rural lane', { highway: 'residential' }, LANE],
    ['an unknown lane to single track', LANE, { ...PRIMARY, lanes: '1' }],
    ['a standard 5.5 m street to an unknown lane', { ...LANE, width: '5.5' }, LANE],
    ['a roomy one-way street to an unknown lane', { ...LANE, width: '3.5', oneway: 'yes' }, LANE],
    [
      'a town street to a lane with only a width limit',
      { highway: 'residential' },
      { ...LANE, maxwidth: '3' },
    ],
  ])('prefers %s', async (_, better, worse) => {
    const map = await twinRoads(worse, better);
    expect(widestOf(map.plan('A', 'D', { vehicle })).ways[1]).toBe('BGHC');
  });

  it('drives through a lone stub of one lane, but round a one-lane bridge', async () => {
    const widestPast = async (tags: Record<string, string>) => {
      const map = await sketch(`A-B-C-D${'\n'.repeat(20)}  E-F`, {
        cellM: 40,
        ways: { AB: PRIMARY, BC: { ...PRIMARY, lanes: '1', ...tags }, CD: PRIMARY, BEFC: PRIMARY },
      });
      return widestOf(map.plan('A', 'D', { vehicle })).ways[1];
    };
    expect(await widestPast({})).toBe('BC');
    expect(await widestPast({ bridge: 'yes' })).toBe('BEFC');
  });
});

describe('hazards', () => {
  it('warns of an advisory and of hairpins on a mountain pass', async () => {
    const map = await sketch(
      `
      A--------------B
           C
                     D--------E`,
      { ways: { ABCDE: { ...LANE, note: 'unsuitable for caravans' } } },
    );
    const hazards = hazardsOn(map.route('A', 'E', { vehicle }), vehicle);
    expect(new Set(hazards)).toEqual(new Set(['advisory', 'hairpin']));
  });

  it.each([
    [{ incline: '20%' }, CARAVAN, 'steep'],
    [{ hgv: 'unsuitable' }, HGV, 'advisory'],
    [{ hgv: 'discouraged' }, MOTORHOME, 'advisory'],
    [{ motor_vehicle: 'unsuitable' }, MOTORHOME, 'advisory'],
    [{ caravan: 'discouraged' }, CARAVAN, 'advisory'],
    [{ ford: 'yes' }, CARAVAN, 'ford'],
    [{ tidal: 'yes' }, CAR, 'tidal'],
    [{ maxheight: 'below_default' }, MOTORHOME, 'low_unknown'],
    [{ maxheight: 'ask the farmer' }, MOTORHOME, 'unreadable_limit'],
  ])('goes round %j if it can, and otherwise warns', async (tags, vehicle, hazard) => {
    expect(await takesShortCut(tags, { vehicle })).toBe(false);
    const route = (await onlyWayMap(tags)).route('A', 'D', { vehicle });
    expect(route.restrictedCount).toBe(0);
    expect(hazardsOn(route, vehicle)).toEqual([hazard]);
  });

  it('lists a ford on a node', async () => {
    const route = (await onlyWayMap({}, { ford: 'yes' })).route('A', 'D');
    expect(hazardsOn(route, CAR)).toEqual(['ford']);
  });

  it('keeps only tall vehicles from a height barrier with no figure', async () => {
    const barrier = { barrier: 'height_restrictor' };
    expect(await takesShortCut({}, { vehicle: CAR }, barrier)).toBe(true);
    expect(await takesShortCut({}, { vehicle: MOTORHOME }, barrier)).toBe(false);
  });

  it('keeps penalties out of the travel time', async () => {
    const timeWith = async (tags: Record<string, string>) =>
      (await onlyWayMap(tags)).route('A', 'D', { vehicle: HGV }).durationS;
    expect(await timeWith({ hgv: 'unsuitable', maxheight: '3' })).toBe(await timeWith({}));
  });
});
