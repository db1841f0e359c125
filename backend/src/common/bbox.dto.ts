import { ApiProperty } from '@nestjs/swagger';
import { type Bbox, boxExceeds } from '@wide-berth/core';
import { Transform } from 'class-transformer';

import { boxTouchesUk } from '../uk';
import { refused } from './errors';
import { Satisfies } from './validation';

function parseBbox(text: unknown): Bbox | null {
  if (typeof text !== 'string') return null;
  const numbers = text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part)));
  const [west, south, east, north] = numbers;
  const isBox =
    numbers.length === 4 &&
    west >= -180 &&
    west < east &&
    east <= 180 &&
    south >= -90 &&
    south < north &&
    north <= 90;
  return isBox ? [west, south, east, north] : null;
}

export class BboxQueryDto {
  @ApiProperty({
    type: String,
    description: 'West, south, east and north, in degrees.',
    example: '-0.75,52.65,-0.70,52.68',
  })
  @Transform(({ value }) => parseBbox(value))
  @Satisfies(Array.isArray, 'west,south,east,north in degrees, with west < east and south < north')
  bbox!: Bbox;
}

export function refuseUnservedBox(box: Bbox, maxSideKm = Infinity): void {
  if (!boxTouchesUk(box)) throw refused('outside_uk', 'That area is outside the United Kingdom.');
  if (boxExceeds(box, maxSideKm)) {
    throw refused('area_too_large', `The area may be at most ${maxSideKm} × ${maxSideKm} km.`);
  }
}
