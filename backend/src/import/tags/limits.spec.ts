import { roadHazards, tripWindow } from '@wide-berth/core';
import { CAR, HGV, MOTORHOME } from '@wide-berth/dev/support/sampleVehicles';

import { isBarred, roadOf } from '../../../test/tags/support';

const LORRY = { ...HGV, weightT: 18 };
const FOR_ACCESS = { forAccess: true };
const at = (time: string) => tripWindow(Date.parse(time), 600);
const hazardKinds = (road, vehicle, run?) =>
  roadHazards(road, vehicle, run).map(({ kind }) => kind);

describe('values', () => {
  // The spellings of a figure are tested with their parser, in core.
  it.each([
    [`11'6"`, 3.505],
    ['4.1;3.9', 3.9],
  ])('reads %s as %d m under every length key', (text, metres) => {
    const road = roadOf(`maxheight=${text} | width=${text} | est_width=${text}`);
    expect(road).toMatchObject({ maxHeightM: metres, widthM: metres, estWidthM: metres });
    expect(road.limits).toEqual([{ dimension: 'height', value: metres, signed: text }]);
  });

  it('reads a weight in tonnes', () => {
    expect(roadOf('maxweight=7500 kg').maxWeightT).toBe(7.5);
  });

  it.each([
    'maxheight=default',
    'maxheight=none',
    'maxweight=None',
    'maxheight:signed=no',
    'maxlength:bus=8m',
    'maxweight:local_bus=none',
    'maxweight:conditional=0 @ destination',
    'maxheight:source=survey',
  ])('finds no limit in %s', (tags) => {
    expect(roadOf(tags)).toEqual(roadOf(''));
  });

  it.each([
    ['maxheight=below_default', 'low_unknown'],
    ['maxheight=150', 'unreadable_limit'],
    ['maxheight=0', 'unreadable_limit'],
    ['maxheight=13.6', 'unreadable_limit'],
    ['maxheight=low arch', 'unreadable_limit'],
    ['maxheight=4.1;see sign', 'unreadable_limit'],
    [`maxwidth:hgv=40'0"`, 'unreadable_limit'],
    ['maxweight=7500', 'unreadable_limit'],
    ['maxweight:conditional=heavy @ (22:00-07:00)', 'unreadable_limit'],
    ['maxaxleload=9', 'unreadable_limit'],
  ])('gives %s no number and a hazard', (tags, kind) => {
    const road = roadOf(tags);
    expect(road).toMatchObject({ maxHeightM: null, maxWidthM: null, maxWeightT: null });
    expect(hazardKinds(road, HGV)).toEqual([kind]);
  });

  it.each([
    ['maxheight=4.2 | maxheight:physical=4.0', 4],
    ['maxheight=4.0 | maxheight:physical=4.2', 4],
    ['maxheight=default | maxheight:physical=4.0', 4],
    ['maxheight:m=4.1', 4.1],
    [`maxheight:ft=11' 9"`, 3.581],
    ['maxheight:ft=13', 3.962],
    [`maxheight:imperial=12'6"`, 3.81],
    ['maxheight:lanes=default|3.9', 3.9],
    ['maxheight:arch=3.2', 3.2],
  ])('binds %s at %d m', (tags, metres) => {
    expect(roadOf(tags).maxHeightM).toBe(metres);
    expect(isBarred(roadOf(tags), { ...HGV, heightM: metres })).toBe(false);
    expect(isBarred(roadOf(tags), { ...HGV, heightM: metres + 0.01 })).toBe(true);
  });
});

describe('whom a limit binds', () => {
  it.each([
    ['maxweight=3.5', MOTORHOME, 3.5, false],
    ['maxweight=3.5', MOTORHOME, 3.51, true],
    ['maxweight=3.5', CAR, 3.51, true],
    ['maxweightrating=3', MOTORHOME, 3.5, true],
    ['maxweightrating:hgv=7.5', HGV, 18, true],
    ['maxweightrating:hgv=7.5', HGV, 7.5, false],
    ['maxweightrating:hgv=7.5', MOTORHOME, 8, false],
    ['maxweightrating:goods=3', { ...MOTORHOME, kind: 'van' }, 3.5, true],
    ['maxweight=7.5 | maxweight:conditional=none @ bus', HGV, 18, true],
  ])('%s, case %#', (tags, vehicle, weightT, barred) => {
    expect(isBarred(roadOf(tags), { ...vehicle, weightT }, FOR_ACCESS)).toBe(barred);
  });

  it('bars a vehicle that is too long', () => {
    const road = roadOf(`maxlength=30'`);
    expect([9.1, 9.2].map((lengthM) => isBarred(road, { ...HGV, lengthM }))).toEqual([false, true]);
  });

  it('keeps each direction apart', () => {
    const road = roadOf('maxheight:forward=3.9 | maxheight:backward=4.3');
    const vehicle = { ...HGV, heightM: 4.1 };
    expect(road.maxHeightM).toBe(3.9);
    expect(isBarred(road, vehicle, { direction: 'forward' })).toBe(true);
    expect(isBarred(road, vehicle, { direction: 'backward' })).toBe(false);
  });
});

describe('except for access', () => {
  it.each([
    'maxweight=7.5 | maxweight:conditional=none @ destination',
    'maxweight=7.5 | maxweight:conditional=0 @ destination',
    'maxweight=7.5 | maxweight:conditional=(0 @ destination)',
    'maxweight=7.5 | maxweight:conditional=none @ bus; none @ (delivery)',
    'maxweight=7.5 | maxweight:destination=none',
    `maxweight=7.5 | maxweight:except=access; vehicles over 14'0" high`,
    'maxweight=7.5 | maxweight:hgv:conditional=none @ delivery',
    'maxweightrating:hgv=7.5 | maxweightrating:hgv:conditional=none @ destination',
    `maxwidth=7'6" | maxwidth:conditional=none @ destination`,
    `maxwidth=2.3 | maxwidth:imperial=7'6" | maxwidth:conditional=none @ destination`,
  ])('waives %s only for access, and says so', (tags) => {
    expect(isBarred(roadOf(tags), LORRY)).toBe(true);
    expect(isBarred(roadOf(tags), LORRY, FOR_ACCESS)).toBe(false);
    expect(hazardKinds(roadOf(tags), LORRY, FOR_ACCESS)).toEqual(['access_only']);
  });

  it.each([
    'maxwidth=2 | maxwidth:physical=2.2 | maxwidth:conditional=none @ destination',
    'maxheight=3.5 | maxheight:conditional=none @ destination',
    'maxweight=7.5 | maxweight:conditional=13 @ destination',
    'maxweight=7.5 | maxweight:conditional=none @ market days',
    'maxweight=7.5 | maxweight:conditional=none @ (delivery AND 06:00-10:00)',
    'maxweight=13 | maxweightrating:hgv=7.5 | maxweightrating:hgv:conditional=none @ destination',
  ])('does not waive %s', (tags) => {
    expect(isBarred(roadOf(tags), LORRY, FOR_ACCESS)).toBe(true);
  });

  it('waives one direction only', () => {
    const road = roadOf('maxweight=7.5 | maxweight:backward:conditional=none @ delivery');
    expect(isBarred(road, LORRY, { ...FOR_ACCESS, direction: 'forward' })).toBe(true);
    expect(isBarred(road, LORRY, { ...FOR_ACCESS, direction: 'backward' })).toBe(false);
  });
});

describe('hours', () => {
  it.each([
    'maxweight:conditional=7.5 @ (22:00-07:00)',
    'maxweight:conditional=7.5 @ 10pm-7am',
    'maxweight:conditional=7.5 @ Mo-Fr 22:00-07:00; Sa 00:00-24:00',
    'maxweight=7.5 @ (2200-0700)',
    'maxweight=7.5 | maxweight:conditional=none @ (07:00-22:00)',
    'hgv:conditional=no @ (22:00-07:00 AND weight > 7.5)',
  ])('%s bars at 23:00 UK time and not at noon', (tags) => {
    expect(isBarred(roadOf(tags), LORRY, {}, at('2026-07-01T23:00+01:00'))).toBe(true);
    expect(isBarred(roadOf(tags), LORRY, {}, at('2026-07-01T12:00+01:00'))).toBe(false);
    expect(isBarred(roadOf(tags), { ...HGV, weightT: 7.5 })).toBe(false);
  });

  it.each(['market days', 'summer', '"term time"', ''])(
    'applies the unreadable "%s" always',
    (text) => {
      expect(roadOf(`maxweight:conditional=7.5 @ ${text}`).limits).toEqual([
        { dimension: 'weight', value: 7.5, signed: '7.5' },
      ]);
    },
  );
});

describe('on a node', () => {
  const run = (lengthM) => ({ direction: 'forward', entryOffsetM: 0, lengthM });

  it('binds only a trip that reaches it', () => {
    const road = roadOf('', { node: 'maxheight=1.9' });
    expect(road.maxHeightM).toBe(1.9);
    expect(isBarred(road, MOTORHOME, run(150))).toBe(true);
    expect(isBarred(road, MOTORHOME, run(80))).toBe(false);
  });

  it.each(['maxheight=2.1', 'height=2.1'])('measures a height barrier by %s', (tag) => {
    const road = roadOf('', { node: `barrier=height_restrictor | ${tag}` });
    expect([1.5, 2.9].map((heightM) => isBarred(road, { ...CAR, heightM }))).toEqual([false, true]);
  });

  it('warns of a height barrier with no value', () => {
    expect(hazardKinds(roadOf('', { node: 'barrier=height_restrictor' }), MOTORHOME)).toEqual([
      'low_unknown',
    ]);
  });

  it("lets a sign that repeats the way's limit share its exemption", () => {
    const road = roadOf('maxweight=7.5 | maxweight:destination=none', { node: 'maxweight=7.5' });
    expect(isBarred(road, LORRY, FOR_ACCESS)).toBe(false);
  });
});
