export const GLYPHS_PER_RANGE = 256;

/** The glyph ranges that ship in the app: Latin with every Welsh and Gaelic accent, and punctuation. */
export const GLYPH_RANGE_STARTS = [0x0000, 0x0100, 0x1e00, 0x2000] as const;

const WITHOUT_A_GLYPH = /[^\u0020-\u01ff\u1e00-\u1eff\u2000-\u20ff]+/g;

const MAX_LABEL_LENGTH = 80;

/** Text that the map can draw. On a phone, one character with no glyph would blank its whole tile. */
export const labelText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(WITHOUT_A_GLYPH, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_LABEL_LENGTH)
    .trim();
