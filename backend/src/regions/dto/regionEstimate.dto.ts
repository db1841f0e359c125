import { ApiProperty } from '@nestjs/swagger';
import type { RegionEstimate } from '@wide-berth/core';

import { NullableProperty } from '../../common/schemas';

export class RegionEstimateDto implements RegionEstimate {
  @ApiProperty({ type: 'integer' }) sizeBytes!: number;
  @NullableProperty(String, 'The largest settlement in the box.') placeName!: string | null;
}
