import fc from 'fast-check';

import { convertEntry, entryOf, readEntry } from './sizeEntry';

const typed = (text, inches = '') => ({ text, inches });

describe('a typed size', () => {
  test.each([
    ['2,3', 2.3],
    [' 2.30 m', 2.3],
    ['230cm', 2.3],
    [`7'6"`, 2.286],
    ['7’ 6”', 2.286],
    ['2.6', 2.6],
  ])('%s in the metres box is %s m', (text, value) => {
    expect(readEntry('widthM', typed(text), 'metric')).toEqual({ value });
  });

  test.each([
    ['7', '6', 2.286],
    ['7', '', 2.134],
    ['7', '6,5', 2.299],
    [`7'6"`, '', 2.286],
    ['2.3 m', '', 2.3],
  ])('%s feet and %s inches is %s m', (feet, inches, value) => {
    expect(readEntry('widthM', typed(feet, inches), 'imperial')).toEqual({ value });
  });

  test.each([
    ['', '', 'metric', 'missing'],
    ['wide', '', 'metric', 'unreadable'],
    ['0', '', 'metric', 'range'],
    ['5.01', '', 'metric', 'range'],
    ['9.10', '', 'imperial', 'partFeet'],
    ['9', '12', 'imperial', 'inches'],
    [`9'6"`, '3', 'imperial', 'unreadable'],
  ])('%j and %j in %s units is refused as %s', (text, inches, units, fault) => {
    expect(readEntry('heightM', typed(text, inches), units).fault).toBe(fault);
  });

  test('an HGV weighs at least 3.5 t', () => {
    expect(readEntry('weightT', typed('3.4'), 'metric', 'hgv').fault).toBe('range');
    expect(readEntry('weightT', typed('3,500 kg'), 'imperial', 'hgv')).toEqual({ value: 3.5 });
  });

  test('only the length may be left empty', () => {
    expect(readEntry('lengthM', typed(' '), 'metric')).toEqual({});
  });
});

test('switching units and back never changes a size', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1400, max: 2600 }), (millimetres) => {
      const value = millimetres / 1000;
      const inFeet = convertEntry('widthM', typed(String(value)), 'metric', 'imperial');
      expect(readEntry('widthM', inFeet, 'imperial')).toEqual({ value });
      expect(convertEntry('widthM', inFeet, 'imperial', 'metric').text).toBe(String(value));
    }),
    { seed: 1 },
  );
});

test('a size saved in feet and inches opens as the same feet and inches', () => {
  for (let total = 48; total < 196; total++) {
    const entry = typed(String(Math.floor(total / 12)), String(total % 12));
    const { value } = readEntry('heightM', entry, 'imperial');
    expect(entryOf('heightM', value, 'imperial')).toMatchObject(entry);
  }
});
