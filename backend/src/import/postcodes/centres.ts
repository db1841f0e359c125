import type { LonLat } from '@wide-berth/core';

import { roundDegrees } from '../../search/gazetteer';

export type PostcodeRow = [code: string, lon: number, lat: number];

export const postcodeRow = (code: string, [lon, lat]: LonLat): PostcodeRow => [
  code,
  roundDegrees(lon),
  roundDegrees(lat),
];

/** The district and the sector of a postcode: `LE15` and `LE15 6` for `LE15 6AA`. */
export const areasOfPostcode = (code: string): string[] =>
  code.includes(' ') ? [code.slice(0, -4), code.slice(0, -2)] : [];

/** The mean position of all that bears each code. */
export class Centres {
  private readonly sums = new Map<string, [lon: number, lat: number, count: number]>();

  add(codes: string[], [lon, lat]: LonLat): void {
    for (const code of codes) {
      const sum = this.sums.get(code) ?? [0, 0, 0];
      this.sums.set(code, [sum[0] + lon, sum[1] + lat, sum[2] + 1]);
    }
  }

  *rows(): Generator<PostcodeRow> {
    for (const [code, [lon, lat, count]] of this.sums) {
      yield postcodeRow(code, [lon / count, lat / count]);
    }
  }
}
