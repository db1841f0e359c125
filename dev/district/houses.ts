import type { Tags } from '@wide-berth/backend';

import type { Drawing } from './Drawing';
import { beside, gapM, type Spot } from './shapes';

const PLOT_M = 22;
const CORNER_GAP_M = 28;
const FOOTPRINT = [
  [0, 13],
  [13, 13],
  [13, 22],
  [0, 22],
  [0, 13],
];
const EMPTY_PLOT_SHARE = 0.15;

/** Draws a street with numbered houses down both sides. */
export function lineWithHouses(
  map: Drawing,
  street: Tags,
  spots: Spot[],
  postcode: string,
): number {
  let number = 0;
  spots.slice(1).forEach((to, i) => {
    const from = spots[i];
    for (
      let alongM = CORNER_GAP_M;
      alongM + PLOT_M / 2 < gapM(from, to) - CORNER_GAP_M;
      alongM += PLOT_M
    ) {
      for (const side of [1, -1]) {
        number += 1;
        if (map.random() < EMPTY_PLOT_SHARE) continue;
        map.way(
          {
            building: 'house',
            'addr:housenumber': String(number),
            'addr:street': street.name,
            'addr:postcode': postcode,
          },
          FOOTPRINT.map(([along, back]) => beside(from, to, alongM + along, side * back)),
        );
      }
    }
  });
  return map.way(street, spots);
}
