import { GLYPH_RANGE_STARTS, GLYPHS_PER_RANGE, labelText } from './labelText';

describe('labelText', () => {
  it.each(['Tŷ-du', 'Gẁraig', 'Steòrnabhagh', 'St Mary’s – North', `11'6"`])('keeps %s', (name) => {
    expect(labelText(name.normalize('NFD'))).toBe(name);
  });

  it('lets through no character outside the shipped glyph ranges', () => {
    const starts = new Set();
    for (let code = 0; code <= 0xffff; code++) {
      for (const kept of labelText(String.fromCharCode(code))) {
        starts.add(kept.codePointAt(0) - (kept.codePointAt(0) % GLYPHS_PER_RANGE));
      }
    }
    expect([...starts]).toEqual(GLYPH_RANGE_STARTS);
  });
});
