import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { LOGO } from '@wide-berth/mobile/src/theme/logo';

const FOLDER = join(__dirname, '../../mobile/assets/brand');

interface Picture {
  pixels: number;
  /** The blue ground's corner radius. Left out, there is no ground. */
  corner?: number;
  scale?: number;
  /** One colour for every shape. */
  tint?: string;
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, corner: 0 },
  // Android's masks keep only a circle of 61% in the middle.
  'adaptive-icon': { pixels: 1024, scale: 0.68 },
  splash: { pixels: 512, corner: LOGO.corner },
  'notification-icon': { pixels: 96, scale: 1.2, tint: '#FFFFFF' },
  favicon: { pixels: 64, corner: LOGO.corner },
};

function svgOf({ corner, scale = 1, tint }: Picture): string {
  const { size, ground, shapes } = LOGO;
  const margin = (size * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    ${corner === undefined ? '' : `<rect width="${size}" height="${size}" rx="${corner}" fill="${ground}"/>`}
    <g transform="translate(${margin} ${margin}) scale(${scale})" fill-rule="evenodd">
      ${shapes.map(({ path, fill }) => `<path d="${path}" fill="${tint ?? fill}"/>`).join('')}
    </g>
  </svg>`;
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, picture] of Object.entries(PICTURES)) {
  const image = new Resvg(svgOf(picture), { fitTo: { mode: 'width', value: picture.pixels } });
  writeFileSync(join(FOLDER, `${name}.png`), image.render().asPng());
}
