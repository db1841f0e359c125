import { CAR, CARAVAN, HGV, MOTORHOME, sketch } from '../sketch';
import { codesOf, ONE_WAY, PRIMARY, waysOf } from './support';

const restriction = (kind: string, more = {}) => ({
  type: 'restriction',
  restriction: kind,
  ...more,
});
const primaries = (names: string) =>
  Object.fromEntries(names.split(' ').map((name) => [name, PRIMARY]));

describe('turn restrictions', () => {
  const block = (tags: Record<string, string>, to: string) =>
    sketch(
      `
      A---B---C
          |   |
          D---E
          |
          F`,
      { ways: primaries('AB BC BD CED DF'), relations: [{ tags, from: 'AB', via: 'B', to }] },
    );

  it.each([
    ['no_right_turn', 'BD'],
    ['only_straight_on', 'BC'],
  ])('obeys %s, in that direction alone', async (kind, to) => {
    const map = await block(restriction(kind), to);
    expect(waysOf(map.plan('A', 'F'))).toEqual(['AB BC CED DF']);
    expect(map.route('F', 'A').ways).toEqual(['DF', 'BD', 'AB']);
  });

  it('knows whom a restriction binds', async () => {
    const forLorries = await block(
      { type: 'restriction', 'restriction:hgv': 'no_right_turn' },
      'BD',
    );
    const exceptLorries = await block(restriction('no_right_turn', { except: 'hgv' }), 'BD');
    const turns = [forLorries, exceptLorries].flatMap((map) =>
      [CAR, HGV].map((vehicle) => map.route('A', 'F', { vehicle }).ways[1]),
    );
    expect(turns).toEqual(['BD', 'BC', 'BC', 'BD']);
  });

  it('knows when a restriction binds', async () => {
    const tags = {
      type: 'restriction',
      'restriction:conditional': 'no_right_turn @ (07:00-09:30)',
    };
    const map = await block(tags, 'BD');
    expect(map.route('A', 'F').ways[1]).toBe('BD');
    expect(map.route('A', 'F', { startMs: Date.UTC(2027, 0, 6, 8) }).ways[1]).toBe('BC');
  });

  it('bans a sequence of ways and no part of it, with overlapping bans all holding', async () => {
    const map = await sketch(
      `
          X
      A---B---C---D---E---F
                  |   |   |
                  G---H---I`,
      {
        ways: primaries('AB XB BC CD DE EF DGH EH HIF'),
        relations: [
          { tags: restriction('no_straight_on'), from: 'AB', via: ['BC', 'CD'], to: 'DE' },
          { tags: restriction('no_straight_on'), from: 'BC', via: ['CD', 'DE'], to: 'EF' },
        ],
      },
    );
    expect(map.route('A', 'E').ways.join(' ')).toBe('AB BC CD DGH EH');
    expect(map.route('X', 'E').ways.join(' ')).toBe('XB BC CD DE');
    expect(map.route('C', 'F').ways.join(' ')).toBe('CD DE EF');
    expect(waysOf(map.plan('X', 'F')).join()).not.toContain('DE EF');
  });
});

describe('turn costs', () => {
  it('takes longer over a right turn, which crosses traffic', async () => {
    const map = await sketch(
      `
      L---B---R
          |
          A`,
      { ways: primaries('LBR AB') },
    );
    expect(map.route('A', 'R').durationS).toBeGreaterThan(map.route('A', 'L').durationS + 1);
  });

  it('sends a long outfit round a hairpin junction that a car takes', async () => {
    const map = await sketch(
      `
      A-----------B------------------------------C
                                                 |
      F--E---------------------------------------D`,
      { ways: primaries('AB BE EF BCDE') },
    );
    expect(map.route('A', 'F', { vehicle: CAR }).ways[1]).toBe('BE');
    expect(map.route('A', 'F', { vehicle: CARAVAN }).ways[1]).toBe('BCDE');
  });
});

describe('U-turns', () => {
  const DUAL = { ...ONE_WAY, ref: 'A1' };
  const RING = { ...PRIMARY, junction: 'roundabout' };

  it.each([CARAVAN, MOTORHOME, HGV])(
    'sends a $kind round a roundabout to turn',
    async (vehicle) => {
      const map = await sketch(
        `
                                              D
      A--x--B-------------------------------C   E
            S                                 F`,
        { cellM: 100, ways: { ABC: PRIMARY, BS: PRIMARY, CDEFC: RING } },
      );
      const plan = map.plan('x', 'A', { vehicle, headingDeg: 90 });
      expect([waysOf(plan), plan.notices]).toEqual([['ABC CDEFC ABC'], []]);
      expect(map.route('x', 'A', { vehicle: CAR, headingDeg: 90 }).ways).toEqual(['ABC', 'ABC']);
    },
  );

  it('warns a large vehicle when turning round is the only way out', async () => {
    const map = await sketch('A--x--B--C', {
      ways: primaries('AB BC'),
      nodes: { C: { highway: 'turning_circle' } },
    });
    const plan = map.plan('x', 'A', { vehicle: CARAVAN, headingDeg: 90 });
    expect([waysOf(plan), codesOf(plan)]).toEqual([['AB BC BC AB'], ['uturn_needed']]);
  });

  it('takes the tip where two one-way arms meet for a U-turn', async () => {
    const map = await sketch(
      `
      A
                  B---C
      D`,
      { ways: { AB: ONE_WAY, BD: ONE_WAY, BC: PRIMARY } },
    );
    const plan = map.plan('A', 'D', { vehicle: CARAVAN });
    expect(codesOf(plan)).toEqual(['uturn_needed']);
    expect(plan.candidates[0].steps[1].maneuverType).toBe('uturn');
  });

  it('takes a gap in a central reservation for a U-turn', async () => {
    const map = await sketch(
      `
      A---B--------------------C
          |                      R
      F---E--------------------D`,
      { cellM: 8, ways: { ABC: DUAL, DEF: DUAL, BE: PRIMARY, CRDC: RING } },
    );
    expect(map.route('A', 'F', { vehicle: CAR }).ways[1]).toBe('BE');
    expect(waysOf(map.plan('A', 'F', { vehicle: CARAVAN }))).toEqual(['ABC CRDC DEF']);
  });
});
