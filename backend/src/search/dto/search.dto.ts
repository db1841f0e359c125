import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import {
  type LonLat,
  MAX_SEARCH_LENGTH,
  type PlaceKind,
  type SearchResult,
} from '@wide-berth/core';
import { Transform } from 'class-transformer';
import { IsOptional } from 'class-validator';

import { LatLonDto } from '../../common/schemas';
import { Satisfies } from '../../common/validation';

const NUMBER_PAIR = /^\s*(-?[\d.]+)\s*,\s*(-?[\d.]+)\s*$/;

function parseNear(text: unknown): LonLat | false {
  const [, lat, lon] = (typeof text === 'string' && NUMBER_PAIR.exec(text)?.map(Number)) || [];
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && [lon, lat];
}

const isQuery = (text: unknown): boolean =>
  typeof text === 'string' && text.trim() !== '' && text.length <= MAX_SEARCH_LENGTH;

export class SearchQueryDto {
  @ApiProperty({
    description: 'A name, address, postcode, road number, kind of place or position.',
    example: 'campsite near oakham',
    maxLength: MAX_SEARCH_LENGTH,
  })
  @Satisfies(isQuery, `text of 1 to ${MAX_SEARCH_LENGTH} characters`)
  q!: string;

  @ApiPropertyOptional({
    type: String,
    description: 'A rough latitude and longitude. Places around it rank higher.',
    example: '52.7,-0.7',
  })
  @Transform(({ value }) => parseNear(value))
  @IsOptional()
  @Satisfies(Array.isArray, 'latitude,longitude in degrees')
  near?: LonLat;
}

export class SearchResultDto extends LatLonDto implements SearchResult {
  @ApiProperty() label!: string;
  @ApiProperty() address!: string;
  @ApiProperty({ type: String, example: 'campsite' }) kind!: PlaceKind;

  @ApiPropertyOptional({
    type: Boolean,
    description: 'The middle of a district or street, where the exact point is not known.',
  })
  approximate?: true;
}
