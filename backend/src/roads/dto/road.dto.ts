import { ApiProperty, ApiSchema } from '@nestjs/swagger';
import type { LonLat, RoadFacts, RoadSegment } from '@wide-berth/core';

import { LINE_SCHEMA, NullableProperty } from '../../common/schemas';

export class RoadFactsDto implements RoadFacts {
  @ApiProperty() osmWayId!: string;
  @NullableProperty(String) name!: string | null;
  @ApiProperty({ example: 'unclassified' }) highwayClass!: string;
  @NullableProperty(Number, 'Physical width. Null is unknown, never wide.') widthM!: number | null;
  @NullableProperty(Number) maxWidthM!: number | null;
  @NullableProperty(Number) maxHeightM!: number | null;
  @NullableProperty(Number) maxWeightT!: number | null;
  @NullableProperty(Number) speedLimitMph!: number | null;
  @ApiProperty({ format: 'date-time', description: 'The date of the map.' }) fetchedAt!: string;
}

@ApiSchema({ description: 'Further fields appear only where they are mapped.' })
export class RoadSegmentDto extends RoadFactsDto implements RoadSegment {
  @ApiProperty(LINE_SCHEMA) geometry!: LonLat[];
}
