import { tripWindow } from '@wide-berth/core';
import { CAR, CARAVAN, HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { isBarred, roadOf, tagsOf, wayOf } from '../../../test/tags/support';
import { isRoadNode } from '.';

const FLEET = {
  car: CAR,
  towing: { ...CAR, towing: true },
  caravan: CARAVAN,
  motorhome: MOTORHOME,
  van: { ...MOTORHOME, kind: 'van' },
  hgv: { ...HGV, lengthM: 16 },
};

const barredOn = (tags: string, run?) =>
  Object.keys(FLEET)
    .filter((name) => isBarred(roadOf(tags), FLEET[name], run))
    .join(' ');

describe('which ways are roads', () => {
  it.each([
    'highway=footway',
    'highway=construction',
    'highway=track',
    'highway=service | area=yes',
    'access=no',
    'access=yes | motor_vehicle=no',
    'vehicle=agricultural',
    'motor_vehicle=no | trailer=yes',
    'oneway=reversible',
    'highway= | route=ferry',
    'highway= | route=ferry | foot=yes | motorcar=no',
  ])('leaves out %s', (tags) => expect(wayOf(tags)).toBeNull());

  it.each([
    ['access=no | motor_vehicle=yes', undefined],
    ['vehicle=no | motorcar=permissive', undefined],
    ['access=unknown', undefined],
    ['access=private', 'private'],
    ['access=private | hgv=designated', 'private'],
    ['access=students;staff', 'private'],
    ['access=customers', 'destination'],
    ['motor_vehicle=no | motor_vehicle:conditional=yes @ delivery', 'destination'],
    ['highway=service | service=parking_aisle', 'destination'],
    ['highway=track | surface=asphalt', 'destination'],
  ])('gives %s the access %s', (tags, access) => {
    expect(roadOf(tags).access).toBe(access);
    expect(roadOf(tags).bans).toBeUndefined();
  });

  it.each([
    ['00:10', 600],
    ['1:30:00', 5400],
    ['45', 2700],
    ['PT1H30M', 5400],
    ['25 min', 1500],
    ['varies', undefined],
  ])('times a car ferry of %s', (duration, seconds) => {
    const way = wayOf(`highway= | route=ferry | motor_vehicle=yes | duration=${duration}`);
    expect([way.road.highwayClass, way.ferryDurationS]).toEqual(['ferry', seconds]);
  });
});

describe('bans', () => {
  it.each([
    ['caravan=no', 'caravan'],
    ['caravans=no', 'caravan'],
    ['trailer=no', 'towing caravan'],
    ['motorhome=no', 'motorhome'],
    ['hgv=no', 'hgv'],
    ['goods=no', 'van hgv'],
    ['goods=no | hgv=yes', 'van'],
    ['motor_vehicle=no | hgv=yes', 'car towing caravan motorhome van'],
    ['hgv=unsuitable | caravan=discouraged | motor_vehicle=unsuitable', ''],
    ['access:conditional=no @ snow', ''],
    ['vehicle:conditional=destination @ (occupancy > 16)', ''],
    ['motor_vehicle:conditional=no @ (2019 Apr 15-2019 Jun 24)', ''],
    ['access:conditional=no @ (08:00-18:00) | motor_vehicle=yes', ''],
    ['motor_vehicle:conditional=no @ (length>12)', 'hgv'],
    ['motor_vehicle:conditional=no @ (weight>=3.5)', 'caravan motorhome van hgv'],
    ['caravan:conditional=no @ (Jun-Aug)', 'caravan'],
  ])('%s bars [%s], even for access', (tags, names) => {
    expect(barredOn(tags, { forAccess: true })).toBe(names);
  });

  it.each(['destination', 'delivery', 'access'])(
    'lets lorries in but not through on hgv=%s',
    (value) => {
      expect(barredOn(`hgv=${value}`)).toBe('hgv');
      expect(barredOn(`hgv=${value}`, { forAccess: true })).toBe('');
    },
  );

  it.each(['hgv:backward=no', 'oneway:hgv=yes', 'hgv=no | hgv:forward=yes'])(
    'bars one direction on %s',
    (tags) => {
      expect(barredOn(tags, { direction: 'backward' })).toBe('hgv');
      expect(barredOn(tags, { direction: 'forward' })).toBe('');
    },
  );

  it.each([
    'motor_vehicle:conditional=no @ (Mo-Fr 08:00-10:00; SH off)',
    'motor_vehicle:conditional=no @ (Mo-Fr 08:00-10:00;PH off)',
    'motor_vehicle:conditional=no @ (Mo-Fr AND 08:00-10:00)',
    'motor_vehicle=no | motor_vehicle:conditional=yes @ (10:00-08:00); yes @ Sa-Su',
    'oneway:conditional=-1 @ (Mo-Fr 08:00-10:00)',
  ])('shuts %s only on weekday mornings', (tags) => {
    const barredAt = (time) =>
      isBarred(roadOf(tags), CAR, { direction: 'forward' }, tripWindow(Date.parse(time), 60));
    expect(['2026-03-04T09:00Z', '2026-03-04T11:00Z', '2026-03-07T09:00Z'].map(barredAt)).toEqual([
      true,
      false,
      false,
    ]);
  });
});

describe('barriers', () => {
  it.each([
    ['barrier=bollard', 'closed'],
    ['barrier=bus_trap', 'closed'],
    ['barrier=kissing_gate', 'closed'],
    ['barrier=bollard | access=yes', 'closed'],
    ['barrier=bollard | motor_vehicle=private', 'closed'],
    ['barrier=gate | locked=yes', 'closed'],
    ['barrier=gate | motor_vehicle=no', 'closed'],
    ['barrier=gate | access=private', 'private'],
    ['barrier=lift_gate | access=customers', 'private'],
    ['barrier=yes', 'private'],
    ['barrier=bollard | motor_vehicle=yes', undefined],
    ['barrier=cattle_grid', undefined],
    ['barrier=toll_booth', undefined],
    ['barrier=gate', undefined],
    ['barrier=gate;cattle_grid', undefined],
    ['barrier=gate | access:conditional=no @ snow', undefined],
    ['railway=level_crossing | access=private', undefined],
  ])('makes %s %s', (node, barrier) => {
    expect(isRoadNode(tagsOf(node))).toBe(true);
    expect(wayOf('', { node }).marks).toEqual(barrier && [{ index: 1, barrier }]);
    expect(roadOf('', { node }).bans).toBeUndefined();
  });
});
