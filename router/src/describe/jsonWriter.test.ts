import { encodeLine } from '@wide-berth/core';
import fc from 'fast-check';

import { JsonWriter } from './jsonWriter';
import { writeLine } from './line';

const SEEDED = { seed: 7, numRuns: 200 };
const parsed = (out) => JSON.parse(Buffer.from(out.finished()).toString());

test('a decimal reads back as the same number', () => {
  const scaled = fc.oneof(
    fc.integer({ min: -2000, max: 2000 }),
    fc.integer(),
    fc.integer({ min: 0, max: 1e15 }),
  );
  fc.assert(
    fc.property(scaled, fc.constantFrom(0, 1, 6), (value, places) => {
      expect(parsed(new JsonWriter().decimal(value, places))).toBe(value / 10 ** places);
    }),
    SEEDED,
  );
});

test('text outgrows the buffer unharmed', () => {
  const text = 'Tŷ "Coch" 🚚'.repeat(20_000);
  const out = new JsonWriter().openObject({ text }).syntax(',"again":').value(text).syntax('}');
  expect(parsed(out)).toEqual({ text, again: text });
});

test('a line is encoded as the polyline library would', () => {
  const point = fc.tuple(fc.integer({ min: -9e6, max: 2e6 }), fc.integer({ min: 49e6, max: 61e6 }));
  fc.assert(
    fc.property(fc.array(point, { minLength: 2, maxLength: 50 }), (points) => {
      const out = new JsonWriter();
      writeLine(out, Int32Array.from(points.flat()), 'polyline6');
      expect(parsed(out)).toBe(encodeLine(points.map(([lon, lat]) => [lon / 1e6, lat / 1e6])));
    }),
    SEEDED,
  );
});
