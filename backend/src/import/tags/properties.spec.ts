import { MINUTES_PER_WEEK } from '@wide-berth/core';
import fc from 'fast-check';

import { lineOf, MAP_DATE, roadOf } from '../../../test/tags/support';
import { readWay } from '.';
import { readTimetable } from './hours';

const check = (property, numRuns = 300) => fc.assert(property, { seed: 20_270_107, numRuns });

const scraps = fc
  .array(
    fc.constantFrom(
      ...`0 1 3 7 12 . , ; ' " ( ) @ | - > m ft t kg mph Mo 08:00 weight AND x`.split(' '),
      ' ',
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map((parts) => parts.join(''));

it('reads feet and inches in every spelling', () => {
  const marks = fc.constantFrom(
    [`'`, `"`],
    [`' `, `"`],
    ['’', '”'],
    [`'`, `''`],
    [`'`, ''],
    ['ft ', 'in'],
    [' ft ', ' in'],
  );
  check(
    fc.property(
      fc.integer({ min: 5, max: 20 }),
      fc.nat(11),
      marks,
      (feet, inches, [foot, inch]) => {
        const { maxHeightM } = roadOf(`maxheight=${feet}${foot}${inches}${inch}`);
        expect(Math.abs(maxHeightM - (feet * 0.3048 + inches * 0.0254))).toBeLessThan(0.00051);
      },
    ),
  );
});

it('reads metres and tonnes with either decimal mark', () => {
  check(
    fc.property(
      fc.integer({ min: 100, max: 600 }),
      fc.constantFrom('.', ','),
      fc.constantFrom('', ' '),
      (hundredths, mark, gap) => {
        const figure = (hundredths / 100).toFixed(2).replace('.', mark);
        expect(
          roadOf(`maxwidth=${figure}${gap}m | maxheight=${figure} | maxweight=${figure}${gap}t`),
        ).toMatchObject({
          maxWidthM: hundredths / 100,
          maxHeightM: hundredths / 100,
          maxWeightT: hundredths / 100,
        });
      },
    ),
  );
});

it('never lets a limit vanish, whatever its text', () => {
  const key = fc.constantFrom(
    'maxheight',
    'maxwidth:physical',
    'maxweightrating:hgv',
    'maxlength:forward',
  );
  const text = fc
    .oneof(scraps, fc.string())
    .filter((value) => /\d/.test(value) && !value.includes('@'));
  check(
    fc.property(key, text, (name, value) => {
      const way = {
        id: 1,
        tags: { highway: 'primary', [name]: value },
        nodeIds: [1, 2],
        geometry: lineOf([0, 0], [9, 0]),
      };
      const [limit] = readWay(way, { fetchedAt: MAP_DATE }).road.limits;
      expect(limit.value > 0 || limit.doubt === 'unreadable').toBe(true);
    }),
  );
});

it('gives facts that survive JSON for any tags on a way and its node', () => {
  const keys =
    'maxheight maxweight maxweight:conditional hgv:conditional oneway:conditional width est_width lanes incline maxspeed maxspeed:type barrier turn:lanes:forward ref';
  check(
    fc.property(fc.dictionary(fc.constantFrom(...keys.split(' ')), scraps), (tags) => {
      const way = readWay(
        {
          id: 1,
          tags: { highway: 'primary', ...tags },
          nodeIds: [1, 2],
          geometry: lineOf([0, 0], [9, 0]),
          nodeTags: [tags],
        },
        { fetchedAt: MAP_DATE },
      );
      if (way) expect(JSON.parse(JSON.stringify(way))).toEqual(way);
    }),
    150,
  );
});

it('turns daily hours into exactly those minutes of the week', () => {
  const clock = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
  check(
    fc.property(
      fc.nat(1439),
      fc.integer({ min: 1, max: 1439 }),
      fc.nat(MINUTES_PER_WEEK - 1),
      (from, length, minute) => {
        const { ever, always } = readTimetable(`${clock(from)}-${clock(from + length)}`, MAP_DATE);
        expect(ever.some(([start, end]) => start <= minute && minute < end)).toBe(
          (minute - from + 1440) % 1440 < length,
        );
        expect(ever.reduce((total, [start, end]) => total + end - start, 0)).toBe(7 * length);
        expect(always).toEqual(ever);
      },
    ),
    40,
  );
});
