import { type Bbox, decodeLine, type LonLat, type Nation } from '@wide-berth/core';

import { Area } from './area';
import outlines from './outlines.json';

const areaOf = (rings: string[]): Area => new Area(rings.map(decodeLine));

const UK = areaOf(outlines.uk);
const GREAT_BRITAIN = (['england', 'scotland', 'wales'] as const).map((nation) => ({
  nation,
  area: areaOf(outlines[nation]),
}));

/** The UK's land and territorial sea. The Isle of Man and the Channel Islands are outside. */
export const isInUk = (point: LonLat): boolean => UK.holds(point);

export const boxTouchesUk = (box: Bbox): boolean => UK.touches(box);

/** Null outside the UK. The borders between nations are right to within a few kilometres. */
export function nationAt(point: LonLat): Nation | null {
  if (!isInUk(point)) return null;
  return GREAT_BRITAIN.find(({ area }) => area.holds(point))?.nation ?? 'northern_ireland';
}
