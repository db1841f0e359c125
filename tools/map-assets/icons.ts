import * as mdi from '@mdi/js';

export interface Icon {
  width: number;
  height: number;
  svg: string;
  /** Given, the icon stretches round its text, and corners of this size keep their shape. */
  corner?: number;
}

const WHITE = '#FFFFFF';
const SIGN_RED = '#D81E26';
const SIGN_INK = '#111111';
const BLUE = '#2563EB';
const SLATE = '#334155';
const SHADOW = 'rgba(15,23,42,0.28)';

const square = (size: number, svg: string): Icon => ({ width: size, height: size, svg });

/** A path drawn on a 24-point grid, scaled and centred on a point. */
const glyph = (path: string, [x, y]: number[], size: number, fill: string): string =>
  `<path d="${path}" fill="${fill}" transform="translate(${x - size / 2} ${y - size / 2}) scale(${size / 24})"/>`;

const circle = (centre: number, radius: number, fill: string): string =>
  `<circle cx="${centre}" cy="${centre}" r="${radius}" fill="${fill}"/>`;

const disc = (size: number, fill: string, inside: string): Icon => {
  const half = size / 2;
  const rings = circle(half, half, SHADOW) + circle(half, half - 0.7, WHITE);
  return square(size, rings + circle(half, half - 2, fill) + inside);
};

const badge = (size: number, fill: string, path: string): Icon =>
  disc(size, fill, glyph(path, [size / 2, size / 2], size * 0.58, WHITE));

const roundel = (marks: string): Icon => disc(44, SIGN_RED, circle(22, 16, WHITE) + marks);

const inked = (path: string): string => `<path d="${path}" fill="${SIGN_INK}"/>`;

const warning = (path: string): Icon => ({
  width: 34,
  height: 31,
  svg:
    `<path d="M17 4 30 27H4z" stroke-linejoin="round" stroke="${WHITE}" stroke-width="6"/>` +
    `<path d="M17 4 30 27H4z" stroke-linejoin="round" stroke="${SIGN_RED}" stroke-width="3.2" fill="${WHITE}"/>` +
    glyph(path, [17, 19.2], 12, SIGN_INK),
});

const pin = (fill: string, path: string): Icon => ({
  width: 34,
  height: 44,
  svg:
    `<ellipse cx="17" cy="41.5" rx="5" ry="2" fill="${SHADOW}"/>` +
    `<path d="M17 41.5C13 33 2.5 27 2.5 16.5a14.5 14.5 0 0 1 29 0C31.5 27 21 33 17 41.5z" fill="${fill}" stroke="${WHITE}" stroke-width="2" stroke-linejoin="round"/>` +
    glyph(path, [17, 16.5], 17, WHITE),
});

const panel = (size: number, radius: number, fill: string, edge: string): string =>
  `<rect x="0.6" y="0.6" width="${size - 1.2}" height="${size - 1.2}" rx="${radius}" fill="${fill}" stroke="${edge}" stroke-width="1.2"/>`;

const plate = (corner: number, fill: string, edge: string): Icon => {
  const size = corner * 2 + 6;
  return { ...square(size, panel(size, corner - 1, fill, edge)), corner };
};

const stop = (fill: string, path: string): Icon =>
  square(20, panel(20, 5, fill, WHITE) + glyph(path, [10, 10], 13, WHITE));

/** Diagonal stripes that repeat along a line, and let its colour show between them. */
const hatch = (stripe: string): Icon =>
  square(
    16,
    `<path d="M-12 20 12-4M4 20 28-4" stroke="${stripe}" stroke-width="5.6" stroke-opacity="0.7"/>`,
  );

export const ICONS: Record<string, Icon> = {
  'sign-height': roundel(inked('M17.5 8.5h9L22 14zM17.5 35.5h9L22 30z')),
  'sign-width': roundel(inked('M6.8 18v8l4-4zM37.2 18v8l-4-4z')),
  'sign-length': roundel(inked('M13 31l4-2.5v1.7h10v-1.7l4 2.5-4 2.5v-1.7H17v1.7z')),
  'sign-weight': roundel(''),
  'sign-ban': disc(44, SIGN_RED, `<rect x="8" y="18" width="28" height="8" fill="${WHITE}"/>`),

  'hazard-water': warning(mdi.mdiWaves),
  'hazard-steep': warning('M0 21H24V9z'),
  'hazard-bend': warning(mdi.mdiArrowUDownRightBold),
  'hazard-bridge': warning('M2 7H22V22H18V17a6 6 0 0 0-12 0v5H2z'),
  'hazard-narrows': warning('M4 23V14L7 9V1h3.5V10L7.5 15V23zM20 23V14L17 9V1H13.5V10l3 5V23z'),
  'hazard-other': warning(mdi.mdiExclamationThick),

  camera: square(
    26,
    panel(26, 6, '#FACC15', SIGN_INK) + glyph(mdi.mdiCamera, [13, 13], 17, SIGN_INK),
  ),
  'passing-place': square(
    18,
    panel(18, 3, WHITE, SIGN_INK) + glyph('M12 2h6V22H12V19L6 15V9l6-4z', [9, 9], 14, SIGN_INK),
  ),
  included: badge(22, BLUE, mdi.mdiCheckBold),
  excluded: badge(22, SLATE, mdi.mdiCloseThick),

  'pin-start': disc(22, '#16A34A', circle(11, 3.5, WHITE)),
  'pin-destination': pin('#E11D48', mdi.mdiFlagCheckered),
  'pin-dropped': pin(SLATE, mdi.mdiCircleMedium),
  'pin-home': badge(28, BLUE, mdi.mdiHome),
  'pin-work': badge(28, BLUE, mdi.mdiBriefcase),
  'pin-saved': badge(28, BLUE, mdi.mdiStar),

  vehicle: disc(44, WHITE, `<path d="M22 8 33 33 22 27.5 11 33z" fill="${BLUE}"/>`),
  'turn-head': square(
    26,
    `<path d="M13 2 24 18H2z" fill="${WHITE}" stroke="#0F172A" stroke-width="1.6" stroke-linejoin="round"/>` +
      `<rect x="9.5" y="16" width="7" height="4" fill="${WHITE}"/>`,
  ),
  'one-way': square(12, '<path d="M0 5.3h7V3l5 3-5 3V6.7H0z" fill="#8391A7"/>'),

  'stop-campsite': stop('#3F7D6B', mdi.mdiCaravan),
  'stop-fuel': stop('#5B7299', mdi.mdiGasStation),
  'stop-services': stop('#5B7299', mdi.mdiSilverwareForkKnife),
  'stop-layby': stop('#5B7299', mdi.mdiParking),

  'hatch-light': hatch(WHITE),
  'hatch-dark': hatch('#111A2B'),
  'number-motorway-light': plate(4, '#4F74AD', WHITE),
  'number-motorway-dark': plate(4, '#2F4A75', '#111A2B'),
  'number-trunk-light': plate(4, '#4A7A63', WHITE),
  'number-trunk-dark': plate(4, '#2A4D3F', '#111A2B'),
  'number-other-light': plate(4, WHITE, '#A9B2BF'),
  'number-other-dark': plate(4, '#222E44', '#4A5A75'),
  'bubble-chosen': plate(10, BLUE, WHITE),
  'bubble-light': plate(10, WHITE, '#8391A7'),
  'bubble-dark': plate(10, '#162033', '#6B7C96'),
};
