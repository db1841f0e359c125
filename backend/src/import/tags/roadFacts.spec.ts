import { judgeRoad, speedLimitFor } from '@wide-berth/core';
import { CAR, CARAVAN, HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { lineOf, roadOf, wayOf } from '../../../test/tags/support';

const PASSING_PLACE = 'highway=passing_place';

describe('width evidence', () => {
  it.each([
    ['width:carriageway=5.5 | width=9', 5.5],
    ['width=3-4', 3],
    ['width=~7', null],
    ['est_width=7', null],
    ['maxwidth=2.5', null],
    ['lane_markings=no', null],
  ])('gives %s the width %s', (tags, widthM) => expect(roadOf(tags).widthM).toBe(widthM));

  it.each([
    ['highway=primary | lanes=1', 'narrow'],
    ['highway=primary | lanes=1 | width=7', 'narrow'],
    ['narrow=yes | lanes=2', 'narrow'],
    ['width=narrow', 'narrow'],
    ['oneway=alternating', 'narrow'],
    ['passing_places=true', 'narrow'],
    ['est_width=3', 'narrow'],
    ['est_width=7', 'unknown'],
    ['passing_places=yes | lanes=2', 'unknown'],
    ['passing_places=no', 'unknown'],
    ['lanes=1 | oneway=yes', 'unknown'],
    ['lanes=1 | oneway=-1', 'unknown'],
    ['lanes=1 | junction=roundabout', 'unknown'],
    ['highway=road', 'unknown'],
    ['lanes=1 | highway=primary_link', 'clear'],
    ['width=7', 'clear'],
  ])('makes %s %s for a motorhome', (tags, status) => {
    expect(judgeRoad(roadOf(tags), MOTORHOME).status).toBe(status);
  });

  it('takes two passing places, and not one, as single track', () => {
    expect(roadOf('highway=primary', { nodes: ['', PASSING_PLACE] }).singleTrack).toBeUndefined();
    expect(roadOf('highway=primary', { nodes: ['', PASSING_PLACE, PASSING_PLACE] })).toMatchObject({
      singleTrack: 'passing_places',
      passingPlaceCount: 2,
      widthM: null,
    });
  });

  it.each(['lane_markings=no', 'lanes=1.5'])('calls %s unmarked', (tags) => {
    expect(roadOf(tags)).toMatchObject({ unmarked: true, widthM: null });
    expect(roadOf(tags).singleTrack).toBeUndefined();
  });

  it.each([
    ['highway=residential', true],
    ['lit=yes', true],
    ['sidewalk=left', true],
    ['maxspeed=30 mph', true],
    ['', undefined],
    ['maxspeed=30 mph | lit=no', undefined],
    ['highway=residential | maxspeed=60 mph', undefined],
  ])('finds %s built up: %s', (tags, builtUp) => expect(roadOf(tags).builtUp).toBe(builtUp));
});

describe('speed limits', () => {
  const ROADS = [
    'maxspeed:type=GB:nsl_single',
    'maxspeed:type=GB:nsl_dual',
    'highway=motorway | maxspeed:type=GB:motorway',
  ];

  it.each([
    ['a car', CAR, 'england', [60, 70, 70]],
    ['a light motorhome', { ...MOTORHOME, weightT: 3 }, 'england', [60, 70, 70]],
    ['a caravan', CARAVAN, 'england', [50, 60, 60]],
    ['a heavier motorhome', MOTORHOME, 'england', [50, 60, 70]],
    ['a 7.5 t lorry', { ...HGV, weightT: 7.5 }, 'scotland', [50, 60, 70]],
    ['a 32 t lorry', HGV, 'wales', [50, 60, 60]],
    ['a 32 t lorry', HGV, 'scotland', [40, 50, 60]],
    ['a 32 t lorry', HGV, 'northern_ireland', [40, 50, 60]],
  ])('gives %s its national limits, case %#', (_, vehicle, nation, limits) => {
    expect(ROADS.map((tags) => speedLimitFor(roadOf(tags, { nation }), vehicle))).toEqual(limits);
  });

  it.each([
    ['maxspeed=40 mph', 40],
    ['maxspeed=40mph', 40],
    ['maxspeed=national', 60],
    ['maxspeed=40 mph | maxspeed:type=GB:nsl_single', 40],
    ['maxspeed:type=GB:nsl_restricted', 30],
    ['maxspeed:type=GB-WLS:nsl_restricted', 20],
    ['maxspeed:type=GB:zone20', 20],
    ['maxspeed:type=GB_nsl:single', 60],
    ['source:maxspeed=UK:nsl_dual', 70],
    ['maxspeed=30', null],
    ['maxspeed=signals', null],
    ['maxspeed:type=sign', null],
    ['maxspeed:forward=30 mph', null],
    ['maxspeed:advisory=20 mph', null],
  ])('reads %s as %s', (tags, mph) => expect(roadOf(tags).speedLimitMph).toBe(mph));

  it("lets the A9's lorry limit override Scotland's", () => {
    const road = roadOf('maxspeed=60 mph | maxspeed:hgv=50 mph', { nation: 'scotland' });
    expect(speedLimitFor(road, HGV)).toBe(50);
  });

  it('keeps a limit for each direction, a practical speed and an average-speed zone', () => {
    expect(
      wayOf(
        'maxspeed=30 mph | maxspeed:forward=20 mph | maxspeed:advisory=15 mph | maxspeed:enforcement=average',
      ),
    ).toMatchObject({
      practicalSpeedMph: 15,
      road: { speedLimitMph: 20, backwardSpeedLimitMph: 30, averageSpeedZone: true },
    });
  });
});

describe('hazards', () => {
  const advice = (...groups) => groups.map((appliesTo) => ({ kind: 'advisory', appliesTo }));
  const steep = (percent) => [{ kind: 'steep', percent }];

  it.each([
    ['hgv=unsuitable', advice('hgv')],
    ['caravans=discouraged', advice('caravan')],
    ['motor_vehicle=unsuitable', advice(undefined)],
    ['note=unsuitable for caravans', advice('caravan')],
    ['note=Signed as unsuitable for wide vehicles, HGVs, and caravans.', advice('caravan', 'hgv')],
    ['note=Unsuitable for hevy goods vehicles', advice('hgv')],
    ['description=Not suitable for motor vehicles', advice(undefined)],
    ['note=to Caravan Site', undefined],
    ['note=Unsuitable for wheelchairs. Used by HGVs', undefined],
    ['incline=20%', steep(20)],
    ['incline=-14%', steep(14)],
    ['incline=1:4', steep(25)],
    ['incline=7°', steep(12)],
    ['incline=steep', steep(undefined)],
    ['incline=up', undefined],
    ['incline=5%', undefined],
    ['ford=yes', [{ kind: 'ford' }]],
    ['ford=no', undefined],
    ['tidal=yes', [{ kind: 'tidal' }]],
    ['access:conditional=no @ high_tide', [{ kind: 'tidal' }]],
    ['surface=paved;gravel', [{ kind: 'unpaved' }]],
    ['surface=sett', undefined],
  ])('reads %s', (tags, features) => expect(roadOf(tags).features).toEqual(features));

  it('places a ford on its node', () => {
    const [ford] = roadOf('', { node: 'ford=yes' }).features;
    expect(ford).toMatchObject({ kind: 'ford', at: { offsetM: 100 } });
  });

  it.each([
    [
      'a switchback',
      '',
      [
        [0, 0],
        [200, 0],
        [210, 10],
        [200, 20],
        [0, 20],
      ],
      1,
    ],
    [
      'two switchbacks',
      '',
      [
        [0, 0],
        [200, 0],
        [200, 20],
        [0, 20],
        [0, 40],
        [200, 40],
      ],
      2,
    ],
    [
      'a switchback with a doubled point',
      '',
      [
        [0, 0],
        [200, 0],
        [200, 0],
        [200, 20],
        [0, 20],
      ],
      1,
    ],
    [
      'a wide loop',
      '',
      [
        [0, 0],
        [200, 0],
        [200, 80],
        [0, 80],
      ],
      0,
    ],
    [
      'an S-bend',
      '',
      [
        [0, 0],
        [200, 0],
        [200, 20],
        [400, 20],
      ],
      0,
    ],
    [
      'a slip road',
      'highway=trunk_link',
      [
        [0, 0],
        [200, 0],
        [200, 20],
        [0, 20],
      ],
      0,
    ],
    [
      'the head of a close',
      'highway=residential',
      [
        [0, 0],
        [200, 0],
        [200, 20],
        [180, 20],
      ],
      0,
    ],
  ])('counts the hairpins in %s', (_, tags, points, count) => {
    const { features = [] } = roadOf(tags, { geometry: lineOf(...points) });
    expect(features.map(({ kind }) => kind)).toEqual(Array(count).fill('hairpin'));
  });
});

describe('signs', () => {
  it.each([
    ['A48', 'A48'],
    ['A1 (M)', 'A1(M)'],
    ['C1087', undefined],
    ['U12;B3212', 'B3212'],
  ])('shows the number %s as %s', (ref, shown) => expect(roadOf(`ref=${ref}`).ref).toBe(shown));

  it('reads destinations and lane arrows in the direction of travel', () => {
    expect(
      wayOf(
        'oneway=yes | destination=Selby; Leeds | destination:ref=A63 | turn:lanes=left;through||reverse',
      ).signs,
    ).toEqual({
      forward: {
        destinations: ['Selby', 'Leeds'],
        destinationRefs: ['A63'],
        turnLanes: [['left', 'straight'], ['straight'], ['uturn']],
      },
    });
    expect(wayOf('destination=Selby | destination:backward=Kendal').signs).toEqual({
      backward: { destinations: ['Kendal'] },
    });
  });

  it("takes a slip road's number and sign from its junction node", () => {
    const nodes = ['highway=motorway_junction | ref=28 | exit_to=A48 Newport;A467 Risca, Brynmawr'];
    expect(wayOf('highway=motorway_link | oneway=yes', { nodes })).toMatchObject({
      marks: [{ index: 0, junctionRef: '28' }],
      signs: {
        forward: {
          destinations: ['Newport', 'Risca', 'Brynmawr'],
          destinationRefs: ['A48', 'A467'],
        },
      },
    });
  });

  it('marks mini-roundabouts, signals and turning circles', () => {
    const nodes = [
      'highway=mini_roundabout',
      'highway=crossing;traffic_signals',
      'highway=turning_loop',
    ];
    expect(wayOf('', { nodes }).marks).toEqual([
      { index: 0, miniRoundabout: true },
      { index: 1, signals: true },
      { index: 2, turningCircle: true },
    ]);
  });
});
