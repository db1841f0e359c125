import fc from 'fast-check';

import { isWrittenImperial, parseLengthM, parseLowest, parseWeightT } from '.';

test.each([
  [`11'6"`, 3.505],
  [`12' 6"`, 3.81],
  [`14'`, 4.267],
  [`6'10`, 2.083],
  [`19'9”`, 6.02],
  [`6'6''`, 1.981],
  ['12 ft', 3.658],
  ['6ft', 1.829],
  ['7’6”', 2.286],
  ['7′ 6″', 2.286],
  ['7 ft 6 in', 2.286],
  ['7 Foot 6', 2.286],
  [`7'-6"`, 2.286],
  [`7'6½"`, 2.299],
  ['7.5 ft', 2.286],
  ['90"', 2.286],
  ['3,8', 3.8],
  ['2.5m', 2.5],
  ['2,5m', 2.5],
  ['1.5 mt', 1.5],
  ['5.5.', 5.5],
  [' 2.30 m', 2.3],
  ['2.3 Metres', 2.3],
  ['230 cm', 2.3],
  ['2,300 mm', 2.3],
  ['2,300', 2.3],
  ['1.9812 m', 1.981],
])('the length %s is %d m', (text, metres) => {
  expect(parseLengthM(text)).toBe(metres);
});

test.each(['', 'default', 'narrow', '0', '-2', '2.3.4', `7'12"`, '2 3', '1e3', '3 t', '4.1;3.9'])(
  '"%s" is no length',
  (text) => {
    expect(parseLengthM(text)).toBeNull();
  },
);

test.each([
  ['7.5 t', 7.5],
  ['7500 kg', 7.5],
  ['3,500 kg', 3.5],
  ['3,5', 3.5],
  ['7,5T', 7.5],
  ['44 Tonnes', 44],
  ['7.5 st', 6.804],
  ['7.5 m', null],
  ['0', null],
])('the weight %s is %s t', (text, tonnes) => {
  expect(parseWeightT(text)).toBe(tonnes);
});

test.each([
  ['4.1;3.9', 3.9],
  [`4.4 m (14'6")`, 4.4],
  ['4.1;low', null],
  [';', null],
])('the lowest of %s is %s', (text, metres) => {
  expect(parseLowest(text, parseLengthM)).toBe(metres);
});

test('the first figure says which unit a sign is in', () => {
  expect([`14'6"`, '12ft', `4.4 m (14'6")`, '3.5'].map(isWrittenImperial)).toEqual([
    true,
    true,
    false,
    false,
  ]);
});

test('any text gives a positive number or nothing', () => {
  const text = fc.string({ unit: fc.constantFrom(...`0123456789.,'" mftinkg-e`), maxLength: 8 });
  fc.assert(
    fc.property(text, (typed) =>
      [parseLengthM(typed), parseWeightT(typed)].every(
        (value) => value === null || (value > 0 && Number.isFinite(value)),
      ),
    ),
    { seed: 1, numRuns: 2000 },
  );
});
