import fc from 'fast-check';

import { CAR, CARAVAN, HGV, MOTORHOME } from '../../../dev/support/sampleVehicles';
import { limitOf, pointAt, roadWith } from '../../test/roads';
import { bindingSigns, inForceDuring, tripWindow } from '.';

const DAY = 24 * 60;

function bars(signs, vehicle, run, when) {
  const { breached, bans } = bindingSigns(roadWith(signs), vehicle, run, when);
  return breached.length + bans.length > 0;
}
const limited = (...limit) => ({ limits: [limitOf(...limit)] });

test.each([
  ['an exact fit', { maxWeightT: 3.5 }, MOTORHOME, false],
  ['10 kg over', { maxWeightT: 3.5 }, { ...MOTORHOME, weightT: 3.51 }, true],
  ['a lorry limit, for a heavier lorry', limited('weight', 7.5, { appliesTo: 'hgv' }), HGV, true],
  [
    'a lorry limit, for a heavier motorhome',
    { maxWeightT: 7.5, ...limited('weight', 7.5, { appliesTo: 'hgv' }) },
    { ...MOTORHOME, weightT: 8 },
    false,
  ],
  ['a length limit', limited('length', 10), { ...CARAVAN, lengthM: 12 }, true],
  ['a length limit, with no length given', limited('length', 10), CARAVAN, false],
  ['a limit with no number', limited('height', null), HGV, false],
  ['a lorry ban, for a caravan', { bans: [{ appliesTo: 'hgv' }] }, CARAVAN, false],
  ['a trailer ban, for a caravan', { bans: [{ appliesTo: 'trailer' }] }, CARAVAN, true],
  ['a goods ban, for a van', { bans: [{ appliesTo: 'goods' }] }, { ...CAR, kind: 'van' }, true],
  ['a ban above a weight, at that weight', { bans: [{ overWeightT: 32 }] }, HGV, false],
  ['a ban that exempts lorries, for a lorry', { bans: [{ exempts: ['hgv'] }] }, HGV, false],
  ['a ban that exempts lorries, for a car', { bans: [{ exempts: ['hgv'] }] }, CAR, true],
])('%s', (_, signs, vehicle, barred) => {
  expect(bars(signs, vehicle)).toBe(barred);
});

test('a limit in one direction binds that way, and when browsing', () => {
  const signs = {
    limits: [
      limitOf('height', 3.9, { direction: 'forward' }),
      limitOf('height', 4.3, { direction: 'backward' }),
    ],
  };
  expect(bars(signs, HGV, { direction: 'forward' })).toBe(true);
  expect(bars(signs, HGV, { direction: 'backward' })).toBe(false);
  expect(bars(signs, HGV)).toBe(true);
});

test.each([
  ['forward', 0, 100, true],
  ['forward', 0, 40, false],
  ['forward', 60, 40, false],
  ['forward', 0, 49.6, true],
  ['backward', 100, 60, true],
  ['backward', 100, 40, false],
  ['backward', 40, 40, false],
])(
  'a barrier at 50 m, driving %s from %d m for %d m',
  (direction, entryOffsetM, lengthM, barred) => {
    const signs = limited('height', 1.9, { at: pointAt(50) });
    expect(bars(signs, MOTORHOME, { direction, entryOffsetM, lengthM })).toBe(barred);
  },
);

test('"except for access" waives a rule for a trip that stops there, and never a structure', () => {
  const rule = limited('weight', 7.5, { exceptAccess: true });
  const ban = { bans: [{ appliesTo: 'hgv', exceptAccess: true }] };
  const posts = limited('width', 2.2, { exceptAccess: true, physical: true });
  expect([rule, ban, posts].map((signs) => bars(signs, HGV, { forAccess: true }))).toEqual([
    false,
    false,
    true,
  ]);
  expect([rule, ban].map((signs) => bars(signs, HGV, {}))).toEqual([true, true]);
});

test('a height breach is named before any other', () => {
  const { breached } = bindingSigns(
    roadWith({ limits: [limitOf('weight', 3), limitOf('height', 4)] }),
    HGV,
  );
  expect(breached.map(({ dimension }) => dimension)).toEqual(['height', 'weight']);
});

describe('timed limits', () => {
  const nights = [0, 1, 2, 3, 4, 5, 6].flatMap((day) => [
    [day * DAY, day * DAY + 7 * 60],
    [day * DAY + 22 * 60, (day + 1) * DAY],
  ]);

  test.each([
    ['2027-01-07T23:00Z', 10, true],
    ['2027-01-07T12:00Z', 10, false],
    ['2027-01-07T21:30Z', 10, false],
    ['2027-01-07T21:30Z', 45, true],
    ['2027-07-07T21:30Z', 10, true],
    ['2027-07-07T06:00Z', 10, false],
  ])('a night limit, leaving at %s for %d minutes', (start, minutes, barred) => {
    const when = tripWindow(Date.parse(start), minutes * 60);
    expect(bars(limited('weight', 7.5, { hours: nights }), HGV, {}, when)).toBe(barred);
  });

  test('a Sunday night trip meets a limit that starts on Monday', () => {
    const leave = Date.parse('2027-01-10T23:30Z');
    expect(inForceDuring([[0, 60]], tripWindow(leave, 3600))).toBe(true);
    expect(inForceDuring([[0, 60]], tripWindow(leave, 600))).toBe(false);
  });

  test('UK time agrees with the time-zone database, across clock changes too', () => {
    const london = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Europe/London',
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
      hourCycle: 'h23',
    });
    const nearChange = fc
      .tuple(fc.integer({ min: 2024, max: 2037 }), fc.constantFrom(2, 9), fc.nat(9 * DAY))
      .map(([year, month, minute]) => Date.UTC(year, month, 24, 0, minute));
    fc.assert(
      fc.property(nearChange, (timeMs) => {
        const [day, hour, minute] = london.format(timeMs).split(/[ ,:]+/);
        const expected =
          ('MonTueWedThuFriSatSun'.indexOf(day) / 3) * DAY + hour * 60 + Number(minute);
        return tripWindow(timeMs, 0).startMinute === expected;
      }),
      { seed: 3, numRuns: 2000 },
    );
  });
});
