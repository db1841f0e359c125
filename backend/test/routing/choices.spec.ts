import { CARAVAN, HGV, sketch } from '../sketch';
import {
  codesOf,
  LANE,
  offersShortCut,
  ONE_WAY,
  onlyWayMap,
  PRIMARY,
  shortCutMap,
  waysOf,
} from './support';

describe('candidates', () => {
  it('are distinct roads, with no spur or trip round a block among them', async () => {
    const map = await sketch(
      `
             E--------------F
               S      K-L
      A--B-----T------I-J-------C--D

             G--------------H`,
      {
        cellM: 300,
        ways: {
          AB: PRIMARY,
          BTIJC: PRIMARY,
          BEFC: PRIMARY,
          BGHC: PRIMARY,
          CD: PRIMARY,
          ST: PRIMARY,
          IKLJ: PRIMARY,
        },
      },
    );
    expect(waysOf(map.plan('A', 'D')).sort()).toEqual(['AB BEFC CD', 'AB BGHC CD', 'AB BTIJC CD']);
  });

  it('leave out a way round that is far longer and no wider', async () => {
    const map = await sketch(`A-B--C-D${'\n'.repeat(10)}  E--F`, {
      cellM: 200,
      ways: { AB: PRIMARY, BC: PRIMARY, CD: PRIMARY, BEFC: PRIMARY },
    });
    expect(waysOf(map.plan('A', 'D'))).toEqual(['AB BC CD']);
  });

  it.each([
    ['a short trip', 400, 3],
    ['a long trip', 4000, 1],
  ])('include a route a third longer only if it adds few minutes: %s', async (_, cellM, count) => {
    const map = await sketch(
      `
        E--------------F


      A-B--------------C-D


        G--------------H`,
      { cellM, ways: { AB: PRIMARY, BC: PRIMARY, CD: PRIMARY, BEFC: PRIMARY, BGHC: PRIMARY } },
    );
    expect(map.plan('A', 'D').candidates).toHaveLength(count);
  });
});

describe('included roads', () => {
  const ladder = (EF: Record<string, string> = PRIMARY) =>
    sketch(
      `
        E---F   G---H
        |   |   |   |
      A-B---C---I---J-D
            |
            S`,
      {
        cellM: 100,
        ways: {
          ABCIJD: PRIMARY,
          BE: PRIMARY,
          EF,
          FC: PRIMARY,
          IG: PRIMARY,
          GH: PRIMARY,
          HJ: PRIMARY,
          CS: LANE,
        },
      },
    );

  it('are driven along in the order that they lie, whatever order they were picked in', async () => {
    const plan = (await ladder()).plan('A', 'D', { include: ['GH', 'EF'] });
    expect(waysOf(plan)).toEqual(['ABCIJD BE EF FC ABCIJD IG GH HJ ABCIJD']);
  });

  it('are driven in their legal direction', async () => {
    const map = await ladder({ ...ONE_WAY, oneway: '-1' });
    const { ways } = map.route('A', 'D', { include: ['EF'], vehicle: CARAVAN });
    expect(ways).toEqual(['ABCIJD', 'FC', 'EF', 'BE', 'ABCIJD']);
  });

  it('are dropped, with the cause, if they cannot be driven', async () => {
    const map = await ladder({ ...PRIMARY, maxheight: '3' });
    const includeWayIds = ['1', ...['EF', 'CS', 'GH'].map((name) => map.wayId(name))];
    const plan = map.plan('A', 'D', { includeWayIds, vehicle: HGV });
    expect(waysOf(plan)).toEqual(['ABCIJD IG GH HJ ABCIJD']);
    expect(plan.notices).toEqual(
      ['not_on_map', 'barred', 'unreachable'].map((cause, index) => ({
        code: 'include_dropped',
        osmWayId: includeWayIds[index],
        cause,
      })),
    );
  });

  it('do not send back a driver who is already on one', async () => {
    const map = await shortCutMap({});
    const plan = map.plan('x', 'D', { include: ['BMC'], headingDeg: 90, vehicle: CARAVAN });
    expect([waysOf(plan), plan.notices]).toEqual([['BMC CD'], []]);
  });
});

describe('roads to keep off', () => {
  it('are avoided where possible, and marked where not', async () => {
    expect(await offersShortCut({}, { exclude: ['BMC'] })).toBe(false);
    const { segments } = (await onlyWayMap({})).route('A', 'D', { exclude: ['BMC'] });
    expect(segments.map(({ excluded }) => excluded)).toEqual([undefined, true, undefined]);
  });

  it('are used before any limit is broken', async () => {
    const map = await shortCutMap({ maxweight: '7.5' });
    expect(map.route('A', 'D', { exclude: ['BEFC'], vehicle: HGV }).ways[1]).toBe('BEFC');
  });

  it.each([
    ['tolls', { toll: 'yes' }],
    ['motorways', { highway: 'motorway' }],
  ] as const)('include %s on request', async (kind, tags) => {
    expect(await offersShortCut(tags, {})).toBe(true);
    expect(await offersShortCut(tags, { avoid: [kind] })).toBe(false);
    const { notices } = (await onlyWayMap(tags)).plan('A', 'D', { avoid: [kind] });
    expect(notices).toEqual([{ code: 'avoid_impossible', avoid: kind }]);
  });

  it('include ferries on request', async () => {
    const map = await sketch(`A-BC-D${'\n'.repeat(20)}  EF`, {
      cellM: 1000,
      ways: { AB: PRIMARY, BC: { route: 'ferry', motorcar: 'yes' }, CD: PRIMARY, BEFC: PRIMARY },
    });
    expect(map.route('A', 'D').ways[1]).toBe('BC');
    const overland = map.plan('A', 'D', { avoid: ['ferries'] });
    expect([waysOf(overland), codesOf(overland)]).toEqual([['AB BEFC CD'], []]);
  });
});
