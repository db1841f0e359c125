import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';

import { NullableProperty } from '../../common/schemas';

const STATUSES = ['off', 'loading', 'live', 'stale', 'failing'] as const;

export class TrafficHealthDto {
  @ApiProperty({ enum: STATUSES }) status!: (typeof STATUSES)[number];
  @NullableProperty(Number, 'Seconds since the speeds were measured.') ageS!: number | null;
  @ApiPropertyOptional() rows?: number;
  @ApiPropertyOptional({ description: 'Rows that name a stretch of this map.' })
  matchedRows?: number;
  @ApiPropertyOptional() problem?: string;
}
