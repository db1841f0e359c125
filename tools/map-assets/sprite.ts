import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import potpack from 'potpack';

import { ICONS } from './icons';

const PIXEL_RATIO = 3;
const GUTTER = 1;

const inPixels = (points: number[]): number[] => points.map((value) => value * PIXEL_RATIO);

export function writeSprite(folder: string): void {
  const slots = Object.entries(ICONS).map(([name, icon]) => {
    return { name, icon, w: icon.width + GUTTER, h: icon.height + GUTTER, x: 0, y: 0 };
  });
  const sheet = potpack(slots);

  const drawings = slots.map(
    ({ icon, x, y }) =>
      `<svg x="${x}" y="${y}" width="${icon.width}" height="${icon.height}" viewBox="0 0 ${icon.width} ${icon.height}">${icon.svg}</svg>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sheet.w}" height="${sheet.h}">${drawings.join('')}</svg>`;
  const picture = new Resvg(svg, { fitTo: { mode: 'zoom', value: PIXEL_RATIO } }).render();
  // A PNG by another name: Android builds turn `.png` assets into drawables, which have no file.
  writeFileSync(join(folder, 'sprite.sheet'), picture.asPng());

  const index = slots.map(({ name, icon, ...slot }) => {
    const [x, y, width, height] = inPixels([slot.x, slot.y, icon.width, icon.height]);
    const stretch = icon.corner && {
      stretchX: [inPixels([icon.corner, icon.width - icon.corner])],
      stretchY: [inPixels([icon.corner, icon.height - icon.corner])],
      content: [0, 0, width, height],
    };
    return [name, { x, y, width, height, pixelRatio: PIXEL_RATIO, ...stretch }];
  });
  writeFileSync(join(folder, 'sprite.json'), JSON.stringify(Object.fromEntries(index)));
}
