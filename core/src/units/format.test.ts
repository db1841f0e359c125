import fc from 'fast-check';

import {
  formatDistance,
  formatDuration,
  formatFeetInches,
  formatLength,
  formatLimit,
  formatMargin,
  parseLengthM,
  toFeetInches,
} from '.';

test('feet and inches survive a round trip through metres', () => {
  for (let total = 1; total < 1000; total++) {
    const entered = { feet: Math.floor(total / 12), inches: total % 12 };
    const metres = parseLengthM(`${total} in`);
    expect([toFeetInches(metres, 'up'), toFeetInches(metres, 'down')]).toEqual([entered, entered]);
    expect(parseLengthM(formatFeetInches(metres, 'up'))).toBe(metres);
  }
});

test('no conversion shrinks a vehicle or stretches the room for it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 25_000 }),
      fc.constantFrom('metric', 'imperial'),
      (mm, units) => {
        const metres = mm / 1000;
        const [down, up] = ['down', 'up'].map((way) =>
          parseLengthM(formatLength(metres, units, way)),
        );
        return down <= metres && metres <= up && up - down < 0.027;
      },
    ),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([
  ['height', 3.505, `11' 6"`, `11'6" (3.5 m)`],
  ['height', 3.5, '3.5', `3.5 m (11'5")`],
  ['width', 2, '2m', `2.0 m (6'6")`],
  ['weight', 7.5, '7500 kg', '7.5 t'],
])('a %s limit of %d signed %s reads %s', (dimension, value, signed, text) => {
  expect(formatLimit({ dimension, value, signed })).toBe(text);
});

test.each([
  ['width', 2.5 - 2.3, 'metric', '20 cm'],
  ['height', 0.159, 'metric', '15 cm'],
  ['height', -0.001, 'metric', '1 cm'],
  ['height', 1.25, 'metric', '1.25 m'],
  ['height', 0.15, 'imperial', '5 in'],
  ['height', 0.405, 'imperial', `1'3"`],
  ['weight', -0.5, 'imperial', '0.5 t'],
])('a %s margin of %d in %s reads %s', (dimension, spare, units, text) => {
  expect(formatMargin(dimension, spare, units)).toBe(text);
});

test.each([
  [0, '0 yd', '0 m'],
  [2, '10 yd', '10 m'],
  [91, '100 yd', '90 m'],
  [402, '450 yd', '400 m'],
  [805, '0.5 mi', '800 m'],
  [990, '0.6 mi', '1 km'],
  [4989, '3.1 mi', '5 km'],
  [109_000, '68 mi', '109 km'],
])('%d m is %s or %s', (metres, imperial, metric) => {
  expect([formatDistance(metres, 'imperial'), formatDistance(metres, 'metric')]).toEqual([
    imperial,
    metric,
  ]);
});

test.each([
  [5, '1 min'],
  [540, '9 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('%d s is %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});
